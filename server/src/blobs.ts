// The media folder.
import { constants } from 'node:fs';
import { open, rm, stat, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

async function durably(
  handle: FileHandle,
  write?: () => Promise<void>,
): Promise<void> {
  try {
    await write?.();
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export class Blobs {
  constructor(private readonly folder: string) {}

  /** Resolves once the chunk is on disk. It overwrites what a killed write left there. */
  async write(name: string, offset: number, chunk: Buffer): Promise<void> {
    const flags = constants.O_WRONLY + (offset === 0 ? constants.O_CREAT : 0);
    const file = await open(join(this.folder, name), flags, 0o600);
    await durably(file, async () => {
      const { bytesWritten } = await file.write(chunk, 0, chunk.length, offset);
      if (bytesWritten < chunk.length) throw new Error('A short write');
    });
    if (offset === 0) await durably(await open(this.folder));
  }

  /** Zero for one that is not there. */
  async size(name: string): Promise<number> {
    try {
      return (await stat(join(this.folder, name))).size;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return 0;
      throw error;
    }
  }

  async read(name: string, offset: number, length: number): Promise<Readable> {
    const file = await open(join(this.folder, name));
    return file.createReadStream({ start: offset, end: offset + length - 1 });
  }

  remove(name: string): Promise<void> {
    return rm(join(this.folder, name), { force: true });
  }
}
