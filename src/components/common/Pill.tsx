// A filter or an option, filled when it is on.
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap } from '../../constants/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Label } from './Label';
import { Tappable, type TappableProps } from './Tappable';
import { TONES } from './tones';

interface Props extends TappableProps {
  label: string;
  on?: boolean;
  glyph?: GlyphName;
  /** It opens a picker. */
  opens?: boolean;
}

export const Pill: React.FC<Props> = ({
  label,
  on = false,
  glyph,
  opens,
  style,
  role = opens ? 'button' : 'checkbox',
  ...rest
}) => {
  const { ground, ink } = TONES[on ? 'filled' : 'neutral'];
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : on}
      {...rest}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, { backgroundColor: ground }]}>
        {glyph && <Glyph name={glyph} size={16} colour={ink} />}
        <Label
          variant="control"
          colour={ink}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Label>
        {opens && <Glyph name="chevron-down" size={14} colour={ink} />}
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: gap.s,
    borderRadius: corner.full,
  },
  label: { flexShrink: 1 },
});
