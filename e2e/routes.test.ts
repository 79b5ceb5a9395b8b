import { expect } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { companyOnNorth, routeNamed, setDriver } from '../server/testing/delivery-routes.ts';
import { button, link, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

test('with no routes, the page leads to making the first', { tag: '@axe' }, async ({ page }) => {
  const { admin } = await companyWithOneAsset();
  await openAs(page, admin, '/routes');

  await link(page, 'Choose locations').click();
  await page.getByLabel(/^Select Harbor Café/).check();
  await button(page, 'Put on a route').click();
  await page.getByRole('dialog').getByLabel('Route').fill('North');
  await button(page, 'Put on this route').click();

  await expect(rows(page).filter({ hasText: 'Harbor Café' })).toContainText('North');
});

test("a route's driver is chosen from its row", { tag: '@axe' }, async ({ page }) => {
  const { admin, scanner } = await companyOnNorth();
  await openAs(page, admin, '/routes');

  await button(page, 'Edit North').click();
  await page.getByLabel('Driver').selectOption('Sam Scanner');
  await button(page, 'Save').click();

  await expect(rows(page)).toHaveText([/^NorthSam Scanner/]);
  expect(await routeNamed(admin, 'North')).toMatchObject({ driverId: scanner.member.id });
});

test('the share scanned in time opens those machines', async ({ page }) => {
  const { admin, scanner, asset, location } = await companyOnNorth();
  await admin.addAsset(location, { name: 'Grinder' });
  await scanner.scan(asset);
  await openAs(page, admin, '/routes');

  await link(page, '50% of 2').click();

  await expect(rows(page)).toHaveText([/BR-001/]);
});

test("a driver's name leads to a day's stops and its scans", { tag: '@axe' }, async ({ page }) => {
  const { admin, scanner, asset } = await companyOnNorth();
  await setDriver(admin, 'North', scanner);
  await scanner.scan(asset, { typed: true, scannedAt: '2026-03-02T15:00:00Z' });
  await openAs(page, admin, '/routes');

  await link(page, 'Sam Scanner').first().click();
  await link(page, 'Mon, Mar 2, 2026').click();
  await expect(rows(page)).toHaveText([/3:00.PM.*Harbor Café/]);
  await link(page, 'Typed by hand (1)').click();

  await expect(rows(page)).toHaveText([/BR-001.*Code typed/]);
});
