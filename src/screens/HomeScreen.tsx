// Home: the personal line, the way into Review, the newest ideas and the capture buttons.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { EmptyState } from '../components/common/EmptyState';
import { PushButton } from '../components/common/PushButton';
import { RoundButton } from '../components/common/RoundButton';
import { ScreenFrame } from '../components/common/ScreenFrame';
import {
  CAPTURE_CLEARANCE,
  CaptureButtons,
} from '../components/home/CaptureButtons';
import { DamageNotice } from '../components/home/DamageNotice';
import { HomeCard } from '../components/home/HomeCard';
import { IdeaList } from '../components/idea/IdeaList';
import { LoadNotice } from '../components/idea/LoadNotice';
import { RECENT_IDEAS } from '../constants/limits';
import { gap } from '../constants/tokens';
import { useJournal } from '../hooks/runtime';
import { useFrontState } from '../hooks/useFrontState';
import { selectFiling, selectIsWhole, selectRecent } from '../store/selectors';
import type { ScreenProps } from '../types/routes';

export const HomeScreen: React.FC<ScreenProps<'Home'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const recent = useFrontState(selectRecent, shallowEqual);
  const whole = useJournal(selectIsWhole);
  const empty = useFrontState(state =>
    selectFiling(state).length === 0 ? 'empty' : 'allArchived',
  );

  return (
    <ScreenFrame
      tab="Home"
      title={t('home.title')}
      actions={
        <RoundButton
          testID="open-search"
          glyph="search"
          label={t('home.search')}
          onPress={() => navigation.navigate('Search')}
        />
      }
    >
      <IdeaList
        variant="recent"
        entries={recent}
        ListHeaderComponent={
          <>
            <LoadNotice waiting={false} />
            <DamageNotice />
            <HomeCard />
          </>
        }
        ListEmptyComponent={
          whole ? (
            <EmptyState
              glyph="bulb"
              title={t(`home.${empty}`)}
              text={t(`home.${empty}Help`)}
            >
              <PushButton
                variant="tinted"
                label={t('home.capture')}
                onPress={() => navigation.navigate('Editor')}
              />
            </EmptyState>
          ) : null
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {recent.length === RECENT_IDEAS && (
              <PushButton
                variant="plain"
                label={t('home.seeAll')}
                onPress={() => navigation.navigate('Shelf', { shelf: 'all' })}
              />
            )}
          </View>
        }
      />
      <CaptureButtons />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  footer: { padding: gap.s, paddingBottom: CAPTURE_CLEARANCE },
});
