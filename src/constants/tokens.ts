// The design tokens. Every text colour reaches 4.5:1 on the grounds it is used on.
import type { ColorValue, TextStyle, ViewStyle } from 'react-native';
import { adaptiveColour } from '../utils/adaptiveColour';

export const hue = {
  page: adaptiveColour('#FAFBFC', '#11141B'),
  card: adaptiveColour('#FFFFFF', '#1C212C'),
  well: adaptiveColour('#F1F3F7', '#282F3D'),
  line: adaptiveColour('#E2E8F0', '#323A4A'),
  ink: adaptiveColour('#2D3748', '#E8ECF3'),
  softInk: adaptiveColour('#5D6B80', '#A3AEC0'),
  /** A fill, under `onFill`. */
  accent: '#5F62EE',
  accentInk: adaptiveColour('#4F46E5', '#A5B4FC'),
  accentWash: adaptiveColour('#EEF0FF', '#272B4D'),
  danger: '#D92248',
  dangerInk: adaptiveColour('#BE123C', '#FDA4AF'),
  dangerWash: adaptiveColour('#FFEEF0', '#42202A'),
  warmInk: adaptiveColour('#A34A08', '#FCD34D'),
  warmWash: adaptiveColour('#FEF5DC', '#3B3018'),
  goodInk: adaptiveColour('#047857', '#6EE7B7'),
  goodWash: adaptiveColour('#E3F9EF', '#16352C'),
  star: '#D9860B',
  highlight: adaptiveColour('#FDE68A', '#6B5410'),
  onFill: '#FFFFFF',
  /** Behind toasts, full-size photos and video. */
  night: '#1A202C',
  scrim: '#000000',
} satisfies Record<string, ColorValue>;

export const CABINET_SWATCHES = {
  indigo: '#6366F1',
  violet: '#8B5CF6',
  pink: '#DB2777',
  red: '#E11D48',
  orange: '#EA580C',
  amber: '#B7791F',
  lime: '#5B8F0E',
  green: '#059669',
  teal: '#0D9488',
  sky: '#0284C7',
  blue: '#3B72F0',
  slate: '#718096',
} as const;

/** A faint ground for an icon of the same `#RRGGBB` colour. */
export const washOf = (colour: string): string => `${colour}24`;

export const gap = { xs: 4, s: 8, m: 16, l: 24, xl: 32 } as const;
export const corner = { s: 8, m: 12, l: 16, full: 999 } as const;
/** The smallest side of anything that can be tapped. */
export const TOUCH = 44;

export const typeScale = {
  title: { fontSize: 24, lineHeight: 31, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 25, fontWeight: '700' },
  aside: { fontSize: 22, lineHeight: 32 },
  prose: { fontSize: 17, lineHeight: 26 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 14, lineHeight: 20 },
  control: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export const lift = {
  card: { boxShadow: '0 1px 4px rgba(45, 55, 72, 0.09)' },
  floating: { boxShadow: '0 4px 14px rgba(45, 55, 72, 0.2)' },
} satisfies Record<string, ViewStyle>;
