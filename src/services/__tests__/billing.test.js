// Through react-native-iap's own JS, against a fake of its native object.
import { buildConfig } from '../../constants/config';
import { billing } from '../billing';

const mockNative = {};
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockNative },
}));

const NOW = Date.UTC(2027, 0, 6);
const DAY = 86_400_000;
const sku = plan => `${buildConfig.bundleId}.pro.${plan}`;
const events = {};
let held;

const transaction = (plan, fields) => ({
  id: `id-${plan}`,
  transactionId: `id-${plan}`,
  productId: sku(plan),
  purchaseToken: `signed-${plan}`,
  transactionDate: NOW,
  store: 'apple',
  purchaseState: 'purchased',
  quantity: 1,
  isAutoRenewing: plan !== 'lifetime',
  expirationDateIOS: plan === 'lifetime' ? undefined : NOW + 30 * DAY,
  ...fields,
});

/** Native errors arrive as JSON in the message. */
const rejecting = code => async () => {
  throw new Error(JSON.stringify({ code, message: code }));
};

/** The native request resolves with nothing, whatever happened. The outcome is an event. */
function storeAnswers(send, delay) {
  mockNative.requestPurchase = jest.fn(async () => {
    if (delay) setTimeout(send, delay);
    else send();
    return [];
  });
}

async function buy(plan) {
  const result = billing
    .purchase(plan)
    .catch(error => ({ trouble: error.trouble }));
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  held = [];
  Object.assign(mockNative, {
    addPurchaseUpdatedListener: listener => (events.updated = listener),
    addPurchaseErrorListener: listener => (events.failed = listener),
    currentEntitlementIOS: async id =>
      held.find(one => one.productId === id) ?? null,
    finishTransaction: jest.fn(async () => true),
    syncIOS: async () => true,
  });
});

test('plans come in order, at the store’s own prices', async () => {
  const prices = { lifetime: '¥298.00', yearly: '¥98.00', monthly: '¥12.00' };
  mockNative.fetchProducts = async skus =>
    Object.entries(prices)
      .map(([plan, displayPrice]) => ({
        id: sku(plan),
        title: plan,
        description: '',
        type: plan === 'lifetime' ? 'in-app' : 'subs',
        platform: 'ios',
        displayPrice,
      }))
      .filter(({ id }) => skus.includes(id));
  expect(await billing.getPlans()).toEqual([
    { plan: 'monthly', price: '¥12.00' },
    { plan: 'yearly', price: '¥98.00' },
    { plan: 'lifetime', price: '¥298.00' },
  ]);
});

test.each([
  [rejecting('network-error'), 'offline'],
  [rejecting('init-connection'), 'restricted'],
  [async () => [], 'failed'],
])('without prices it says why (%#)', async (fetchProducts, trouble) => {
  mockNative.fetchProducts = fetchProducts;
  await expect(billing.getPlans()).rejects.toMatchObject({ trouble });
});

test.each([
  ['monthly', 'subs', 0, '2027-02-05T00:00:00.000Z'],
  ['lifetime', 'in-app', 200, undefined],
])('buying %s gives its entitlement', async (plan, type, delay, expiresAt) => {
  storeAnswers(() => events.updated(transaction(plan)), delay);
  expect(await buy(plan)).toMatchObject({ plan, active: true, expiresAt });
  expect(mockNative.requestPurchase).toHaveBeenCalledWith({
    type,
    apple: { sku: sku(plan) },
  });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['network-error', { trouble: 'offline' }],
  ['purchase-error', { trouble: 'failed' }],
])('a purchase that ends in %s gives %j', async (code, result) => {
  storeAnswers(() => events.failed({ code, message: code }));
  expect(await buy('yearly')).toEqual(result);
});

test('with no event, or for a plan already owned, the store is asked what is held', async () => {
  storeAnswers(() => {});
  expect(await buy('yearly')).toEqual({ trouble: 'failed' });
  held = [transaction('yearly')];
  expect(await buy('yearly')).toMatchObject({ plan: 'yearly', active: true });
  storeAnswers(() => events.failed({ code: 'already-owned', message: '' }));
  expect(await buy('yearly')).toMatchObject({ plan: 'yearly', active: true });
});

test('an old, expired transaction that is delivered again buys nothing', async () => {
  storeAnswers(() =>
    events.updated(transaction('monthly', { expirationDateIOS: NOW - DAY })),
  );
  expect(await buy('monthly')).toEqual({ trouble: 'failed' });
});

test('a renewal or an approval is reported, and its transaction finished', async () => {
  const listener = jest.fn();
  const stop = billing.listen(listener);
  events.updated(transaction('yearly'));
  stop();
  events.updated(transaction('monthly'));
  expect(listener).toHaveBeenCalledTimes(1);
  expect(mockNative.finishTransaction.mock.calls).toEqual([
    [{ ios: { transactionId: 'id-yearly' } }],
  ]);
});

test('restoring finds what the account holds, can be cancelled, and can fail', async () => {
  mockNative.syncIOS = async () => Boolean(held.push(transaction('lifetime')));
  expect(await billing.restore()).toMatchObject({
    plan: 'lifetime',
    active: true,
  });
  mockNative.syncIOS = rejecting('user-cancelled');
  expect(await billing.restore()).toBe('cancelled');
  mockNative.syncIOS = rejecting('service-error');
  await expect(billing.restore()).rejects.toMatchObject({ trouble: 'failed' });
});

test.each([
  ['nothing', [], 'none'],
  [
    'a subscription and a lifetime plan',
    [transaction('monthly'), transaction('lifetime')],
    'lifetime',
  ],
  [
    'an expired subscription',
    [transaction('yearly', { expirationDateIOS: NOW })],
    'none',
  ],
  [
    'a refunded plan',
    [transaction('lifetime', { revocationDateIOS: NOW - DAY })],
    'none',
  ],
  [
    'a subscription in its grace period',
    [
      transaction('monthly', {
        expirationDateIOS: NOW - DAY,
        renewalInfoIOS: {
          willAutoRenew: true,
          gracePeriodExpirationDate: NOW + DAY,
        },
      }),
    ],
    'monthly',
  ],
])('holding %s', async (_, transactions, plan) => {
  held = transactions;
  const active = plan !== 'none';
  expect(await billing.currentEntitlement()).toMatchObject({ plan, active });
  expect(await billing.signedTransaction()).toBe(
    active ? `signed-${plan}` : undefined,
  );
});

test('a store that cannot answer is not taken to mean that nothing is held', async () => {
  mockNative.currentEntitlementIOS = rejecting('service-error');
  await expect(billing.currentEntitlement()).rejects.toMatchObject({
    trouble: 'failed',
  });
});
