// A round button with an icon.
import React from 'react';
import { StyleSheet } from 'react-native';
import { corner, TOUCH } from '../../constants/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';
import { TONES, type Tone } from './tones';

interface Props extends TappableProps {
  glyph: GlyphName;
  /** What VoiceOver reads. */
  label: string;
  variant?: Tone;
  size?: number;
}

export const RoundButton: React.FC<Props> = ({
  glyph,
  label,
  variant = 'neutral',
  size = TOUCH,
  style,
  ...rest
}) => (
  <Tappable
    aria-label={label}
    {...rest}
    style={[
      styles.button,
      { width: size, height: size, backgroundColor: TONES[variant].ground },
      style,
    ]}
  >
    <Glyph
      name={glyph}
      size={Math.round(size / 2)}
      colour={TONES[variant].ink}
    />
  </Tappable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.full,
  },
});
