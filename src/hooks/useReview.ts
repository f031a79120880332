import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Standing } from '../journal/review';
import {
  canUndo,
  resumeRound,
  selectStanding,
  startRound,
  swipeCard,
  undoSwipe,
  type Swipe,
  type Verdict,
} from '../store/review';
import { selectFiling, selectIsWhole } from '../store/selectors';
import { useAct, useJournal } from './runtime';
import { useConfirm } from './useConfirm';

export interface Reviewing {
  /** Undefined while the journal is loading. */
  standing?: Standing;
  swipe(id: string, verdict: Verdict): void;
  /** Present while the last swipe can be undone. */
  undo?: () => void;
  restart(): Promise<void>;
}

export function useReview(): Reviewing {
  const act = useAct();
  const confirm = useConfirm();
  const { t } = useTranslation();
  const filing = useJournal(state =>
    selectIsWhole(state) ? selectFiling(state) : undefined,
  );
  const standing = useJournal(state =>
    selectIsWhole(state) ? selectStanding(state) : undefined,
  );
  const [last, setLast] = useState<Swipe>();
  const undoable = useJournal(state =>
    last && canUndo(state, last) ? last : undefined,
  );

  useFocusEffect(
    useCallback(() => filing && act(resumeRound()), [act, filing]),
  );

  return {
    standing,
    swipe(id, verdict) {
      const swipe = act(swipeCard(id, verdict));
      if (swipe) setLast(swipe);
    },
    undo:
      undoable &&
      (() => {
        act(undoSwipe(undoable));
        setLast(undefined);
      }),
    async restart() {
      const midRound = standing?.card && standing.handled > 0;
      if (
        !midRound ||
        (await confirm({
          title: t('review.restartQuestion'),
          message: t('review.restartHelp'),
          yes: t('review.restart'),
        }))
      )
        void act(startRound());
    },
  };
}
