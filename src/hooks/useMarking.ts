import i18next from 'i18next';
import { markIdea } from '../store/ideas';
import { announce } from '../utils/announce';
import { useAct } from './runtime';

export type Mark = 'favourite' | 'archived';

const SAID = {
  favourite: ['unfavourited', 'favourited'],
  archived: ['unarchived', 'archived'],
} as const;

/** Sets or clears a mark, says so, and offers to undo it. */
export function useMarking(): (id: string, mark: Mark, on: boolean) => void {
  const act = useAct();
  const { t } = i18next;
  return (id, mark, on) => {
    void act(markIdea(id, { [mark]: on }));
    announce(t(`editor.${SAID[mark][on ? 1 : 0]}`), {
      label: t('common.undo'),
      onPress: () => act(markIdea(id, { [mark]: !on })),
    });
  };
}
