import { createLocalBilling } from '../../../standins/billing';
import { ManualClock } from '../../../standins/clock';
import { memoryApp } from '../../../standins/memoryApp';
import { memoryDatabases } from '../../../standins/memoryStorage';
import { noEntitlement } from '../../types/billing';
import { selectIsFree, selectIsPro } from '../entitlement';
import {
  buyPlan,
  refreshEntitlement,
  restorePurchases,
  watchEntitlement,
} from '../pro';

const DAY = 86_400_000;
const idle = () => new Promise(done => setImmediate(done));

function device() {
  const clock = new ManualClock();
  return {
    clock,
    billing: createLocalBilling(clock),
    databases: memoryDatabases(),
  };
}

/** `tiers` lists each tier that the app has shown since its launch. */
async function launched(given = device()) {
  const { store, runtime, phases } = memoryApp(given);
  const tiers = [];
  runtime.watch(
    state => (selectIsPro(state) && 'pro') || (selectIsFree(state) && 'free'),
    tier => tiers.push(tier),
  );
  const stop = store.dispatch(watchEntitlement);
  await idle();
  const pass = async ms => {
    for (let left = ms; left > 0; left -= DAY) {
      given.clock.advance(Math.min(left, DAY));
      await idle();
    }
  };
  return {
    ...given,
    given,
    dispatch: store.dispatch,
    phases,
    tiers,
    stop,
    pass,
  };
}

async function subscribedThenClosed() {
  const app = await launched();
  await app.dispatch(buyPlan('monthly'));
  await idle();
  app.stop();
  return app.given;
}

test('buying turns Pro on, and a subscription ends by itself on time, even offline', async () => {
  const app = await launched();
  expect(await app.dispatch(buyPlan('monthly'))).toBe('active');
  app.billing.trouble = 'offline';
  await app.pass(30 * DAY - 1);
  expect(app.tiers).toEqual(['free', 'pro']);
  await app.pass(1);
  expect(app.tiers).toEqual(['free', 'pro', 'free']);
});

test('a lifetime plan holds offline for good, on timers that do not overflow', async () => {
  const app = await launched();
  const after = jest.spyOn(app.clock, 'after');
  await app.dispatch(buyPlan('lifetime'));
  app.billing.trouble = 'offline';
  await app.pass(400 * DAY);
  expect(app.tiers).toEqual(['free', 'pro']);
  expect(Math.max(...after.mock.calls.map(([ms]) => ms))).toBeLessThan(2 ** 31);
});

test.each([
  [{ outcome: 'cancelled' }, 'cancelled'],
  [{ outcome: 'pending' }, 'pending'],
  [{ trouble: 'failed' }, 'failed'],
])(
  'a purchase with %j leaves the entitlement as it was',
  async (state, result) => {
    const app = await launched();
    Object.assign(app.billing, state);
    expect(await app.dispatch(buyPlan('yearly'))).toBe(result);
    expect(app.tiers).toEqual(['free']);
  },
);

test('restoring finds a purchase, and a failed restore takes none away', async () => {
  const app = await launched();
  expect(await app.dispatch(restorePurchases())).toBe('none');
  app.billing.elsewhere = 'yearly';
  expect(await app.dispatch(restorePurchases())).toBe('active');
  app.billing.trouble = 'offline';
  expect(await app.dispatch(restorePurchases())).toBe('offline');
  expect(app.tiers).toEqual(['free', 'pro']);
});

test.each([
  [29, ['pro']],
  [31, ['free']],
])(
  'an offline launch %i days into a monthly plan gives %j',
  async (days, tiers) => {
    const given = await subscribedThenClosed();
    given.clock.advance(days * DAY);
    given.billing.trouble = 'offline';
    expect((await launched(given)).tiers).toEqual(tiers);
  },
);

test('a plan that renewed while the app was closed never shows as lapsed', async () => {
  const given = await subscribedThenClosed();
  given.clock.advance(31 * DAY);
  given.billing.grant('monthly');
  const { currentEntitlement } = given.billing;
  given.billing.currentEntitlement = () => idle().then(currentEntitlement);
  const app = await launched(given);
  await idle();
  expect(app.tiers).toEqual(['pro']);
});

test('a store that never answers is not waited for long', async () => {
  const given = device();
  given.billing.currentEntitlement = () => new Promise(() => {});
  const app = await launched(given);
  expect(app.tiers).toEqual([]);
  await app.pass(5000);
  expect(app.tiers).toEqual(['free']);
});

test('a refund, which raises no event, is noticed on coming to the front', async () => {
  const app = await launched(await subscribedThenClosed());
  app.billing.currentEntitlement = async () => noEntitlement(app.clock.now());
  app.phases.emit('active');
  await idle();
  expect(app.tiers).toEqual(['pro', 'free']);
});

test('a slow answer does not undo a later purchase', async () => {
  const app = await launched();
  let answer;
  jest
    .spyOn(app.billing, 'currentEntitlement')
    .mockReturnValueOnce(new Promise(done => (answer = done)));
  const refreshing = app.dispatch(refreshEntitlement());
  await app.dispatch(buyPlan('yearly'));
  answer(noEntitlement(app.clock.now()));
  await refreshing;
  expect(app.tiers).toEqual(['free', 'pro']);
});
