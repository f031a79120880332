// Switching sync on and off, and running it for as long as it is on.
import { shallowEqual } from 'react-redux';
import { ensureIdentity, findIdentity } from '../sync/identity';
import { Session } from '../sync/session';
import { PARTIAL_DOWNLOADS } from '../sync/transfers';
import type { SyncStatus } from '../types/sync';
import { changeSettings } from './commit';
import { selectIsPro } from './entitlement';
import { whenWhole } from './load';
import { selectIsWhole, selectSettings } from './selectors';
import type { RootState, Thunk, Watcher } from './state';
import { syncHost } from './syncHost';
import { AT_REST, selectSyncStatus, syncStatusChanged } from './syncStatus';

export type SwitchResult = 'on' | 'needsPro' | 'signedOut' | 'failed';

/** Without Pro it is for someone who has synced before, to download. */
export const switchSyncOn =
  (): Thunk<Promise<SwitchResult>> =>
  async (dispatch, getState, { services }) => {
    const { keychain, isSignedIn } = services.sync;
    try {
      if (!selectIsPro(getState()) && !(await findIdentity(keychain)))
        return 'needsPro';
      if (!(await isSignedIn())) return 'signedOut';
      await ensureIdentity(keychain, services.clock);
    } catch {
      return 'failed';
    }
    await dispatch(whenWhole());
    void dispatch(changeSettings({ syncEnabled: true }));
    return 'on';
  };

export const switchSyncOff = (): Thunk<Promise<void>> =>
  changeSettings({ syncEnabled: false });

function selectMode(state: RootState): 'closed' | 'on' | 'off' {
  if (!selectIsWhole(state)) return 'closed';
  return selectSettings(state).syncEnabled ? 'on' : 'off';
}

export const watchSync: Watcher = (dispatch, getState, runtime) => {
  const { services, watch } = runtime;
  const { backend } = services.sync;
  if (!backend) return () => {};

  let session: Session | undefined;
  let turn = 0;
  /** Sessions never overlap: two would append to the same partial download. */
  let ended: Promise<unknown> = Promise.resolve();
  let shown = AT_REST;

  function show(status: SyncStatus): void {
    if (shallowEqual(status, shown)) return;
    shown = status;
    dispatch(syncStatusChanged(status));
  }

  function enter(mode: ReturnType<typeof selectMode>): void {
    const mine = ++turn;
    const isOver = (): boolean => turn !== mine;
    const last = session;
    session = undefined;
    ended = Promise.all([ended, last?.end()]).then(async () => {
      if (isOver()) return;
      if (mode === 'off')
        await services.files.remove(PARTIAL_DOWNLOADS).catch(() => {});
      if (mode !== 'on' || !backend) return;
      const host = dispatch(syncHost(isOver));
      session = new Session(host, services, backend, show);
      session.runNow();
    });
    show({ ...AT_REST, busy: mode === 'on' });
  }

  const stops = [
    watch(selectMode, enter),
    watch(selectIsPro, () => session?.runNow()),
    watch(
      state => selectSyncStatus(state).retries,
      () => session?.runNow(),
    ),
    watch(
      state => selectSyncStatus(state).consents,
      () => session?.acceptIdentity(),
    ),
    runtime.changes.listen(({ change, origin }) =>
      session?.follow(change, origin === 'user'),
    ),
    services.lifecycle.listen(phase =>
      phase === 'active' ? session?.runNow() : session?.runIfWaiting(),
    ),
    () => enter('closed'),
  ];
  enter(selectMode(getState()));
  return () => stops.forEach(stop => stop());
};
