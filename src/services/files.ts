// The app's files on the phone.
import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { DiskFullError, type Files } from '../types/storage';
import { absolutePath, fileUrl, pathOfUrl } from './paths';

/** iOS refuses writes somewhat before the free space reads zero. */
const NEARLY_FULL = 20 * 1024 * 1024;

const freeSpace = async (): Promise<number> => (await fs.getFSInfo()).freeSpace;

const sizeAt = async (absolute: string): Promise<number | undefined> =>
  (await fs.exists(absolute))
    ? Number((await fs.stat(absolute)).size)
    : undefined;

async function remove(path: string): Promise<void> {
  const absolute = absolutePath(path);
  if (await fs.exists(absolute)) await fs.unlink(absolute);
}

/** The library reports a full disk under other names, so ask after any failure. */
async function writeTo(
  path: string,
  bytes: () => Promise<number | undefined>,
  write: (absolute: string) => Promise<void>,
): Promise<void> {
  const absolute = absolutePath(path);
  try {
    await fs.mkdir(absolute.slice(0, absolute.lastIndexOf('/')));
    await write(absolute);
  } catch (error) {
    const needed = ((await bytes()) ?? 0) + NEARLY_FULL;
    throw (await freeSpace()) < needed ? new DiskFullError() : error;
  }
}

const put =
  (write: typeof fs.appendFile) =>
  (path: string, contents: string | Uint8Array): Promise<void> =>
    writeTo(
      path,
      async () => contents.length,
      absolute =>
        typeof contents === 'string'
          ? write(absolute, contents, 'utf8')
          : write(absolute, fromByteArray(contents), 'base64'),
    );

/** The library's move and copy refuse to overwrite. */
const transfer = (
  send: typeof fs.copyFile,
  source: string,
  path: string,
): Promise<void> =>
  writeTo(
    path,
    () => sizeAt(source),
    async absolute => {
      if (source === absolute) return;
      if (await fs.exists(source)) await remove(path);
      await send(source, absolute);
    },
  );

async function list(folder: string): Promise<string[]> {
  const found: string[] = [];
  const walk = async (prefix: string): Promise<void> => {
    for (const item of await fs.readDir(absolutePath(`${folder}/${prefix}`))) {
      if (item.isDirectory()) await walk(`${prefix}${item.name}/`);
      else found.push(prefix + item.name);
    }
  };
  if (await fs.exists(absolutePath(folder))) await walk('');
  return found;
}

export const files: Files = {
  uri: async path =>
    (await fs.exists(absolutePath(path))) ? fileUrl(path) : undefined,
  size: path => sizeAt(absolutePath(path)),
  list,
  readText: path => fs.readFile(absolutePath(path), 'utf8'),
  // The library reads a length of 0 as "to the end".
  readBytes: async (path, range) =>
    range?.length === 0
      ? new Uint8Array()
      : toByteArray(
          await fs.read(
            absolutePath(path),
            range?.length,
            range?.offset,
            'base64',
          ),
        ),
  write: put(fs.writeFile),
  append: put(fs.appendFile),
  adopt: (uri, path) => transfer(fs.moveFile, pathOfUrl(uri), path),
  move: (from, to) => transfer(fs.moveFile, absolutePath(from), to),
  copy: (from, to) => transfer(fs.copyFile, absolutePath(from), to),
  remove,
  freeSpace,
};
