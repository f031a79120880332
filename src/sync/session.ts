// Sync while it is switched on: when a round runs, what it does, and how it stands.
import type { Change } from '../journal/format';
import type { Services } from '../types/services';
import {
  BackendError,
  type Backend,
  type SyncStatus,
  type SyncTrouble,
} from '../types/sync';
import { Alarm } from '../utils/clock';
import { Backlog } from './backlog';
import { Exchange } from './exchange';
import { handOverFiles } from './handover';
import type { Host } from './host';
import { ensureIdentity, findIdentity } from './identity';
import { readBookmark } from './bookmark';
import { Line } from './line';
import { Transfers } from './transfers';
import { Halt, syncTroubleOf } from './trouble';

const AFTER_QUIET_MS = 2000;
const AT_LEAST_EVERY_MS = 30_000;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 300_000;
/** How often one round pulls and pushes again after another device got in first. */
const RACES_A_ROUND = 3;

type Needs = Pick<Services, 'billing' | 'clock' | 'files' | 'sync'>;

export class Session {
  private readonly backlog: Backlog;
  private readonly transfers: Transfers;
  private readonly quiet: Alarm;
  private readonly overdue: Alarm;
  private readonly retry: Alarm;
  private exchange?: Exchange;
  private line?: Line;
  private rounds?: Promise<void>;
  private moving?: Promise<void>;
  private roundTrouble?: SyncTrouble;
  private fileTrouble?: SyncTrouble;
  private retryMs = FIRST_RETRY_MS;
  private wanted = false;
  private consented = false;
  private ended = false;

  constructor(
    private readonly host: Host,
    private readonly services: Needs,
    private readonly backend: Backend,
    private readonly onStatus: (status: SyncStatus) => void,
  ) {
    this.backlog = new Backlog(host);
    this.transfers = new Transfers(host, services.files);
    this.quiet = new Alarm(services.clock);
    this.overdue = new Alarm(services.clock);
    this.retry = new Alarm(services.clock);
    this.backlog.follow(host.everything());
  }

  follow(change: Change, byUser: boolean): void {
    this.backlog.follow(change);
    this.report();
    if (!byUser || !(change.ideas?.length || change.cabinets?.length)) return;
    this.quiet.set(AFTER_QUIET_MS, () => this.runNow());
    if (!this.overdue.isSet)
      this.overdue.set(AT_LEAST_EVERY_MS, () => this.runNow());
  }

  /** Starts a round, or another after the one that is running. */
  runNow(): void {
    if (this.ended) return;
    [this.quiet, this.overdue, this.retry].forEach(alarm => alarm.clear());
    this.wanted = true;
    this.rounds ??= this.runRounds();
    this.report();
  }

  runIfWaiting(): void {
    if (this.quiet.isSet) this.runNow();
  }

  /** The user agrees to sync this journal under whichever identity the keychain now gives. */
  acceptIdentity(): void {
    this.consented = true;
    this.runNow();
  }

  /** Resolves once nothing of it is running. */
  async end(): Promise<void> {
    this.ended = true;
    [this.quiet, this.overdue, this.retry].forEach(alarm => alarm.clear());
    this.line?.close();
    await this.rounds;
    await this.moving;
  }

  private async runRounds(): Promise<void> {
    while (this.wanted && !this.ended) {
      this.wanted = false;
      this.roundTrouble = await this.round().catch(syncTroubleOf);
    }
    this.rounds = undefined;
    this.rest();
  }

  private async round(): Promise<SyncTrouble | undefined> {
    const { host, backlog } = this;
    const exchange = (this.exchange ??= new Exchange(
      host,
      backlog,
      await readBookmark(host),
    ));
    const line = await this.connect(exchange);
    await host.refreshEntitlement();
    await exchange.pull(line);
    let trouble: SyncTrouble | undefined;
    const note = (error: unknown): void => {
      trouble ??= syncTroubleOf(error);
    };
    const handOver = (): Promise<void> =>
      handOverFiles(host, this.services.files, backlog).catch(note);

    await handOver();
    for (let race = 1; host.isPro(); race++) {
      try {
        if (await exchange.push(line)) trouble ??= 'tooLarge';
        break;
      } catch (error) {
        const stale = error instanceof BackendError && error.reason === 'stale';
        if (!stale || race > RACES_A_ROUND) {
          note(error);
          break;
        }
      }
      // Stale, yet nothing is new: the server no longer has what it acknowledged.
      if (!(await exchange.pull(line))) {
        await exchange.startOver();
        await exchange.pull(line);
      }
      await handOver();
    }

    this.transfers.add(backlog.attachments);
    if (!trouble) await host.noteSynced();
    this.moving ??= this.moveFiles();
    return trouble ?? (host.isPro() ? undefined : 'paused');
  }

  private async connect(exchange: Exchange): Promise<Line> {
    const { billing, clock, sync } = this.services;
    const { consented } = this;
    this.consented = false;
    if (!(await sync.isSignedIn())) this.halt('signedOut');
    const identity = consented
      ? await ensureIdentity(sync.keychain, clock)
      : await findIdentity(sync.keychain);
    if (!identity) this.halt('otherIdentity');
    exchange.bookmark.identity ??= identity.name;
    if (exchange.bookmark.identity !== identity.name) {
      if (!consented) this.halt('otherIdentity');
      await exchange.startOver(identity.name);
    }

    if (this.line?.token !== identity.token) {
      this.line?.close();
      this.line = new Line(this.backend, clock, identity.token, async () =>
        this.host.isPro() ? billing.signedTransaction() : undefined,
      );
    }
    if (this.ended) this.line.close();
    return this.line;
  }

  private halt(trouble: Halt['trouble']): never {
    this.line?.close();
    this.line = undefined;
    throw new Halt(trouble);
  }

  private async moveFiles(): Promise<void> {
    let uploaded = false;
    do {
      const outcome = await this.transfers.run(this.line as Line);
      this.fileTrouble = outcome.error
        ? syncTroubleOf(outcome.error)
        : undefined;
      uploaded ||= outcome.uploaded;
    } while (this.line && !this.transfers.isEmpty);
    this.moving = undefined;
    // Only the server's word marks a file as stored, and a pull brings it.
    if (uploaded && !this.fileTrouble) this.runNow();
    else this.rest();
  }

  private get trouble(): SyncTrouble | undefined {
    const troubles = [this.roundTrouble, this.fileTrouble];
    return (
      troubles.find(one => one && one !== 'paused') ?? troubles.find(Boolean)
    );
  }

  /** Sets the next try after a failure, each later than the last. */
  private rest(): void {
    this.report();
    if (this.ended || this.rounds) return;
    const { trouble } = this;
    if (trouble && (trouble !== 'paused' || this.host.isPro())) {
      if (this.retry.isSet) return;
      this.retry.set(this.retryMs, () => this.runNow());
      this.retryMs = Math.min(this.retryMs * 2, LONGEST_RETRY_MS);
    } else if (!this.moving) {
      this.retry.clear();
      this.retryMs = FIRST_RETRY_MS;
    }
  }

  private report(): void {
    if (this.ended) return;
    this.onStatus({
      busy: Boolean(this.rounds ?? this.moving),
      trouble: this.trouble,
      waiting: this.backlog.records.size,
    });
  }
}
