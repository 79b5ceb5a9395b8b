import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { daysAgo, metersNorthOf } from '../server/testing/values.ts';
import { chooseLocation, openAssetAs, panel } from './support/asset-page.ts';
import { axeFindings } from './support/axe.ts';
import { button, chooseAction, link, MARKUP_NAME, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

async function openMisplacedAsset(page: Page) {
  const { admin, scanner, asset, location } = await companyWithOneAsset();
  const sighting = { at: metersNorthOf(location, 1000), scannedAt: daysAgo(3) };
  await scanner.scan(asset, { ...sighting, working: false });
  await openAssetAs(page, admin, asset);
  await expect(rows(page)).toHaveCount(2);
}

async function startRestoringToClosedLocation(page: Page) {
  const { admin, asset, location } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`);
  await admin.edit(`/locations/${location.id}`, { active: false });
  await admin.addLocation({ name: 'Workshop' });
  await openAs(page, admin);
  await link(page, 'Show deleted assets').click();
  await link(page, 'Brewer').click();
  await button(page, 'Restore').click();
  await expect(button(page, 'New location')).toBeVisible();
}

test(
  "an asset's page says when it was last seen, by whom and how far off",
  { tag: '@axe' },
  async ({ page }) => {
    await openMisplacedAsset(page);

    await expect(panel(page, 'Status').getByRole('definition')).toHaveText([
      /^Red: Seen 1.0 km away/,
      'Harbor Café · Front counter',
      /^3 days ago.* by Sam Scanner.*1.0 km from where it is assigned/,
      /^Non-working/,
    ]);
  },
);

test('a member who may only scan gets no cost, change log or way to edit', async ({ page }) => {
  const { scanner, asset } = await companyWithOneAsset({ asset: { costCents: 124_950 } });

  await openAssetAs(page, scanner, asset);

  await expect(page.getByRole('main')).not.toContainText(/Cost|Changes|Edit|Move|Delete/);
});

test(
  'a name that looks like markup stays text on its page and in a dialog',
  { tag: '@axe' },
  async ({ page }) => {
    const { admin, asset } = await companyWithOneAsset({ asset: { name: MARKUP_NAME } });
    await openAssetAs(page, admin, asset);

    await chooseAction(page, 'Delete');

    await expect(page.getByRole('heading', { name: MARKUP_NAME })).toHaveCount(2);
  },
);

test('an asset whose location was deactivated is restored to another', async ({ page }) => {
  await startRestoringToClosedLocation(page);

  await chooseLocation(page, 'New location', 'Workshop');
  await button(page, 'Restore asset').click();

  await expect(panel(page, 'Status')).toContainText(/Never scanned.*Storage · Workshop/);
});

test('axe finds nothing on the question before an asset is restored', async ({ page }) => {
  await startRestoringToClosedLocation(page);

  expect(await axeFindings(page)).toEqual([]);
});

test('Refresh shows a scan that was made while the page was open', async ({ page }) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await openAssetAs(page, admin, asset);
  await expect(rows(page)).toHaveCount(1);
  await scanner.scan(asset);

  await button(page, 'Refresh').click();

  await expect(rows(page).first()).toContainText('Sam Scanner');
});
