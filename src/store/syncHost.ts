// The store as the sync engine's host.
import i18next from 'i18next';
import '../locales';
import type { Change } from '../journal/format';
import { rowOf, rowsOf } from '../journal/table';
import type { Host } from '../sync/host';
import { isoNow } from '../utils/clock';
import { commit } from './commit';
import { flushDrafts } from './drafts';
import { selectIsPro } from './entitlement';
import type { JournalState } from './journal';
import { refreshEntitlement } from './pro';
import type { Thunk } from './state';

/** Once `isOver`, it writes nothing: a restore may have put another journal in this one's place. */
export const syncHost =
  (isOver: () => boolean): Thunk<Host> =>
  (dispatch, getState, { drafts, vault, services }) => {
    const journal = (): JournalState => getState().journal;
    const whileOn =
      <Args extends unknown[], Result>(call: (...args: Args) => Result) =>
      (...args: Args): Result => {
        if (isOver()) throw new Error('Sync has ended');
        return call(...args);
      };
    const write = whileOn((change: Change) => dispatch(commit(change, 'sync')));
    return {
      idea: id => rowOf(journal().ideas, id),
      cabinet: id => rowOf(journal().cabinets, id),
      attachment: id => rowOf(journal().attachments, id),
      everything: () => ({
        ideas: rowsOf(journal().ideas),
        cabinets: rowsOf(journal().cabinets),
        attachments: rowsOf(journal().attachments),
      }),
      damaged: () => journal().damaged,
      flush() {
        const before = journal().ideas;
        dispatch(flushDrafts());
        return [...drafts.keys()].filter(
          id => rowOf(before, id) !== rowOf(journal().ideas, id),
        );
      },
      commit: write,
      async readEntry(key) {
        await vault.drain();
        return (await vault.database.getMany([key]))[key];
      },
      pathOf: whileOn(item => vault.pathOf(item)),
      copyMark: () => i18next.t('sync.copyMark'),
      isPro: () => selectIsPro(getState()),
      refreshEntitlement: () => dispatch(refreshEntitlement()),
      noteSynced: () =>
        write({
          settings: {
            ...journal().settings,
            lastSyncAt: isoNow(services.clock),
          },
        }),
    };
  };
