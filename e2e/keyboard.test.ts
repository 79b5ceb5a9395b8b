import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { companyWithAssets } from './support/companies.ts';
import { button, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

function isFocusCovered(page: Page): Promise<boolean> {
  return page.locator(':focus').evaluate((focused) => {
    const { left, top, width, height } = focused.getBoundingClientRect();
    return !focused.contains(document.elementFromPoint(left + width / 2, top + height / 2));
  });
}

for (const [key, code] of [
  ['Tab', 'BR-001'],
  ['Shift+Tab', 'BR-016'],
] as const) {
  test(`${key} never leaves the focus under a sticky bar`, async ({ page }) => {
    const { admin } = await companyWithAssets(16);
    await page.setViewportSize({ width: 1280, height: 480 });
    await openAs(page, admin);
    await page.getByLabel(`Select ${code}`).press('Space');
    await expect(button(page, 'Move selected')).toBeVisible();

    for (let stop = 1; stop <= 40; stop += 1) {
      await page.keyboard.press(key);
      expect(await isFocusCovered(page), `stop ${stop}`).toBe(false);
    }
  });
}

test('the focus stays on Save after saving', async ({ page }) => {
  const { admin } = await companyWithOneAsset();
  await openAs(page, admin, '/settings');
  await page.getByLabel('Radius').fill('150');

  await button(page, 'Save settings').press('Enter');

  await expect(page.getByText('Settings saved')).toBeVisible();
  await expect(button(page, 'Save settings')).toBeFocused();
});

test('Enter jumps from a ticked row to Move selected, and Escape back', async ({ page }) => {
  const { admin } = await companyWithAssets(3);
  await openAs(page, admin);
  await page.getByLabel('Select BR-002').press('Space');
  await expect(button(page, 'Move selected')).toBeVisible();

  await page.keyboard.press('Enter');
  await expect(button(page, 'Move selected')).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(page.getByLabel('Select BR-002')).toBeFocused();
});

test('Enter chooses a picker’s only match, even before it has shown', async ({ page }) => {
  const { admin } = await companyWithOneAsset();
  const diner = await admin.addAccount({ name: 'Pine Diner' });
  const counter = await admin.addLocation({ accountId: diner.id, name: 'Counter' });
  await admin.addAsset(counter, { code: 'UR-001' });
  await openAs(page, admin);
  await button(page, 'Account').click();

  await page.getByLabel('Search accounts').fill('pine');
  await page.keyboard.press('Enter');

  await expect(rows(page)).toHaveText([/UR-001/]);
});
