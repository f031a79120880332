// The one way a change reaches the journal: into the store at once, then through to storage.
import { shallowEqual } from 'react-redux';
import { recentIds } from '../journal/filing';
import type { Change } from '../journal/format';
import type { Stamp } from '../journal/records';
import type { Settings } from '../types/model';
import { changeApplied } from './journal';
import type { ChangeOrigin, Thunk } from './state';

/**
 * Resolves once the change is on disk. It never rejects: a failed write shows as "Not saved" and is
 * retried. The files of attachments that it deletes are removed after their tombstones are stored.
 */
export const commit =
  (change: Change, origin: ChangeOrigin = 'user'): Thunk<Promise<void>> =>
  async (dispatch, getState, { vault, changes, services }) => {
    dispatch(changeApplied(change));
    const { filing, recent: before } = getState().journal;
    const now = recentIds(filing);
    const recent = shallowEqual(before, now) ? undefined : now;
    if (recent) dispatch(changeApplied({ recent }));
    const doomed =
      change.attachments
        ?.filter(item => item.deleted)
        .map(item => vault.pathOf(item)) ?? [];
    const stored = vault.write({ ...change, recent });
    changes.emit({ change, origin });
    await stored;
    // A file that cannot be removed now is swept at the next launch.
    await Promise.allSettled(doomed.map(path => services.files.remove(path)));
  };

export const stampNow =
  (): Thunk<Stamp> =>
  (_dispatch, getState, { services }) => ({
    now: services.clock.now(),
    syncing: getState().journal.settings.syncEnabled,
  });

export const changeSettings =
  (changes: Partial<Settings>): Thunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(
      commit({ settings: { ...getState().journal.settings, ...changes } }),
    );
