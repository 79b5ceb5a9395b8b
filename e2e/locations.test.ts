import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { FAR_AWAY, PIN } from '../server/testing/values.ts';
import { axeFindings } from './support/axe.ts';
import { companyWithEachLight } from './support/companies.ts';
import {
  button,
  chooseAction,
  fact,
  heading,
  link,
  openAs,
  PHONE_WINDOW,
  rows,
} from './support/office.ts';
import { test } from './support/test.ts';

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

test('0, 0 is refused as a pin', async ({ page }) => {
  await openLocation(page);

  await button(page, 'Edit').click();
  await page.getByLabel('Pin', { exact: true }).fill('0, 0');
  await button(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('0, 0 is not a pin.');
});

async function openLocationPinnedByScan(page: Page) {
  const company = await companyWithOneAsset({ location: { lat: null, lng: null } });
  await company.scanner.scan(company.asset);
  await openAs(page, company.admin, `/locations/${company.location.id}`);
  return company;
}

test('a location says which scan set its pin', { tag: '@axe' }, async ({ page }) => {
  await openLocationPinnedByScan(page);

  await expect(fact(page, 'Pin')).toContainText('From a scan of Brewer BR-001 by Sam Scanner');
});

test('the form asks before it moves a pin', async ({ page }) => {
  const { admin, location } = await openLocationPinnedByScan(page);

  await button(page, 'Edit').click();
  await page.getByLabel('Pin', { exact: true }).fill(`${FAR_AWAY.lat}, ${FAR_AWAY.lng}`);
  await button(page, 'Save').click();

  await expect(page.getByText('1 light will turn from green to red.')).toBeVisible();
  expect(await admin.get(`/locations/${location.id}`)).toMatchObject({ ...PIN });
});

test('Escape withdraws the question about a pin, and leaves the form open', async ({ page }) => {
  await openLocationPinnedByScan(page);
  await button(page, 'Edit').click();
  await button(page, 'Remove pin').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Remove the pin and save')).toBeEnabled();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toHaveText([/^Edit Front counter/]);
});

test('a pin is removed in the form, and the lights follow', async ({ page }) => {
  await openLocationPinnedByScan(page);

  await button(page, 'Edit').click();
  await button(page, 'Remove pin').click();
  await button(page, 'Save').click();
  await button(page, 'Remove the pin and save').click();

  await expect(fact(page, 'Pin')).toContainText('Removed by Ada Admin');
  await expect(rows(page)).toContainText(['Not confirmed here yet']);
});

test("an earlier move of the pin is undone from the location's page", async ({ page }) => {
  const { admin, location } = await openLocationPinnedByScan(page);
  await admin.edit(`/locations/${location.id}`, FAR_AWAY);
  await page.reload();

  await button(page, 'Undo the move…').click();
  await button(page, 'Put it back').click();

  await expect(fact(page, 'Pin')).toContainText('From a scan');
});

test('a form that was left open keeps the pin that a scan set meanwhile', async ({ page }) => {
  const { admin, asset, location } = await companyWithOneAsset({
    location: { lat: null, lng: null },
  });
  await openAs(page, admin, `/locations/${location.id}`);
  await button(page, 'Edit').click();
  await page.getByLabel('Location name').fill('Bar');
  await admin.scan(asset);

  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Save again.');
  await button(page, 'Save').click();

  await expect(heading(page, 'Bar')).toBeVisible();
  expect(await admin.get(`/locations/${location.id}`)).toMatchObject({ ...PIN });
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

test(
  'a location that holds an asset says why it cannot be deactivated',
  { tag: '@axe' },
  async ({ page }) => {
    await openLocation(page);

    await chooseAction(page, 'Deactivate');
    await button(page, 'Deactivate location').click();

    await expect(page.getByRole('alert')).toContainText('still holds assets');
  },
);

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
