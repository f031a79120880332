import type { Watcher } from './state';

export const watchWidgets: Watcher = () => () => {};
