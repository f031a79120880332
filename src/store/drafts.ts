// The open drafts: one for an idea however many hold it, kept in step with the store.
import { Draft } from '../journal/draft';
import { isBlank, type DraftContent } from '../journal/draftView';
import { deleteIdea, saveIdea } from './ideas';
import { selectAttachments, selectIdea } from './selectors';
import type { RootState, Runtime, Thunk, Watcher } from './state';

function storedContent(state: RootState, id: string): DraftContent | undefined {
  const idea = selectIdea(state, id);
  if (!idea) return undefined;
  const { title = '', body, cabinetId, favourite } = idea;
  return {
    title,
    body,
    cabinetId,
    favourite,
    attachments: selectAttachments(state, id),
  };
}

const startDraft =
  (
    id: string,
    cabinetId?: string,
  ): Thunk<NonNullable<ReturnType<Runtime['drafts']['get']>>> =>
  (dispatch, getState, { services, changes, drafts }) => {
    let saving = false;
    let everSaved = false;
    const save = (content: DraftContent): void => {
      saving = everSaved = true;
      void dispatch(saveIdea(id, content));
      saving = false;
    };
    const blank = {
      title: '',
      body: '',
      attachments: [],
      cabinetId,
      favourite: false,
    };
    const draft = new Draft(
      id,
      storedContent(getState(), id) ?? blank,
      save,
      services.clock,
    );

    const stopFollowing = changes.listen(({ change, origin }) => {
      if (saving || origin === 'load') return;
      const touched =
        change.ideas?.some(idea => idea.id === id) ||
        change.attachments?.some(item => item.ideaId === id);
      const content = touched && storedContent(getState(), id);
      if (content) draft.adopt(content);
    });
    const close = (): void => {
      draft.flush();
      stopFollowing();
      drafts.delete(id);
      // An idea that the user emptied would be a row with nothing to show.
      if (everSaved && isBlank(draft.content())) void dispatch(deleteIdea(id));
    };
    const entry = { draft, holders: 0, close };
    drafts.set(id, entry);
    return entry;
  };

export interface HeldDraft {
  draft: Draft;
  /** Saves, and closes the draft if nothing else holds it. Call it once. */
  release(): void;
}

/** Opens the idea's draft, or a new idea's in `cabinetId`. Slow work holds it past the Editor's closing. */
export const holdDraft =
  (id: string, cabinetId?: string): Thunk<HeldDraft> =>
  (dispatch, _getState, { drafts }) => {
    const entry = drafts.get(id) ?? dispatch(startDraft(id, cabinetId));
    entry.holders++;
    return {
      draft: entry.draft,
      release: () =>
        --entry.holders === 0 ? entry.close() : entry.draft.flush(),
    };
  };

/** Puts every unsaved word into the store before it returns, and on its way to storage. */
export const flushDrafts =
  (): Thunk =>
  (_dispatch, _getState, { drafts }) =>
    drafts.forEach(({ draft }) => draft.flush());

export const watchLeaving: Watcher = (dispatch, _getState, { services }) =>
  services.lifecycle.listen(phase => {
    if (phase !== 'active') dispatch(flushDrafts());
  });
