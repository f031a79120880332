// The app's files in a browser.
import type { Files } from '../types/storage';
import {
  findBlob,
  listBlobs,
  readBlob,
  removeBlobs,
  writeBlob,
} from './blobs.web';

const objectUrls = new Map<string, string>();

function forget(path: string): void {
  objectUrls.forEach((url, key) => {
    if (key !== path && !key.startsWith(`${path}/`)) return;
    URL.revokeObjectURL(url);
    objectUrls.delete(key);
  });
}

function put(path: string, blob: Blob): Promise<void> {
  forget(path);
  return writeBlob(path, blob);
}

function remove(path: string): Promise<void> {
  forget(path);
  return removeBlobs(path);
}

const copy = async (from: string, to: string): Promise<void> =>
  put(to, await readBlob(from));

export const files: Files = {
  async uri(path) {
    const blob = await findBlob(path);
    if (blob && !objectUrls.has(path))
      objectUrls.set(path, URL.createObjectURL(blob));
    return objectUrls.get(path);
  },
  size: async path => (await findBlob(path))?.size,
  list: async folder =>
    (await listBlobs(folder)).map(path => path.slice(folder.length + 1)),
  readText: async path => (await readBlob(path)).text(),
  async readBytes(path, range) {
    const blob = await readBlob(path);
    const part = range
      ? blob.slice(range.offset, range.offset + range.length)
      : blob;
    return new Uint8Array(await part.arrayBuffer());
  },
  write: (path, contents) => put(path, new Blob([contents as BlobPart])),
  append: async (path, contents) =>
    put(path, new Blob([(await findBlob(path)) ?? '', contents as BlobPart])),
  async adopt(uri, path) {
    await put(path, await (await fetch(uri)).blob());
    URL.revokeObjectURL(uri);
  },
  async move(from, to) {
    await copy(from, to);
    await remove(from);
  },
  copy,
  remove,
  async freeSpace() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
