// Sync in the preview: the in-memory backend, or `&server=ADDRESS&identity=NAME` for a real one.
import { v5 } from 'uuid';
import { backendAt } from '../src/api';
import { keychain } from '../src/services/keychain';
import type { SyncServices } from '../src/types/sync';
import { MemoryBackend } from './memoryBackend';
import { memoryKeychain } from './memoryKeychain';

/** A link must not be able to send the preview's journal off this computer. */
const THIS_COMPUTER = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?\/?$/;

export interface StandInSync extends SyncServices {
  /** The backend, unless the page names a server. */
  fake: MemoryBackend;
  /** Whether the device is signed in to iCloud. */
  signedIn: boolean;
}

function keychainOf(name: string): SyncServices['keychain'] {
  const half = v5(name, v5.URL).replace(/-/g, '');
  return memoryKeychain(new Map([[`sync-identity.${half}`, half + half]]));
}

export function createStandInSync(query: URLSearchParams): StandInSync {
  const fake = new MemoryBackend();
  const server = query.get('server');
  const identity = query.get('identity');
  const standIn: StandInSync = {
    fake,
    signedIn: true,
    backend:
      server === null
        ? fake
        : backendAt(THIS_COMPUTER.test(server) ? server : '', true),
    keychain: identity ? keychainOf(identity) : keychain,
    isSignedIn: async () => standIn.signedIn,
  };
  return standIn;
}
