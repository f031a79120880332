import { useFocusEffect } from '@react-navigation/native';
import i18next from 'i18next';
import { useCallback, useLayoutEffect, useState } from 'react';
import { Dictation } from '../dictation/dictation';
import type { Draft } from '../journal/draft';
import { isBlank } from '../journal/draftView';
import { holdDraft } from '../store/drafts';
import { saveIdea } from '../store/ideas';
import { selectIdea } from '../store/selectors';
import { announce } from '../utils/announce';
import { newId } from '../utils/ids';
import { useAct, useJournal, useRuntime } from './runtime';

export interface Editing {
  draft: Draft;
  dictation: Dictation;
}

/** The draft and dictation of an idea, or of a new one. Undefined until the idea is in the store. */
export function useEditing(
  ideaId?: string,
  cabinetId?: string,
): Editing | undefined {
  const act = useAct();
  const { services, sound } = useRuntime();
  const [editing, setEditing] = useState<Editing>();
  // Once open it stays open, so a deletion that syncs in does not take the text from under the user.
  const ready =
    useJournal(state => !ideaId || selectIdea(state, ideaId) !== undefined) ||
    editing !== undefined;

  useLayoutEffect(() => {
    if (!ready) return undefined;
    const { draft, release } = act(holdDraft(ideaId ?? newId(), cabinetId));
    const dictation = new Dictation(
      draft,
      services.speech,
      sound,
      services.clock,
    );
    const stopWatching = services.lifecycle.listen(phase =>
      dictation.setAppPhase(phase),
    );
    const opening = { ...draft.content(), attachments: [] };
    setEditing({ draft, dictation });
    return () => {
      stopWatching();
      // The last words may come after the Editor has gone, and belong to this idea.
      void dictation.dispose().then(() => {
        release();
        if (draft.isDiscarded || isBlank(opening) || !isBlank(draft.content()))
          return;
        announce(i18next.t('editor.emptied'), {
          label: i18next.t('common.undo'),
          onPress: () => act(saveIdea(draft.id, opening)),
        });
      });
    };
  }, [ready, ideaId, cabinetId, act, services, sound]);

  useFocusEffect(
    useCallback(
      () => () => {
        void editing?.dictation.stop();
      },
      [editing],
    ),
  );
  return editing;
}
