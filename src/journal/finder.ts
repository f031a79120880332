// Search without an index: scan folded text, newest first, and stop at a screenful.
import type { Idea } from '../types/model';
import { firstFiled, type Filed } from './filing';
import { fold } from './fold';

export type Filter = (entry: Filed) => boolean;

export interface Found {
  entries: Filed[];
  /** There are no more than these. */
  complete: boolean;
}

/** Each idea's folded title and body, made as it loads or is saved. */
export class FoldedTexts {
  private readonly byId = new Map<string, string>();
  private listed?: { filing: readonly Filed[]; texts: string[] };

  take(ideas: readonly Idea[]): void {
    // No term holds a line break, so none can match across the join.
    for (const { id, title, body, deleted } of ideas) {
      if (deleted) this.byId.delete(id);
      else this.byId.set(id, fold(title ? `${title}\n${body}` : body));
    }
    if (ideas.length > 0) this.listed = undefined;
  }

  clear(): void {
    this.byId.clear();
    this.listed = undefined;
  }

  /** In the filing's order. The same array until an idea changes. */
  inOrder(filing: readonly Filed[]): string[] {
    if (this.listed?.filing !== filing)
      this.listed = {
        filing,
        texts: filing.map(({ id }) => this.byId.get(id) ?? ''),
      };
    return this.listed.texts;
  }
}

const NONE: number[] = [];

const hasEvery = (text: string, terms: string[]): boolean =>
  terms.every(term => text.includes(term));

interface Scan {
  texts: string[];
  filter: Filter;
  terms: string[];
  /** The indexes of the matches before `next`. */
  matches: number[];
  next: number;
}

/** One search as it is typed. Each keystroke narrows the last one's matches and goes on from there. */
export class Finder {
  private last?: Scan;

  constructor(private readonly folded: FoldedTexts) {}

  find(
    filing: readonly Filed[],
    terms: string[],
    filter: Filter,
    count: number,
  ): Found {
    if (terms.length === 0) {
      const entries = firstFiled(filing, filter, count);
      return { entries, complete: entries.length < count };
    }
    const texts = this.folded.inOrder(filing);
    const { last } = this;
    const narrows =
      last?.texts === texts &&
      last.filter === filter &&
      last.terms.every(old => terms.some(term => term.includes(old)));
    const known = narrows ? last.matches : NONE;
    const longest = terms[0];
    const alone = terms.length === 1;

    // Hermes interprets this loop, so it is written with as few calls as it can be.
    const matches: number[] = [];
    const entries: Filed[] = [];
    const total = texts.length;
    let rechecked = 0;
    let next = narrows ? last.next : 0;
    for (let wanted = count; wanted > 0;) {
      let index: number;
      if (rechecked < known.length) {
        index = known[rechecked++];
        if (!texts[index].includes(longest)) continue;
      } else {
        while (next < total && !texts[next].includes(longest)) next++;
        if (next === total) break;
        index = next++;
        if (!filter(filing[index])) continue;
      }
      if (!alone && !hasEvery(texts[index], terms)) continue;
      matches[count - wanted] = index;
      entries[count - wanted--] = filing[index];
    }
    if (rechecked < known.length) next = known[rechecked];
    this.last = { texts, filter, terms, matches, next };
    return { entries, complete: next === total };
  }
}
