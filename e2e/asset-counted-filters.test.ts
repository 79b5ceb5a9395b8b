import { expect } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { button, link, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

test.beforeEach(async ({ page }) => {
  const { admin } = await companyWithOneAsset({ asset: { category: 'Bean-to-cup' } });
  const storage = await admin.addLocation();
  await admin.addAsset(storage, { code: 'BR-002', category: 'Bean-to-cup' });
  await admin.addAsset(storage, { code: 'BR-003' });
  await openAs(page, admin, '/equipment?placed=storage');
  await button(page, 'Category').click();
});

test(
  'each category is offered with its count under the other filters',
  { tag: '@axe' },
  async ({ page }) => {
    await expect(page.getByRole('option')).toHaveText(['Bean-to-cup1', 'No category1']);
  },
);

test('a category is searched for, and narrows the rows and the counts', async ({ page }) => {
  await page.getByLabel('Search categories').fill('cup bean');
  await expect(page.getByRole('option')).toHaveCount(1);

  await page.getByRole('option').click();

  await expect(rows(page)).toHaveText([/BR-002/]);
  await expect(link(page, 'All 1')).toBeVisible();
});

test('the assets with no category can be listed', async ({ page }) => {
  await page.getByRole('option', { name: 'No category' }).click();

  await expect(rows(page)).toHaveText([/BR-003/]);
  await expect(button(page, 'Category: None')).toBeVisible();
});
