// What an error means to the user.
import { DiskFullError } from '../types/storage';
import { BackendError, type SyncTrouble } from '../types/sync';

/** Sync may not go on until the user has done something. */
export class Halt extends Error {
  constructor(readonly trouble: 'signedOut' | 'otherIdentity') {
    super(trouble);
  }
}

const OF_BACKEND: Partial<Record<BackendError['reason'], SyncTrouble>> = {
  notPro: 'paused',
  unreachable: 'unreachable',
  tooFast: 'unreachable',
  full: 'serverFull',
  tooLarge: 'tooLarge',
};

export function syncTroubleOf(error: unknown): SyncTrouble {
  if (error instanceof Halt) return error.trouble;
  if (error instanceof DiskFullError) return 'diskFull';
  return (
    (error instanceof BackendError && OF_BACKEND[error.reason]) || 'failed'
  );
}
