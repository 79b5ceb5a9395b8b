import { expect, type Page } from '@playwright/test';
import { MOST_RATES_AT_ONCE } from '@tracking/domain/schemas/use-tax-rates';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { previewList } from '../server/testing/imports.ts';
import { companyWithBrewer, ratesOf, setRate } from '../server/testing/tax.ts';
import { axeFindings } from './support/axe.ts';
import { button, MARKUP_NAME, openAs, rows } from './support/office.ts';
import { isolatedTest, test } from './support/test.ts';

async function selectOneRate(page: Page) {
  const { admin } = await companyWithOneAsset({ location: { name: MARKUP_NAME, useTaxRate: 6.5 } });
  await openAs(page, admin, '/settings?tab=rates&q=harbor');
  await page.getByLabel(`Select Harbor Café · ${MARKUP_NAME}`).check();
}

async function submitRate(page: Page, typed: string) {
  await button(page, 'Set rate').click();
  await page.getByLabel('Use-tax rate (%)').fill(typed);
  await page.keyboard.press('Enter');
}

test('all locations with no rate take one, beyond a page and a call', async ({ page }) => {
  const { admin, location } = await companyWithOneAsset({ location: { useTaxRate: 0 } });
  await Promise.all(Array.from({ length: MOST_RATES_AT_ONCE }, () => admin.addLocation()));
  await openAs(page, admin, '/settings?tab=rates');

  await page.getByLabel('Only those with no rate').click();
  await button(page, 'Select all 251').click();
  await submitRate(page, '8.875');

  await expect(page.getByLabel('Only those with no rate (0)')).toBeVisible();
  expect(await admin.get('/use-tax-rates/counts')).toMatchObject({ unset: 0 });
  expect(await admin.get(`/locations/${location.id}`)).toMatchObject({ useTaxRate: 0 });
});

test("a city's first rate is set without asking what it replaces", async ({ page }) => {
  const { admin, location } = await companyWithOneAsset({
    location: { city: 'Kent', useTaxRate: null },
  });
  await openAs(page, admin, '/settings?tab=rates&city=Kent');

  await button(page, 'Select all 1').click();
  await submitRate(page, '7');

  await expect.poll(() => ratesOf(admin, location)).toEqual([{ from: null, useTaxRate: 7 }]);
});

test('a new search drops the selection of rates', async ({ page }) => {
  await selectOneRate(page);

  await page.getByLabel('Search locations').fill('storage');

  await expect(page.getByText('Select locations to set their rate.')).toBeVisible();
});

test('a cleared rate reads "No rate", not 0', async ({ page }) => {
  await selectOneRate(page);

  await button(page, 'Clear rate').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Clear rate' }).click();

  await expect(rows(page)).toContainText(['No rate']);
});

test('the locations of one city take a new rate from a date', async ({ page }) => {
  const { admin, location } = await companyWithOneAsset({
    location: { city: 'Kent', useTaxRate: 6.5 },
  });
  await openAs(page, admin, '/settings?tab=rates');

  await button(page, 'City').click();
  await page.getByRole('menuitem', { name: 'Kent' }).click();
  await button(page, 'Select all 1').click();
  await submitRate(page, '7');
  await page.getByLabel('A new rate from a date').check();
  await page.getByLabel('Starts on').fill('2025-07-01');
  await page.keyboard.press('Enter');

  await expect(rows(page)).toContainText(['6.5% before Jul 1, 2025']);
  expect(await admin.get(`/locations/${location.id}`)).toMatchObject({ useTaxRate: 7 });
});

test('a location’s form does not save a changed rate until it knows what kind of change it is', async ({
  page,
}) => {
  const { admin, location } = await companyWithBrewer();
  await openAs(page, admin, `/locations/${location.id}`);
  await button(page, 'Edit').click();
  await page.getByLabel('Use-tax rate').fill('9');

  await button(page, 'Save').click();
  await expect(page.getByText('Choose one of the two.')).toBeVisible();
  await page.getByLabel('A new rate from a date').check();
  await page.getByLabel('Starts on').fill('2025-07-01');
  await button(page, 'Save').click();

  await expect(page.getByText('9% from Jul 1, 2025 (in force)')).toBeVisible();
});

test('a mistaken rate is removed on the location’s page', { tag: '@axe' }, async ({ page }) => {
  const { admin, location } = await companyWithBrewer();
  await setRate(admin, location, 90, '2025-07-01');
  await openAs(page, admin, `/locations/${location.id}`);

  await page.getByRole('button', { name: 'Rates by date' }).click();
  await button(page, 'Remove rate 2').click();
  expect(await axeFindings(page)).toEqual([]);
  await button(page, 'Save').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await ratesOf(admin, location)).toEqual([{ from: null, useTaxRate: 8.875 }]);
});

test('an import that changes a rate asks from when', async ({ page }) => {
  const { admin, location } = await companyWithBrewer();
  const list = ['Account,Location,Use-tax rate', 'Harbor Café,Front counter,9%'];
  const { id } = await previewList(admin, 'locations', list, { updateExisting: true });
  await openAs(page, admin, `/import/${id}`);

  await page.getByLabel('A new rate from a date').check();
  await page.getByLabel('Starts on').fill('2025-07-01');
  await button(page, 'Import 1 location').click();

  await expect
    .poll(() => ratesOf(admin, location))
    .toContainEqual({ from: '2025-07-01', useTaxRate: 9 });
});

test.describe('in Germany', () => {
  isolatedTest.use({ locale: 'de-DE' });

  isolatedTest('a rate is typed and shown with a decimal comma', async ({ page }) => {
    await selectOneRate(page);

    await submitRate(page, '8,875');
    await page.getByLabel('A correction').check();
    await page.keyboard.press('Enter');

    await expect(rows(page)).toContainText(['8,8750 %']);
  });
});

test('axe finds nothing on the use-tax rates', async ({ page }) => {
  await selectOneRate(page);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the dialog that sets rates', async ({ page }) => {
  await selectOneRate(page);
  await submitRate(page, '7.31255');
  await expect(page.getByText('Use at most four decimals.')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the dialog that clears rates', async ({ page }) => {
  await selectOneRate(page);
  await button(page, 'Clear rate').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});
