import type { Watcher } from './state';

export const watchLeftovers: Watcher = () => () => {};
