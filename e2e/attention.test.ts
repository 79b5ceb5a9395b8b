import { expect } from '@playwright/test';
import { companyWithOneAsset, emptyCompany } from '../server/testing/companies.ts';
import { serviceOf } from '../server/testing/service.ts';
import { daysAgo, FAR_AWAY } from '../server/testing/values.ts';
import { brewerSeenAt, openWrongPlace } from './support/attention-page.ts';
import { axeFindings } from './support/axe.ts';
import { button, heading, link, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

test('the inbox opens on its most urgent group, with its count and value', async ({ page }) => {
  const { admin, location } = await brewerSeenAt('Pine Diner');
  await admin.addAsset(location);

  await openAs(page, admin, '/attention');

  await expect(page.getByRole('link', { name: 'Wrong place 1 $1,250' })).toHaveAttribute(
    'aria-current',
    'true',
  );
});

test("a location's assets to scan leave out those that are only overdue", async ({ page }) => {
  const { admin, asset, location } = await companyWithOneAsset();
  await admin.scan(asset, { scannedAt: daysAgo(45) });
  await admin.addAsset(location, { code: 'GR-002' });
  await openAs(page, admin, '/attention?group=never-scanned');

  await link(page, 'Show assets to scan').click();

  await expect(rows(page)).toHaveText([/GR-002/]);
});

for (const [address, allClear] of [
  ['/attention', 'Nothing needs attention'],
  ['/attention?group=missing', 'All clear'],
] as const) {
  test(`"${allClear}" is not said after a failed refresh`, async ({ page, context }) => {
    const { admin } = await emptyCompany();
    await openAs(page, admin, address);
    await expect(heading(page, allClear)).toBeVisible();
    await context.setOffline(true);

    await button(page, 'Refresh').click();

    await expect(page.getByRole('alert')).toContainText('did not load');
    await expect(heading(page, allClear)).toBeHidden();
  });
}

test('one click logs a repair', async ({ page }) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset, { working: false, note: 'Leaks' });
  await openAs(page, admin, '/attention');

  await rows(page)
    .filter({ hasText: 'Leaks' })
    .getByRole('button', { name: 'Mark repaired' })
    .click();

  await expect(heading(page, 'All clear')).toBeVisible();
  expect(await serviceOf(admin, asset)).toMatchObject([{ kind: 'repair', workingAgain: true }]);
});

test('the focus stays in the content when a fixed row leaves', async ({ page }) => {
  await openWrongPlace(page);

  await page.getByRole('button', { name: 'Reassign to Pine Diner' }).press('Enter');

  await expect(page.getByRole('main')).toBeFocused();
});

test('axe finds nothing on an empty inbox', async ({ page }) => {
  const { admin } = await emptyCompany();
  await openAs(page, admin, '/attention');
  await expect(heading(page, 'Nothing needs attention')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the unconfirmed assets', async ({ page }) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset, { scannedAt: daysAgo(3) });
  await scanner.scan(asset, { at: FAR_AWAY, accuracyM: 500 });
  await openAs(page, admin, '/attention?group=unconfirmed');
  await expect(rows(page)).toContainText(['Low accuracy']);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the non-working assets', async ({ page }) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset, { working: false, note: 'Leaks' });
  await openAs(page, admin, '/attention?group=non-working');
  await expect(rows(page)).toContainText(['Leaks']);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the progress of a roll-out', async ({ page }) => {
  const { admin } = await companyWithOneAsset();
  await openAs(page, admin, '/attention');
  await expect(rows(page)).toContainText(['0 of 1']);

  expect(await axeFindings(page)).toEqual([]);
});

test('coming back opens the group that is the most urgent now', async ({ page }) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await openAs(page, admin, '/attention');
  await expect(heading(page, 'Never scanned')).toBeVisible();
  await link(page, 'Users').click();
  await scanner.scan(asset, { at: FAR_AWAY });

  await page.getByRole('link', { name: /^Attention/ }).click();

  await expect(heading(page, 'Wrong place')).toBeVisible();
});
