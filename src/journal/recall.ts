// Choosing the ideas that the recall widget shows.
import type { Idea } from '../types/model';
import type { Snippet } from '../types/widgets';
import { firstCharacters } from '../utils/characters';
import type { Filed } from './filing';

/** Three days' worth. The widget goes round again if the app stays closed for longer. */
export const RECALL_SNIPPETS = 24;
const TITLE_CHARACTERS = 60;
const TEXT_CHARACTERS = 200;
/** How much of a text is looked at, in UTF-16 units. */
const OPENING = 4000;

function excerpt(text: string, characters: number): string {
  const flat = text.trimStart().slice(0, OPENING).replace(/\s+/g, ' ').trim();
  const kept = firstCharacters(flat, characters);
  // Swift's JSON reader refuses the whole feed for half a surrogate pair.
  const whole = kept.replace(/[\uD800-\uDFFF]/gu, '');
  return kept.length < flat.length ? `${whole}…` : whole;
}

function snippetOf(idea: Idea | undefined): Snippet | undefined {
  if (!idea || idea.deleted || idea.archived) return undefined;
  const title = excerpt(idea.title ?? '', TITLE_CHARACTERS);
  const text = excerpt(idea.body, TEXT_CHARACTERS);
  return title || text ? { id: idea.id, title, text } : undefined;
}

/**
 * The `chosen` ideas as they now read, less those that may no longer be shown, and made up at random
 * from the filing. A replacement takes the place that was left, so the other turns stay as they were.
 */
export function chooseSnippets(
  chosen: readonly Snippet[],
  filing: readonly Filed[],
  ideaOf: (id: string) => Idea | undefined,
): Snippet[] {
  const taken = new Set(chosen.map(({ id }) => id));
  // A shuffle that goes only as far as it is drawn from, so its cost does not grow with the journal.
  const moved = new Map<number, number>();
  let left = filing.length;
  const draw = (): Snippet | undefined => {
    while (left > 0) {
      const place = Math.floor(Math.random() * left--);
      const { id, archived } = filing[moved.get(place) ?? place];
      moved.set(place, moved.get(left) ?? left);
      const snippet = !archived && !taken.has(id) && snippetOf(ideaOf(id));
      if (snippet) return snippet;
    }
    return undefined;
  };
  return Array.from({ length: RECALL_SNIPPETS }, (_, turn) =>
    turn < chosen.length
      ? (snippetOf(ideaOf(chosen[turn].id)) ?? draw())
      : draw(),
  ).filter(snippet => snippet !== undefined);
}
