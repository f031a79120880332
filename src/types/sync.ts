// The sync backend's four calls, and the identity that they are made under.
import type { Page, Pushed, Receipt, Refusal } from './syncWire';

/** It holds a reason alone: a request's text and token never travel in an error. */
export class BackendError extends Error {
  constructor(readonly reason: Refusal | 'unreachable') {
    super(reason);
  }
}

export interface Caller {
  token: string;
  /** The App Store's proof of Pro, which `push` and `upload` need. */
  transaction?: string;
  signal?: AbortSignal;
}

/** Every call rejects with `BackendError`. */
export interface Backend {
  /** Stores the whole batch, or none of it. */
  push(caller: Caller, changes: Pushed[]): Promise<Receipt>;
  pull(caller: Caller, cursor: number): Promise<Page>;
  /** Resolves with how much of the file the server has. A chunk at any other offset is ignored. */
  upload(
    caller: Caller,
    fileId: string,
    offset: number,
    chunk: Uint8Array,
  ): Promise<number>;
  /** One chunk of a file that the server holds whole. */
  download(caller: Caller, fileId: string, offset: number): Promise<Uint8Array>;
}

/** Secrets that follow the iCloud account to its other devices. */
export interface Keychain {
  names(): Promise<string[]>;
  read(name: string): Promise<string>;
  write(name: string, secret: string): Promise<void>;
}

export interface SyncServices {
  /** Absent in a build that names no server. */
  backend?: Backend;
  keychain: Keychain;
  isSignedIn(): Promise<boolean>;
}

export type SyncTrouble =
  | 'signedOut'
  | 'otherIdentity'
  | 'paused'
  | 'unreachable'
  | 'serverFull'
  | 'diskFull'
  | 'tooLarge'
  | 'failed';

export interface SyncStatus {
  busy: boolean;
  trouble?: SyncTrouble;
  /** Ideas and cabinets with changes that the server lacks. */
  waiting: number;
}
