import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { mergeAccount } from '../server/testing/merges.ts';
import { FAR_AWAY } from '../server/testing/values.ts';
import { axeFindings } from './support/axe.ts';
import { button, chooseAction, heading, openAs } from './support/office.ts';
import { test } from './support/test.ts';

async function chooseSurvivor(page: Page, name: string) {
  await chooseAction(page, 'Merge into another…');
  await page.getByRole('button', { name: /to keep/ }).click();
  await page.getByRole('option', { name }).click();
}

test('an account is merged after a preview', { tag: '@axe' }, async ({ page }) => {
  const { admin, account } = await companyWithOneAsset();
  await admin.edit(`/accounts/${account.id}`, { customerNumber: '17', annualRevenueCents: 100_00 });
  const pier = await admin.addAccount({ name: 'Pier', customerNumber: '9', annualRevenueCents: 0 });
  await admin.addLocation({ accountId: pier.id, name: 'Front counter' });
  await openAs(page, admin, `/accounts/${account.id}`);

  await chooseSurvivor(page, 'Pier');
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('Front counter becomes Front counter (Harbor Café)');
  await expect(dialog).toContainText('Customer number: 17');
  expect(await axeFindings(page)).toEqual([]);
  await button(page, 'Merge accounts').click();

  await expect(heading(page, 'Pier')).toBeVisible();
  await expect(page.getByText('Front counter (Harbor Café)')).toBeVisible();
});

test("a location's merge first says which lights will change", async ({ page }) => {
  const { admin, account, location, asset } = await companyWithOneAsset();
  await admin.scan(asset);
  await admin.addLocation({ accountId: account.id, name: 'Kitchen', ...FAR_AWAY });
  await openAs(page, admin, `/locations/${location.id}`);

  await chooseSurvivor(page, 'Kitchen');
  await expect(page.getByText('1 light will turn from green to red.')).toBeVisible();
  await button(page, 'Merge locations').click();

  await expect(heading(page, 'Kitchen')).toBeVisible();
});

test("deleting an unused location leads to its account's page", async ({ page }) => {
  const { admin, account } = await companyWithOneAsset();
  const patio = await admin.addLocation({ accountId: account.id, name: 'Patio' });
  await openAs(page, admin, `/locations/${patio.id}`);

  await chooseAction(page, 'Delete…');
  await button(page, 'Delete location').click();

  await expect(heading(page, 'Harbor Café')).toBeVisible();
  expect(await admin.list(`/locations?accountId=${account.id}`)).toHaveLength(1);
});

test('a look-alike of a location is added only after a warning', async ({ page }) => {
  const { admin, account } = await companyWithOneAsset();
  await openAs(page, admin, `/accounts/${account.id}`);
  await button(page, 'New location').click();
  await page.getByLabel('Location name').fill('Front-Counter');

  await button(page, 'Add location').click();
  await expect(page.getByText('There is already “Front counter”.')).toBeVisible();
  await button(page, 'Add location').click();

  await expect(heading(page, 'Front-Counter')).toBeVisible();
});

test('a link to a merged account opens the one that was kept', async ({ page }) => {
  const { admin, account } = await companyWithOneAsset();
  await mergeAccount(admin, account, await admin.addAccount({ name: 'Pier' }));

  await openAs(page, admin, `/accounts/${account.id}`);

  await expect(heading(page, 'Pier')).toBeVisible();
});
