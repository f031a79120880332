// Starting over data from a backup, which lacks some of what the server has acknowledged.
import { randomUUID } from 'node:crypto';
import type { Blobs } from './blobs';
import type { Rows } from './database';

/** A new epoch makes every device push all that it has, and upload the files that are not here. */
export async function recover(db: Rows, blobs: Blobs): Promise<void> {
  const files = await db
    .selectFrom('files')
    .selectAll()
    .where('received', '>', 0)
    .execute();
  await db.transaction().execute(async rows => {
    for (const { account, id, blob, received } of files) {
      if ((await blobs.size(blob)) >= received) continue;
      await rows
        .updateTable('files')
        .set({ received: 0 })
        .where('account', '=', account)
        .where('id', '=', id)
        .execute();
      await rows
        .updateTable('accounts')
        .set(sql => ({ media_bytes: sql('media_bytes', '-', received) }))
        .where('id', '=', account)
        .execute();
    }
    await rows.updateTable('accounts').set({ epoch: randomUUID() }).execute();
  });
}
