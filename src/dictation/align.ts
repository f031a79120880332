// Finds where a newer transcript has finished repeating an older one, though it may have revised it.
import { outsideWords, wordsIn, type Word } from './words';

/** Only the end of the older text is compared, so the work does not grow with the dictation. */
const COMPARED = 160;

/** Number words, by the value of their place in the list. */
const NUMBERS = [
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
  'hundred ten twenty thirty forty fifty sixty seventy eighty ninety',
  '零 一 二 三 四 五 六 七 八 九 十',
  '百 一 两',
].map(list => list.split(' '));
/** These become zeros or a sign. */
const UNSPELLED = /^(?:thousand|dollars|percent|千)$/;

export interface Alignment {
  /** The offset in the newer text after which its words are new. */
  end: number;
  /** The share of the older text's letters that changed: 0 for a repeat, 1 for unrelated text. */
  change: number;
}

function lettersOf({ text }: Word, asDigits: boolean): string {
  const letters = text.toLowerCase().replace(/['’.,:-]/g, '');
  if (!asDigits) return letters;
  // Without their zeros, "twenty five" and "25" are the same.
  const value = Math.max(...NUMBERS.map(list => list.indexOf(letters)));
  return UNSPELLED.test(letters)
    ? ''
    : (value < 0 ? letters : String(value)).replace(/0/g, '');
}

/** Passes the marks and line breaks after a word, as far as the older text ended with its own. */
function pastMarks(
  text: string,
  position: number,
  olderEnding: string,
): number {
  const [, marks, space] =
    /^([.,!?;:…。，、！？；：)）”」]*)(\s*)/.exec(
      text.slice(position, position + 20),
    ) ?? [];
  if (olderEnding.includes('\n')) return position + marks.length + space.length;
  return olderEnding.trim() === '' ? position : position + marks.length;
}

export function align(older: string, newer: string): Alignment {
  const compared = Math.max(0, older.length - COMPARED);
  if (
    newer.startsWith(older.slice(compared), compared) &&
    outsideWords(newer, older.length) === older.length
  )
    return { end: older.length, change: 0 };

  const cropped = compared > 0;
  const drift = COMPARED + Math.floor(older.length / 20);
  const from = Math.max(0, compared - drift);
  const olderWords = wordsIn(older, compared);
  const newerWords = wordsIn(newer, from, older.length + drift);
  if (olderWords.length === 0) return { end: 0, change: 1 };

  // Recognisers turn "twenty five" into "25" after the fact.
  const digitsIn = (words: Word[]): number =>
    words.filter(word => /\d/.test(word.text)).length;
  const asDigits = digitsIn(olderWords) !== digitsIn(newerWords);
  const wanted = olderWords.map(word => lettersOf(word, asDigits)).join('');

  // costs[i] is the edit distance from the first i wanted letters to the newer text read so far.
  const costs = Array.from({ length: wanted.length + 1 }, (_, index) => index);
  let best = { end: 0, cost: wanted.length };
  for (const word of newerWords) {
    const letters = lettersOf(word, asDigits);
    for (let at = 0; at < letters.length; at++) {
      let diagonal = costs[0];
      if (!cropped) costs[0]++;
      for (let index = 1; index <= wanted.length; index++) {
        const replaced = diagonal + Number(wanted[index - 1] !== letters[at]);
        diagonal = costs[index];
        costs[index] = Math.min(replaced, diagonal + 1, costs[index - 1] + 1);
      }
    }
    const cost = costs[wanted.length];
    const nearer =
      Math.abs(word.end - older.length) <= Math.abs(best.end - older.length);
    if (cost < best.cost || (cost === best.cost && nearer))
      best = { end: word.end, cost };
  }
  const ending = older.slice(olderWords[olderWords.length - 1].end);
  return {
    end: pastMarks(newer, best.end, ending),
    change: best.cost / Math.max(1, wanted.length),
  };
}

const NEAR = 40;
const MOST_MARKS = 3;

const lowerWords = (text: string, from: number, to?: number): string[] =>
  wordsIn(text, Math.max(0, from), to).map(word => word.text.toLowerCase());

/** Whether the newer text adds nothing but marks and capitals at the end. */
export const endAlike = (older: string, newer: string): boolean =>
  newer.length - older.length <= MOST_MARKS &&
  lowerWords(older, older.length - NEAR).join() ===
    lowerWords(newer, older.length - NEAR).join();

/** Whether the older text's last word has taken in more sound, given where the texts align. */
export function lastWordGrew(
  older: string,
  newer: string,
  end: number,
): boolean {
  if (end === older.length && newer.endsWith(older.slice(-NEAR), end))
    return false;
  const last = lowerWords(older, older.length - NEAR).pop() ?? '';
  const aligned = lowerWords(newer, end - NEAR, end).pop() ?? '';
  const [next = ''] = lowerWords(newer, end, end + NEAR);
  return (
    aligned !== last &&
    (aligned.length > last.length ||
      /\d/.test(last + aligned) ||
      next.startsWith(last))
  );
}
