// Pushing and pulling records.
import {
  attachmentsIn,
  BATCH_CHARACTERS,
  MAX_BATCH_RECORDS,
  MAX_RECORD_CHARACTERS,
  recordKey,
  REMEMBERED_TAGS,
  type Page,
  type Pushed,
  type Receipt,
  type WireRecord,
} from '../../src/types/syncWire';
import type { Config } from './config';
import { withAccount, type Rows, type Tables } from './database';
import { relinkFiles, wholeFiles } from './fileRows';
import { Refused } from './refused';

/** What a row is reckoned to cost beyond its JSON, so that many small ones count too. */
const ROW_BYTES = 200;

function measured(record: WireRecord): { body: string; size: number } {
  const body = JSON.stringify(record);
  if (body.length > MAX_RECORD_CHARACTERS) {
    throw new Refused(
      'tooLarge',
      `A record may be ${MAX_RECORD_CHARACTERS} characters of JSON at most`,
    );
  }
  const rows = 1 + attachmentsIn(record).length;
  return { body, size: Buffer.byteLength(body) + rows * ROW_BYTES };
}

export const push = (
  db: Rows,
  { textQuota: quota }: Config,
  accountId: string,
  changes: Pushed[],
): Promise<Receipt> =>
  withAccount(db, accountId, async (rows, account) => {
    const { counter: from, text_bytes: bytesBefore } = account;
    const records = changes.map(({ record }) => record);
    const found = await rows
      .selectFrom('records')
      .select(['key', 'revision', 'tags', 'size'])
      .where('account', '=', accountId)
      .where('key', 'in', records.map(recordKey))
      .execute();
    const stored = new Map(found.map(row => [row.key, row]));

    const written: Tables['records'][] = [];
    const fresh: WireRecord[] = [];
    const revisions = changes.map(({ base, tag, record }) => {
      const key = recordKey(record);
      const old = stored.get(key);
      const tags = old?.tags.split(' ') ?? [];
      if (old && tags.at(-1) === tag) return old.revision;
      if (old?.revision !== base)
        throw new Refused('stale', `${key} has changed. Pull, then push again`);
      const revision = ++account.counter;
      const { body, size } = measured(record);
      account.text_bytes += size - (old?.size ?? 0);
      fresh.push(record);
      written.push({
        account: accountId,
        key,
        revision,
        position: revision,
        size,
        tags: [...tags, tag].slice(-REMEMBERED_TAGS).join(' '),
        body,
      });
      return revision;
    });
    if (account.text_bytes > Math.max(quota, bytesBefore))
      throw new Refused('full', `An account holds ${quota} bytes of text`);

    if (written.length > 0) {
      await rows
        .insertInto('records')
        .values(written)
        .onConflict(conflict =>
          conflict.columns(['account', 'key']).doUpdateSet(({ ref }) => ({
            revision: ref('excluded.revision'),
            position: ref('excluded.position'),
            size: ref('excluded.size'),
            tags: ref('excluded.tags'),
            body: ref('excluded.body'),
          })),
        )
        .execute();
      await relinkFiles(rows, account, fresh);
    }
    return {
      epoch: account.epoch,
      revisions,
      from,
      cursor: account.counter,
      files: await wholeFiles(rows, accountId, records),
    };
  });

export async function pull(
  db: Rows,
  accountId: string,
  cursor: number,
): Promise<Page> {
  const account = await db
    .selectFrom('accounts')
    .select(['epoch', 'counter'])
    .where('id', '=', accountId)
    .executeTakeFirst();
  if (!account) return { rows: [], files: [], cursor: 0, more: false };

  const later = db
    .selectFrom('records')
    .where('account', '=', accountId)
    .where('position', '>', cursor)
    .orderBy('position');
  // Sizes first, so that a thousand long ideas are never read to send one.
  const sizes = await later
    .select(['position', 'size'])
    .limit(MAX_BATCH_RECORDS + 1)
    .execute();
  let count = 0;
  for (
    let total = 0;
    count < Math.min(sizes.length, MAX_BATCH_RECORDS) &&
    total < BATCH_CHARACTERS;
    count++
  )
    total += sizes[count].size - ROW_BYTES;
  const end = sizes[count - 1]?.position ?? Math.min(cursor, account.counter);

  const found = await later
    .select(['revision', 'tags', 'body'])
    .where('position', '<=', end)
    .execute();
  const rows = found.map(({ revision, tags, body }) => ({
    revision,
    tags: tags.split(' '),
    record: JSON.parse(body) as WireRecord,
  }));
  return {
    epoch: account.epoch,
    rows,
    files: await wholeFiles(
      db,
      accountId,
      rows.map(({ record }) => record),
    ),
    cursor: end,
    // A row that was rewritten between the two reads is now on a later page.
    more: sizes.length > rows.length,
  };
}
