import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { axeFindings } from './support/axe.ts';
import { button, heading, link, MARKUP_NAME, memberMenu, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

async function openSettings(page: Page) {
  const { admin } = await companyWithOneAsset();
  await openAs(page, admin, '/settings');
  await expect(page.getByLabel('Radius')).toHaveValue('300');
  return admin;
}

test('a saved setting shows in the log, as text', async ({ page }) => {
  await openSettings(page);

  await page.getByLabel('Company name').fill(MARKUP_NAME);
  await button(page, 'Save settings').click();
  await expect(page.getByText('Settings saved')).toBeVisible();
  await link(page, 'Changes').click();

  await expect(rows(page).first()).toContainText(MARKUP_NAME);
});

test('a saved install link shows under Set up the phone', async ({ page }) => {
  await openSettings(page);
  await page.getByLabel('iPhone install link').fill('https://apps.example.com/assets');
  await button(page, 'Save settings').click();
  await expect(page.getByText('Settings saved')).toBeVisible();

  await memberMenu(page).click();
  await page.getByRole('menuitem', { name: 'Set up the phone' }).click();

  await expect(link(page, 'Get it for iPhone')).toBeVisible();
});

test('a setting can be saved and then put back', async ({ page }) => {
  const admin = await openSettings(page);
  await page.getByLabel('Radius').fill('150');
  await button(page, 'Save settings').click();
  await expect(page.getByText('Settings saved')).toBeVisible();

  await page.getByLabel('Radius').fill('300');
  await button(page, 'Save settings').click();

  await expect.poll(() => admin.get('/settings')).toMatchObject({ radiusMeters: 300 });
});

test('with miles, the radius is typed in feet and stored in metres', async ({ page }) => {
  const admin = await openSettings(page);
  await page.getByLabel('Distances').selectOption('Miles and feet');
  await expect(page.getByLabel('Radius')).toHaveValue('985');

  await page.getByLabel('Radius').fill('1000');
  await button(page, 'Save settings').click();

  await expect(page.getByText('Settings saved')).toBeVisible();
  await expect(page.getByLabel('Radius')).toHaveValue('1000');
  expect(await admin.get('/settings')).toMatchObject({ distanceUnit: 'mi', radiusMeters: 305 });
});

test('leaving with unsaved settings asks first, and staying keeps them', async ({ page }) => {
  await openSettings(page);
  await page.getByLabel('Radius').fill('150');

  await link(page, 'Users').click();
  await button(page, 'Keep editing').click();

  await expect(page.getByLabel('Radius')).toHaveValue('150');
});

test('discarding unsaved settings goes on to the page that was asked for', async ({ page }) => {
  await openSettings(page);
  await page.getByLabel('Radius').fill('150');

  await link(page, 'Users').click();
  await button(page, 'Discard').click();

  await expect(heading(page, 'Users')).toBeVisible();
});

test('a value out of range is refused at its field', async ({ page }) => {
  await openSettings(page);

  await page.getByLabel('Scan interval').fill('0');
  await button(page, 'Save settings').click();

  await expect(page.getByLabel('Scan interval')).toHaveAccessibleDescription(/from 1 to 3650/);
});

test("someone else's save joins the form, which keeps what was typed", async ({ page }) => {
  const admin = await openSettings(page);
  await page.getByLabel('Radius').fill('150');
  await admin.edit('/settings', { timeZone: 'America/Chicago' });

  await button(page, 'Save settings').click();

  await expect(page.getByRole('alert')).toContainText('Someone else changed this');
  await expect(page.getByLabel('Radius')).toHaveValue('150');
  await expect(page.getByLabel('Time zone')).toHaveValue('America/Chicago');
});

test('a setting that both changed is named, and gets the focus', async ({ page }) => {
  const admin = await openSettings(page);
  await page.getByLabel('Radius').fill('150');
  await admin.edit('/settings', { radiusMeters: 500 });

  await button(page, 'Save settings').click();

  await expect(page.getByText('Someone else changed the radius to “500”.')).toBeVisible();
  await expect(page.getByLabel('Radius')).toBeFocused();
});

test('a look at another tab keeps what was typed', async ({ page }) => {
  await openSettings(page);
  await page.getByLabel('Radius').fill('150');

  await link(page, 'Changes').click();
  await expect(page.getByLabel('Radius')).toBeHidden();
  await link(page, 'General').click();

  await expect(page.getByLabel('Radius')).toHaveValue('150');
});

test(
  'the currency is fixed once there are assets, and says so',
  { tag: '@axe' },
  async ({ page }) => {
    await openSettings(page);

    await expect(page.getByLabel('Currency')).toBeDisabled();
    await expect(page.getByLabel('Currency')).toHaveAccessibleDescription(
      /now that you have assets/,
    );
  },
);

test('axe finds nothing on the changes to the settings', async ({ page }) => {
  await openSettings(page);
  await link(page, 'Changes').click();
  await expect(rows(page)).toContainText(['Created company']);

  expect(await axeFindings(page)).toEqual([]);
});
