// Pro: what it gives, and the plans or the one in force.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, StyleSheet } from 'react-native';
import { Label } from '../components/common/Label';
import { Notice } from '../components/common/Notice';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { Benefits } from '../components/pro/Benefits';
import { PlanOffer } from '../components/pro/PlanOffer';
import { SmallPrint } from '../components/pro/SmallPrint';
import { gap } from '../constants/tokens';
import { useJournal } from '../hooks/runtime';
import { usePurchasing } from '../hooks/usePurchasing';
import { selectIsPro } from '../store/entitlement';
import type { ScreenProps } from '../types/routes';

const APPLE_SUBSCRIPTIONS = 'https://apps.apple.com/account/subscriptions';

export const PaywallScreen: React.FC<ScreenProps<'Paywall'>> = ({
  navigation,
}) => {
  const { t } = useTranslation();
  const isPro = useJournal(selectIsPro);
  const renews = useJournal(state => state.entitlement?.plan !== 'lifetime');
  // The user may have left while the store was working.
  const purchasing = usePurchasing(
    () => navigation.isFocused() && navigation.goBack(),
  );
  const manage = {
    label: t('pro.manage'),
    onPress: () => Linking.openURL(APPLE_SUBSCRIPTIONS),
  };
  return (
    <ScreenFrame title={t('pro.title')}>
      <ScrollView testID="paywall" contentContainerStyle={styles.content}>
        <Label variant="title" role="heading">
          {t('pro.headline')}
        </Label>
        <Benefits />
        {isPro ? (
          <Notice
            variant="tinted"
            title={t('pro.results.active')}
            text={purchasing.status}
            action={renews ? manage : undefined}
          />
        ) : (
          <PlanOffer purchasing={purchasing} />
        )}
        <SmallPrint />
      </ScrollView>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: { padding: gap.m, gap: gap.m },
});
