// Databases and files in memory, with the phone's limits.
import type { Databases, Files } from '../src/types/storage';

const MOST_KEYS = 32_766;

function limited(keys: string[]): string[] {
  if (keys.length > MOST_KEYS) throw new Error('Too many SQL variables');
  return keys;
}

export function memoryDatabases(
  contents = new Map<string, Map<string, string>>(),
): Databases & { contents: typeof contents } {
  return {
    contents,
    destroy: async name => {
      contents.delete(name);
    },
    async open(name) {
      const rows = contents.get(name) ?? new Map<string, string>();
      contents.set(name, rows);
      return {
        getMany: async keys =>
          Object.fromEntries(
            limited(keys).map(key => [key, rows.get(key) ?? null]),
          ),
        setMany: async entries =>
          limited(Object.keys(entries)).forEach(key =>
            rows.set(key, entries[key]),
          ),
        removeMany: async keys =>
          limited(keys).forEach(key => rows.delete(key)),
        getAllKeys: async () => [...rows.keys()],
      };
    },
  };
}

/** A URI is the file's path. */
export function memoryFiles(
  contents = new Map<string, Uint8Array>(),
): Files & { contents: typeof contents } {
  const bytesOf = (data: string | Uint8Array): Uint8Array =>
    typeof data === 'string' ? new TextEncoder().encode(data) : data.slice();
  const read = (path: string): Uint8Array => {
    const bytes = contents.get(path);
    if (!bytes) throw new Error('No such file');
    return bytes;
  };
  const below = (folder: string): string[] =>
    [...contents.keys()].filter(path => path.startsWith(`${folder}/`));
  const copy = async (from: string, to: string): Promise<void> => {
    contents.set(to, read(from));
  };
  const move = async (from: string, to: string): Promise<void> => {
    await copy(from, to);
    contents.delete(from);
  };
  return {
    contents,
    uri: async path => (contents.has(path) ? path : undefined),
    size: async path => contents.get(path)?.length,
    list: async folder =>
      below(folder).map(path => path.slice(folder.length + 1)),
    readText: async path => new TextDecoder().decode(read(path)),
    readBytes: async (path, range) =>
      read(path).slice(range?.offset, range && range.offset + range.length),
    write: async (path, data) => {
      contents.set(path, bytesOf(data));
    },
    async append(path, data) {
      const start = contents.get(path) ?? new Uint8Array();
      const more = bytesOf(data);
      const whole = new Uint8Array(start.length + more.length);
      whole.set(start);
      whole.set(more, start.length);
      contents.set(path, whole);
    },
    adopt: move,
    move,
    copy,
    remove: async path =>
      [path, ...below(path)].forEach(one => contents.delete(one)),
    freeSpace: async () => 2 ** 36,
  };
}
