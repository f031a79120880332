// Turns one run's transcripts into phrases, however the recogniser behaves after a pause.
import type { ResultKind } from '../types/speech';
import { align, endAlike, lastWordGrew } from './align';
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
  /** Makes the last closed phrase live again, in place of the live one. False once the user has acted. */
  reopen(): boolean;
}

export class PhraseTracker {
  /** The run's transcripts before the current one, which a final result may replay. */
  private earlier = '';
  private transcript = '';
  /** The start of the transcript that belongs to closed phrases. */
  private closed = '';
  /** What was closed before the last closed phrase, while that phrase may still be reopened. */
  private closedBefore?: string;
  private settled = false;
  /** After a pause the settled transcript came again as a partial. If that settles too, it was said again. */
  private echoed = false;
  private frozen = false;
  private heardAt = 0;

  constructor(private readonly sink: PhraseSink) {}

  hear(result: string, kind: ResultKind, now: number): void {
    const text =
      kind === 'partial'
        ? result
        : this.withClosedPart(this.withoutReplay(result));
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
      // Joined, since += would keep a node for every phrase.
      this.earlier = [this.earlier, this.transcript].join(' ');
      this.closed = '';
      this.closedBefore = undefined;
      this.frozen = false;
    } else if (reading === 'goesOnAfterPause') {
      if (this.isLive)
        this.show(text.slice(0, align(this.transcript, text).end));
      this.closePhrase();
    }
    if (reading !== 'addsNothing') {
      // A pause lasts until words are added: a late revision may yet open a new phrase, and a mark is no sound.
      const silent =
        reading === 'revises' &&
        transcript !== '' &&
        (paused || (kind === 'partial' && endAlike(transcript, text)));
      if (!silent) this.heardAt = now;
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
    this.closedBefore = undefined;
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

  /** A closing result may hold only the live phrase of a transcript that was growing. */
  private withClosedPart(text: string): string {
    const { closed, transcript } = this;
    if (
      closed === '' ||
      !this.isLive ||
      align(closed, text).change < UNLIKE.closing
    )
      return text;
    const live = transcript.slice(closed.length);
    if (align(live, text).change >= UNLIKE.longer) return text;
    return `${closed} ${/^ *\p{Ll}/u.test(live) ? text[0].toLowerCase() + text.slice(1) : text}`;
  }

  /** Where the text's live phrase starts. A word that spans a pause, as "can … not" may, joins the two phrases. */
  private liveStart(text: string): number {
    const { closed, closedBefore } = this;
    if (closed === '') return 0;
    const { end } = align(closed, text);
    if (
      closedBefore === undefined ||
      !lastWordGrew(closed, text, end) ||
      !this.sink.reopen()
    )
      return end;
    this.closed = closedBefore;
    this.closedBefore = undefined;
    return this.liveStart(text);
  }

  private show(text: string): void {
    let start = this.liveStart(text);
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
    if (this.isLive) {
      this.closedBefore = this.frozen ? undefined : this.closed;
      this.frozen = false;
    }
    this.closed = this.transcript;
    this.sink.close();
  }
}
