// Reading the journal into the store: Home's ideas first, then the rest.
import { shallowEqual } from 'react-redux';
import { recentIds } from '../journal/filing';
import type { Records } from '../journal/format';
import { NewerFormatError } from '../journal/vault';
import { commit } from './commit';
import { journalClosed, recordsLoaded, statusChanged } from './journal';
import { selectIsWhole } from './selectors';
import type { Thunk } from './state';

const takeIn =
  (records: Records): Thunk =>
  (dispatch, _getState, { changes }) => {
    dispatch(recordsLoaded(records));
    changes.emit({ change: records, origin: 'load' });
  };

export const loadRest =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { vault }) => {
    dispatch(statusChanged({ phase: 'recent' }));
    let damaged: number;
    try {
      damaged = await vault.readAll(records => dispatch(takeIn(records)));
    } catch {
      dispatch(statusChanged({ phase: 'stalled' }));
      return;
    }
    const { filing, recent } = getState().journal;
    // Any commit rewrites a list of recent ideas that has fallen behind.
    if (!shallowEqual(recent, recentIds(filing)))
      void dispatch(commit({}, 'load'));
    dispatch(statusChanged({ phase: 'whole', damaged }));
  };

/** Empties the store and reads the current journal. Resolves when loading has ended, well or not. */
export const openJournal =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { vault }) => {
    dispatch(journalClosed());
    try {
      dispatch(takeIn(await vault.open()));
    } catch (error) {
      dispatch(
        statusChanged({
          phase: error instanceof NewerFormatError ? 'newer' : 'unreadable',
        }),
      );
      return;
    }
    await dispatch(loadRest());
  };

/** Resolves once every record is in the store. */
export const whenWhole =
  (): Thunk<Promise<void>> =>
  (_dispatch, getState, { watch }) =>
    new Promise(done => {
      if (selectIsWhole(getState())) return done();
      const stop = watch(selectIsWhole, () => {
        stop();
        done();
      });
    });
