import { expect, test } from '@playwright/test';
import {
  button,
  expectAccessible,
  launch,
  settled,
  shown,
  words,
} from './app.mjs';

test('a crash while typing keeps the words and offers a way back', async ({
  page,
}) => {
  await launch(page);
  await shown(page, 'new-idea').click();
  await shown(page, 'idea-body').fill('Written just before the fault');
  await page.evaluate(() => reportError(new Error('A fault')));

  await expect(words(page, 'Something went wrong')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back to my ideas').click();
  await expect(shown(page, 'idea-row')).toContainText('just before the fault');
  await settled(page);
  await launch(page);
  await expect(shown(page, 'idea-row')).toContainText('just before the fault');
});
