/** Time, handed to engines so that tests can drive it. */
export interface Clock {
  now(): number;
  /** Returns the function that cancels the call. */
  after(ms: number, call: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, call) {
    const timer = setTimeout(call, ms);
    return () => clearTimeout(timer);
  },
};

export const isoNow = (clock: Clock): string =>
  new Date(clock.now()).toISOString();

/** One pending call at most: setting it again replaces the last. */
export class Alarm {
  private cancel?: () => void;

  constructor(private readonly clock: Clock) {}

  get isSet(): boolean {
    return this.cancel !== undefined;
  }

  set(ms: number, call: () => void): void {
    this.clear();
    this.cancel = this.clock.after(ms, () => {
      this.cancel = undefined;
      call();
    });
  }

  clear(): void {
    this.cancel?.();
    this.cancel = undefined;
  }
}
