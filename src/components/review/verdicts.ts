// How each of the three swipes looks, on its button and on the card that leans towards it.

export const VERDICTS = {
  archive: { glyph: 'archive', tone: 'tinted', label: 'editor.archive' },
  favourite: { glyph: 'star', tone: 'warm', label: 'editor.favourite' },
  seen: { glyph: 'checkmark', tone: 'good', label: 'review.seen' },
} as const;

export const VERDICT_NAMES = Object.keys(VERDICTS) as (keyof typeof VERDICTS)[];
