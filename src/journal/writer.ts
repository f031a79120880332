// Writes to one database in order, and keeps retrying whatever failed.
import type { Database } from '../types/storage';
import { Alarm, type Clock } from '../utils/clock';
import { Emitter } from '../utils/emitter';
import type { Entries } from './format';

const RETRY_MS = 1000;
/** Waiting writes share a transaction up to this many keys, well inside SQLite's limit. */
const SHARED_BATCH_KEYS = 5000;

interface Batch {
  entries: Map<string, string | null>;
  onStored: (() => void)[];
}

export class NotSavedError extends Error {}

export class Writer {
  private readonly waiting: Batch[] = [];
  private readonly retry: Alarm;
  private readonly attempts = new Emitter<boolean>();
  private inFlight?: Batch;

  constructor(
    private readonly database: Database,
    clock: Clock,
    private readonly onAttempt: (stored: boolean) => void,
  ) {
    this.retry = new Alarm(clock);
  }

  /** Resolves once the entries are on disk, however many tries that takes. */
  write(entries: Entries): Promise<void> {
    let batch = this.waiting[this.waiting.length - 1];
    if (
      !batch ||
      batch === this.inFlight ||
      batch.entries.size >= SHARED_BATCH_KEYS
    ) {
      batch = { entries: new Map(), onStored: [] };
      this.waiting.push(batch);
    }
    Object.entries(entries).forEach(([key, value]) =>
      batch.entries.set(key, value),
    );
    const stored = new Promise<void>(done => batch.onStored.push(done));
    void this.pump();
    return stored;
  }

  /** Resolves once nothing is waiting, and rejects if the next try fails. */
  async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      const stored = await new Promise<boolean>(done => {
        const stop = this.attempts.listen(outcome => {
          stop();
          done(outcome);
        });
        void this.pump();
      });
      if (!stored) throw new NotSavedError();
    }
  }

  private async pump(): Promise<void> {
    const [batch] = this.waiting;
    if (!batch || this.inFlight) return;
    this.retry.clear();
    this.inFlight = batch;
    const stored = await this.store(batch).then(
      () => true,
      () => false,
    );
    this.inFlight = undefined;
    if (stored) {
      this.waiting.shift();
      batch.onStored.forEach(done => done());
      void this.pump();
    } else {
      this.retry.set(RETRY_MS, () => this.pump());
    }
    this.onAttempt(stored);
    this.attempts.emit(stored);
  }

  private async store({ entries }: Batch): Promise<void> {
    const sets: Record<string, string> = {};
    const removals: string[] = [];
    entries.forEach((value, key) =>
      value === null ? removals.push(key) : (sets[key] = value),
    );
    if (removals.length < entries.size) await this.database.setMany(sets);
    if (removals.length > 0) await this.database.removeMany(removals);
  }
}
