// Buying Pro, and asking whether it has been bought.
import type { Entitlement } from './model';

export const PLANS = ['monthly', 'yearly', 'lifetime'] as const;
export type Plan = (typeof PLANS)[number];

export interface PricedPlan {
  plan: Plan;
  /** As the store writes it, in the account's currency. */
  price: string;
}

/** `restricted`: purchases are switched off on this phone. `noStore`: a browser has no App Store. */
export type BillingTrouble = 'offline' | 'restricted' | 'noStore' | 'failed';

export class BillingError extends Error {
  constructor(readonly trouble: BillingTrouble) {
    super(trouble);
  }
}

/** Every call rejects with `BillingError` when the store cannot answer. */
export interface Billing {
  /** In the order of `PLANS`. */
  getPlans(): Promise<PricedPlan[]>;
  /** `pending` waits for a parent's or a bank's approval, which `listen` then reports. */
  purchase(plan: Plan): Promise<Entitlement | 'cancelled' | 'pending'>;
  /** Fetches the account's purchases again, which may ask the user to sign in. */
  restore(): Promise<Entitlement | 'cancelled'>;
  currentEntitlement(): Promise<Entitlement>;
  /** The store's proof of Pro, for the sync server. Undefined without Pro. */
  signedTransaction(): Promise<string | undefined>;
  /** Calls back when the entitlement may have changed. Returns the function that stops it. */
  listen(listener: () => void): () => void;
}

export const noEntitlement = (now: number): Entitlement => ({
  plan: 'none',
  active: false,
  lastCheckedAt: new Date(now).toISOString(),
});

/** A plan with no `until` never ends. */
export const entitlementTo = (
  plan: Plan,
  until: number | undefined,
  now: number,
): Entitlement => ({
  plan,
  active: until === undefined || until > now,
  expiresAt: until === undefined ? undefined : new Date(until).toISOString(),
  lastCheckedAt: new Date(now).toISOString(),
});
