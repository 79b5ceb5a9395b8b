import { expect } from '@playwright/test';
import { emptyCompany } from '../server/testing/companies.ts';
import { addCustomer } from '../server/testing/customers.ts';
import { axeFindings } from './support/axe.ts';
import {
  button,
  heading,
  link,
  MARKUP_NAME,
  openAs,
  PHONE_WINDOW,
  rows,
} from './support/office.ts';
import { test } from './support/test.ts';

/** Alder earns 300% on its equipment, and Birch 50%. */
async function companyWithTwoAccounts() {
  const company = await emptyCompany();
  await addCustomer(company.admin, { name: 'Alder', annualRevenueCents: 300, costs: [100] });
  await addCustomer(company.admin, { name: 'Birch', annualRevenueCents: 100, costs: [200] });
  return company;
}

test('the under-performing filter keeps the accounts below the target', async ({ page }) => {
  const { admin } = await companyWithTwoAccounts();
  await openAs(page, admin, '/accounts');

  await link(page, 'Under-performing').click();

  await expect(rows(page)).toHaveText([/Birch.*50%\$1\.00/]);
});

test('a filter that the company has no use for is not offered', async ({ page }) => {
  const { admin } = await companyWithTwoAccounts();
  await admin.addAccount({ monthlyMinimumCents: 100 });

  await openAs(page, admin, '/accounts');

  await expect(
    page.getByRole('navigation', { name: 'Filter the accounts' }).getByRole('link'),
  ).toHaveText(['All', 'Under-performing', 'Below minimum', 'Revenue unknown', 'Deactivated']);
});

test('in a narrow window the accounts are sorted from a list', async ({ page }) => {
  const { admin } = await companyWithTwoAccounts();
  await page.setViewportSize(PHONE_WINDOW);
  await openAs(page, admin, '/accounts');

  await page.getByLabel('Sort by').selectOption('Loaned value, highest first');

  await expect(rows(page)).toHaveText([/Birch/, /Alder/]);
});

test("a scanner who opens an administrator's link gets the accounts without money", async ({
  page,
}) => {
  const { scanner } = await companyWithTwoAccounts();

  await openAs(page, scanner, '/accounts?only=underPerforming&sort=-value');

  await expect(rows(page)).toHaveText([/Alder/, /Birch/]);
  await expect(page.getByRole('main')).not.toContainText(/\$|%|Under-performing|New account/);
});

test('a new account appears in the list, its name as plain text', async ({ page }) => {
  const { admin } = await emptyCompany();
  await openAs(page, admin, '/accounts');

  await button(page, 'New account').click();
  await page.getByLabel('Account name').fill(MARKUP_NAME);
  await page.keyboard.press('Enter');
  await expect(heading(page, MARKUP_NAME)).toBeVisible();
  await page.goBack();

  await expect(link(page, MARKUP_NAME)).toBeVisible();
});

test('axe finds nothing on the account list', async ({ page }) => {
  const { admin } = await companyWithTwoAccounts();
  await openAs(page, admin, '/accounts');
  await expect(rows(page)).toHaveCount(2);

  expect(await axeFindings(page)).toEqual([]);
});
