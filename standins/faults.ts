// Storage that can be made to fail, over any real or in-memory storage.
import {
  DiskFullError,
  type Databases,
  type Files,
} from '../src/types/storage';

export interface Faults {
  /** Database reads reject. */
  reads: boolean;
  /** Database writes reject. */
  writes: boolean;
  /** File writes reject as a full disk does. */
  diskFull: boolean;
  /** Characters written to the databases so far. */
  written: number;
}

export function withFaults(real: { databases: Databases; files: Files }): {
  databases: Databases;
  files: Files;
  faults: Faults;
} {
  const faults: Faults = {
    reads: false,
    writes: false,
    diskFull: false,
    written: 0,
  };
  const unless =
    <Args extends unknown[], Result>(
      fault: keyof Faults,
      call: (...args: Args) => Promise<Result>,
    ) =>
    async (...args: Args): Promise<Result> => {
      if (faults[fault])
        throw fault === 'diskFull'
          ? new DiskFullError()
          : new Error('Storage fault');
      return call(...args);
    };

  const databases: Databases = {
    destroy: name => real.databases.destroy(name),
    async open(name) {
      const database = await real.databases.open(name);
      return {
        getMany: unless('reads', (keys: string[]) => database.getMany(keys)),
        getAllKeys: unless('reads', () => database.getAllKeys()),
        removeMany: unless('writes', (keys: string[]) =>
          database.removeMany(keys),
        ),
        setMany: unless('writes', (entries: Record<string, string>) => {
          Object.values(entries).forEach(
            value => (faults.written += value.length),
          );
          return database.setMany(entries);
        }),
      };
    },
  };
  const files: Files = {
    ...real.files,
    write: unless('diskFull', real.files.write),
    append: unless('diskFull', real.files.append),
    adopt: unless('diskFull', real.files.adopt),
    copy: unless('diskFull', real.files.copy),
    freeSpace: async () => (faults.diskFull ? 0 : real.files.freeSpace()),
  };
  return { databases, files, faults };
}
