// The ideas of one cabinet or built-in list.
import React, { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { RoundButton } from '../components/common/RoundButton';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { IdeaList } from '../components/idea/IdeaList';
import { LoadNotice } from '../components/idea/LoadNotice';
import { useJournal } from '../hooks/runtime';
import { useFound } from '../hooks/useFound';
import { useShelfLook, type BuiltInShelf } from '../hooks/useShelfLook';
import { cabinetIdOf, shelfTest } from '../journal/filing';
import { selectCabinetIds, selectIsWhole } from '../store/selectors';
import type { ScreenProps } from '../types/routes';

const NO_TERMS: string[] = [];

export const ShelfScreen: React.FC<ScreenProps<'Shelf'>> = ({
  navigation,
  route,
}) => {
  const { t } = useTranslation();
  const { shelf } = route.params;
  const { name, glyph, cabinet } = useShelfLook(shelf);
  const whole = useJournal(selectIsWhole);
  const cabinetIds = useJournal(selectCabinetIds);
  const filter = useMemo(
    () => shelfTest(shelf, cabinetIds),
    [shelf, cabinetIds],
  );
  const { entries, showMore } = useFound(shelf, NO_TERMS, filter);
  const kind = cabinetIdOf(shelf) ? 'cabinet' : (shelf as BuiltInShelf);

  const actions = (
    <>
      {cabinet && (
        <RoundButton
          glyph="create-outline"
          variant="bare"
          label={t('cabinets.edit')}
          onPress={() =>
            navigation.navigate('CabinetForm', { cabinetId: cabinet.id })
          }
        />
      )}
      {kind !== 'archived' && kind !== 'favourites' && (
        <RoundButton
          testID="new-idea"
          glyph="add"
          variant="tinted"
          label={t('home.newIdea')}
          onPress={() =>
            navigation.navigate('Editor', { cabinetId: cabinet?.id })
          }
        />
      )}
    </>
  );
  return (
    <ScreenFrame title={name} actions={actions}>
      <LoadNotice />
      {whole && entries.length === 0 ? (
        <EmptyState
          glyph={glyph}
          title={t(`cabinets.empty.${kind}`)}
          text={t(`cabinets.emptyHelp.${kind}`)}
        />
      ) : (
        <IdeaList variant="shelf" entries={entries} onEndReached={showMore} />
      )}
    </ScreenFrame>
  );
};
