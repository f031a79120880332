// Each style's three palettes. Ink and accent reach 4.5:1 on the paper.

export interface Palette {
  /** What the words are printed on. */
  paper: string;
  ink: string;
  accent: string;
  /** Rules, second inks and keys. */
  trim: string;
  /** What the paper lies on, or the calculator's case. */
  ground: string;
}

const palette = (
  paper: string,
  ink: string,
  accent: string,
  trim: string,
  ground: string,
): Palette => ({ paper, ink, accent, trim, ground });

export const PALETTES = {
  ivory: palette('#FBF5E6', '#33302E', '#AE3B32', '#2F5590', '#F0DFBA'),
  sky: palette('#E9F1F8', '#1F3252', '#2C5C9A', '#C4553F', '#C9DDF0'),
  blush: palette('#FCEEEA', '#4A2B33', '#A63D5A', '#4F7D68', '#F4D2CD'),

  white: palette('#FCFCF9', '#26262B', '#26262B', '#8A8A90', '#39424E'),
  canary: palette('#FCF2C0', '#2B2F6B', '#2B2F6B', '#8D8A86', '#2F5D5A'),
  rose: palette('#FCE3E6', '#47202C', '#9E2445', '#A8808A', '#7A3546'),

  classic: palette('#C8D3B4', '#1E291B', '#8F3410', '#4A4B4E', '#DDD7C8'),
  amber: palette('#1B1408', '#FFC966', '#F29A38', '#4B4F58', '#2B2D33'),
  mint: palette('#E6F0E4', '#1D3B37', '#B23A48', '#33706A', '#A5D5C7'),

  newsprint: palette('#F3F0E7', '#1C1B1A', '#B0261C', '#1C1B1A', '#E2DDCF'),
  salmon: palette('#FCE5D2', '#26221F', '#0D5C6B', '#26221F', '#F2D0B5'),
  evening: palette('#1F242C', '#EDE8DC', '#E8B65A', '#EDE8DC', '#2F3641'),

  manila: palette('#F2E2BA', '#33291E', '#A32E24', '#9C8455', '#5B4332'),
  index: palette('#FBFAF4', '#232A38', '#BE3340', '#6E9CC9', '#33475F'),
  sage: palette('#DFE8D3', '#23302A', '#6B3A7A', '#7C9672', '#34473D'),
} satisfies Record<string, Palette>;

export type PaletteName = keyof typeof PALETTES;
