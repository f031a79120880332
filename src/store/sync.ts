import type { Watcher } from './state';

export const watchSync: Watcher = () => () => {};
