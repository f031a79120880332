// A row of a picker or of Settings: a tile, one or two lines, and something at the end.
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap, hue } from '../../constants/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { GlyphTile } from './GlyphTile';
import { Label } from './Label';
import { Tappable, type TappableProps } from './Tappable';

export interface TileRowProps extends TappableProps {
  label: string;
  detail?: string;
  glyph?: GlyphName;
  /** `#RRGGBB` */
  colour?: string;
  /** Makes it one of a picker's choices, tinted when true. */
  chosen?: boolean;
  trailing?: React.ReactNode;
}

export const TileRow: React.FC<TileRowProps> = ({
  label,
  detail,
  glyph,
  colour,
  chosen,
  trailing,
  style,
  ...rest
}) => (
  <Tappable
    role={chosen === undefined ? 'button' : 'radio'}
    aria-checked={chosen}
    {...rest}
    style={[styles.row, chosen && styles.chosen, style]}
  >
    {glyph && <GlyphTile glyph={glyph} colour={colour} size={36} />}
    <View style={styles.lines}>
      <Label variant="strong" colour={chosen ? hue.accentInk : hue.ink}>
        {label}
      </Label>
      {detail ? (
        <Label variant="detail" colour={hue.softInk}>
          {detail}
        </Label>
      ) : null}
    </View>
    {chosen ? <Glyph name="checkmark" colour={hue.accentInk} /> : trailing}
  </Tappable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 12,
    paddingVertical: gap.s,
    borderRadius: corner.m,
  },
  chosen: { backgroundColor: hue.accentWash },
  lines: { flex: 1 },
});
