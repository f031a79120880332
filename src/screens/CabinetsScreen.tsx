// The grid of built-in lists and the user's cabinets.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { NewCabinetTile } from '../components/cabinet/NewCabinetTile';
import { ShelfTile } from '../components/cabinet/ShelfTile';
import { Grid } from '../components/common/Grid';
import { Label } from '../components/common/Label';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { LoadNotice } from '../components/idea/LoadNotice';
import { gap, hue } from '../constants/tokens';
import { useJournal } from '../hooks/runtime';
import { shelfOf } from '../journal/filing';
import { selectCabinets } from '../store/selectors';

const BUILT_IN = ['all', 'favourites', 'unfiled', 'archived'] as const;

export const CabinetsScreen: React.FC = () => {
  const { t } = useTranslation();
  const cabinets = useJournal(selectCabinets);
  return (
    <ScreenFrame tab="Cabinets" title={t('common.tabs.Cabinets')}>
      <LoadNotice waiting={false} />
      <ScrollView contentContainerStyle={styles.content}>
        <Grid columns={2} spacing={12}>
          {BUILT_IN.map(shelf => (
            <ShelfTile key={shelf} shelf={shelf} />
          ))}
        </Grid>
        <Label
          variant="control"
          role="heading"
          colour={hue.softInk}
          style={styles.heading}
        >
          {t('cabinets.yours')}
        </Label>
        <Grid columns={2} spacing={12}>
          {cabinets.map(({ id }) => (
            <ShelfTile key={id} shelf={shelfOf(id)} />
          ))}
          <NewCabinetTile />
        </Grid>
      </ScrollView>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: { padding: gap.m },
  heading: { marginTop: gap.l, marginBottom: 12, marginHorizontal: gap.xs },
});
