// What the five styles' backdrops share.
import { format } from 'date-fns/format';
import type { TextStyle } from 'react-native';
import type { Keepsake, Leaf } from '../../../export/keepsake';
import type { Lettering } from '../../../export/manuscript';
import type { Palette } from '../../../export/palettes';
import { TYPEFACES } from './typefaces';

/** A backdrop draws all of a page but the idea's own words and photos. */
export interface BackdropProps {
  keepsake: Keepsake;
  leaf: Leaf;
  /** From 1. */
  number: number;
  palette: Palette;
}

export const textStyleOf = (lettering: Lettering): TextStyle => ({
  fontFamily: TYPEFACES[lettering.face],
  fontSize: lettering.size,
  lineHeight: lettering.lineHeight,
  fontWeight: lettering.bold ? '700' : '400',
});

export const times = <Item>(
  count: number,
  make: (index: number) => Item,
): Item[] => Array.from({ length: count }, (_, index) => make(index));

/** The same numbers from 0 to 1 for the same seed, so that a page is drawn alike each time. */
export function scatter(seed: number): () => number {
  let state = (Math.abs(seed) % 2147483646) + 1;
  const next = (): number => (state = (state * 16807) % 2147483647);
  next();
  return () => next() / 2147483647;
}

/** A path of one rule under each line of the leaf's text area. */
export function rulesOf(
  { keepsake, leaf: { area } }: BackdropProps,
  from = area.x,
  to = area.x + area.width,
): string {
  const { lineHeight } = keepsake.measures.body.lettering;
  return times(
    area.height / lineHeight,
    line => `M${from} ${area.y + (line + 1) * lineHeight - 1}H${to}`,
  ).join('');
}

/** The number that a receipt or a card gives an idea: its date and time. */
export const serialOf = (createdAt: string): string =>
  format(createdAt, 'yyMMdd-HHmm');
