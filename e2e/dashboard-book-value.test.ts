import { expect, type Page } from '@playwright/test';
import { dateIn, yearOf } from '@tracking/domain/time';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { axeFindings } from './support/axe.ts';
import { fact, link, openAs } from './support/office.ts';
import { test } from './support/test.ts';

const BOOK_VALUE_CALL = '**/api/tax/book-value';

/** One asset lacks all figures. The other was bought today for 1,200.00, to last a year. */
async function companyWithNewAsset() {
  const { admin, location } = await companyWithOneAsset();
  const today = dateIn(admin.company.timeZone, new Date().toISOString());
  await admin.addAsset(location, { purchaseDate: today, costCents: 120_000, usefulLifeYears: 1 });
  return { admin, today };
}

async function openWithFailingBookValue(page: Page) {
  const { admin } = await companyWithNewAsset();
  await page.route(BOOK_VALUE_CALL, (route) => route.abort());
  await openAs(page, admin, '/dashboard');
  await expect(fact(page, 'Book value')).toHaveText('Did not load');
}

test("the book value links to this year's tax report", async ({ page }) => {
  const { admin, today } = await companyWithNewAsset();

  await openAs(page, admin, '/dashboard');

  await expect(link(page, '$1,100')).toHaveAttribute('href', `/tax?year=${yearOf(today)}`);
});

test('with figures for no asset, the book value is unknown and says how many lack them', async ({
  page,
}) => {
  const { admin } = await companyWithOneAsset();

  await openAs(page, admin, '/dashboard');

  await expect(fact(page, 'Book value')).toHaveText('Unknown');
  await expect(link(page, '1 asset missing figures')).toBeVisible();
});

test('the other figures do not wait for the book value', async ({ page }) => {
  const { admin } = await companyWithNewAsset();
  await page.route(BOOK_VALUE_CALL, () => undefined);

  await openAs(page, admin, '/dashboard');

  await expect(fact(page, 'Total value')).toHaveText('$1,200');
});

test('a book value that did not load can be loaded again', async ({ page }) => {
  await openWithFailingBookValue(page);
  await page.unroute(BOOK_VALUE_CALL);

  await page.getByRole('definition').getByRole('button', { name: 'Load again' }).click();

  await expect(fact(page, 'Book value')).toHaveText('$1,100');
});

test('axe finds nothing on a dashboard whose book value did not load', async ({ page }) => {
  await openWithFailingBookValue(page);

  expect(await axeFindings(page)).toEqual([]);
});
