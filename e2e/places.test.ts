import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset, emptyCompany } from '../server/testing/companies.ts';
import { axeFindings } from './support/axe.ts';
import { companyWithEachLight } from './support/companies.ts';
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

async function openAccount(page: Page) {
  const company = await companyWithEachLight();
  await openAs(page, company.admin, `/accounts/${company.account.id}`);
  await expect(rows(page)).toHaveCount(2);
  return company;
}

async function openLocation(page: Page) {
  const company = await companyWithOneAsset();
  await openAs(page, company.admin, `/locations/${company.location.id}`);
  await expect(rows(page)).toHaveCount(1);
  return company;
}

async function openLocationList(page: Page) {
  const { admin } = await companyWithEachLight();
  await openAs(page, admin, '/locations');
  await expect(rows(page)).toHaveCount(4);
}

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

test('a tax rate that could be read in two ways is refused', async ({ page }) => {
  await openLocation(page);

  await button(page, 'Edit').click();
  await page.getByLabel('Use-tax rate').fill('1,250');
  await button(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Enter a percentage such as 8.25.');
});

test('a vehicle is added as storage', async ({ page }) => {
  await openLocationList(page);

  await button(page, 'New location').click();
  await page.getByLabel('Storage or vehicle').check();
  await page.getByLabel('Location name').fill('Van 2');
  await page.getByLabel('This is a vehicle').check();
  await button(page, 'Add location').click();

  await expect(heading(page, 'Company vehicle')).toBeVisible();
});

test('a pin that cannot be read is refused beside its field', async ({ page }) => {
  await openLocation(page);

  await button(page, 'Edit').click();
  await page.getByLabel('Pin', { exact: true }).fill('by the harbor');
  await button(page, 'Save').click();

  await expect(page.getByLabel('Pin', { exact: true })).toHaveAccessibleDescription(
    /Enter latitude/,
  );
});

test('an editor saves a location without its tax rate', async ({ page }) => {
  const { admin, location } = await companyWithOneAsset({ location: { useTaxRate: 8.875 } });
  await openAs(page, await admin.addEditor(), `/locations/${location.id}`);

  await button(page, 'Edit').click();
  await page.getByLabel('Location name').fill('Bar');
  await expect(page.getByText('Use-tax rate')).toHaveCount(0);
  await button(page, 'Save').click();

  await expect(heading(page, 'Bar')).toBeVisible();
});

test('a location that holds an asset says why it cannot be deactivated', async ({ page }) => {
  await openLocation(page);

  await button(page, 'Deactivate').click();
  await button(page, 'Deactivate location').click();

  await expect(page.getByRole('alert')).toContainText('still holds assets');
});

test('a deactivated account can be reactivated', async ({ page }) => {
  const { admin } = await emptyCompany();
  const { id } = await admin.addAccount();
  await admin.edit(`/accounts/${id}`, { active: false });
  await openAs(page, admin, `/accounts/${id}`);

  await button(page, 'Reactivate').click();
  await button(page, 'Reactivate account').click();

  await expect(button(page, 'New location')).toBeVisible();
});

test("a scanner gets an account's page without edits, revenue or changes", async ({ page }) => {
  const { scanner, account } = await companyWithOneAsset();

  await openAs(page, scanner, `/accounts/${account.id}?tab=changes`);

  await expect(rows(page)).toContainText(['Front counter']);
  await expect(page.getByRole('main')).not.toContainText(
    /Edit|Deactivate|New location|revenue|Changes/,
  );
});

test('the list is narrowed to locations with no pin', async ({ page }) => {
  await openLocationList(page);

  await button(page, 'Pin').click();
  await page.getByRole('menuitem', { name: 'No pin' }).click();

  await expect(rows(page)).toHaveText([/Storage/]);
});

test('the list sorts by red assets, most first', async ({ page }) => {
  await openLocationList(page);

  await link(page, 'Red').click();

  await expect(rows(page).first()).toContainText('Kitchen');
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

test("axe finds nothing on a location's page", async ({ page }) => {
  await openLocation(page);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the question before deactivating a location', async ({ page }) => {
  await openLocation(page);
  await button(page, 'Deactivate').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the location form with errors', async ({ page }) => {
  await openLocationList(page);
  await button(page, 'New location').click();
  await button(page, 'Add location').click();
  await expect(page.getByRole('alert')).toHaveCount(2);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the location list with an open filter', async ({ page }) => {
  await openLocationList(page);
  await button(page, 'Kind').click();
  await expect(page.getByRole('menu')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the location list in a narrow window', async ({ page }) => {
  await page.setViewportSize(PHONE_WINDOW);
  await openLocationList(page);

  expect(await axeFindings(page)).toEqual([]);
});
