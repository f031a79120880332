// Two changes made from one base: which stands, and what is kept of the other.
import { v5 } from 'uuid';
import { sync as wording } from '../locales/sync';
import type { WireIdea, WireRecord } from '../types/syncWire';

const COPY_NAMESPACE = '5b0f0c1e-8d44-4a57-9c0b-6f1d2a7e93c4';
const MARKS = Object.values(wording).map(({ copyMark }) => copyMark);

/** An edit beats a delete, and otherwise the newer wins. A tie goes to the server's. */
export const mineWins = (mine: WireRecord, theirs: WireRecord): boolean =>
  !mine.deleted && (theirs.deleted || mine.updatedAt > theirs.updatedAt);

/** Devices in different languages mark the same copy differently. */
function bareTitle({ title = '' }: WireIdea): string {
  const mark = MARKS.find(one => title.endsWith(one));
  return (mark ? title.slice(0, -mark.length) : title).trim();
}

function losesSomething(loser: WireIdea, winner: WireIdea): boolean {
  const differs = (lost: string, kept: string): boolean =>
    lost.trim() !== '' && lost !== kept;
  return (
    differs(bareTitle(loser), bareTitle(winner)) ||
    differs(loser.body, winner.body) ||
    loser.attachments.some(
      ({ id }) => !winner.attachments.some(kept => kept.id === id),
    )
  );
}

const isLiveIdea = (record: WireRecord): record is WireIdea =>
  record.kind === 'idea' && !record.deleted;

/**
 * The losing version as an idea of its own, unless the winner has all that it holds. Its ids come
 * from its content, so every device that meets the same loser makes the same one copy.
 */
export function copyOfLoser(
  loser: WireRecord,
  winner: WireRecord,
  mark: string,
): WireIdea | undefined {
  if (!isLiveIdea(loser) || !isLiveIdea(winner)) return undefined;
  if (!losesSomething(loser, winner)) return undefined;
  const title = bareTitle(loser);
  const attachmentIds = loser.attachments.map(item => item.id).sort();
  // JSON escapes a lone surrogate, which the hash would refuse.
  const content = JSON.stringify([loser.id, title, loser.body, attachmentIds]);
  const id = v5(content, COPY_NAMESPACE);
  return {
    ...loser,
    id,
    title: title ? `${title} ${mark}` : mark,
    archived: false,
    attachments: loser.attachments.map(item => ({
      ...item,
      id: v5(item.id, id),
    })),
  };
}
