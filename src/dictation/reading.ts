// Decides how a new result stands to the transcript before it.
import type { ResultKind } from '../types/speech';
import { align } from './align';
import { hasWords, wordsIn } from './words';

/** The share of changed letters past which a result is other words, and no revision. */
export const UNLIKE = {
  /** A new transcript opens with a word or two, so a short result gets little benefit of the doubt. */
  opening: 0.3,
  longer: 0.4,
  /** The result that closes a live phrase is the recogniser's second thoughts. */
  closing: 0.6,
};
const OPENING_WORDS = 3;
/** A closing result with less than this share of the text has dropped words. */
const TRUNCATED = 0.65;

export type Reading =
  'revises' | 'goesOnAfterPause' | 'startsAgain' | 'addsNothing';

export interface Moment {
  transcript: string;
  /** The recogniser has closed the transcript's last phrase. */
  settled: boolean;
  /** Over a second has passed since the last result. */
  paused: boolean;
}

const wordList = (text: string): string =>
  ` ${wordsIn(text)
    .map(word => word.text.toLowerCase())
    .join(' ')} `;

const isOpening = (text: string): boolean =>
  wordsIn(text, 0, 100).length <= OPENING_WORDS;

function readAlike(text: string, transcript: string, unlike: number): Reading {
  const { end, change } = align(transcript, text);
  if (change >= unlike) return 'startsAgain';
  return hasWords(text.slice(end)) ? 'goesOnAfterPause' : 'revises';
}

/** A partial result, or a settled one that stands for a whole new phrase. */
function readOpen(
  text: string,
  { transcript, settled, paused }: Moment,
): Reading {
  const opening = isOpening(text);
  if (!paused && !settled) {
    const collapsed =
      text.length < transcript.length / 3 && !isOpening(transcript);
    if (!collapsed) return 'revises';
    if (wordList(transcript).includes(wordList(text))) return 'addsNothing';
  }
  const reading = readAlike(
    text,
    transcript,
    opening || settled ? UNLIKE.opening : UNLIKE.longer,
  );
  if (reading !== 'revises' || !opening) return reading;

  // A few words like the last ones, and no more: a late revision, or a new phrase that opens alike.

  const opensAlike = settled
    ? wordList(text) !== wordList(transcript) ||
      (paused && !/[.!?。！？]$/.test(text))
    : wordsIn(text).length < wordsIn(transcript).length &&
      align(transcript, text).change > 0;
  return opensAlike ? 'startsAgain' : 'revises';
}

/** A settled or final result for the transcript so far. */
function readClosing(
  text: string,
  kind: ResultKind,
  { transcript, settled, paused }: Moment,
): Reading {
  const midPhrase = !paused && !settled;
  const truncated = text.length < transcript.length * TRUNCATED;
  // It may drop a stray last word. Any more are words that were heard.
  if (
    text.length < transcript.length &&
    wordList(transcript).includes(wordList(text)) &&
    (truncated || wordsIn(transcript).length > wordsIn(text).length + 1)
  )
    return 'addsNothing';
  if (!truncated) {
    const secondThoughts = !settled || (kind === 'final' && !paused);
    return midPhrase
      ? 'revises'
      : readAlike(
          text,
          transcript,
          secondThoughts ? UNLIKE.closing : UNLIKE.opening,
        );
  }
  // Much shorter: only a close respelling, such as "25" for "twenty five", may replace the words shown.
  const { change } = align(transcript, text);
  if (change < UNLIKE.opening) return 'revises';
  const inDigits = change < 1 && /\d/.test(text) && !/\d/.test(transcript);
  return midPhrase || (!settled && (change < UNLIKE.closing || inDigits))
    ? 'addsNothing'
    : 'startsAgain';
}

export function readResult(
  text: string,
  kind: ResultKind,
  moment: Moment,
): Reading {
  if (/^ *$/.test(text)) return 'addsNothing';
  if (moment.transcript === '') return 'revises';
  const standsAlone =
    kind === 'settled' &&
    moment.settled &&
    moment.paused &&
    text !== moment.transcript;
  return kind === 'partial' || standsAlone
    ? readOpen(text, moment)
    : readClosing(text, kind, moment);
}
