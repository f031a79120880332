// Search's three filters: cabinet, media type and archived.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gap, hue } from '../../constants/tokens';
import { useSheet, type SheetControl } from '../../hooks/useSheet';
import { useShelfLook } from '../../hooks/useShelfLook';
import type { SearchFilters } from '../../store/search';
import { ShelfPicker } from '../cabinet/ShelfPicker';
import { Pill } from '../common/Pill';
import { Sheet } from '../common/Sheet';
import { TileRow } from '../common/TileRow';
import { MEDIA_GLYPHS, MEDIA_KINDS } from '../idea/mediaGlyphs';

interface Props {
  filters: SearchFilters;
  onChange: (changes: Partial<SearchFilters>) => void;
}

export const FilterPills: React.FC<Props> = ({
  filters: { shelf, kind, archived },
  onChange,
}) => {
  const { t } = useTranslation();
  const cabinets = useSheet();
  const media = useSheet();
  const { name } = useShelfLook(shelf ?? 'all');
  const choose =
    (sheet: SheetControl, changes: Partial<SearchFilters>) => (): void => {
      onChange(changes);
      void sheet.hide();
    };
  return (
    <View style={styles.pills}>
      <Pill
        opens
        on={shelf !== undefined}
        label={shelf ? name : t('search.cabinet')}
        onPress={cabinets.show}
      />
      <Pill
        opens
        on={kind !== undefined}
        label={t(kind ? `common.kinds.${kind}` : 'search.media')}
        onPress={media.show}
      />
      <Pill
        on={archived}
        label={t('cabinets.shelves.archived')}
        onPress={() => onChange({ archived: !archived })}
      />

      <ShelfPicker
        control={cabinets}
        title={t('search.cabinet')}
        chosen={shelf}
        onChoose={chosen => onChange({ shelf: chosen })}
        first={
          <TileRow
            glyph="layers"
            label={t('search.anyCabinet')}
            chosen={!shelf}
            onPress={choose(cabinets, { shelf: undefined })}
          />
        }
      />
      <Sheet control={media} title={t('search.media')}>
        <TileRow
          glyph="layers"
          label={t('search.anyMedia')}
          chosen={!kind}
          onPress={choose(media, { kind: undefined })}
        />
        {MEDIA_KINDS.map(one => (
          <TileRow
            key={one}
            glyph={MEDIA_GLYPHS[one]}
            label={t(`common.kinds.${one}`)}
            chosen={one === kind}
            onPress={choose(media, { kind: one })}
          />
        ))}
      </Sheet>
    </View>
  );
};

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    paddingHorizontal: 12,
    paddingBottom: gap.xs,
    backgroundColor: hue.card,
  },
});
