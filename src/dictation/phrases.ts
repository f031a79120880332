// Turns one run's transcripts into phrases, however the recogniser behaves after a pause.
import type { ResultKind } from '../types/speech';
import { align } from './align';
import { readResult, UNLIKE } from './reading';

const PAUSE_MS = 1000;

export interface Phrase {
  text: string;
  /** The recogniser had it inside a sentence, so a capital on its first word is a name's. */
  midSentence: boolean;
}

export interface PhraseSink {
  /** The live phrase now reads so. */
  revise(phrase: Phrase): void;
  /** The live phrase, if any, will not change again. */
  close(): void;
}

export class PhraseTracker {
  /** The run's transcripts before the current one, which a final result may replay. */
  private earlier = '';
  private transcript = '';
  /** The start of the transcript that belongs to closed phrases. */
  private closed = '';
  private settled = false;
  /** After a pause the settled transcript came again as a partial. If that settles too, it was said again. */
  private echoed = false;
  private frozen = false;
  private heardAt = 0;

  constructor(private readonly sink: PhraseSink) {}

  hear(result: string, kind: ResultKind, now: number): void {
    const text = kind === 'partial' ? result : this.withoutReplay(result);
    const { transcript, settled } = this;
    const same = text === transcript;
    if (same && kind === 'partial' && !settled) return;
    // What follows a replay is the current transcript, however late it comes.
    const paused = text === result && now - this.heardAt > PAUSE_MS;
    const saidAgain = same && kind === 'settled' && this.echoed;
    const reading = saidAgain
      ? 'startsAgain'
      : readResult(text, kind, { transcript, settled, paused });
    this.echoed = same && kind === 'partial' && reading === 'revises' && paused;

    if (reading === 'startsAgain') {
      this.closePhrase();
      this.earlier += ` ${this.transcript}`;
      this.closed = '';
      this.frozen = false;
    } else if (reading === 'goesOnAfterPause') {
      if (this.isLive)
        this.show(text.slice(0, align(this.transcript, text).end));
      this.closePhrase();
    }
    if (reading !== 'addsNothing') {
      // A late revision may turn out to open a new phrase, so the pause lasts until words are added.
      if (!(paused && reading === 'revises' && transcript !== ''))
        this.heardAt = now;
      this.show(text);
      this.settled &&= !this.isLive;
    }
    if (kind !== 'partial') {
      this.closePhrase();
      this.settled = true;
    }
  }

  /** The user has taken over the words shown. Only words after them are passed on. */
  freeze(): void {
    this.closed = this.transcript;
    this.frozen = true;
  }

  private get isLive(): boolean {
    return this.closed.length < this.transcript.length;
  }

  /** A closing result may begin with every phrase that the run has already delivered. */
  private withoutReplay(text: string): string {
    if (this.earlier === '' || text.length < this.earlier.length / 2)
      return text;
    const replay = align(this.earlier, text);
    if (replay.change >= UNLIKE.closing) return text;
    const whole = align(`${this.earlier} ${this.transcript}`, text);
    return whole.change < UNLIKE.closing &&
      whole.change <= align(this.transcript, text).change
      ? text.slice(replay.end).trimStart()
      : text;
  }

  private show(text: string): void {
    let start = this.closed === '' ? 0 : align(this.closed, text).end;
    // The stop or comma that the recogniser adds to frozen words has no place at the new caret.
    if (this.frozen)
      start += /^[.,。，]*/.exec(text.slice(start, start + 3))?.[0].length ?? 0;
    const wasLive = this.isLive;
    const rest = text.slice(start);
    this.transcript = text;
    this.closed = /^ *$/.test(rest) ? text : text.slice(0, start);
    if (!this.isLive && !wasLive) return;
    this.sink.revise({
      text: rest,
      midSentence:
        /[^.!?…。！？\s] *$/.test(this.closed.slice(-4)) &&
        !/^[.!?\n]/.test(rest),
    });
  }

  private closePhrase(): void {
    if (this.isLive) this.frozen = false;
    this.closed = this.transcript;
    this.sink.close();
  }
}
