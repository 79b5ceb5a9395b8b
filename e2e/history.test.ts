import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { FAR_AWAY, metersNorthOf } from '../server/testing/values.ts';
import { button, heading, link, MARKUP_NAME, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

/** Harbor Café's brewer was scanned on 1 February 2025, and went to the depot on 10 March. */
async function openAccountTab(page: Page, tab: string) {
  const { admin, scanner, account, location, asset } = await companyWithOneAsset();
  const depot = await admin.addLocation({ name: 'Depot', ...metersNorthOf(location, 1000) });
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

/** The café's brewer was last scanned at the depot. */
async function companyWithStray() {
  const { admin, asset } = await companyWithOneAsset();
  const depot = await admin.addLocation({ name: 'Depot', ...FAR_AWAY });
  await admin.scan(asset, { at: depot });
  return { admin, asset, depot };
}

async function openChangeLog(page: Page) {
  const { admin, asset } = await companyWithOneAsset({ asset: { costCents: 120_000 } });
  await admin.edit(`/assets/${asset.id}`, { name: MARKUP_NAME, costCents: 135_000 });
  await openAs(page, admin, '/changes');
  await expect(rows(page).first()).toContainText('Changed asset');
}

test("an account's history says what stood there until when", { tag: '@axe' }, async ({ page }) => {
  await openAccountTab(page, 'history');

  await expect(page.getByRole('cell')).toContainText([
    'BR-001',
    'Front counter',
    'Assumed',
    /Mar 10, 2025.*Moved to Storage · Depot/,
  ]);
});

test('a scan is told in full, and its note stays text', { tag: '@axe' }, async ({ page }) => {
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

test("a location's scans show a stray as one, and say where it belongs", async ({ page }) => {
  const { admin, depot } = await companyWithStray();

  await openAs(page, admin, `/locations/${depot.id}?tab=scans`);

  await expect(rows(page)).toContainText([/Stray.*Assigned to Harbor Café · Front counter/]);
});

test("a stray's page names where it was last seen, and links to a map", async ({ page }) => {
  const { admin, asset } = await companyWithStray();

  await openAs(page, admin, `/equipment/${asset.id}`);

  await expect(page.getByText('At Storage · Depot', { exact: true })).toBeVisible();
  await expect(link(page, 'Open in Google Maps').first()).toHaveAttribute(
    'href',
    /query=47\.61519/,
  );
});

test('a not-found report shows its note', async ({ page }) => {
  const { admin, asset, location } = await companyWithOneAsset();
  await admin.scan(asset, { kind: 'missing', locationId: location.id, note: 'Owner took it' });

  await openAs(page, admin, `/locations/${location.id}?tab=scans`);

  await expect(rows(page)).toContainText(['Owner took it']);
});

test('the history of a year before an asset was added shows its stay only on request', async ({
  page,
}) => {
  const { admin, account } = await companyWithOneAsset();
  await openAs(page, admin, `/accounts/${account.id}?tab=history&from=2015-01-01&to=2015-12-31`);
  await expect(heading(page, 'Nothing on these dates')).toBeVisible();

  await link(page, 'Show assumed stays').click();

  await expect(rows(page)).toContainText([/BR-001.*Assumed/]);
});

test('a date typed key by key narrows the history', async ({ page }) => {
  await openAccountTab(page, 'history');

  await page.getByLabel('From').pressSequentially('03112025');

  await expect(heading(page, 'Nothing on these dates')).toBeVisible();
  await expect(page).toHaveURL(/\?tab=history&from=2025-03-11$/);
});

test('the dates carry over from the stays to the scans', async ({ page }) => {
  await openAccountTab(page, 'history&from=2025-03-01&assumed=true');

  await link(page, 'Scans').click();

  await expect(heading(page, 'Nothing on these dates')).toBeVisible();
});

test(
  'the change log says who changed what from what to what, as text',
  { tag: '@axe' },
  async ({ page }) => {
    await openChangeLog(page);

    const change = rows(page).first();
    await expect(change).toContainText('Ada Admin');
    await expect(change).toContainText(`${MARKUP_NAME} (BR-001)`);
    await expect(change).toContainText(/Cost: \$1,200\.00 .* \$1,350\.00/);
  },
);

test('the change log is narrowed to accounts', async ({ page }) => {
  await openChangeLog(page);

  await button(page, 'Kind').click();
  await page.getByRole('menuitem', { name: 'Accounts' }).click();

  await expect(rows(page)).toHaveText([/Harbor Café.*Added account/]);
});
