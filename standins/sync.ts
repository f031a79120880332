import type { SyncServices } from '../src/types/sync';

export const createStandInSync = (
  _query: URLSearchParams,
): SyncServices => ({});
