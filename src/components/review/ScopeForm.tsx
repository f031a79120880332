// Narrows review to cabinets, favourites or a range of days, and starts a round of them.
import { subMonths } from 'date-fns/subMonths';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { knownIcon } from '../../constants/cabinetIcons';
import { gap, hue } from '../../constants/tokens';
import { useJournal } from '../../hooks/runtime';
import { inScope, withDay } from '../../journal/review';
import { isoDay } from '../../locales/dates';
import { selectScope } from '../../store/review';
import {
  selectCabinetIds,
  selectCabinets,
  selectFiling,
} from '../../store/selectors';
import type { ReviewScope } from '../../types/model';
import { DayPicker } from '../common/DayPicker';
import { Label } from '../common/Label';
import { Pill } from '../common/Pill';
import { PushButton } from '../common/PushButton';

interface Props {
  onStart: (scope: ReviewScope) => void;
}

export const ScopeForm: React.FC<Props> = ({ onStart }) => {
  const { t } = useTranslation();
  const [scope, setScope] = useState(useJournal(selectScope));
  const cabinets = useJournal(selectCabinets);
  const count = useJournal(
    state =>
      inScope(selectFiling(state), scope, selectCabinetIds(state)).length,
  );
  const { cabinetIds, favouritesOnly, from } = scope;

  const toggleDates = (): void =>
    setScope(
      from
        ? { cabinetIds, favouritesOnly }
        : {
            ...scope,
            from: isoDay(subMonths(new Date(), 1)),
            to: isoDay(new Date()),
          },
    );
  const toggleCabinet = (id: string): void =>
    setScope({
      ...scope,
      cabinetIds: cabinetIds.includes(id)
        ? cabinetIds.filter(one => one !== id)
        : [...cabinetIds, id],
    });

  return (
    <View style={styles.form}>
      <View style={styles.pills}>
        <Pill
          glyph="star"
          label={t('review.favouritesOnly')}
          on={favouritesOnly}
          onPress={() =>
            setScope({ ...scope, favouritesOnly: !favouritesOnly })
          }
        />
        <Pill
          glyph="calendar"
          label={t('review.dates')}
          on={from !== undefined}
          onPress={toggleDates}
        />
      </View>
      {(['from', 'to'] as const).map(end => {
        const day = scope[end];
        return (
          day && (
            <View key={end} style={styles.day}>
              <Label>{t(`review.${end}`)}</Label>
              <DayPicker
                label={t(`review.${end}`)}
                day={day}
                onChange={chosen => setScope(withDay(scope, end, chosen))}
              />
            </View>
          )
        );
      })}
      {cabinets.length > 0 && (
        <Label variant="control" colour={hue.softInk}>
          {t('review.cabinets')}
        </Label>
      )}
      <View style={styles.pills}>
        {cabinets.map(({ id, name, icon }) => (
          <Pill
            key={id}
            glyph={knownIcon(icon)}
            label={name}
            on={cabinetIds.includes(id)}
            onPress={() => toggleCabinet(id)}
          />
        ))}
      </View>
      <PushButton
        label={t('review.begin', { count })}
        disabled={count === 0}
        onPress={() => onStart(scope)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  form: { gap: gap.s, paddingHorizontal: gap.s },
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gap.s },
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
