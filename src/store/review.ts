// A round of review: starting it, swiping its cards, undoing a swipe, and losing a Pro scope.
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { edited } from '../journal/records';
import {
  dueIn,
  inScope,
  isNarrowed,
  queueOf,
  standingOf,
  WHOLE_JOURNAL,
  type Standing,
} from '../journal/review';
import { rowOf } from '../journal/table';
import type { ReviewProgress, ReviewScope, Sighting } from '../types/model';
import { isoNow } from '../utils/clock';
import { newId } from '../utils/ids';
import { commit, stampNow } from './commit';
import { selectIsFree } from './entitlement';
import type { Marks } from './ideas';
import {
  selectCabinetIds,
  selectFiling,
  selectIdea,
  selectIsWhole,
} from './selectors';
import type { RootState, Thunk, Watcher } from './state';

export type Verdict = 'seen' | 'favourite' | 'archive';

/** What a swipe replaced, so that it can be undone. */
export interface Swipe {
  id: string;
  progress: ReviewProgress;
  sighting?: Sighting;
  marks?: Marks;
}

export const selectScope = (state: RootState): ReviewScope =>
  state.journal.reviewSession?.scope ?? WHOLE_JOURNAL;

export const selectIsNarrowed = (state: RootState): boolean =>
  isNarrowed(selectScope(state));

function selectProgress({
  journal: { reviewSession, reviewProgress },
}: RootState): ReviewProgress | undefined {
  return reviewProgress?.sessionId === reviewSession?.id
    ? reviewProgress
    : undefined;
}

const NO_QUEUE: string[] = [];
const selectQueue = (state: RootState): string[] =>
  state.journal.reviewSession?.queue ?? NO_QUEUE;
const selectPlaces = createSelector(
  [selectQueue],
  queue => new Map(queue.map((id, place) => [id, place])),
);
const selectDue = createSelector(
  [selectQueue, selectPlaces, selectFiling],
  dueIn,
);

const selectInScope = createSelector(
  [selectFiling, selectScope, selectCabinetIds],
  inScope,
);

/** Undefined before the first round. */
export const selectStanding = createSelector(
  [selectQueue, selectProgress, selectDue],
  (queue, progress, due): Standing | undefined =>
    progress && standingOf(queue, progress, due),
);

/** A round with no swipe yet takes in new ideas, so it counts them. Undefined while loading. */
export function selectCardsLeft(state: RootState): number | undefined {
  if (!selectIsWhole(state)) return undefined;
  return selectProgress(state)?.handled
    ? selectStanding(state)?.left
    : selectNextRoundSize(state);
}

export const selectNextRoundSize = (state: RootState): number =>
  selectInScope(state).length;

const freshQueue = (state: RootState, scope: ReviewScope): string[] =>
  queueOf(
    inScope(selectFiling(state), scope, selectCabinetIds(state)),
    id => rowOf(state.journal.sightings, id)?.at,
  );

const storeRound =
  (
    scope: ReviewScope,
    queue: string[],
    { position, handled } = { position: 0, handled: 0 },
  ): Thunk<Promise<void>> =>
  (dispatch, _getState, { services }) => {
    const id = newId();
    return dispatch(
      commit({
        reviewSession: { id, scope, queue },
        reviewProgress: {
          sessionId: id,
          position,
          handled,
          updatedAt: isoNow(services.clock),
        },
      }),
    );
  };

export const startRound =
  (scope?: ReviewScope): Thunk<Promise<void>> =>
  (dispatch, getState) => {
    const chosen = scope ?? selectScope(getState());
    return dispatch(storeRound(chosen, freshQueue(getState(), chosen)));
  };

/** Leaves a round that is under way alone, and brings one with no swipe up to date. */
export const resumeRound = (): Thunk => (dispatch, getState) => {
  const state = getState();
  const progress = selectProgress(state);
  if (!selectIsWhole(state) || progress?.handled) return;
  const queue = freshQueue(state, selectScope(state));
  if (!progress || !shallowEqual(queue, selectQueue(state)))
    void dispatch(storeRound(selectScope(state), queue));
};

/** Does nothing unless `id` is still the card on top. */
export const swipeCard =
  (id: string, verdict: Verdict): Thunk<Swipe | undefined> =>
  (dispatch, getState) => {
    const state = getState();
    const card = selectStanding(state)?.card;
    const progress = selectProgress(state);
    const idea = selectIdea(state, id);
    if (card?.id !== id || !progress || !idea) return undefined;

    const stamp = dispatch(stampNow());
    const at = new Date(stamp.now).toISOString();
    const mark = verdict === 'archive' ? 'archived' : 'favourite';
    const marks = verdict !== 'seen' && !idea[mark];
    void dispatch(
      commit({
        ideas: marks ? [edited(idea, { [mark]: true }, stamp)] : [],
        sightings: [{ id, at }],
        reviewProgress: {
          ...progress,
          position: card.index + 1,
          handled: progress.handled + 1,
          updatedAt: at,
        },
      }),
    );
    return {
      id,
      progress,
      sighting: rowOf(state.journal.sightings, id),
      marks: marks ? { [mark]: false } : undefined,
    };
  };

export const canUndo = (state: RootState, swipe: Swipe): boolean =>
  selectProgress(state)?.sessionId === swipe.progress.sessionId &&
  selectIdea(state, swipe.id) !== undefined;

export const undoSwipe =
  (swipe: Swipe): Thunk =>
  (dispatch, getState) => {
    const { id, progress, sighting, marks } = swipe;
    const idea = selectIdea(getState(), id);
    if (!idea || !canUndo(getState(), swipe)) return;
    void dispatch(
      commit({
        ideas: marks ? [edited(idea, marks, dispatch(stampNow()))] : [],
        ...(sighting
          ? { sightings: [sighting] }
          : { removed: { sightings: [id] } }),
        reviewProgress: progress,
      }),
    );
  };

/** When Pro lapses, handled cards stay handled and the rest is rebuilt from every unarchived idea. */
export const watchScope: Watcher = (dispatch, getState, { watch }) =>
  watch(
    state =>
      selectIsWhole(state) && selectIsFree(state) && selectIsNarrowed(state),
    lapsed => {
      if (!lapsed) return;
      const state = getState();
      const progress = selectProgress(state);
      const passed = new Set(
        selectQueue(state).slice(0, progress?.position ?? 0),
      );
      const rest = freshQueue(state, WHOLE_JOURNAL).filter(
        id => !passed.has(id),
      );
      void dispatch(storeRound(WHOLE_JOURNAL, [...passed, ...rest], progress));
    },
  );
