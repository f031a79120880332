import { expect, test } from '@playwright/test';
import { button, expectAccessible, launch, openTab, settled } from './app.mjs';

test('the language changes at once and is remembered', async ({ page }) => {
  await launch(page);
  await openTab(page, 'Settings');
  await expectAccessible(page);
  await button(page, /^Language/).click();
  await expect(
    page.getByRole('radio', { name: 'Same as the device' }),
  ).toBeChecked();
  await page.getByRole('radio', { name: '简体中文' }).click();
  await expect(button(page, /^创建备份/)).toBeVisible();
  await settled(page);

  await launch(page);
  await openTab(page, '设置');
  await expect(button(page, /^语言/)).toContainText('简体中文');
});
