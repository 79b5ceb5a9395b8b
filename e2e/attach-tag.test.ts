import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { button, openAs } from './support/office.ts';
import { test } from './support/test.ts';

/** A colleague gives the asset the code THEIRS-7 while the dialog is open. */
async function attachAfterColleague(page: Page) {
  const company = await companyWithOneAsset();
  const { admin, scanner, asset } = company;
  await scanner.scan({ code: 'NEW-01' });
  await openAs(page, admin, '/attention?group=unknown-tags');
  await button(page, 'Attach as new sticker…').click();
  await page.getByLabel('Asset', { exact: true }).click();
  await page.getByRole('option', { name: 'BR-001' }).click();
  await expect(page.getByText('Its old code, BR-001,')).toBeVisible();
  await admin.edit(`/assets/${asset.id}`, { code: 'THEIRS-7' });
  await button(page, 'Replace code').click();
  await expect(page.getByText('Someone else changed the code to “THEIRS-7”.')).toBeVisible();
  return company;
}

test('attaching keeps a code that a colleague has just given the asset', async ({ page }) => {
  const { admin, asset } = await attachAfterColleague(page);

  expect(await admin.read(asset)).toMatchObject({ code: 'THEIRS-7' });
});

test("a colleague's code is replaced by a second try, once it has been shown", async ({ page }) => {
  const { admin, asset } = await attachAfterColleague(page);

  await button(page, 'Replace code').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await admin.read(asset)).toMatchObject({ code: 'NEW-01' });
});
