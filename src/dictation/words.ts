// What a word is, in scripts with spaces and without.

/** Chinese, Japanese and Thai, where each character counts as a word. */
const UNSPACED =
  '\\u0E00-\\u0E7F\\u3005\\u3040-\\u30FF\\u3400-\\u9FFF\\uF900-\\uFAFF\\u{20000}-\\u{3FFFF}';
const FULL_WIDTH_MARKS = '\\u3000-\\u303F\\uFF00-\\uFFEF';
const LETTER = `(?:(?![${UNSPACED}])[\\p{L}\\p{N}\\p{M}])`;
const WORD = `[${UNSPACED}]\\p{M}*|${LETTER}+(?:(?:['’-]|[.,:](?=\\d))${LETTER}+)*|\\p{Extended_Pictographic}[\\p{Extended_Pictographic}\\p{Emoji_Modifier}\\u200D\\uFE0F]*`;

const EVERY_WORD = new RegExp(WORD, 'gu');
const ANY_WORD = new RegExp(WORD, 'u');
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED}${FULL_WIDTH_MARKS}]`, 'u');
const ENDS_UNSPACED = new RegExp(`[${UNSPACED}${FULL_WIDTH_MARKS}]$`, 'u');

/** No word is longer, so a position's surroundings can be read without the whole text. */
const LONGEST_WORD = 100;

export interface Word {
  text: string;
  /** The offset just after it. */
  end: number;
}

export function wordsIn(text: string, from = 0, to = text.length): Word[] {
  return Array.from(text.slice(from, to).matchAll(EVERY_WORD), match => ({
    text: match[0],
    end: from + match.index + match[0].length,
  }));
}

export const hasWords = (text: string): boolean => ANY_WORD.test(text);

export const meetWithoutSpace = (left: string, right: string): boolean =>
  ENDS_UNSPACED.test(left.slice(-2)) || STARTS_UNSPACED.test(right);

/** The end of the word that the position is inside, or else the position itself. */
export function outsideWords(text: string, position: number): number {
  const around = wordsIn(
    text,
    Math.max(0, position - 2),
    position + LONGEST_WORD,
  );
  return (
    around.find(
      word => word.end - word.text.length < position && position < word.end,
    )?.end ?? position
  );
}
