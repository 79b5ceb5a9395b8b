import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { metersNorthOf } from '../server/testing/values.ts';
import { axeFindings } from './support/axe.ts';
import { button, heading, link, MARKUP_NAME, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

/** Harbor Café's brewer was scanned on 1 February 2025, and went to the depot on 10 March. */
async function openAccountTab(page: Page, tab: string) {
  const { admin, scanner, account, location, asset } = await companyWithOneAsset();
  const depot = await admin.addLocation({ name: 'Depot' });
  await scanner.scan(asset, {
    scannedAt: '2025-02-01T12:00:00Z',
    at: metersNorthOf(location, 1000),
    accuracyM: 500,
    typed: true,
    note: MARKUP_NAME,
    locationId: depot.id,
  });
  await admin.scan(asset, {
    kind: 'move',
    locationId: depot.id,
    scannedAt: '2025-03-10T12:00:00Z',
  });
  await openAs(page, admin, `/accounts/${account.id}?tab=${tab}`);
  await expect(rows(page)).toHaveCount(1);
}

async function openChangeLog(page: Page) {
  const { admin, asset } = await companyWithOneAsset({ asset: { costCents: 120_000 } });
  await admin.edit(`/assets/${asset.id}`, { name: MARKUP_NAME, costCents: 135_000 });
  await openAs(page, admin, '/changes');
  await expect(rows(page).first()).toContainText('Changed asset');
}

test("an account's history says what stood there until when", async ({ page }) => {
  await openAccountTab(page, 'history');

  await expect(page.getByRole('cell')).toContainText([
    'BR-001',
    'Front counter',
    'Assumed',
    /Mar 10, 2025.*Moved to Storage · Depot/,
  ]);
});

test('a scan is told in full, and its note stays text', async ({ page }) => {
  await openAccountTab(page, 'scans');

  const facts = [
    'Sam Scanner',
    '1.0 km away',
    'Low accuracy',
    'Code typed',
    'On a visit to Storage · Depot',
    MARKUP_NAME,
  ];
  for (const fact of facts) await expect(rows(page)).toContainText(fact);
});

test('a date typed key by key narrows the history', async ({ page }) => {
  await openAccountTab(page, 'history');

  await page.getByLabel('From').pressSequentially('03112025');

  await expect(heading(page, 'Nothing on these dates')).toBeVisible();
  await expect(page).toHaveURL(/\?tab=history&from=2025-03-11$/);
});

test('the dates carry over from the stays to the scans', async ({ page }) => {
  await openAccountTab(page, 'history&from=2025-03-01');

  await link(page, 'Scans').click();

  await expect(heading(page, 'Nothing on these dates')).toBeVisible();
});

test('the change log says who changed what from what to what, as text', async ({ page }) => {
  await openChangeLog(page);

  const change = rows(page).first();
  await expect(change).toContainText('Ada Admin');
  await expect(change).toContainText(`${MARKUP_NAME} (BR-001)`);
  await expect(change).toContainText(/Cost: \$1,200\.00 .* \$1,350\.00/);
});

test('the change log is narrowed to accounts', async ({ page }) => {
  await openChangeLog(page);

  await button(page, 'Kind').click();
  await page.getByRole('menuitem', { name: 'Accounts' }).click();

  await expect(rows(page)).toHaveText([/Harbor Café.*Added account/]);
});

test("axe finds nothing on an account's history", async ({ page }) => {
  await openAccountTab(page, 'history');

  expect(await axeFindings(page)).toEqual([]);
});

test("axe finds nothing on an account's scans", async ({ page }) => {
  await openAccountTab(page, 'scans');

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the change log', async ({ page }) => {
  await openChangeLog(page);

  expect(await axeFindings(page)).toEqual([]);
});
