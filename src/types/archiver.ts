// Making and reading ZIP archives. Paths are relative to the app's own folder.

/** A file's name in the archive, and its place outside. */
export interface Member {
  name: string;
  path: string;
}

export interface ListedFile {
  /** As the archive spells it. */
  name: string;
  /** Unpacked. */
  bytes: number;
  encrypted: boolean;
}

/** From 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** The file is no ZIP, or its contents do not match their checksums. */
export class BrokenArchiveError extends Error {}

export interface Archiver {
  /** Lets the user choose an archive, and puts a copy at `path`. False if they cancel. */
  pick(path: string): Promise<boolean>;
  pack(
    archive: string,
    members: Member[],
    onProgress: OnProgress,
  ): Promise<void>;
  /** Files only. */
  list(archive: string): Promise<ListedFile[]>;
  unpack(
    archive: string,
    members: Member[],
    onProgress: OnProgress,
  ): Promise<void>;
}
