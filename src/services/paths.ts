// Where the app's relative paths are on the phone. The app's folder moves with each update.
import {
  DocumentDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { SCRATCH } from '../types/storage';

/** Scratch files live in the temporary folder, which the phone's backups leave out. */
export function absolutePath(path: string): string {
  const root =
    path.split('/')[0] === SCRATCH
      ? TemporaryDirectoryPath
      : DocumentDirectoryPath;
  return `${root.replace(/\/$/, '')}/${path}`;
}

export const fileUrl = (path: string): string =>
  `file://${absolutePath(path).split('/').map(encodeURIComponent).join('/')}`;

export const pathOfUrl = (uri: string): string =>
  uri.startsWith('file://')
    ? decodeURIComponent(uri.slice('file://'.length))
    : uri;
