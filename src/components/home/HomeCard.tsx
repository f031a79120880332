// Home's large card: the line that the user writes to themselves, and the way into Review.
import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_HOME_LINE } from '../../constants/limits';
import { gap, hue } from '../../constants/tokens';
import { useAct, useJournal } from '../../hooks/runtime';
import { useFrontState } from '../../hooks/useFrontState';
import { changeSettings } from '../../store/commit';
import { selectCardsLeft, selectNextRoundSize } from '../../store/review';
import { selectSettings } from '../../store/selectors';
import { countCharacters } from '../../utils/characters';
import { Glyph } from '../common/Glyph';
import { Label } from '../common/Label';
import { LineField } from '../common/LineField';
import { Panel } from '../common/Panel';
import { Tappable } from '../common/Tappable';
import { TileRow } from '../common/TileRow';

const HomeLine: React.FC = () => {
  const { t } = useTranslation();
  const act = useAct();
  const line = useJournal(state => selectSettings(state).homeLine);
  const [typed, setTyped] = useState<string>();

  if (typed === undefined) {
    return (
      <Tappable
        testID="home-line"
        accessibilityHint={t('home.lineHint')}
        onPress={() => setTyped(line)}
        style={styles.line}
      >
        <Label
          variant="heading"
          colour={line ? hue.ink : hue.softInk}
          style={styles.words}
        >
          {line || t('home.lineEmpty')}
        </Label>
        <Glyph name="pencil-outline" size={18} />
      </Tappable>
    );
  }
  // Whatever fits is saved as it is typed. A line that is too long stays open under its error.
  const fits = (text: string): boolean =>
    countCharacters(text.trim()) <= MAX_HOME_LINE;
  const type = (text: string): void => {
    setTyped(text);
    if (fits(text)) void act(changeSettings({ homeLine: text.trim() }));
  };
  return (
    <View style={styles.editing}>
      <LineField
        autoFocus
        label={t('home.line')}
        most={MAX_HOME_LINE}
        value={typed}
        onChangeText={type}
        onBlur={() => fits(typed) && setTyped(undefined)}
      />
    </View>
  );
};

export const HomeCard: React.FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useFrontState(selectCardsLeft);
  const cards = useFrontState(state =>
    count === 0 ? selectNextRoundSize(state) : 0,
  );
  const none = cards > 0 ? t('home.nextRound', { cards }) : t('home.noCards');
  const some = count ? t('home.cardsLeft', { count }) : t('common.loading');
  return (
    <Panel style={styles.card}>
      <HomeLine />
      <View style={styles.rule} />
      <TileRow
        testID="open-review"
        glyph="albums"
        label={t('home.review')}
        detail={count === 0 ? none : some}
        trailing={<Glyph name="chevron-forward" size={18} />}
        onPress={() => navigation.navigate('Review')}
        style={styles.review}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: { margin: gap.m, marginBottom: 0 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.m,
    paddingHorizontal: gap.m,
    paddingVertical: gap.l,
  },
  words: { flex: 1 },
  editing: { padding: gap.m },
  rule: { height: 1, marginHorizontal: gap.m, backgroundColor: hue.line },
  review: { paddingHorizontal: gap.m, paddingVertical: 12 },
});
