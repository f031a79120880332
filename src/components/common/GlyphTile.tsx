// An icon on a rounded tile tinted with its own colour.
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { CABINET_SWATCHES, washOf } from '../../constants/tokens';
import { Glyph, type GlyphName } from './Glyph';

interface Props {
  glyph: GlyphName;
  /** `#RRGGBB` */
  colour?: string;
  size?: number;
}

export const GlyphTile: React.FC<Props> = ({
  glyph,
  colour = CABINET_SWATCHES.indigo,
  size = 40,
}) => (
  <View
    style={[
      styles.tile,
      {
        width: size,
        height: size,
        borderRadius: size * 0.28,
        backgroundColor: washOf(colour),
      },
    ]}
  >
    <Glyph name={glyph} size={Math.round(size * 0.52)} colour={colour} />
  </View>
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
