// The key-value databases and the files on the device.

/** A batch takes at most 32,766 keys. */
export interface Database {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Databases {
  open(name: string): Promise<Database>;
  /** Removes the database and all it holds. It is not opened again. */
  destroy(name: string): Promise<void>;
}

export class DiskFullError extends Error {}

/** Exports, archives and picker copies pass through here. It is emptied at launch. */
export const SCRATCH = 'scratch';

/**
 * Paths are relative to the app's own folder. A write makes the folders it needs,
 * replaces what was there, and rejects with `DiskFullError` when space ran out.
 */
export interface Files {
  /** An address that image, video and audio views can load; undefined for a missing file. */
  uri(path: string): Promise<string | undefined>;
  /** Undefined for a missing file. */
  size(path: string): Promise<number | undefined>;
  /** Every file below the folder, as paths relative to it. */
  list(folder: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  readBytes(
    path: string,
    range?: { offset: number; length: number },
  ): Promise<Uint8Array>;
  write(path: string, contents: string | Uint8Array): Promise<void>;
  append(path: string, contents: string | Uint8Array): Promise<void>;
  /** Takes over a temporary file that a picker or a capture left outside the app's folder. */
  adopt(uri: string, path: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder. A missing one is no error. */
  remove(path: string): Promise<void>;
  freeSpace(): Promise<number>;
}
