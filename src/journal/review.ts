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

/** Marks the places in the queue of the ideas that are neither deleted nor archived. */
export function dueIn(
  queue: readonly string[],
  places: ReadonlyMap<string, number>,
  filing: readonly Filed[],
): Uint8Array {
  const due = new Uint8Array(queue.length);
  for (const { id, archived } of filing) {
    const place = places.get(id);
    if (place !== undefined && !archived) due[place] = 1;
  }
  return due;
}

export function standingOf(
  queue: readonly string[],
  { position, handled }: Pick<ReviewProgress, 'position' | 'handled'>,
  due: Uint8Array,
): Standing {
  const index = due.indexOf(1, position);
  let left = 0;
  for (let place = position; place < due.length; place++) left += due[place];
  return {
    card: index < 0 ? undefined : { id: queue[index], index },
    handled,
    left,
  };
}
