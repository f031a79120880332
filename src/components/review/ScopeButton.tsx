// Opens the choice of what to review or, without Pro, the Paywall.
import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useAct, useJournal } from '../../hooks/runtime';
import { useSheet } from '../../hooks/useSheet';
import { selectIsPro } from '../../store/entitlement';
import { selectIsNarrowed, startRound } from '../../store/review';
import { selectIsWhole } from '../../store/selectors';
import type { ReviewScope } from '../../types/model';
import { Pill } from '../common/Pill';
import { Sheet } from '../common/Sheet';
import { ScopeForm } from './ScopeForm';

export const ScopeButton: React.FC = () => {
  const { t } = useTranslation();
  const act = useAct();
  const navigation = useNavigation();
  const sheet = useSheet();
  const pro = useJournal(selectIsPro);
  const whole = useJournal(selectIsWhole);
  const narrowed = useJournal(selectIsNarrowed);
  const label = t('review.scope');
  const start = (scope: ReviewScope): void => {
    void act(startRound(scope));
    void sheet.hide();
  };
  return (
    <>
      <Pill
        testID="review-scope"
        role="button"
        glyph={pro ? 'options' : 'lock-closed'}
        label={label}
        aria-label={pro ? label : t('common.needsPro', { label })}
        on={narrowed}
        disabled={!whole}
        onPress={pro ? sheet.show : () => navigation.navigate('Paywall')}
      />
      <Sheet control={sheet} title={t('review.scopeTitle')}>
        <ScopeForm onStart={start} />
      </Sheet>
    </>
  );
};
