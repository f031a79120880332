// A clock that moves only when told to.
import type { Clock } from '../src/utils/clock';

export class ManualClock implements Clock {
  private readonly timers = new Set<{ at: number; call: () => void }>();

  constructor(private time: number = Date.UTC(2027, 0, 6, 12)) {}

  now(): number {
    return this.time;
  }

  after(ms: number, call: () => void): () => void {
    const timer = { at: this.time + ms, call };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  /** Runs the calls that fall due, in order. */
  advance(ms: number): void {
    const end = this.time + ms;
    for (;;) {
      const [next] = [...this.timers].sort((a, b) => a.at - b.at);
      if (!next || next.at > end) break;
      this.timers.delete(next);
      this.time = next.at;
      next.call();
    }
    this.time = end;
  }
}
