import type { Watcher } from './state';

export const watchEntitlement: Watcher = () => () => {};
