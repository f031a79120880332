import type { Watcher } from './state';

export const watchStrayFiles: Watcher = () => () => {};
