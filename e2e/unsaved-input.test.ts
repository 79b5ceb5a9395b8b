import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { button, heading, link, openAs } from './support/office.ts';
import { test } from './support/test.ts';

async function goBackFromHalfFilledDialog(page: Page) {
  const { admin } = await companyWithOneAsset();
  await openAs(page, admin);
  await link(page, 'Accounts').click();
  await page.getByRole('button', { name: /^(Add|New) account$/ }).click();
  await page.getByLabel('Account name').fill('Pine Diner');
  await page.goBack();
}

test('Back from a half-filled dialog asks first, and staying keeps what was typed', async ({
  page,
}) => {
  await goBackFromHalfFilledDialog(page);

  await button(page, 'Keep editing').click();

  await expect(page.getByLabel('Account name')).toHaveValue('Pine Diner');
  await expect(page).toHaveURL(/\/accounts$/);
});

test('discarding a half-filled dialog goes on back', async ({ page }) => {
  await goBackFromHalfFilledDialog(page);

  await button(page, 'Discard').click();

  await expect(heading(page, 'Assets')).toBeVisible();
});
