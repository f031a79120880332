// SQLite-backed AsyncStorage, kept in the phone's own backups.
import {
  exists,
  LibraryDirectoryPath,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { buildConfig } from '../constants/config';
import type { Databases } from '../types/storage';

const ROOT = `${LibraryDirectoryPath}/Application Support/${buildConfig.bundleId}/async-storage`;
const folderOf = (name: string): string => `${ROOT}/databases/${name}`;

export const databases: Databases = {
  async open(name) {
    // The library looks for Application Support without making it.
    await mkdir(ROOT);
    const database = createAsyncStorage(name);
    // Its first read opens the file and marks the folders as left out of backups. Undo that.
    await database.getItem('format');
    await Promise.all(
      [ROOT, folderOf(name)].map(folder =>
        mkdir(folder, { NSURLIsExcludedFromBackupKey: false }),
      ),
    );
    return database;
  },

  async destroy(name) {
    if (await exists(folderOf(name))) await unlink(folderOf(name));
  },
};
