// Keeps the folded texts in step with the journal, and turns search's filters into a test.
import { homeOf, cabinetIdOf } from '../journal/filing';
import type { Filter } from '../journal/finder';
import type { MediaKind, Shelf } from '../types/model';
import {
  selectAttachments,
  selectCabinetIds,
  selectIdea,
  type WithJournal,
} from './selectors';
import type { Watcher } from './state';

export interface SearchFilters {
  /** Unfiled, or a cabinet's. */
  shelf?: Shelf;
  kind?: MediaKind;
  /** Search the archive in place of the rest. */
  archived: boolean;
}

export function filterOf(
  state: WithJournal,
  { shelf, kind, archived }: SearchFilters,
): Filter {
  const cabinetIds = selectCabinetIds(state);
  const cabinetId = shelf && cabinetIdOf(shelf);
  return entry =>
    entry.archived === archived &&
    (!shelf || homeOf(entry, cabinetIds) === cabinetId) &&
    (!kind ||
      selectAttachments(state, entry.id).some(item => item.kind === kind));
}

export const watchTexts: Watcher = (
  _dispatch,
  getState,
  { changes, folded, watch },
) => {
  const stops = [
    // A batch that is loading may be older than the idea in the store.
    changes.listen(({ change }) =>
      folded.take(
        change.ideas?.map(
          idea => selectIdea(getState(), idea.id) ?? { ...idea, deleted: true },
        ) ?? [],
      ),
    ),
    watch(
      state => state.journal.phase === 'opening',
      closed => closed && folded.clear(),
    ),
  ];
  return () => stops.forEach(stop => stop());
};
