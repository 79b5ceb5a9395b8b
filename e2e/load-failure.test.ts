import { expect, type Locator, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { button, link, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

const ANY_CALL = '**/api/**';

function warning(page: Page): Locator {
  return page.getByRole('alert').filter({ hasText: 'This page may be out of date or incomplete.' });
}

async function failRefreshOfAssets(page: Page, calls = ANY_CALL) {
  const { admin } = await companyWithOneAsset();
  await openAs(page, admin, '/equipment');
  await expect(rows(page)).toHaveCount(1);
  await page.route(calls, (route) => route.abort());
  await button(page, 'Refresh').click();
}

test(
  'a page warns when a refresh fails for only a part of it',
  { tag: '@axe' },
  async ({ page }) => {
    await failRefreshOfAssets(page, '**/api/assets/counts*');

    await expect(warning(page)).toBeVisible();
  },
);

test('a page warns when a part that is silent if all is well did not load', async ({ page }) => {
  const { admin } = await companyWithOneAsset();
  await page.route('**/api/backups', (route) => route.abort());

  await openAs(page, admin, '/dashboard');

  await expect(warning(page)).toBeVisible();
});

test('the warning goes when loading again works', async ({ page }) => {
  await failRefreshOfAssets(page);
  await expect(warning(page)).toBeVisible();
  await page.unroute(ANY_CALL);

  await button(page, 'Load again').click();

  await expect(warning(page)).toBeHidden();
});

test('the warning does not follow to a page that loads', async ({ page }) => {
  await failRefreshOfAssets(page);
  await expect(warning(page)).toBeVisible();
  await page.unroute(ANY_CALL);

  await link(page, 'Locations').click();

  await expect(warning(page)).toBeHidden();
});
