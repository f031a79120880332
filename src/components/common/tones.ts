// The pairs of ground and ink that controls and notes are drawn in.
import type { ColorValue } from 'react-native';
import { hue } from '../../constants/tokens';

export const TONES = {
  filled: { ground: hue.accent, ink: hue.onFill },
  tinted: { ground: hue.accentWash, ink: hue.accentInk },
  neutral: { ground: hue.well, ink: hue.ink },
  plain: { ground: 'transparent', ink: hue.accentInk },
  bare: { ground: 'transparent', ink: hue.ink },
  danger: { ground: hue.dangerWash, ink: hue.dangerInk },
  warm: { ground: hue.warmWash, ink: hue.warmInk },
  good: { ground: hue.goodWash, ink: hue.goodInk },
} satisfies Record<string, { ground: ColorValue; ink: ColorValue }>;

export type Tone = keyof typeof TONES;
