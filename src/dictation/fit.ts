// Fits spoken words to their place in the text: spaces, the first capital and the last full stop.
import { isCommonWord } from './commonWords';
import type { Phrase } from './phrases';
import { meetWithoutSpace } from './words';

export interface Place {
  /** The text on each side. Its nearest few dozen characters are enough. */
  before: string;
  after: string;
  english: boolean;
}

export interface Fitted {
  text: string;
  /** A space must follow, to part it from the next word. */
  spaceAfter: boolean;
}

const CLOSING = /^(?:[.,!?;:…%)\]}”’»。，、！？；：）」』]|["'](?:\s|$))/;
const OPENING = /(?:[([{“‘«¿¡/]|(?:^|[\s([{])["'])$/;
const SENTENCE_START =
  /(?:^|\n|[.!?。！？]["'”’)）」]*)[\s([{"'“‘（「]*$|(?:^|\n)\s*[-*•] +$/;
const ABBREVIATION =
  /(?:\b(?:[a-z]\.){2,}|\b(?:mr|mrs|ms|dr|st|vs|etc)\.|\.\.)\s*$/i;
const FIRST_WORD =
  /^([\s([{"“‘]*)([\p{L}\p{N}][\p{L}\p{N}\p{M}'’-]*)( \p{Lu})?/u;

const needsSpace = (left: string, right: string): boolean =>
  /\S$/.test(left) &&
  /^\S/.test(right) &&
  !OPENING.test(left) &&
  !CLOSING.test(right) &&
  !meetWithoutSpace(left, right);

function withFirstLetter(
  text: string,
  { midSentence }: Phrase,
  { before, english }: Place,
): string {
  const [, lead = '', word, nextCapital] = FIRST_WORD.exec(text) ?? [];
  // An acronym, or a name such as "iPhone", is spelled the same anywhere.
  if (
    !word ||
    word.slice(1) !== word.slice(1).toLowerCase() ||
    ABBREVIATION.test(before)
  )
    return text;
  const rest = text.slice(lead.length + 1);
  if (SENTENCE_START.test(before + lead))
    return lead + word[0].toUpperCase() + rest;
  return english &&
    !midSentence &&
    isCommonWord(word, nextCapital !== undefined)
    ? lead + word[0].toLowerCase() + rest
    : text;
}

function endsInsideSentence({ before, after }: Place): boolean {
  const next = after.replace(/^ +/, '');
  if (next === '' || next.startsWith('\n')) return false;
  return (
    CLOSING.test(next) || /^\p{Ll}/u.test(next) || !SENTENCE_START.test(before)
  );
}

export function fit(phrase: Phrase, place: Place): Fitted {
  const { before, after } = place;
  let text = phrase.text.replace(/^ +| +$/g, '');
  // A stop or a comma needs a word to follow.
  if (/(?:^|[\n.,!?;:。，！？；：]) *$/.test(before))
    text = text.replace(/^[.,。，](?![.\d]) */, '');
  if (endsInsideSentence(place) && text.length > 1 && !ABBREVIATION.test(text))
    text = text.replace(/[.。]$/, '');
  text = withFirstLetter(text, phrase, place);
  return {
    text: needsSpace(before, text) ? ` ${text}` : text,
    spaceAfter: needsSpace(text, after),
  };
}
