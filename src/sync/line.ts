// The four calls under one identity, each with its time limit.
import { BackendError, type Backend, type Caller } from '../types/sync';
import type { Page, Pushed, Receipt } from '../types/syncWire';
import type { Clock } from '../utils/clock';

const TIMEOUT_MS = 15_000;

export class Line {
  private readonly calls = new Set<() => void>();
  private closed = false;

  constructor(
    private readonly backend: Backend,
    private readonly clock: Clock,
    readonly token: string,
    /** Undefined without Pro. */
    private readonly proofOfPro: () => Promise<string | undefined>,
  ) {}

  /** Ends the calls in flight, and refuses any more. */
  close(): void {
    this.closed = true;
    this.calls.forEach(giveUp => giveUp());
  }

  pull(cursor: number): Promise<Page> {
    return this.call(caller => this.backend.pull(caller, cursor));
  }

  push(changes: Pushed[]): Promise<Receipt> {
    return this.callAsPro(caller => this.backend.push(caller, changes));
  }

  download(fileId: string, offset: number): Promise<Uint8Array> {
    return this.call(caller => this.backend.download(caller, fileId, offset));
  }

  upload(fileId: string, offset: number, chunk: Uint8Array): Promise<number> {
    return this.callAsPro(caller =>
      this.backend.upload(caller, fileId, offset, chunk),
    );
  }

  private callAsPro<Reply>(
    send: (caller: Caller) => Promise<Reply>,
  ): Promise<Reply> {
    return this.call(async caller => {
      const transaction = await this.proofOfPro();
      if (!transaction) throw new BackendError('notPro');
      if (caller.signal?.aborted) throw new BackendError('unreachable');
      return send({ ...caller, transaction });
    });
  }

  private call<Reply>(
    send: (caller: Caller) => Promise<Reply>,
  ): Promise<Reply> {
    return new Promise((done, fail) => {
      if (this.closed) return fail(new BackendError('unreachable'));
      const aborter = new AbortController();
      const giveUp = (): void => {
        forget();
        aborter.abort();
        fail(new BackendError('unreachable'));
      };
      const cancelTimer = this.clock.after(TIMEOUT_MS, giveUp);
      const forget = (): void => {
        cancelTimer();
        this.calls.delete(giveUp);
      };
      this.calls.add(giveUp);
      send({ token: this.token, signal: aborter.signal })
        .finally(forget)
        .then(done, fail);
    });
  }
}
