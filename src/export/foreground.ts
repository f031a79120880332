// In the background iOS draws blank pictures and closes the video encoder, so an export waits it out.
import type { Lifecycle } from '../types/device';
import { ExportError } from './refusals';

export class Foreground {
  /** Stops watching the app's phase. */
  readonly close: () => void;
  private away = false;
  private departures = 0;
  private wake?: () => void;

  constructor(
    lifecycle: Lifecycle,
    private readonly signal: AbortSignal,
  ) {
    signal.addEventListener('abort', () => this.wake?.());
    this.close = lifecycle.listen(phase => {
      if (phase === 'inactive') return;
      this.away = phase === 'background';
      if (this.away) this.departures++;
      else this.wake?.();
    });
  }

  /** Resolves once the app is in front, and rejects once the export is cancelled. */
  async ready(): Promise<void> {
    while (this.away && !this.signal.aborted)
      await new Promise<void>(wake => (this.wake = wake));
    if (this.signal.aborted) throw new ExportError('cancelled');
  }

  /** Repeats the step until it has run from start to end with the app in front. */
  async unbroken<Result>(step: () => Promise<Result>): Promise<Result> {
    for (;;) {
      await this.ready();
      const before = this.departures;
      try {
        const result = await step();
        if (this.departures === before) return result;
      } catch (error) {
        if (this.departures === before) throw error;
      }
    }
  }
}
