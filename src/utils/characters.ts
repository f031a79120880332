// Characters as a person sees them: an emoji or an accented letter is one.
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export const countCharacters = (text: string): number => countGraphemes(text);

export function firstCharacters(text: string, count: number): string {
  let end = 0;
  let left = count;
  for (const character of splitGraphemes(text)) {
    if (left-- === 0) break;
    end += character.length;
  }
  return text.slice(0, end);
}
