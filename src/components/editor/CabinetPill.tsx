// The idea's cabinet, and the sheet that files it in another.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNewCabinet } from '../../hooks/useNewCabinet';
import { useSheet } from '../../hooks/useSheet';
import { useShelfLook } from '../../hooks/useShelfLook';
import { useView } from '../../hooks/useView';
import type { Draft } from '../../journal/draft';
import { cabinetIdOf, shelfOf } from '../../journal/filing';
import { ShelfPicker } from '../cabinet/ShelfPicker';
import { Pill } from '../common/Pill';
import { TileRow } from '../common/TileRow';

interface Props {
  draft: Draft;
}

export const CabinetPill: React.FC<Props> = ({ draft }) => {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { ready, locked, begin } = useNewCabinet();
  const { name, cabinet } = useShelfLook(
    shelfOf(useView(draft, view => view.cabinetId)),
  );
  const label = t('cabinets.new');
  return (
    <>
      <Pill
        opens
        testID="idea-cabinet"
        label={name}
        aria-label={t('editor.cabinet', { name })}
        onPress={sheet.show}
        style={styles.pill}
      />
      <ShelfPicker
        control={sheet}
        title={t('editor.chooseCabinet')}
        chosen={shelfOf(cabinet?.id)}
        onChoose={shelf => draft.arrange({ cabinetId: cabinetIdOf(shelf) })}
        last={
          <TileRow
            glyph={locked ? 'lock-closed' : 'add'}
            label={label}
            aria-label={locked ? t('common.needsPro', { label }) : label}
            disabled={!ready}
            onPress={() => sheet.hide().then(() => begin(draft.id))}
          />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-start' },
});
