import { expect, type Page } from '@playwright/test';
import { emptyCompany } from '../server/testing/companies.ts';
import { addCustomer } from '../server/testing/customers.ts';
import { typeMonths } from '../server/testing/revenue.ts';
import { axeFindings } from './support/axe.ts';
import { button, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

async function companyWithMonths(amounts: number[]) {
  const { admin } = await emptyCompany();
  const account = await addCustomer(admin, { name: 'Birch Markets', costs: [800_000] });
  await typeMonths(admin, account, amounts);
  return { admin, account };
}

async function openAccountWithMonths(page: Page, amounts: number[]) {
  const { admin, account } = await companyWithMonths(amounts);
  await openAs(page, admin, `/accounts/${account.id}`);
}

function tile(page: Page, label: string) {
  return page.getByRole('term').filter({ hasText: label }).locator('..');
}

test('a credit typed for a month changes the annual revenue at once', async ({ page }) => {
  await openAccountWithMonths(page, []);

  await button(page, 'Enter a month’s revenue…').click();
  await page.getByLabel('Revenue (USD)').fill('-50.25');
  await button(page, 'Save').click();

  await expect(tile(page, 'Annual revenue')).toContainText('-$603Estimate from 1 month');
});

test('a month is cleared from the table of months', async ({ page }) => {
  await openAccountWithMonths(page, [10_000, 70_000]);

  await button(page, 'Show as a table').click();
  await button(page, 'Edit Feb 2024').click();
  await page.getByLabel('Revenue (USD)').clear();
  await button(page, 'Save').click();

  await expect(tile(page, 'Annual revenue')).toContainText('$1,200');
});

test('an account with months is edited with no field for its revenue', async ({ page }) => {
  await openAccountWithMonths(page, [-100]);

  await button(page, 'Edit').click();
  await page.getByLabel('Account name').fill('Birch Foods');
  await expect(page.getByLabel('Annual revenue')).toHaveCount(0);
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Birch Foods', exact: true })).toBeVisible();
});

test('an account kept in Attention says so on its page, where that can be undone', async ({
  page,
}) => {
  const { admin, account } = await companyWithMonths([100_000, 0, 0]);
  await openAs(page, admin, '/attention?group=stopped-buying');
  await button(page, 'Keep until…').click();
  await page.getByLabel('Note').fill('Closed for the winter');
  await button(page, 'Keep').click();
  await expect(rows(page)).toHaveCount(0);

  await page.goto(`/accounts/${account.id}`);
  await expect(page.getByText('Closed for the winter')).toBeVisible();
  await button(page, 'Stop keeping').click();

  await expect(page.getByRole('note')).toContainText('Stopped buying');
});

test('an account’s months are accessible', { tag: '@axe' }, async ({ page }) => {
  await openAccountWithMonths(page, [100_000, 0, 0]);

  await button(page, 'Show as a table').click();
  await expect(page.getByRole('img', { name: 'revenue by month' })).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});

test('the accounts that stopped buying are accessible', { tag: '@axe' }, async ({ page }) => {
  const { admin } = await companyWithMonths([100_000, 0, 0]);

  await openAs(page, admin, '/attention?group=stopped-buying');
  await expect(button(page, 'Keep until…')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});
