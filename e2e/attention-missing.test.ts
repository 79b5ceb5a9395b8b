import { expect } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { daysAgo } from '../server/testing/values.ts';
import { axeFindings } from './support/axe.ts';
import { button, heading, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

test('a missing asset shows the note of its report', async ({ page }) => {
  const { admin, scanner, asset, location } = await companyWithOneAsset();
  await scanner.scan(asset, { kind: 'missing', locationId: location.id, note: 'Sent to repair' });

  await openAs(page, admin, '/attention');

  await expect(rows(page)).toContainText(['Sent to repair']);
});

test('a missing asset that is reassigned says that it stays red', async ({ page }) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await admin.addLocation({ name: 'Workshop' });
  await scanner.scan(asset, { scannedAt: daysAgo(70) });
  await openAs(page, admin, '/attention');

  await button(page, 'Reassign…').click();
  await page.getByLabel('New location').click();
  await page.getByRole('option', { name: 'Workshop' }).click();
  await button(page, 'Move').click();

  await expect(rows(page)).toContainText([/Workshop.*Stays red until it is scanned/]);
});

test('a missing asset is written off as lost', async ({ page }) => {
  const { admin, scanner, asset, location } = await companyWithOneAsset();
  await scanner.scan(asset, { kind: 'missing', locationId: location.id });
  await openAs(page, admin, '/attention');

  await button(page, 'Write off…').click();
  await button(page, 'Write off asset').click();

  await expect(heading(page, 'All clear')).toBeVisible();
  expect(await admin.read(asset)).toMatchObject({ deleteReason: 'lost' });
});

test('axe finds nothing on the missing assets', async ({ page }) => {
  const { admin, scanner, asset, location } = await companyWithOneAsset();
  await scanner.scan(asset, { scannedAt: daysAgo(3) });
  await scanner.scan(asset, { kind: 'missing', locationId: location.id });
  await openAs(page, admin, '/attention?group=missing');
  await expect(rows(page)).toContainText(['Reported not found']);

  expect(await axeFindings(page)).toEqual([]);
});
