// The five styles, as a row of option cards.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { corner, gap, hue } from '../../constants/tokens';
import { STYLE_NAMES, type StyleName } from '../../export/styles';
import type { GlyphName } from '../common/Glyph';
import { GlyphTile } from '../common/GlyphTile';
import { Label } from '../common/Label';
import { Tappable } from '../common/Tappable';

export const STYLE_GLYPHS: Record<StyleName, GlyphName> = {
  letter: 'mail',
  receipt: 'receipt',
  calculator: 'calculator',
  newspaper: 'newspaper',
  archiveCard: 'file-tray-full',
};

interface Props {
  chosen: StyleName;
  onChoose: (style: StyleName) => void;
}

export const StyleCards: React.FC<Props> = ({ chosen, onChoose }) => {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('exporting.style')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {STYLE_NAMES.map(name => (
        <Tappable
          key={name}
          role="radio"
          aria-checked={name === chosen}
          aria-label={t(`exporting.styles.${name}`)}
          onPress={() => onChoose(name)}
          style={[styles.card, name === chosen && styles.chosen]}
        >
          <GlyphTile glyph={STYLE_GLYPHS[name]} size={32} />
          <Label
            variant="caption"
            colour={name === chosen ? hue.accentInk : hue.ink}
          >
            {t(`exporting.styles.${name}`)}
          </Label>
        </Tappable>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: gap.xs, paddingHorizontal: gap.m },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: gap.xs,
    minWidth: 54,
    paddingVertical: gap.s,
    paddingHorizontal: 2,
    borderRadius: corner.m,
    borderWidth: 2,
    borderColor: hue.line,
    backgroundColor: hue.card,
  },
  chosen: { borderColor: hue.accent, backgroundColor: hue.accentWash },
});
