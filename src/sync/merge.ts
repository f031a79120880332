// Merging one pulled record into the journal.
import { edited } from '../journal/records';
import type { Pulled, WireIdea } from '../types/syncWire';
import type { Amendment } from './amendment';
import { copyOfLoser, mineWins } from './conflict';
import type { Sent } from './bookmark';
import { toWire } from './wire';

function addCopy(journal: Amendment, copy: WireIdea): void {
  const known = journal.idea(copy.id);
  if (known && !known.deleted) return;
  const { updatedAt } = known
    ? edited(known, {}, { now: Date.parse(copy.updatedAt), syncing: true })
    : copy;
  journal.take(
    { ...copy, updatedAt },
    { syncState: 'pending', revision: known?.revision },
  );
}

interface Circumstances {
  /** This record's pushes that got no answer. */
  sent: Sent[];
  /** It had unsaved words a moment ago, which makes it the newer whatever the clocks say. */
  beingWritten: boolean;
  copyMark: string;
}

export function mergeRow(
  journal: Amendment,
  { record: theirs, revision, tags }: Pulled,
  { sent, beingWritten, copyMark }: Circumstances,
): void {
  const local = journal[theirs.kind](theirs.id);
  const take = (): void =>
    journal.take(theirs, { syncState: 'synced', revision });
  if (!local || local.syncState === 'synced') return take();
  const keep = (): void =>
    journal.keep(local, theirs, { syncState: 'pending', revision });
  if (local.revision === revision) return keep();

  // A push whose reply was lost is no conflict, with itself or with what was then written over it.
  const arrived = sent.find(({ tag }) => tags.includes(tag));
  if (arrived?.updatedAt === local.updatedAt) return take();
  if (arrived && arrived.tag === tags[tags.length - 1]) return keep();

  const mine = toWire(journal, local);
  const wins = beingWritten || mineWins(mine, theirs);
  const copy = wins
    ? copyOfLoser(theirs, mine, copyMark)
    : copyOfLoser(mine, theirs, copyMark);
  if (copy) addCopy(journal, copy);
  return wins ? keep() : take();
}
