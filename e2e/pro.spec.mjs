import { expect, test } from '@playwright/test';
import {
  button,
  expectAccessible,
  launch,
  openTab,
  shown,
  words,
} from './app.mjs';

const setStore = (page, state) =>
  page.evaluate(next => {
    Object.assign(window.standIns.billing, next);
  }, state);

const subscription = page => button(page, /^Subscription/);

async function openPaywall(page, store = {}) {
  await launch(page);
  await setStore(page, store);
  await openTab(page, 'Settings');
  await subscription(page).click();
}

test('the Paywall states each plan, and buying one turns Pro on until it expires', async ({
  page,
}) => {
  await openPaywall(page);
  await expect(page.getByRole('radio')).toContainText([
    '$1.99 a month, renews monthly',
    '$14.99 a year, renews yearly',
    '$39.99 once, never renews',
  ]);
  await expect(page.getByRole('link', { name: 'Terms of Use' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await button(page, 'Subscribe for $1.99 a month').click();
  await expect(subscription(page)).toContainText('Monthly plan, paid until');

  await openPaywall(page);
  await expect(button(page, 'Manage subscription')).toBeVisible();
  await expectAccessible(page);
  await page.evaluate(() => window.standIns.billing.expire());
  await expect(shown(page, 'buy')).toBeVisible();
});

test('a failed purchase says why, a cancelled one says nothing, and Ask to Buy waits', async ({
  page,
}) => {
  await openPaywall(page);
  await shown(page, 'buy').waitFor();
  await setStore(page, { trouble: 'failed' });
  await shown(page, 'buy').click();
  await expect(words(page, /Your plan has not changed/)).toBeVisible();
  await expectAccessible(page);

  await setStore(page, { trouble: undefined, outcome: 'cancelled' });
  await shown(page, 'buy').click();
  await expect(shown(page, 'paywall').getByRole('alert')).toHaveCount(0);

  await setStore(page, { outcome: 'pending' });
  await shown(page, 'buy').click();
  await expect(words(page, /waiting for approval/)).toBeVisible();
  await page.evaluate(() => window.standIns.billing.grant('yearly'));
  await expect(words(page, 'Pro is on')).toBeVisible();
});

test('prices that could not be fetched can be asked for again', async ({
  page,
}) => {
  await openPaywall(page, { trouble: 'offline' });
  await expect(words(page, /App Store could not be reached/)).toBeVisible();
  await expectAccessible(page);
  await setStore(page, { trouble: undefined });
  await button(page, 'Try again').click();
  await expect(page.getByRole('radio')).toHaveCount(3);
});

test('restoring purchases finds one made on another device, or says that there is none', async ({
  page,
}) => {
  await launch(page);
  await openTab(page, 'Settings');
  await button(page, 'Restore purchases').click();
  await expect(words(page, /no Pro purchase to restore/)).toBeVisible();
  await expect(subscription(page)).toContainText('Free plan');
  await setStore(page, { elsewhere: 'lifetime' });
  await button(page, 'Restore purchases').click();
  await expect(subscription(page)).toContainText('Lifetime plan');
});

test('without stand-ins the browser sells nothing, and ignores a stand-in purchase', async ({
  page,
}) => {
  await launch(page);
  await page.evaluate(() => window.standIns.billing.grant('lifetime'));
  await page.goto('/');
  await openTab(page, 'Settings');
  await expect(subscription(page)).toContainText('Free plan');
  await subscription(page).click();
  await expect(words(page, /Purchases need the App Store/)).toBeVisible();
  await expect(shown(page, 'buy')).toHaveCount(0);
});
