// Removing the files that a kill left behind: scratch copies, and media that no record names.
import { mediaFolderOf } from '../journal/format';
import { rowOf, rowsOf } from '../journal/table';
import { SCRATCH } from '../types/storage';
import { Alarm } from '../utils/clock';
import { selectIdea, selectIsWhole } from './selectors';
import type { RootState, Thunk, Watcher } from './state';

/** The first moments after loading belong to the user. */
const SWEEP_AFTER_MS = 3000;
/** Listing costs a call for each idea's folder, so a journal with more files is swept once a day. */
const MANY_FILES = 500;
const DAY_MS = 24 * 60 * 60 * 1000;
/** In the device database: when a journal of many files was last swept. */
const SWEPT_KEY = 'sweptAt';

/** A record that is set aside, or not yet loaded, may name any file. */
const knowsEveryFile = (state: RootState): boolean =>
  selectIsWhole(state) && state.journal.damaged === 0;

/** Every path that the app makes is `IDEA_ID/ATTACHMENT_ID.EXT`. */
const partsOf = (localPath: string): string[] => localPath.split(/[/.]/);

const sweep =
  (): Thunk<Promise<void>> =>
  async (
    _dispatch,
    getState,
    { services: { files, clock }, vault, drafts },
  ) => {
    if (!knowsEveryFile(getState())) return;
    const { journalId } = vault;
    const folder = mediaFolderOf(journalId);
    const device = await vault.device();
    const sweptAt = Number((await device.getMany([SWEPT_KEY]))[SWEPT_KEY]);
    if (Math.abs(clock.now() - sweptAt) < DAY_MS) return;

    const listed = await files.list(folder);
    const named = new Set(
      rowsOf(getState().journal.attachments)
        .filter(item => !item.deleted)
        .map(item => item.localPath),
    );
    const isStray = (localPath: string): boolean => {
      const state = getState();
      const [ideaId, id = ''] = partsOf(localPath);
      const record = rowOf(state.journal.attachments, id);
      return (
        knowsEveryFile(state) &&
        vault.journalId === journalId &&
        // A file is attached under an open draft, and its record follows.
        !drafts.has(ideaId) &&
        (record
          ? record.deleted
          : !selectIdea(state, ideaId)?.attachmentIds.includes(id))
      );
    };
    for (const localPath of listed.filter(path => !named.has(path))) {
      if (!isStray(localPath)) continue;
      // A tombstone that is only in memory could still be lost, and its record come back.
      await vault.drain();
      if (isStray(localPath)) await files.remove(`${folder}/${localPath}`);
    }
    if (listed.length > MANY_FILES)
      await device.setMany({ [SWEPT_KEY]: String(clock.now()) });
  };

/** Whatever fails here is tried again at the next launch. */
export const watchStrayFiles: Watcher = (
  dispatch,
  getState,
  { services: { files, media, clock }, watch },
) => {
  void Promise.allSettled([
    files.remove(SCRATCH),
    media.pickers.discardLeftovers(),
  ]);
  const alarm = new Alarm(clock);
  const plan = (whole: boolean): void =>
    whole
      ? alarm.set(SWEEP_AFTER_MS, () => Promise.allSettled([dispatch(sweep())]))
      : alarm.clear();
  plan(selectIsWhole(getState()));
  const stopWatching = watch(selectIsWhole, plan);
  return () => {
    stopWatching();
    alarm.clear();
  };
};
