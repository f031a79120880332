// The preview's file system: blobs in IndexedDB, keyed by path.
import { createStore, get, promisifyRequest, set } from 'idb-keyval';
import { DiskFullError } from '../types/storage';

const store = createStore('files', 'blobs');
const below = (folder: string): IDBKeyRange =>
  IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

export const findBlob = (path: string): Promise<Blob | undefined> =>
  get(path, store);

export async function readBlob(path: string): Promise<Blob> {
  const blob = await findBlob(path);
  if (!blob) throw new Error('No such file');
  return blob;
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  try {
    await set(path, blob, store);
  } catch (error) {
    throw error instanceof DOMException && error.name === 'QuotaExceededError'
      ? new DiskFullError()
      : error;
  }
}

export const listBlobs = (folder: string): Promise<string[]> =>
  store('readonly', blobs =>
    promisifyRequest(blobs.getAllKeys(below(folder))),
  ).then(keys => keys.map(String));

export const removeBlobs = (path: string): Promise<void> =>
  store('readwrite', blobs => {
    blobs.delete(path);
    blobs.delete(below(path));
    return promisifyRequest(blobs.transaction);
  });
