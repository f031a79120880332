import { shallowEqual } from 'react-redux';
import { shelfOf } from '../journal/filing';
import { selectAttachments, selectIdea } from '../store/selectors';
import type { Attachment, Idea } from '../types/model';
import { useFrontState } from './useFrontState';
import { useShelfLook, type ShelfLook } from './useShelfLook';

export interface ShownIdea extends ShelfLook {
  idea?: Idea;
  attachments: Attachment[];
}

/** An idea as a row or a card shows it, with its cabinet's look. An unfiled one has the bulb. */
export function useShownIdea(id: string): ShownIdea {
  const idea = useFrontState(state => selectIdea(state, id));
  const attachments = useFrontState(
    state => selectAttachments(state, id),
    shallowEqual,
  );
  const look = useShelfLook(shelfOf(idea?.cabinetId));
  return {
    ...look,
    glyph: look.cabinet ? look.glyph : 'bulb',
    idea,
    attachments,
  };
}
