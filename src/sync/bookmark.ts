// What this journal knows of its dealings with the server. It is stored with the records that it describes.
import { z } from 'zod';
import { parseStored, type Entries } from '../journal/format';
import { instantSchema } from '../types/model';
import type { Host } from './host';

const BOOKMARK_KEY = 'sync';

const sentSchema = z.object({ tag: z.string(), updatedAt: instantSchema });

const bookmarkSchema = z.object({
  /** The name of the secret that it syncs under. */
  identity: z.string().optional(),
  epoch: z.string().optional(),
  cursor: z.int().nonnegative(),
  /** By record key: the versions pushed on its current base with no answer. */
  sent: z.record(z.string(), z.array(sentSchema)),
  /** The count of damaged records when everything was last pulled. */
  damaged: z.int().nonnegative(),
});

export type Sent = z.infer<typeof sentSchema>;
export type Bookmark = z.infer<typeof bookmarkSchema>;

/** After new damage everything is pulled again, which brings back what was set aside. */
export async function readBookmark(host: Host): Promise<Bookmark> {
  const stored = parseStored(
    bookmarkSchema,
    (await host.readEntry(BOOKMARK_KEY)) ?? '',
  );
  const damaged = host.damaged();
  return stored?.damaged === damaged
    ? stored
    : { sent: {}, ...stored, cursor: 0, damaged };
}

export const bookmarkEntries = (bookmark: Bookmark): Entries => ({
  [BOOKMARK_KEY]: JSON.stringify(bookmark),
});
