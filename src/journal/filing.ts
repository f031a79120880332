// Where each idea is filed, newest first. It changes only when an idea moves, never as its text is saved.
import { RECENT_IDEAS } from '../constants/limits';
import type { Idea, Shelf } from '../types/model';

export type Filed = Pick<
  Idea,
  'id' | 'createdAt' | 'cabinetId' | 'favourite' | 'archived'
>;

const newerFirst = (a: Filed, b: Filed): number => {
  if (a.createdAt !== b.createdAt) return a.createdAt > b.createdAt ? -1 : 1;
  return Number(a.id > b.id) - Number(a.id < b.id);
};

const filedAlike = (a: Idea, b: Idea): boolean =>
  a.deleted === b.deleted &&
  a.createdAt === b.createdAt &&
  a.cabinetId === b.cabinetId &&
  a.favourite === b.favourite &&
  a.archived === b.archived;

/** The first index whose entry does not come before `entry`. */
function placeOf(filing: readonly Filed[], entry: Filed): number {
  let low = 0;
  let high = filing.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (newerFirst(filing[middle], entry) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The filing after `ideas` have replaced the versions that `before` gives. */
export function refile(
  filing: readonly Filed[],
  ideas: readonly Idea[],
  before: (id: string) => Idea | undefined,
): readonly Filed[] {
  const leaving = new Set<number>();
  const arriving: Filed[] = [];
  for (const idea of new Map(ideas.map(one => [one.id, one])).values()) {
    const old = before(idea.id);
    if (old && filedAlike(old, idea)) continue;
    if (old && !old.deleted) leaving.add(placeOf(filing, old));
    const { id, createdAt, cabinetId, favourite, archived } = idea;
    if (!idea.deleted)
      arriving.push({ id, createdAt, cabinetId, favourite, archived });
  }
  if (leaving.size + arriving.length === 0) return filing;

  const staying =
    leaving.size > 0
      ? filing.filter((_, index) => !leaving.has(index))
      : filing;
  const merged: Filed[] = [];
  let taken = 0;
  const takeUntil = (end: number): void => {
    while (taken < end) merged.push(staying[taken++]);
  };
  for (const entry of arriving.sort(newerFirst)) {
    takeUntil(placeOf(staying, entry));
    merged.push(entry);
  }
  takeUntil(staying.length);
  return merged;
}

/** The newest `count` entries that pass the test. */
export function firstFiled(
  filing: readonly Filed[],
  test: (entry: Filed) => boolean,
  count: number,
): Filed[] {
  const entries: Filed[] = [];
  for (
    let index = 0;
    index < filing.length && entries.length < count;
    index++
  ) {
    if (test(filing[index])) entries.push(filing[index]);
  }
  return entries;
}

export const recentOf = (filing: readonly Filed[]): Filed[] =>
  firstFiled(filing, entry => !entry.archived, RECENT_IDEAS);

export const recentIds = (filing: readonly Filed[]): string[] =>
  recentOf(filing).map(({ id }) => id);

export const shelfOf = (cabinetId?: string): Shelf =>
  cabinetId === undefined ? 'unfiled' : `cabinet:${cabinetId}`;

export const cabinetIdOf = (shelf: Shelf): string | undefined =>
  shelf.startsWith('cabinet:') ? shelf.slice('cabinet:'.length) : undefined;

/** An idea whose cabinet is gone is unfiled. */
export const homeOf = (
  { cabinetId }: Filed,
  cabinetIds: ReadonlySet<string>,
): string | undefined =>
  cabinetId !== undefined && cabinetIds.has(cabinetId) ? cabinetId : undefined;

export function shelfTest(
  shelf: Shelf,
  cabinetIds: ReadonlySet<string>,
): (entry: Filed) => boolean {
  if (shelf === 'archived') return entry => entry.archived;
  if (shelf === 'all') return entry => !entry.archived;
  if (shelf === 'favourites')
    return entry => entry.favourite && !entry.archived;
  const wanted = cabinetIdOf(shelf);
  return entry => !entry.archived && homeOf(entry, cabinetIds) === wanted;
}

export function countShelves(
  filing: readonly Filed[],
  cabinetIds: ReadonlySet<string>,
): Map<Shelf, number> {
  const homes = new Map<string | undefined, number>();
  let archived = 0;
  let favourites = 0;
  for (const entry of filing) {
    if (entry.archived) {
      archived++;
      continue;
    }
    if (entry.favourite) favourites++;
    const home = homeOf(entry, cabinetIds);
    homes.set(home, (homes.get(home) ?? 0) + 1);
  }
  const counts = new Map<Shelf, number>([
    ['all', filing.length - archived],
    ['favourites', favourites],
    ['archived', archived],
  ]);
  homes.forEach((count, home) => counts.set(shelfOf(home), count));
  return counts;
}
