// Saving, marking and deleting ideas.
import { shallowEqual } from 'react-redux';
import { isBlank, type DraftContent } from '../journal/draftView';
import {
  attachmentTombstone,
  blankIdea,
  edited,
  ideaTombstone,
} from '../journal/records';
import { rowOf } from '../journal/table';
import type { Idea } from '../types/model';
import { commit, stampNow } from './commit';
import { selectAttachments, selectIdea } from './selectors';
import type { Thunk } from './state';

/** Writes only what differs from the stored idea. A new idea is not stored while it is blank. */
export const saveIdea =
  (id: string, content: DraftContent): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const state = getState();
    if (!selectIdea(state, id) && isBlank(content)) return;
    const stamp = dispatch(stampNow());
    const idea = rowOf(state.journal.ideas, id) ?? blankIdea(id, stamp);

    const placed = content.attachments.flatMap(item => {
      const stored = rowOf(state.journal.attachments, item.id);
      if (!stored) return item;
      return stored.order === item.order || stored.deleted
        ? []
        : edited(stored, { order: item.order }, stamp);
    });
    const keptIds = content.attachments.map(item => item.id);
    const removed = selectAttachments(state, id).filter(
      item => !keptIds.includes(item.id),
    );
    // An attachment whose record is damaged, or has not synced yet, stays on the idea.
    const attachmentIds = [
      ...keptIds,
      ...idea.attachmentIds.filter(
        one => !rowOf(state.journal.attachments, one),
      ),
    ];

    const { body, cabinetId, favourite } = content;
    const fields = {
      title: content.title || undefined,
      body,
      cabinetId,
      favourite,
      deleted: false,
    };
    const same = Object.entries(fields).every(
      ([name, value]) => idea[name as keyof Idea] === value,
    );
    if (
      same &&
      placed.length === 0 &&
      shallowEqual(attachmentIds, idea.attachmentIds)
    )
      return;
    await dispatch(
      commit({
        ideas: [edited(idea, { ...fields, attachmentIds }, stamp)],
        attachments: [
          ...placed,
          ...removed.map(item => attachmentTombstone(item, stamp)),
        ],
      }),
    );
  };

export type Marks = Partial<Pick<Idea, 'favourite' | 'archived'>>;

export const markIdea =
  (id: string, marks: Marks): Thunk<Promise<void>> =>
  async (dispatch, getState, { drafts }) => {
    drafts.get(id)?.draft.flush();
    const idea = selectIdea(getState(), id);
    if (idea)
      await dispatch(
        commit({ ideas: [edited(idea, marks, dispatch(stampNow()))] }),
      );
  };

export const deleteIdea =
  (id: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { drafts }) => {
    drafts.get(id)?.draft.discard();
    const idea = selectIdea(getState(), id);
    if (!idea) return;
    const stamp = dispatch(stampNow());
    await dispatch(
      commit({
        ideas: [ideaTombstone(idea, stamp)],
        attachments: selectAttachments(getState(), id).map(item =>
          attachmentTombstone(item, stamp),
        ),
        removed: { sightings: [id] },
      }),
    );
  };
