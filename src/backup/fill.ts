// Building a new journal from a checked backup, beside the current one.
import { recentIds, refile } from '../journal/filing';
import {
  databaseNameOf,
  encodeChange,
  FORMAT_KEY,
  FORMAT_VERSION,
  mediaFolderOf,
} from '../journal/format';
import type { OnProgress } from '../types/archiver';
import type { Settings } from '../types/model';
import type { Services } from '../types/services';
import { inBatches } from '../utils/batches';
import { inChunks } from '../utils/chunks';
import type { CheckedBackup } from './inspect';
import { totalBytes } from './limits';
import type { Manifest } from './manifest';
import { refuse } from './refusal';

const WRITE_BATCH = 1000;
/** For the progress bar: storing a record takes about as long as unpacking this many bytes. */
const BYTES_PER_RECORD = 20_000;

/** New to the server, so that one of its old tombstones cannot delete a restored idea. */
const revived = <Row>(
  row: Row,
): Row & { deleted: false; syncState: 'local' } => ({
  ...row,
  deleted: false,
  syncState: 'local',
});

/** The languages belong to the phone, and stay as they are. */
function entriesOf(
  manifest: Manifest,
  { language, dictationLocale }: Settings,
): [string, string][] {
  const { presets, sightings, reviewSession, reviewProgress, homeLine } =
    manifest;
  const ideas = manifest.ideas.map(revived);
  const entries = encodeChange({
    ideas,
    attachments: manifest.attachments.map(revived),
    cabinets: manifest.cabinets.map(revived),
    presets,
    sightings,
    reviewSession,
    reviewProgress,
    settings: { homeLine, syncEnabled: false, language, dictationLocale },
    recent: recentIds(refile([], ideas, () => undefined)),
    entries: {
      ...Object.fromEntries(
        manifest.damaged.map(({ key, text }) => [key, text]),
      ),
      [FORMAT_KEY]: String(FORMAT_VERSION),
    },
  });
  return Object.entries(entries as Record<string, string>);
}

export async function fillJournal(
  journalId: string,
  { archive, manifest, media }: CheckedBackup,
  settings: Settings,
  {
    archiver,
    databases,
    files,
  }: Pick<Services, 'archiver' | 'databases' | 'files'>,
  onProgress: OnProgress,
): Promise<void> {
  const entries = entriesOf(manifest, settings);
  const mediaBytes = totalBytes(media);
  const mediaShare =
    mediaBytes / (mediaBytes + entries.length * BYTES_PER_RECORD);

  const members = media.map(file => ({
    ...file,
    path: `${mediaFolderOf(journalId)}/${file.localPath}`,
  }));
  await archiver.unpack(archive, members, fraction =>
    onProgress(fraction * mediaShare),
  );
  // The phone's ZIP library ignores some write errors.
  await inBatches(members, async ({ path, bytes }) => {
    if ((await files.size(path)) !== bytes) refuse({ reason: 'failed' });
  });

  const database = await databases.open(databaseNameOf(journalId));
  const batches = inChunks(entries, WRITE_BATCH);
  for (const [index, batch] of batches.entries()) {
    await database.setMany(Object.fromEntries(batch));
    onProgress(mediaShare + ((1 - mediaShare) * (index + 1)) / batches.length);
  }
}
