// Uploading and downloading files, a chunk a call.
import type { Readable } from 'node:stream';
import { CHUNK_BYTES } from '../../src/types/syncWire';
import type { Blobs } from './blobs';
import type { Config } from './config';
import { withAccount, type Account, type Rows, type Tables } from './database';
import { Refused } from './refused';

export interface Place {
  account: string;
  fileId: string;
  offset: number;
}

async function fileAt(
  rows: Rows,
  { account, fileId }: Place,
): Promise<Tables['files']> {
  const file = await rows
    .selectFrom('files')
    .selectAll()
    .where('account', '=', account)
    .where('id', '=', fileId)
    .executeTakeFirst();
  if (!file) throw new Refused('missing', 'No idea names this file');
  return file;
}

/** Moves the ideas that name the file to the end of the pull order, so that other devices hear of it. */
async function announce(
  rows: Rows,
  account: Account,
  fileId: string,
): Promise<void> {
  const ideas = await rows
    .selectFrom('attachments')
    .select('key')
    .where('account', '=', account.id)
    .where('file', '=', fileId)
    .execute();
  for (const { key } of ideas) {
    await rows
      .updateTable('records')
      .set({ position: ++account.counter })
      .where('account', '=', account.id)
      .where('key', '=', key)
      .execute();
  }
}

/** Resolves with how many of the file's bytes are on disk. */
export const upload = (
  db: Rows,
  blobs: Blobs,
  { largestFile: largest, mediaQuota: quota }: Config,
  place: Place,
  chunk: Buffer,
): Promise<number> =>
  withAccount(db, place.account, async (rows, account) => {
    const file = await fileAt(rows, place);
    const received = place.offset + chunk.length;
    if (file.bytes > largest)
      throw new Refused('tooLarge', `A file may be ${largest} bytes at most`);
    if (received > file.bytes)
      throw new Refused('malformed', 'The chunk runs past the end of the file');
    if (place.offset !== file.received || chunk.length === 0)
      return file.received;
    if (account.media_bytes + file.bytes - file.received > quota)
      throw new Refused('full', `An account holds ${quota} bytes of media`);

    await blobs.write(file.blob, place.offset, chunk);
    account.media_bytes += chunk.length;
    await rows
      .updateTable('files')
      .set({ received })
      .where('account', '=', account.id)
      .where('id', '=', file.id)
      .execute();
    if (received === file.bytes) await announce(rows, account, file.id);
    return received;
  });

export async function download(
  db: Rows,
  blobs: Blobs,
  place: Place,
): Promise<{ stream: Readable; length: number }> {
  const { blob, bytes, received } = await fileAt(db, place);
  if (received < bytes || (await blobs.size(blob)) < bytes)
    throw new Refused('missing', 'The server does not hold the whole file');
  if (place.offset >= bytes)
    throw new Refused('malformed', 'The offset is past the end of the file');
  const length = Math.min(CHUNK_BYTES, bytes - place.offset);
  return { stream: await blobs.read(blob, place.offset, length), length };
}
