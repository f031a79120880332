// Turns one run's transcripts into phrases, however the recogniser behaves after a pause.
import type { ResultKind } from '../types/speech';
import { align } from './align';
import { hasWords, wordsIn } from './words';

const PAUSE_MS = 1000;
/** Past this share of changed letters, a result after a pause is other words and not a revision. */
const UNLIKE = 0.3;
/** The result that closes a live phrase is the recogniser's second thoughts, and may differ more. */
const UNLIKE_CLOSING = 0.6;
/** The first result of a new transcript has no more words than this. */
const OPENING_WORDS = 3;
/** A closing result with less than this share of the text has dropped words. */
const TRUNCATED = 0.65;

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

/** How a result stands to the transcript before it. */
type Reading = 'revises' | 'goesOnAfterPause' | 'startsAgain' | 'addsNothing';

const wordList = (text: string): string =>
  ` ${wordsIn(text)
    .map(word => word.text.toLowerCase())
    .join(' ')} `;
const isOpening = (text: string): boolean =>
  wordsIn(text, 0, 100).length <= OPENING_WORDS;

export class PhraseTracker {
  /** The run's transcripts before the current one, which a final result may replay. */
  private earlier = '';
  private transcript = '';
  /** The start of the transcript that belongs to closed phrases. */
  private closed = '';
  private settled = false;
  private frozen = false;
  private heardAt = 0;

  constructor(private readonly sink: PhraseSink) {}

  hear(result: string, kind: ResultKind, now: number): void {
    const text = kind === 'partial' ? result : this.withoutReplay(result);
    const repeated =
      kind === 'partial' && text === this.transcript && !this.settled;
    if (repeated) return;
    // What follows a replay is the current transcript, however late it comes.
    const paused = text === result && now - this.heardAt > PAUSE_MS;
    const reading = this.read(text, kind, paused);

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

  private read(text: string, kind: ResultKind, paused: boolean): Reading {
    const { transcript, settled } = this;
    if (text.trim() === '') return 'addsNothing';
    if (transcript === '') return 'revises';

    const collapsed =
      text.length < transcript.length / 3 && !isOpening(transcript);
    const midPhrase = !paused && !settled;
    const closesTranscript =
      kind === 'final' || (kind === 'settled' && !(settled && paused));
    const truncated = closesTranscript
      ? text.length < transcript.length * TRUNCATED
      : collapsed && midPhrase;
    if (truncated && wordList(transcript).includes(wordList(text)))
      return 'addsNothing';
    if (midPhrase && !collapsed) return 'revises';

    const { end, change } = align(transcript, text);
    const secondThoughts = settled
      ? kind === 'final' && !paused
      : kind !== 'partial';
    if (change >= (secondThoughts ? UNLIKE_CLOSING : UNLIKE))
      return 'startsAgain';
    if (hasWords(text.slice(end))) return 'goesOnAfterPause';
    return !closesTranscript && this.opensAlike(text, kind, paused, change)
      ? 'startsAgain'
      : 'revises';
  }

  /** Whether a result like the last one, with no words more, opens a new phrase much like it. */
  private opensAlike(
    text: string,
    kind: ResultKind,
    paused: boolean,
    change: number,
  ): boolean {
    if (!isOpening(text)) return false;
    if (this.settled) return change > 0 || (paused && kind === 'partial');
    const [now, before] = [wordList(text), wordList(this.transcript)];
    return now !== before && before.startsWith(now);
  }

  /** A closing result may begin with every phrase that the run has already delivered. */
  private withoutReplay(text: string): string {
    if (this.earlier === '' || text.length < this.earlier.length / 2)
      return text;
    const replay = align(this.earlier, text);
    if (replay.change >= UNLIKE_CLOSING) return text;
    const whole = align(`${this.earlier} ${this.transcript}`, text);
    return whole.change < UNLIKE_CLOSING &&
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
