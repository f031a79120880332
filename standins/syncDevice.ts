// One phone with sync: the real store and watchers over memory, for tests and benchmarks.
import type { DraftContent } from '../src/journal/draftView';
import { localPathOf } from '../src/journal/format';
import { freshFields } from '../src/journal/records';
import { rowsOf } from '../src/journal/table';
import { stampNow } from '../src/store/commit';
import { saveIdea } from '../src/store/ideas';
import { openJournal } from '../src/store/load';
import { watchEntitlement } from '../src/store/pro';
import { selectAttachments, selectIdea } from '../src/store/selectors';
import type { JournalDispatch, RootState } from '../src/store/state';
import { watchSync } from '../src/store/sync';
import { syncRequested } from '../src/store/syncStatus';
import type { Attachment, Idea } from '../src/types/model';
import type { Backend, Keychain, SyncStatus } from '../src/types/sync';
import type { Clock } from '../src/utils/clock';
import { newId } from '../src/utils/ids';
import { createLocalBilling, type LocalBilling } from './billing';
import { memoryApp, type MemoryApp } from './memoryApp';
import { memoryDatabases, memoryFiles } from './memoryStorage';

export class SyncDevice {
  readonly databases = memoryDatabases();
  readonly files = memoryFiles();
  readonly billing: LocalBilling;
  signedIn = true;
  app!: MemoryApp;
  private stops: (() => void)[] = [];

  /** It starts with Pro, and with sync off. */
  constructor(
    private readonly backend: Backend | undefined,
    readonly keychain: Keychain,
    readonly clock: Clock,
  ) {
    this.billing = createLocalBilling(clock);
    this.billing.grant('lifetime');
  }

  get dispatch(): JournalDispatch {
    return this.app.store.dispatch;
  }

  get state(): RootState {
    return this.app.store.getState();
  }

  get status(): SyncStatus {
    return this.state.syncStatus;
  }

  /** Starts the app, or kills it and starts it again. */
  async launch(): Promise<this> {
    this.quit();
    const { backend, billing, clock, databases, files, keychain } = this;
    const sync = { backend, keychain, isSignedIn: async () => this.signedIn };
    this.app = memoryApp({ billing, clock, databases, files, sync });
    this.stops = [this.dispatch(watchEntitlement), this.dispatch(watchSync)];
    await this.dispatch(openJournal());
    return this;
  }

  quit(): void {
    this.stops.splice(0).forEach(stop => stop());
  }

  /** Runs a round, and resolves once it and its transfers have ended. */
  sync(): Promise<SyncStatus> {
    this.dispatch(syncRequested());
    return new Promise(done => {
      if (!this.status.busy) return done(this.status);
      const stop = this.app.runtime.watch(
        state => state.syncStatus.busy,
        () => {
          stop();
          done(this.status);
        },
      );
    });
  }

  /** The live ones. */
  ideas(): Idea[] {
    return rowsOf(this.state.journal.ideas).filter(idea => !idea.deleted);
  }

  attachments(ideaId: string): Attachment[] {
    return selectAttachments(this.state, ideaId);
  }

  bytesOf(item: Attachment): Uint8Array | undefined {
    return this.files.contents.get(this.app.runtime.vault.pathOf(item));
  }

  /** Saves as the Editor does. */
  write(id: string, changes: Partial<DraftContent>): Promise<void> {
    const old = selectIdea(this.state, id);
    return this.dispatch(
      saveIdea(id, {
        title: old?.title ?? '',
        body: old?.body ?? '',
        cabinetId: old?.cabinetId,
        favourite: old?.favourite ?? false,
        attachments: this.attachments(id),
        ...changes,
      }),
    );
  }

  async attach(ideaId: string, name: string, data: Uint8Array): Promise<void> {
    const named = { id: newId(), ideaId, name };
    const item: Attachment = {
      ...named,
      ...freshFields(this.dispatch(stampNow())),
      kind: 'file',
      mime: 'application/octet-stream',
      localPath: localPathOf(named),
      bytes: data.length,
      order: 0,
    };
    await this.files.write(this.app.runtime.vault.pathOf(item), data);
    await this.write(ideaId, {
      attachments: [...this.attachments(ideaId), item],
    });
  }
}
