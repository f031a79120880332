// Backing the journal up, and replacing it from a backup.
import { fillJournal } from '../backup/fill';
import { gatherManifest } from '../backup/gather';
import { inspectBackup, type CheckedBackup } from '../backup/inspect';
import { requireSpace } from '../backup/limits';
import { packBackup } from '../backup/pack';
import { refuse, RefusalError, type Refusal } from '../backup/refusal';
import {
  removeLeftovers,
  reserveJournal,
  switchJournal,
} from '../backup/switchover';
import { COLLECTION_NAMES, type Records } from '../journal/format';
import { rowsOf } from '../journal/table';
import { NotSavedError } from '../journal/writer';
import { BrokenArchiveError, type OnProgress } from '../types/archiver';
import { DiskFullError, SCRATCH } from '../types/storage';
import { isoNow } from '../utils/clock';
import { newId } from '../utils/ids';
import { flushDrafts } from './drafts';
import { loadRest, openJournal, whenWhole } from './load';
import { selectFiling, selectIsWhole, selectSettings } from './selectors';
import type { Runtime, Thunk, Watcher } from './state';

export interface Step {
  stage: 'packing' | 'checking' | 'restoring';
  fraction: number;
}

/** Undefined while the user is choosing or answering. */
type OnStep = (step?: Step) => void;

export type Outcome<Done> = { done: Done } | { refusal: Refusal };

export interface Replacement {
  createdAt: string;
  backupIdeas: number;
  currentIdeas: number;
}

/** One job at a time: a restore's clean-up would remove what another is filling or packing. */
const working = new WeakSet<Runtime>();

function refusalOf(error: unknown): Refusal {
  if (error instanceof RefusalError) return error.refusal;
  if (error instanceof BrokenArchiveError) return { reason: 'corrupt' };
  if (error instanceof DiskFullError) return { reason: 'diskFull' };
  return { reason: error instanceof NotSavedError ? 'unsaved' : 'failed' };
}

/** Runs a job in a scratch folder of its own, and turns any failure into its refusal. */
const asJob =
  <Done>(
    job: (folder: string) => Promise<Done>,
  ): Thunk<Promise<Outcome<Done>>> =>
  async (_dispatch, _getState, runtime) => {
    if (working.has(runtime)) return { refusal: { reason: 'busy' } };
    working.add(runtime);
    const { files } = runtime.services;
    const folder = `${SCRATCH}/backup-${newId()}`;
    try {
      return { done: await job(folder) };
    } catch (error) {
      return { refusal: refusalOf(error) };
    } finally {
      // Whatever cannot be removed now goes at the next launch.
      await Promise.allSettled([files.remove(folder)]);
      working.delete(runtime);
    }
  };

const requireWhole =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { watch }) => {
    if (getState().journal.phase === 'stalled') await dispatch(loadRest());
    if (getState().journal.phase === 'recent') {
      await new Promise<void>(done => {
        const stop = watch(
          state => state.journal.phase,
          () => {
            stop();
            done();
          },
        );
      });
    }
    if (!selectIsWhole(getState())) refuse({ reason: 'unloaded' });
  };

/** From memory, so that words which storage has not yet taken are backed up too. */
const everyRecord = (): Thunk<Records> => (dispatch, getState) => {
  dispatch(flushDrafts());
  const { journal } = getState();
  const { settings, reviewSession, reviewProgress } = journal;
  const lists = COLLECTION_NAMES.map(name => [
    name,
    rowsOf<unknown>(journal[name]),
  ]);
  return {
    ...Object.fromEntries(lists),
    settings,
    reviewSession,
    reviewProgress,
  };
};

/** Offers the archive in the share sheet. `missing` counts attachments whose file is not on this device. */
export const backUp =
  (onStep: OnStep): Thunk<Promise<Outcome<{ missing: number }>>> =>
  (dispatch, _getState, { services, vault }) =>
    dispatch(
      asJob(async folder => {
        const onProgress: OnProgress = fraction =>
          onStep({ stage: 'packing', fraction });
        onProgress(0);
        await dispatch(requireWhole());
        const manifest = await gatherManifest(
          dispatch(everyRecord()),
          isoNow(services.clock),
          vault,
          services.files,
        );
        const archive = await packBackup(
          manifest,
          folder,
          vault,
          services,
          onProgress,
        );
        onStep();
        await services.sharing.share([archive]);
        const packed = new Set(manifest.files.map(file => file.localPath));
        const missing = manifest.attachments.filter(
          item => !packed.has(item.localPath),
        );
        return { missing: missing.length };
      }),
    );

/** A journal that was replaced is kept until its successor has loaded. */
const sweep =
  (): Thunk<Promise<void>> =>
  async (_dispatch, getState, { services, vault }) => {
    // Its marks stay if this fails, for the next launch.
    if (selectIsWhole(getState()))
      await Promise.allSettled([removeLeftovers(vault, services)]);
  };

const replaceJournal =
  (backup: CheckedBackup, onProgress: OnProgress): Thunk<Promise<void>> =>
  async (dispatch, getState, { services, vault, drafts, changes }) => {
    // A widget can open the Editor meanwhile. Those words were not part of what the user agreed to replace.
    let written = false;
    const stopListening = changes.listen(({ change, origin }) => {
      if (origin === 'user' && change.ideas?.length) written = true;
    });
    const requireQuiet = async (): Promise<void> => {
      await vault.drain();
      if (written || drafts.size > 0) refuse({ reason: 'busy' });
    };
    try {
      await requireQuiet();
      const id = await reserveJournal(vault);
      const settings = selectSettings(getState());
      await fillJournal(id, backup, settings, services, onProgress);
      await requireQuiet();
      await switchJournal(vault, id);
      await dispatch(openJournal());
    } catch (error) {
      // A full disk is reported under other names, so ask before the half-filled journal is removed.
      await requireSpace(services.files, 0).catch(() =>
        refuse({ reason: 'diskFull' }),
      );
      throw error;
    } finally {
      stopListening();
      await dispatch(sweep());
    }
  };

/** Picks an archive, checks it, asks, and replaces the journal. Done with nothing if the user backs out. */
export const restoreBackup =
  (
    confirm: (replacement: Replacement) => Promise<boolean>,
    onStep: OnStep,
  ): Thunk<Promise<Outcome<Replacement | undefined>>> =>
  (dispatch, getState, { services }) =>
    dispatch(
      asJob(async folder => {
        const archive = `${folder}/picked.zip`;
        if (!(await services.archiver.pick(archive))) return undefined;
        onStep({ stage: 'checking', fraction: 0 });
        const backup = await inspectBackup(archive, folder, services);
        await dispatch(requireWhole());
        const replacement = {
          createdAt: backup.manifest.createdAt,
          backupIdeas: backup.manifest.ideas.length,
          currentIdeas: selectFiling(getState()).length,
        };
        onStep();
        if (!(await confirm(replacement))) return undefined;
        const onProgress: OnProgress = fraction =>
          onStep({ stage: 'restoring', fraction });
        onProgress(0);
        await dispatch(replaceJournal(backup, onProgress));
        return replacement;
      }),
    );

/** After a kill in a restore, removes the replaced or half-filled journal. */
export const watchLeftovers: Watcher = dispatch => {
  void dispatch(whenWhole()).then(() => dispatch(sweep()));
  return () => {};
};
