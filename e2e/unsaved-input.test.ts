import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { button, heading, link, openAs, rows } from './support/office.ts';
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

async function typePrefixOfLabels(page: Page) {
  const { admin } = await companyWithOneAsset();
  await openAs(page, admin);
  await link(page, 'Labels').click();
  await page.getByLabel('Prefix').fill('PINE');
}

test('Back from new labels asks first', async ({ page }) => {
  await typePrefixOfLabels(page);

  await page.goBack();
  await button(page, 'Keep editing').click();

  await expect(page.getByLabel('Prefix')).toHaveValue('PINE');
});

test('new labels keep what was typed through a look at the other tab', async ({ page }) => {
  await typePrefixOfLabels(page);

  await link(page, 'Existing assets').click();
  await link(page, 'New codes').click();

  await expect(page.getByLabel('Prefix')).toHaveValue('PINE');
});

test('labels that have been made are left with no question', async ({ page }) => {
  await typePrefixOfLabels(page);
  await button(page, 'Make codes and download').click();
  await expect(rows(page)).toHaveText([/PINE-000001/]);

  await page.goBack();

  await expect(heading(page, 'Assets')).toBeVisible();
});

test('Back from a moved pin asks first', async ({ page }) => {
  const { admin, location } = await companyWithOneAsset();
  await openAs(page, admin, `/locations/${location.id}`);
  await page.locator(`a[href="/map?locationId=${location.id}"]`).click();
  await button(page, 'Move the pin').click();
  await page.getByLabel('Latitude, longitude').fill('47.7, -122.4');

  await page.goBack();
  await button(page, 'Keep editing').click();

  await expect(page.getByLabel('Latitude, longitude')).toHaveValue('47.7, -122.4');
});
