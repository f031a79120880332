// Checking an archive before anything is asked or changed. Only its JSON is unpacked.
import { BrokenArchiveError, type ListedFile } from '../types/archiver';
import type { Services } from '../types/services';
import { requireReadable, requireSpace, totalBytes } from './limits';
import {
  leavesItsFolder,
  MANIFEST_NAME,
  MEDIA_FOLDER,
  readManifest,
  type Manifest,
} from './manifest';
import { refuse } from './refusal';

/** Every ZIP begins with these bytes, and is indexed at its end. */
const ZIP_START = [0x50, 0x4b];

type Reading = Pick<Services, 'archiver' | 'files'>;

export interface CheckedBackup {
  archive: string;
  manifest: Manifest;
  /** The manifest's files, each with its name in the archive. */
  media: (Manifest['files'][number] & { name: string })[];
}

async function listing(
  archive: string,
  { archiver, files }: Reading,
): Promise<ListedFile[]> {
  try {
    return await archiver.list(archive);
  } catch (error) {
    if (!(error instanceof BrokenArchiveError)) throw error;
    const start = await files.readBytes(archive, {
      offset: 0,
      length: ZIP_START.length,
    });
    const wasZip = start.every((byte, index) => byte === ZIP_START[index]);
    refuse({ reason: wasZip ? 'truncated' : 'notBackup' });
  }
}

/** Some Windows tools write backslashes. */
const pathOf = ({ name }: ListedFile): string => name.replace(/\\/g, '/');

/** Zipping a backup again may put folders round it. */
function findManifest(listed: ListedFile[]): ListedFile {
  const depthOf = (file: ListedFile): number => pathOf(file).split('/').length;
  const [first, second] = listed
    .filter(file => `/${pathOf(file)}`.endsWith(`/${MANIFEST_NAME}`))
    .sort((a, b) => depthOf(a) - depthOf(b));
  if (!first) refuse({ reason: 'notBackup' });
  if (second && depthOf(second) === depthOf(first))
    refuse({ reason: 'several' });
  return first;
}

/** Uses `folder` for its own files. */
export async function inspectBackup(
  archive: string,
  folder: string,
  services: Reading,
): Promise<CheckedBackup> {
  const { archiver, files } = services;
  const listed = await listing(archive, services);
  if (listed.some(({ name }) => leavesItsFolder(name)))
    refuse({ reason: 'unsafePath' });
  const json = findManifest(listed);
  if (listed.some(file => file.encrypted)) refuse({ reason: 'encrypted' });
  // The records are on disk twice for a while: as JSON, and in the new database.
  await requireSpace(files, totalBytes(listed) + json.bytes);
  requireReadable(json.bytes);

  const path = `${folder}/${MANIFEST_NAME}`;
  await archiver.unpack(archive, [{ name: json.name, path }], () => {});
  const manifest = readManifest(await files.readText(path));

  const root = pathOf(json).slice(0, -MANIFEST_NAME.length);
  const byPath = new Map(listed.map(file => [pathOf(file), file]));
  const media = manifest.files.map(({ localPath, bytes }) => {
    const file = `${MEDIA_FOLDER}/${localPath}`;
    const found = byPath.get(root + file);
    if (!found) refuse({ reason: 'missingFile', file });
    if (found.bytes !== bytes) refuse({ reason: 'wrongSize', file });
    return { localPath, bytes, name: found.name };
  });
  return { archive, manifest, media };
}
