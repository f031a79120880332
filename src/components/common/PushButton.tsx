// A button with words on it.
import React from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { corner, gap } from '../../constants/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Label } from './Label';
import { Tappable, type TappableProps } from './Tappable';
import { TONES, type Tone } from './tones';

interface Props extends TappableProps {
  label: string;
  glyph?: GlyphName;
  variant?: Tone;
  busy?: boolean;
}

export const PushButton: React.FC<Props> = ({
  label,
  glyph,
  variant = 'filled',
  busy,
  disabled,
  style,
  ...rest
}) => {
  const { ground, ink } = TONES[variant];
  return (
    <Tappable
      aria-busy={busy}
      {...rest}
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor: ground }, style]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        glyph && <Glyph name={glyph} size={20} colour={ink} />
      )}
      <Label variant="strong" colour={ink} style={styles.label}>
        {label}
      </Label>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.s,
    minHeight: 48,
    paddingHorizontal: gap.m,
    paddingVertical: gap.s,
    borderRadius: corner.m,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
