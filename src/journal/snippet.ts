// What a row shows of an idea: its opening, or the text round a match with the matches marked.
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Idea } from '../types/model';
import { firstCharacters } from '../utils/characters';
import { fold } from './fold';

const SHOWN = 140;
/** Folded letters kept before the first match: few enough that a narrow row still shows it. */
const LEAD = { narrow: 24, wide: 10 };
const WIDE = /[\u1100-\u11ff\u2e80-\uffff]/;
const STRIDE = 300;
/** A character always starts at one of these. */
const SAFE_CUT = /[ \u4e00-\u9fff]/g;

export interface Span {
  text: string;
  lit?: boolean;
}

export interface RowText {
  heading: Span[];
  detail: Span[];
}

const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

function opening(text: string): Span[] {
  const shown = oneLine(firstCharacters(text.trimStart(), SHOWN)).trimEnd();
  return shown ? [{ text: shown }] : [];
}

/** Skips most of a long text, giving a place before the folded offset and its own folded offset. */
function approach(
  text: string,
  foldedOffset: number,
): { from: number; folded: number } {
  let from = 0;
  let folded = 0;
  for (;;) {
    SAFE_CUT.lastIndex = from + STRIDE;
    const cut = SAFE_CUT.exec(text)?.index;
    const reached =
      cut === undefined
        ? Infinity
        : folded + fold(text.slice(from, cut)).length;
    if (cut === undefined || reached > foldedOffset) return { from, folded };
    from = cut;
    folded = reached;
  }
}

/** Where in the folded text a snippet starts: a little before the match, at a word if one is near. */
function startBefore(whole: string, match: number): number {
  const before = whole.slice(Math.max(0, match - LEAD.narrow), match);
  const lead = WIDE.test(before) ? before.slice(-LEAD.wide) : before;
  return lead.length === match
    ? 0
    : match - lead.length + lead.search(/\s/) + 1;
}

/** The text from just before its first match, or undefined if no term is in it. */
export function highlighted(
  text: string,
  terms: readonly string[],
): Span[] | undefined {
  const whole = fold(text);
  const first = Math.min(
    ...terms.map(term => whole.indexOf(term)).filter(index => index >= 0),
  );
  if (first === Infinity) return undefined;
  const start = startBefore(whole, first);

  const spans: Span[] = [];
  const near = approach(text, start);
  let { folded } = near;
  let litUntil = 0;
  let count = 0;
  for (const character of splitGraphemes(text.slice(near.from))) {
    const at = folded;
    folded += fold(character).length;
    if (folded <= start && start > 0) continue;
    if (count++ === SHOWN) break;
    for (let offset = at; offset < folded; offset++) {
      for (const term of terms)
        if (whole.startsWith(term, offset))
          litUntil = Math.max(litUntil, offset + term.length);
    }
    const lit = at < litUntil;
    if (spans[spans.length - 1]?.lit === lit)
      spans[spans.length - 1].text += character;
    else spans.push({ text: character, lit });
  }
  const shown = spans
    .map(({ text: part, lit }, index) => ({
      text: oneLine(index === 0 ? part.trimStart() : part),
      lit,
    }))
    .filter(span => span.text !== '');
  return start > 0 ? [{ text: '…' }, ...shown] : shown;
}

/** The heading is empty for an idea with no text. */
export function rowTextOf(
  { title = '', body }: Pick<Idea, 'title' | 'body'>,
  terms: readonly string[] = [],
): RowText {
  const lit = (text: string): Span[] | undefined =>
    terms.length > 0 ? highlighted(text, terms) : undefined;
  const match = lit(body);
  if (title.trim() !== '')
    return {
      heading: lit(title) ?? opening(title),
      detail: match ?? opening(body),
    };
  if (match) return { heading: match, detail: [] };
  const text = body.trimStart();
  const lineEnd = text.search(/\n|$/);
  return {
    heading: opening(text.slice(0, lineEnd)),
    detail: opening(text.slice(lineEnd)),
  };
}
