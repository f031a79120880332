// The App Store's billing, through StoreKit. The library connects on its first call.
import {
  currentEntitlementIOS,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  syncIOS,
  type PurchaseIOS,
} from 'react-native-iap';
import { buildConfig } from '../constants/config';
import {
  BillingError,
  entitlementTo,
  noEntitlement,
  PLANS,
  type Billing,
  type BillingTrouble,
  type Plan,
} from '../types/billing';
import type { Entitlement } from '../types/model';

/** A purchase's outcome is an event, which may arrive just after its request has resolved. */
const LATE_EVENT_MS = 1000;

const TROUBLES: Partial<Record<ErrorCode, BillingTrouble>> = {
  [ErrorCode.NetworkError]: 'offline',
  [ErrorCode.ServiceTimeout]: 'offline',
  [ErrorCode.IapNotAvailable]: 'restricted',
  // What connecting gives when StoreKit may not take payments.
  [ErrorCode.InitConnection]: 'restricted',
};

const productIdOf = (plan: Plan): string =>
  `${buildConfig.bundleId}.pro.${plan}`;

const codeOf = (error: unknown): ErrorCode =>
  (error as { code?: ErrorCode }).code ?? ErrorCode.Unknown;

function fail(error: unknown): never {
  throw new BillingError(TROUBLES[codeOf(error)] ?? 'failed');
}

function entitlementFrom(purchase?: PurchaseIOS | null): Entitlement {
  const plan = PLANS.find(one => productIdOf(one) === purchase?.productId);
  if (!purchase || !plan || purchase.revocationDateIOS)
    return noEntitlement(Date.now());
  // While Apple retries a failed renewal, the grace period runs on past the expiry.
  const until = Math.max(
    purchase.expirationDateIOS ?? 0,
    purchase.renewalInfoIOS?.gracePeriodExpirationDate ?? 0,
  );
  return entitlementTo(
    plan,
    plan === 'lifetime' ? undefined : until,
    Date.now(),
  );
}

/** The purchase that gives Pro for longest. A refund raises no event, so each product is asked. */
async function longestHeld(): Promise<PurchaseIOS | null | undefined> {
  const held = await Promise.all(
    PLANS.map(plan => currentEntitlementIOS(productIdOf(plan))),
  ).catch(fail);
  return held.filter(purchase => entitlementFrom(purchase).active).pop();
}

const currentEntitlement = async (): Promise<Entitlement> =>
  entitlementFrom(await longestHeld());

/** Undefined when no event came, as for a transaction that the library has already reported. */
async function outcomeOfBuying(
  plan: Plan,
): Promise<PurchaseIOS | ErrorCode | undefined> {
  const sku = productIdOf(plan);
  let settle: (outcome?: PurchaseIOS | ErrorCode) => void = () => {};
  const outcome = new Promise<PurchaseIOS | ErrorCode | undefined>(done => {
    settle = done;
  });
  const listeners = [
    purchaseUpdatedListener(purchase => {
      if (purchase.productId === sku) settle(purchase as PurchaseIOS);
    }),
    purchaseErrorListener(error => settle(codeOf(error))),
  ];
  await requestPurchase({
    type: plan === 'lifetime' ? 'in-app' : 'subs',
    request: { apple: { sku } },
  }).catch(error => settle(codeOf(error)));
  const timer = setTimeout(() => settle(), LATE_EVENT_MS);
  return outcome.finally(() => {
    clearTimeout(timer);
    listeners.forEach(listener => listener.remove());
  });
}

export const billing: Billing = {
  async getPlans() {
    const products = await fetchProducts({
      skus: PLANS.map(productIdOf),
      type: 'all',
    }).catch(fail);
    const plans = PLANS.flatMap(plan => {
      const product = products?.find(({ id }) => id === productIdOf(plan));
      return product ? { plan, price: product.displayPrice } : [];
    });
    if (plans.length === 0) throw new BillingError('failed');
    return plans;
  },

  async purchase(plan) {
    const outcome = await outcomeOfBuying(plan);
    if (outcome === ErrorCode.UserCancelled) return 'cancelled';
    if (outcome === ErrorCode.DeferredPayment || outcome === ErrorCode.Pending)
      return 'pending';
    if (typeof outcome === 'string' && outcome !== ErrorCode.AlreadyOwned)
      fail({ code: outcome });
    const entitlement =
      typeof outcome === 'object'
        ? entitlementFrom(outcome)
        : await currentEntitlement();
    if (!entitlement.active) throw new BillingError('failed');
    return entitlement;
  },

  async restore() {
    try {
      await syncIOS();
    } catch (error) {
      if (codeOf(error) === ErrorCode.UserCancelled) return 'cancelled';
      fail(error);
    }
    return currentEntitlement();
  },

  currentEntitlement,

  signedTransaction: async () =>
    (await longestHeld())?.purchaseToken ?? undefined,

  listen(listener) {
    const listeners = [
      purchaseUpdatedListener(purchase => {
        listener();
        // StoreKit sends an unfinished transaction again at the next launch.
        finishTransaction({ purchase, isConsumable: false }).catch(() => {});
      }),
      // With no listener, errors are kept for the first one: a later purchase would read them as its own.
      purchaseErrorListener(() => {}),
    ];
    return () => listeners.forEach(one => one.remove());
  },
};
