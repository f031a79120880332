// ZIP archives in a browser, streamed between blobs.
import {
  BlobReader,
  BlobWriter,
  configure,
  ZipReader,
  ZipWriter,
  type FileEntry,
} from '@zip.js/zip.js/lib/zip-core-native.js';
import { BrokenArchiveError, type Archiver } from '../types/archiver';
import { inBatches } from '../utils/batches';
import { readBlob, writeBlob } from './blobs.web';

configure({ useWebWorkers: false });

function broken(): never {
  throw new BrokenArchiveError();
}

/** Names are checked by the caller, who can say what is wrong with one. */
async function entriesOf(archive: string): Promise<FileEntry[]> {
  const entries = await new ZipReader(new BlobReader(await readBlob(archive)))
    .getEntries({ filenameValidation: 'tolerant' })
    .catch(broken);
  return entries.filter(entry => !entry.directory);
}

export const archiver: Archiver = {
  async pick(path) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.zip';
    await new Promise(done => {
      input.onchange = input.oncancel = done;
      input.click();
    });
    const file = input.files?.[0];
    if (file) await writeBlob(path, file);
    return file !== undefined;
  },

  async pack(archive, members, onProgress) {
    const writer = new ZipWriter(new BlobWriter(), { level: 0 });
    for (const [index, { name, path }] of members.entries()) {
      await writer.add(name, new BlobReader(await readBlob(path)));
      onProgress((index + 1) / members.length);
    }
    await writeBlob(archive, await writer.close());
  },

  list: async archive =>
    (await entriesOf(archive)).map(entry => ({
      name: entry.filename,
      bytes: entry.uncompressedSize,
      encrypted: entry.encrypted,
    })),

  async unpack(archive, members, onProgress) {
    const entries = new Map(
      (await entriesOf(archive)).map(entry => [entry.filename, entry]),
    );
    let done = 0;
    await inBatches(members, async ({ name, path }) => {
      const blob = await (entries.get(name) ?? broken())
        .getData(new BlobWriter(), { checkCrc32: true })
        .catch(broken);
      await writeBlob(path, blob);
      onProgress(++done / members.length);
    });
  },
};
