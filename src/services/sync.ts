import type { SyncServices } from '../types/sync';

export const sync: SyncServices = {};
