// The last tile of the grid. It shows a lock where another cabinet needs Pro.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { corner, gap, hue } from '../../constants/tokens';
import { useNewCabinet } from '../../hooks/useNewCabinet';
import { Glyph } from '../common/Glyph';
import { Label } from '../common/Label';
import { Tappable } from '../common/Tappable';

export const NewCabinetTile: React.FC = () => {
  const { t } = useTranslation();
  const { ready, locked, begin } = useNewCabinet();
  const label = t('cabinets.new');
  return (
    <Tappable
      testID="new-cabinet"
      aria-label={locked ? t('common.needsPro', { label }) : label}
      disabled={!ready}
      onPress={begin}
      style={styles.tile}
    >
      <Glyph
        name={locked ? 'lock-closed' : 'add'}
        size={26}
        colour={hue.accentInk}
      />
      <Label variant="strong" colour={hue.accentInk} style={styles.label}>
        {label}
      </Label>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 106,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.xs,
    padding: gap.s,
    borderRadius: corner.l,
    backgroundColor: hue.accentWash,
  },
  label: { textAlign: 'center' },
});
