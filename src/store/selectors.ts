// Reading the journal. Tombstones never come out of these.
import { createSelector } from '@reduxjs/toolkit';
import { countShelves, recentOf } from '../journal/filing';
import { rowOf, rowsOf } from '../journal/table';
import type { Attachment, Cabinet, Idea, Settings } from '../types/model';
import type { RootState } from './state';

export type WithJournal = Pick<RootState, 'journal'>;

const alive = <Row extends { deleted: boolean }>(
  row: Row | undefined,
): Row | undefined => (row?.deleted ? undefined : row);

export const selectIsWhole = (state: WithJournal): boolean =>
  state.journal.phase === 'whole';
export const selectSettings = (state: WithJournal): Settings =>
  state.journal.settings;
export const selectFiling = (
  state: WithJournal,
): RootState['journal']['filing'] => state.journal.filing;

export const selectIdea = (state: WithJournal, id: string): Idea | undefined =>
  alive(rowOf(state.journal.ideas, id));

export const selectCabinet = (
  state: WithJournal,
  id?: string,
): Cabinet | undefined =>
  id === undefined ? undefined : alive(rowOf(state.journal.cabinets, id));

/** In the order of `attachmentIds`. A new array each call: compare it shallowly. */
export const selectAttachments = (
  state: WithJournal,
  ideaId: string,
): Attachment[] =>
  selectIdea(state, ideaId)?.attachmentIds.flatMap(
    id => alive(rowOf(state.journal.attachments, id)) ?? [],
  ) ?? [];

export const selectCabinets = createSelector(
  [(state: WithJournal) => state.journal.cabinets],
  cabinets =>
    rowsOf(cabinets)
      .filter(cabinet => !cabinet.deleted)
      .sort(
        (a, b) =>
          a.sortIndex - b.sortIndex ||
          Date.parse(a.createdAt) - Date.parse(b.createdAt),
      ),
);

export const selectCabinetIds = createSelector(
  [selectCabinets],
  (cabinets): ReadonlySet<string> => new Set(cabinets.map(({ id }) => id)),
);

export const selectShelfCounts = createSelector(
  [selectFiling, selectCabinetIds],
  countShelves,
);

export const selectRecent = createSelector([selectFiling], recentOf);
