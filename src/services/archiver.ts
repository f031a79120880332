// ZIP archives on the phone. The library streams them natively, so no media byte passes through JS.
import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {
  ErrorCodes,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import {
  BrokenArchiveError,
  type Archiver,
  type OnProgress,
} from '../types/archiver';
import { SCRATCH } from '../types/storage';
import { inBatches } from '../utils/batches';
import { newId } from '../utils/ids';
import { files } from './files';
import { absolutePath } from './paths';

/** The library gives the first for a file that is no ZIP, and the last for data that will not inflate. */
const BROKEN: string[] = [
  ErrorCodes.FILE_NOT_FOUND,
  ErrorCodes.CORRUPT_ARCHIVE,
  ErrorCodes.UNZIP,
];

function explain(error: unknown): never {
  throw isErrorWithCode(error) && BROKEN.includes(error.code)
    ? new BrokenArchiveError()
    : error;
}

/** The library works on whole folders, so files pass through one that holds nothing else. */
async function withStage(
  onProgress: OnProgress,
  work: (stage: string) => Promise<void>,
): Promise<void> {
  const stage = `${SCRATCH}/stage-${newId()}`;
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await work(stage);
  } finally {
    subscription.remove();
    await files.remove(stage);
  }
}

/** The deepest file or folder that holds every name; empty when only the whole archive does. */
function commonRoot(names: string[]): string {
  const [first, ...rest] = names.map(name => name.split(/[\\/]/));
  const differs = first.findIndex((part, depth) =>
    rest.some(other => other[depth] !== part),
  );
  return first.slice(0, differs < 0 ? undefined : differs).join('/');
}

export const archiver: Archiver = {
  async pick(path) {
    try {
      const [{ uri }] = await pick({ type: types.zip, mode: 'import' });
      await files.adopt(uri, path);
      return true;
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      )
        return false;
      throw error;
    }
  },

  pack: (archive, members, onProgress) =>
    withStage(onProgress, async stage => {
      // On APFS a copy is a clone, which takes no space.
      await inBatches(members, ({ name, path }) =>
        files.copy(path, `${stage}/${name}`),
      );
      // The library does not make the archive's folder.
      await files.write(archive, '');
      await zip([absolutePath(stage)], absolutePath(archive), NO_COMPRESSION);
    }),

  list: async archive =>
    (await listContents(absolutePath(archive)).catch(explain))
      .filter(entry => !entry.isDirectory)
      .map(({ path, size, isEncrypted }) => ({
        name: path,
        bytes: size,
        encrypted: isEncrypted,
      })),

  unpack: (archive, members, onProgress) =>
    withStage(onProgress, async stage => {
      if (members.length === 0) return;
      // The library compares each entry with each name asked for, so ask for one.
      const root = commonRoot(members.map(({ name }) => name));
      await unzip(absolutePath(archive), absolutePath(stage), {
        entries: root ? [root] : undefined,
      }).catch(explain);
      await inBatches(members, ({ name, path }) =>
        files.move(`${stage}/${name}`, path),
      );
    }),
};
