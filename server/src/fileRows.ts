// Which files an account's ideas name, and which of those the server holds.
import { randomUUID } from 'node:crypto';
import {
  attachmentsIn,
  recordKey,
  type WireRecord,
} from '../../src/types/syncWire';
import { inChunks } from '../../src/utils/chunks';
import type { Blobs } from './blobs';
import type { Account, Rows } from './database';

/** Keeps a statement inside both databases' limits on parameters. */
const ROWS_A_STATEMENT = 2000;

/** Each file once, with its size. */
const filesIn = (records: WireRecord[]): Map<string, number> =>
  new Map(
    records.flatMap(attachmentsIn).map(item => [item.fileId, item.bytes]),
  );

export async function wholeFiles(
  rows: Rows,
  account: string,
  records: WireRecord[],
): Promise<string[]> {
  const whole: string[] = [];
  for (const ids of inChunks([...filesIn(records).keys()], ROWS_A_STATEMENT)) {
    const found = await rows
      .selectFrom('files')
      .select('id')
      .where('account', '=', account)
      .where('id', 'in', ids)
      .whereRef('received', '=', 'bytes')
      .execute();
    whole.push(...found.map(({ id }) => id));
  }
  return whole;
}

async function discardUnnamed(
  rows: Rows,
  account: Account,
  ids: string[],
): Promise<void> {
  const gone = await rows
    .deleteFrom('files')
    .where('account', '=', account.id)
    .where('id', 'in', ids)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('attachments')
            .select('file')
            .where('attachments.account', '=', account.id)
            .whereRef('attachments.file', '=', 'files.id'),
        ),
      ),
    )
    .returning(['blob', 'received'])
    .execute();
  if (gone.length === 0) return;
  gone.forEach(({ received }) => (account.media_bytes -= received));
  await rows
    .insertInto('discarded')
    .values(gone.map(({ blob }) => ({ blob })))
    .execute();
}

/** Makes room for the files that these versions name, and discards those that no idea names any more. */
export async function relinkFiles(
  rows: Rows,
  account: Account,
  records: WireRecord[],
): Promise<void> {
  const before = await rows
    .deleteFrom('attachments')
    .where('account', '=', account.id)
    .where('key', 'in', records.map(recordKey))
    .returning('file')
    .execute();

  const links = records.flatMap(record =>
    [...filesIn([record]).keys()].map(file => ({
      account: account.id,
      key: recordKey(record),
      file,
    })),
  );
  for (const chunk of inChunks(links, ROWS_A_STATEMENT))
    await rows.insertInto('attachments').values(chunk).execute();

  const files = [...filesIn(records)].map(([id, bytes]) => ({
    account: account.id,
    id,
    blob: randomUUID(),
    bytes,
    received: 0,
  }));
  for (const chunk of inChunks(files, ROWS_A_STATEMENT)) {
    await rows
      .insertInto('files')
      .values(chunk)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }

  const dropped = before.map(({ file }) => file);
  for (const ids of inChunks(dropped, ROWS_A_STATEMENT))
    await discardUnnamed(rows, account, ids);
}

/** Run after each push and at start-up, so that a kill leaves no deleted file behind. */
export async function sweepDiscarded(db: Rows, blobs: Blobs): Promise<void> {
  const all = await db.selectFrom('discarded').select('blob').execute();
  for (const chunk of inChunks(all, ROWS_A_STATEMENT)) {
    const names = chunk.map(({ blob }) => blob);
    await Promise.all(names.map(name => blobs.remove(name)));
    await db.deleteFrom('discarded').where('blob', 'in', names).execute();
  }
}
