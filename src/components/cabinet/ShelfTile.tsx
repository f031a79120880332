// A tile of the Cabinets grid: an icon, a name and a count.
import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { corner, gap, hue, lift } from '../../constants/tokens';
import { useFrontState } from '../../hooks/useFrontState';
import { useShelfLook } from '../../hooks/useShelfLook';
import { selectIsWhole, selectShelfCounts } from '../../store/selectors';
import type { Shelf } from '../../types/model';
import { GlyphTile } from '../common/GlyphTile';
import { Label } from '../common/Label';
import { Tappable } from '../common/Tappable';

interface Props {
  shelf: Shelf;
}

export const ShelfTile: React.FC<Props> = ({ shelf }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, glyph, colour } = useShelfLook(shelf);
  const count = useFrontState(state =>
    selectIsWhole(state)
      ? (selectShelfCounts(state).get(shelf) ?? 0)
      : undefined,
  );
  const label =
    count === undefined ? name : `${name}, ${t('cabinets.ideas', { count })}`;
  return (
    <Tappable
      testID="shelf-tile"
      aria-label={label}
      onPress={() => navigation.navigate('Shelf', { shelf })}
      style={styles.tile}
    >
      <View style={styles.top}>
        <GlyphTile glyph={glyph} colour={colour} />
        <Label variant="heading" numberOfLines={1} style={styles.count}>
          {count}
        </Label>
      </View>
      <Label variant="strong" numberOfLines={2}>
        {name}
      </Label>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: 12,
    padding: gap.m,
    borderRadius: corner.l,
    backgroundColor: hue.card,
    ...lift.card,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: gap.xs,
  },
  count: { flexShrink: 1 },
});
