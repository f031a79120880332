// The plans at the store's prices, and the buttons that buy one or restore an earlier purchase.
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { gap } from '../../constants/tokens';
import { usePlans } from '../../hooks/usePlans';
import type { Purchasing } from '../../hooks/usePurchasing';
import type { Plan } from '../../types/billing';
import { Notice } from '../common/Notice';
import { Panel } from '../common/Panel';
import { PushButton } from '../common/PushButton';
import { TileRow } from '../common/TileRow';
import { Waiting } from '../common/Waiting';

interface Props {
  purchasing: Purchasing;
}

export const PlanOffer: React.FC<Props> = ({ purchasing }) => {
  const { t } = useTranslation();
  const { plans, retry } = usePlans();
  const [wanted, setWanted] = useState<Plan>('yearly');
  const { busy, note } = purchasing;

  if (plans === 'noStore')
    return <Notice variant="tinted" text={t('pro.results.noStore')} />;
  const priced = Array.isArray(plans) ? plans : [];
  const chosen = priced.find(({ plan }) => plan === wanted) ?? priced[0];
  return (
    <>
      {plans === undefined && <Waiting text={t('pro.loading')} />}
      {typeof plans === 'string' && (
        <Notice
          text={t(`pro.results.${plans}`)}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {chosen && (
        <Panel
          role="radiogroup"
          aria-label={t('pro.choosePlan')}
          style={styles.plans}
        >
          {priced.map(({ plan, price }) => (
            <TileRow
              key={plan}
              label={t(`pro.plans.${plan}`)}
              detail={t(`pro.terms.${plan}`, { price })}
              chosen={plan === chosen.plan}
              disabled={busy !== undefined}
              onPress={() => setWanted(plan)}
            />
          ))}
        </Panel>
      )}
      {note && <Notice {...note} onDismiss={purchasing.dismiss} />}
      {chosen && (
        <PushButton
          testID="buy"
          label={t(`pro.buy.${chosen.plan}`, { price: chosen.price })}
          busy={busy === 'buying'}
          disabled={busy !== undefined}
          onPress={() => purchasing.buy(chosen.plan)}
        />
      )}
      <PushButton
        variant="plain"
        label={t('pro.restore')}
        busy={busy === 'restoring'}
        disabled={busy !== undefined}
        onPress={purchasing.restore}
        style={styles.restore}
      />
    </>
  );
};

const styles = StyleSheet.create({
  plans: { padding: gap.xs },
  restore: { marginVertical: -gap.s },
});
