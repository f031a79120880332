// What goes into a backup: the living records, whatever was set aside, and the files of both.
import {
  COLLECTION_NAMES,
  DAMAGED_PREFIX,
  keyOf,
  mediaFolderOf,
  type Collection,
  type Records,
} from '../journal/format';
import type { Vault } from '../journal/vault';
import type { Files } from '../types/storage';
import { inBatches } from '../utils/batches';
import { inChunks } from '../utils/chunks';
import { newId } from '../utils/ids';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  RECORD_SCHEMAS,
  type Manifest,
} from './manifest';

const READ_BATCH = 500;

type Damaged = Manifest['damaged'];

/** A record that a restore would refuse is set aside, so that it cannot spoil the whole backup. */
function livingRecords(
  records: Records,
): Pick<Manifest, Collection | 'damaged'> {
  const buried = new Set(
    records.ideas?.filter(idea => idea.deleted).map(idea => idea.id),
  );
  const damaged: Damaged = [];
  const lists = COLLECTION_NAMES.map(name => {
    const rows: { id: string; ideaId?: string; deleted?: boolean }[] =
      records[name] ?? [];
    const kept = rows.flatMap(row => {
      if (row.deleted || buried.has(row.ideaId ?? '')) return [];
      const { data } = RECORD_SCHEMAS[name].safeParse(row);
      if (data) return data;
      damaged.push({
        key: `${DAMAGED_PREFIX}${keyOf(name, row.id)}:${newId()}`,
        text: JSON.stringify(row),
      });
      return [];
    });
    return [name, kept];
  });
  return { ...Object.fromEntries(lists), damaged };
}

async function setAsideEntries({ database }: Vault): Promise<Damaged> {
  const keys = (await database.getAllKeys()).filter(key =>
    key.startsWith(DAMAGED_PREFIX),
  );
  const damaged: Damaged = [];
  for (const batch of inChunks(keys, READ_BATCH)) {
    for (const [key, text] of Object.entries(await database.getMany(batch)))
      if (text !== null) damaged.push({ key, text });
  }
  return damaged;
}

/** A damaged attachment's file is found by its name, which is the attachment's id. */
async function filesOfDamaged(
  damaged: Damaged,
  files: Files,
  folder: string,
): Promise<string[]> {
  const prefix = DAMAGED_PREFIX + keyOf('attachments', '');
  const ids = new Set(
    damaged
      .filter(({ key }) => key.startsWith(prefix))
      .map(({ key }) => key.slice(prefix.length).split(':')[0]),
  );
  if (ids.size === 0) return [];
  const { localPath } = RECORD_SCHEMAS.attachments.shape;
  return (await files.list(folder)).filter(
    path => localPath.safeParse(path).success && ids.has(path.split(/[/.]/)[1]),
  );
}

export async function gatherManifest(
  records: Records,
  createdAt: string,
  vault: Vault,
  files: Files,
): Promise<Manifest> {
  const { damaged: unfit, ...living } = livingRecords(records);
  const damaged = [...(await setAsideEntries(vault)), ...unfit];
  const paths = new Set([
    ...living.attachments.map(item => item.localPath),
    ...(await filesOfDamaged(damaged, files, mediaFolderOf(vault.journalId))),
  ]);
  const found = await inBatches([...paths], async localPath => {
    const bytes = await files.size(vault.pathOf({ localPath }));
    return bytes === undefined ? [] : [{ localPath, bytes }];
  });
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    homeLine: records.settings?.homeLine ?? '',
    reviewSession: records.reviewSession,
    reviewProgress: records.reviewProgress,
    ...living,
    files: found.flat(),
    damaged,
  };
}
