// Writing a backup's archive.
import { format } from 'date-fns/format';
import type { Vault } from '../journal/vault';
import type { OnProgress } from '../types/archiver';
import type { Services } from '../types/services';
import { requireReadable, requireSpace, totalBytes } from './limits';
import {
  MANIFEST_NAME,
  MEDIA_FOLDER,
  writeManifest,
  type Manifest,
} from './manifest';
import { refuse } from './refusal';

/** Makes the archive in `folder`, and gives its path. */
export async function packBackup(
  manifest: Manifest,
  folder: string,
  vault: Vault,
  { archiver, files }: Pick<Services, 'archiver' | 'files'>,
  onProgress: OnProgress,
): Promise<string> {
  const json = `${folder}/${MANIFEST_NAME}`;
  await files.write(json, writeManifest(manifest));
  const jsonBytes = (await files.size(json)) ?? 0;
  requireReadable(jsonBytes);

  const members = [
    { name: MANIFEST_NAME, path: json, bytes: jsonBytes },
    ...manifest.files.map(file => ({
      name: `${MEDIA_FOLDER}/${file.localPath}`,
      path: vault.pathOf(file),
      bytes: file.bytes,
    })),
  ];
  await requireSpace(files, totalBytes(members));
  const day = format(manifest.createdAt, 'yyyy-MM-dd');
  const archive = `${folder}/ideas-backup-${day}.zip`;
  await archiver.pack(archive, members, onProgress);

  // The phone's ZIP library ignores some write errors.
  const listed = await archiver.list(archive).catch(() => []);
  const sizes = new Map(listed.map(({ name, bytes }) => [name, bytes]));
  if (members.some(({ name, bytes }) => sizes.get(name) !== bytes))
    refuse({ reason: 'failed' });
  return archive;
}
