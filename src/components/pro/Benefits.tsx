// What Pro gives.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CABINET_SWATCHES, gap } from '../../constants/tokens';
import { GlyphTile } from '../common/GlyphTile';
import { Label } from '../common/Label';

const BENEFITS = [
  {
    name: 'cabinets',
    glyph: 'file-tray-stacked',
    colour: CABINET_SWATCHES.indigo,
  },
  { name: 'scope', glyph: 'albums', colour: CABINET_SWATCHES.pink },
  { name: 'sync', glyph: 'cloud', colour: CABINET_SWATCHES.sky },
  { name: 'recall', glyph: 'bulb', colour: CABINET_SWATCHES.amber },
] as const;

export const Benefits: React.FC = () => {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, glyph, colour }) => (
        <View key={name} style={styles.benefit}>
          <GlyphTile glyph={glyph} colour={colour} size={32} />
          <Label style={styles.words}>{t(`pro.benefits.${name}`)}</Label>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: gap.s },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
