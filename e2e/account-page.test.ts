import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset, emptyCompany } from '../server/testing/companies.ts';
import { axeFindings } from './support/axe.ts';
import { companyWithEachLight } from './support/companies.ts';
import { button, chooseAction, heading, MARKUP_NAME, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

async function openAccount(page: Page) {
  const company = await companyWithEachLight();
  await openAs(page, company.admin, `/accounts/${company.account.id}`);
  await expect(rows(page)).toHaveCount(2);
  return company;
}

test("an account's page opens on its machines, site by site", async ({ page }) => {
  const { admin, account } = await companyWithOneAsset();
  const bar = await admin.addLocation({ accountId: account.id, name: 'Bar' });
  await admin.addAsset(bar, { code: 'ZZ-1', name: 'Urn' });

  await openAs(page, admin, `/accounts/${account.id}`);

  await expect(page.locator('tbody tr')).toHaveText([
    /^Bar · 1 asset/,
    /Urn/,
    /^Front counter · 1 asset/,
    /Brewer/,
  ]);
});

test("a site with no machines is still on its account's page", async ({ page }) => {
  const { admin, account } = await companyWithOneAsset();
  await admin.addLocation({ accountId: account.id, name: 'Patio' });

  await openAs(page, admin, `/accounts/${account.id}`);

  await expect(page.getByText('No machines at Patio')).toBeVisible();
});

test("an account's new name stays text", async ({ page }) => {
  await openAccount(page);

  await button(page, 'Edit').click();
  await page.getByLabel('Account name').fill(MARKUP_NAME);
  await button(page, 'Save').click();

  await expect(heading(page, MARKUP_NAME)).toBeVisible();
});

test('a location is added to an account with a pasted pin and a tax rate', async ({ page }) => {
  const { admin, account } = await openAccount(page);

  await button(page, 'New location').click();
  await page.getByLabel('Location name').fill('Patio');
  await page.getByLabel('Pin', { exact: true }).fill('47.61° N, 122.34° W');
  await page.getByLabel('Use-tax rate').fill('8.875');
  await button(page, 'Add location').click();

  await expect(heading(page, 'Patio')).toBeVisible();
  expect(await admin.list('/locations?q=patio')).toMatchObject([
    { accountId: account.id, lat: 47.61, lng: -122.34, useTaxRate: 8.875 },
  ]);
});

test('a deactivated account can be reactivated', async ({ page }) => {
  const { admin } = await emptyCompany();
  const { id } = await admin.addAccount();
  await admin.edit(`/accounts/${id}`, { active: false });
  await openAs(page, admin, `/accounts/${id}`);

  await chooseAction(page, 'Reactivate');
  await button(page, 'Reactivate account').click();

  await expect(button(page, 'New location')).toBeVisible();
});

test("a scanner gets an account's page without edits, revenue or changes", async ({ page }) => {
  const { scanner, account } = await companyWithOneAsset();

  await openAs(page, scanner, `/accounts/${account.id}?tab=changes`);

  await expect(rows(page)).toContainText(['Brewer']);
  await expect(page.getByRole('main')).not.toContainText(
    /Edit|Deactivate|New location|revenue|Changes/,
  );
});

test("axe finds nothing on an account's page", async ({ page }) => {
  await openAccount(page);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the account form', async ({ page }) => {
  await openAccount(page);
  await button(page, 'Edit').click();
  await expect(page.getByLabel('Account name')).toBeFocused();

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on an account that does not exist', async ({ page }) => {
  const { admin } = await emptyCompany();
  await openAs(page, admin, '/accounts/mistyped');
  await expect(heading(page, 'There is no such account')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});
