// The review queue: which ideas it holds, their order, and how far a round has come.
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import type { ReviewProgress, ReviewScope } from '../types/model';
import type { Filed } from './filing';

export const WHOLE_JOURNAL: ReviewScope = {
  cabinetIds: [],
  favouritesOnly: false,
};

export const isNarrowed = ({
  cabinetIds,
  favouritesOnly,
  from,
  to,
}: ReviewScope): boolean =>
  cabinetIds.length > 0 ||
  favouritesOnly ||
  from !== undefined ||
  to !== undefined;

/** Conditions combine, and dates are whole local days. A deleted cabinet no longer narrows it. */
export function inScope(
  filing: readonly Filed[],
  scope: ReviewScope,
  liveCabinets: ReadonlySet<string>,
): Filed[] {
  const cabinets = new Set<string | undefined>(
    scope.cabinetIds.filter(id => liveCabinets.has(id)),
  );
  const from = scope.from && parseISO(scope.from).toISOString();
  const to = scope.to && endOfDay(parseISO(scope.to)).toISOString();
  return filing.filter(
    ({ archived, favourite, cabinetId, createdAt }) =>
      !archived &&
      (favourite || !scope.favouritesOnly) &&
      (cabinets.size === 0 || cabinets.has(cabinetId)) &&
      (!from || createdAt >= from) &&
      (!to || createdAt <= to),
  );
}

/** Sets one end of the range, and takes the other along if they would cross. */
export function withDay(
  scope: ReviewScope,
  end: 'from' | 'to',
  day: string,
): ReviewScope {
  const { from = day, to = day }: ReviewScope = Object.assign({}, scope, {
    [end]: day,
  });
  return from <= to ? { ...scope, from, to } : { ...scope, from: day, to: day };
}

/** Longest unseen first. An idea never seen counts from when it was made. */
export function queueOf(
  entries: readonly Filed[],
  seenAt: (id: string) => string | undefined,
): string[] {
  return entries
    .map(({ id, createdAt }) => ({ id, at: seenAt(id) ?? createdAt }))
    .reverse()
    .sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at))
    .map(({ id }) => id);
}

export interface Standing {
  /** The card to show and its index in the queue; undefined once the round is over. */
  card?: { id: string; index: number };
  handled: number;
  /** The cards still to come, the shown one included. */
  left: number;
}

/** `isDue` is false for a card that was deleted or archived before its turn. */
export function standingOf(
  queue: readonly string[],
  { position, handled }: Pick<ReviewProgress, 'position' | 'handled'>,
  isDue: (id: string) => boolean,
): Standing {
  let card: Standing['card'];
  let left = 0;
  for (let index = position; index < queue.length; index++) {
    if (!isDue(queue[index])) continue;
    card ??= { id: queue[index], index };
    left++;
  }
  return { card, handled, left };
}
