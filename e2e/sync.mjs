// Switching sync on in the preview, and waiting for it.
import { openTab, shown } from './app.mjs';

/** For `launch`: previews with one `identity` are one person's phones. */
export const syncQuery = (server, identity) =>
  `&server=${server.address}&identity=${identity}`;

export async function grantPro(page) {
  await page.evaluate(() => window.standIns.billing.grant('monthly'));
  await page.waitForFunction(
    () => window.standIns.app.store.getState().entitlement?.active,
  );
}

/** Resolves once sync has run, and rests with nothing waiting. */
export const synced = page =>
  page.waitForFunction(() => {
    const { syncStatus, journal } = window.standIns.app.store.getState();
    const { busy, waiting } = syncStatus;
    return journal.settings.lastSyncAt && !busy && waiting === 0;
  });

export async function switchSyncOn(page) {
  await grantPro(page);
  await openTab(page, 'Settings');
  await shown(page, 'sync-switch').click();
  await synced(page);
}

/** Starts a round at once, as coming to the foreground does. */
export const askForSync = page =>
  page.evaluate(() => {
    window.standIns.app.store.dispatch({ type: 'syncStatus/syncRequested' });
  });
