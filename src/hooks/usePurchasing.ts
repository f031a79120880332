import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dateLabel } from '../locales/dates';
import { buyPlan, restorePurchases, type BillingResult } from '../store/pro';
import type { Thunk } from '../store/state';
import type { Plan } from '../types/billing';
import { announce } from '../utils/announce';
import { useAct, useJournal } from './runtime';

export interface Purchasing {
  /** The plan in force, in words. */
  status: string;
  busy?: 'buying' | 'restoring';
  /** Why the last purchase or restore did not turn Pro on. */
  note?: { text: string; variant: 'danger' | 'tinted' };
  buy(plan: Plan): void;
  restore(): void;
  dismiss(): void;
}

export function usePurchasing(onActive?: () => void): Purchasing {
  const { t } = useTranslation();
  const act = useAct();
  const entitlement = useJournal(state => state.entitlement);
  const [busy, setBusy] = useState<Purchasing['busy']>();
  const [result, setResult] =
    useState<Exclude<BillingResult, 'active' | 'cancelled'>>();

  async function run(
    work: Purchasing['busy'],
    thunk: Thunk<Promise<BillingResult>>,
  ): Promise<void> {
    setBusy(work);
    setResult(undefined);
    const answer = await act(thunk);
    setBusy(undefined);
    if (answer === 'active') {
      announce(t('pro.results.active'));
      onActive?.();
    } else if (answer !== 'cancelled') setResult(answer);
  }

  function status(): string {
    if (!entitlement) return t('settings.askingStore');
    const { active, plan, expiresAt } = entitlement;
    if (!active || plan === 'none') return t('pro.free');
    return expiresAt
      ? t('pro.paidUntil', {
          plan: t(`pro.plans.${plan}`),
          date: dateLabel(expiresAt),
        })
      : t('pro.forever');
  }

  const approved = result === 'pending' && entitlement?.active;
  return {
    status: status(),
    busy,
    note:
      result && !approved
        ? {
            text: t(`pro.results.${result}`),
            variant: ['pending', 'none', 'noStore'].includes(result)
              ? 'tinted'
              : 'danger',
          }
        : undefined,
    buy: plan => run('buying', buyPlan(plan)),
    restore: () => run('restoring', restorePurchases()),
    dismiss: () => setResult(undefined),
  };
}
