import { expect } from '@playwright/test';
import { companyWithOneAsset, emptyCompany } from '../server/testing/companies.ts';
import { metersNorthOf, scanOf } from '../server/testing/values.ts';
import { button, heading, link, MARKUP_NAME, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

test('three quick scans, one of them 1 km off, show as two green and one red', async ({ page }) => {
  const { admin, scanner, location, asset } = await companyWithOneAsset();
  const second = await admin.addAsset(location, { code: 'BR-002' });
  const third = await admin.addAsset(location, { code: 'BR-003' });
  await openAs(page, admin);
  await expect(link(page, 'Yellow 3')).toBeVisible();
  await expect(rows(page)).toHaveCount(3);

  await scanner.send([
    scanOf(asset, { kind: 'quick' }),
    scanOf(second, { kind: 'quick' }),
    scanOf(third, { kind: 'quick', at: metersNorthOf(location, 1000) }),
  ]);
  await button(page, 'Refresh').click();

  await expect(rows(page)).toHaveText([
    /Green: In place/,
    /Green: In place/,
    /Red: Seen 1.0 km away/,
  ]);
  await expect(link(page, 'Green 2')).toBeVisible();
  await expect(link(page, 'Red 1')).toBeVisible();
});

test('a row says what the asset is, where it is assigned and what it cost', async ({ page }) => {
  const { admin } = await companyWithOneAsset({
    asset: { category: 'Brewers', costCents: 124_950 },
  });

  await openAs(page, admin);

  await expect(page.getByRole('cell')).toHaveText([
    '',
    'Yellow: Never scanned',
    'BR-001',
    'Brewer',
    'Brewers',
    'Harbor Café · Front counter',
    'Never',
    '$1,249.50',
  ]);
});

test('an unknown cost is told apart from a cost of 0', async ({ page }) => {
  const { admin, location } = await companyWithOneAsset();
  await admin.addAsset(location, { code: 'BR-002', costCents: 0 });

  await openAs(page, admin);

  await expect(rows(page)).toHaveText([/Unknown$/, /\$0\.00$/]);
});

test('a member who may only scan gets no cost column', async ({ page }) => {
  const { scanner } = await companyWithOneAsset({ asset: { costCents: 124_950 } });

  await openAs(page, scanner);

  await expect(rows(page)).toHaveCount(1);
  await expect(page.getByRole('table')).not.toContainText(/Cost|1,249/);
});

test('a permission granted since sign-in shows after a reload', async ({ page }) => {
  const { admin, scanner } = await companyWithOneAsset({ asset: { costCents: 124_950 } });
  await openAs(page, scanner);
  await admin.call('PUT', `/members/${scanner.member.id}`, { ...scanner.member, canEdit: true });

  await page.reload();

  await expect(rows(page)).toContainText(['$1,249.50']);
});

test('a non-working asset is marked', async ({ page }) => {
  const { admin } = await companyWithOneAsset({ asset: { working: false } });

  await openAs(page, admin);

  await expect(rows(page)).toHaveText([/Non-working/]);
});

test('pointing at when an asset was last seen gives the exact time', async ({ page }) => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.scan(asset, { scannedAt: '2026-03-01T12:00:00Z' });
  await openAs(page, admin);

  await expect(page.getByText(/days ago/)).toHaveAttribute('title', /Mar 1, 2026.*12:00\sPM/);
});

test('a name that looks like markup stays text', async ({ page }) => {
  const { admin } = await companyWithOneAsset({
    asset: { name: MARKUP_NAME },
    location: { name: MARKUP_NAME },
  });

  await openAs(page, admin);

  await expect(page.getByRole('cell', { name: MARKUP_NAME })).toHaveCount(2);
});

test('an empty company is told how to make its first scan', { tag: '@axe' }, async ({ page }) => {
  const { admin } = await emptyCompany();

  await openAs(page, admin);

  await expect(heading(page, 'No assets yet')).toBeVisible();
  await expect(page.getByText('Install the app on your phone.')).toBeVisible();
});

test('a list that did not load comes back on Retry', async ({ page }) => {
  const { admin } = await companyWithOneAsset();
  await page.route(/\/api\/assets/, (route) => route.abort());
  await openAs(page, admin);
  await expect(page.getByRole('alert')).toContainText("Can't reach the server.");
  await page.unrouteAll();

  await button(page, 'Retry').click();

  await expect(rows(page)).toHaveText([/BR-001/]);
  await expect(link(page, 'All 1')).toBeVisible();
});

test('a failed refresh keeps the rows and says that they may be out of date', async ({
  page,
  context,
}) => {
  const { admin } = await companyWithOneAsset();
  await openAs(page, admin);
  await expect(rows(page)).toHaveCount(1);
  await context.setOffline(true);

  await button(page, 'Refresh').click();

  await expect(page.getByRole('alert')).toContainText('This page may be out of date');
  await expect(rows(page)).toHaveCount(1);
});

test('deleted assets are listed with their reason, and offer no sort by light', async ({
  page,
}) => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'sold' });

  await openAs(page, admin, '/equipment?deleted=true');

  await expect(rows(page)).toContainText(['Sold']);
  await expect(page.getByRole('columnheader', { name: 'Light' })).toBeHidden();
});
