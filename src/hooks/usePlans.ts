import { useEffect, useState } from 'react';
import { troubleOf } from '../store/pro';
import type { BillingTrouble, PricedPlan } from '../types/billing';
import { useServices } from './runtime';

/** The plans at the store's prices, or why there are none. Undefined while the store is being asked. */
export function usePlans(): {
  plans?: PricedPlan[] | BillingTrouble;
  retry: () => void;
} {
  const { billing } = useServices();
  const [plans, setPlans] = useState<PricedPlan[] | BillingTrouble>();
  const asking = plans === undefined;
  useEffect(() => {
    if (asking) void billing.getPlans().catch(troubleOf).then(setPlans);
  }, [asking, billing]);
  return { plans, retry: () => setPlans(undefined) };
}
