import { expect, type Page } from '@playwright/test';
import type { AssetDeletion } from '@tracking/domain/schemas/asset';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { openAssetAs, panel } from './support/asset-page.ts';
import { axeFindings } from './support/axe.ts';
import { button, fact } from './support/office.ts';
import { test } from './support/test.ts';

const FIGURES = { purchaseDate: '2025-01-10', costCents: 120_000, usefulLifeYears: 2 };

/** The asset went after 6 of its 24 months, when it was worth 900.00. */
async function companyWithDisposal(deletion: AssetDeletion) {
  const company = await companyWithOneAsset({ asset: FIGURES });
  const { admin, asset } = company;
  await admin.call('DELETE', `/assets/${asset.id}`, { disposedOn: '2025-06-30', ...deletion });
  return company;
}

async function openDisposal(page: Page, deletion: AssetDeletion) {
  const company = await companyWithDisposal(deletion);
  await openAssetAs(page, await company.admin.addEditor(), company.asset);
  return company;
}

async function startCorrectingSale(page: Page) {
  const company = await openDisposal(page, { deleteReason: 'sold' });
  await button(page, 'Correct disposal').click();
  await expect(page.getByLabel('Proceeds')).toBeVisible();
  return company;
}

test('a sale for more than the book value shows its gain', async ({ page }) => {
  const { admin, asset } = await companyWithOneAsset({ asset: FIGURES });
  await openAssetAs(page, admin, asset);

  await button(page, 'Delete').click();
  await page.getByLabel('Why is it being deleted?').selectOption('Sold');
  await page.getByLabel('Disposal date').fill('2025-06-30');
  await page.getByLabel('Proceeds').fill('1,000.50');
  await button(page, 'Delete asset').click();

  await expect(fact(page, 'Proceeds')).toHaveText('$1,000.50');
  await expect(fact(page, 'Value at disposal')).toHaveText('$900.00');
  await expect(fact(page, 'Gain')).toHaveText('$100.50');
});

test('a sale with no proceeds given has an unknown result', async ({ page }) => {
  await openDisposal(page, { deleteReason: 'sold' });

  await expect(fact(page, 'Proceeds')).toHaveText('Unknown');
  await expect(fact(page, 'Gain or loss')).toHaveText('Unknown');
});

test('a scrapping with no proceeds loses the book value', async ({ page }) => {
  await openDisposal(page, { deleteReason: 'scrapped' });

  await expect(fact(page, 'Loss')).toHaveText('$900.00');
});

test('an editor corrects the reason, date and proceeds', async ({ page }) => {
  await startCorrectingSale(page);

  await page.getByLabel('Why was it deleted?').selectOption('Scrapped');
  await page.getByLabel('Disposal date').fill('2025-12-01');
  await page.getByLabel('Proceeds').fill('40');
  await button(page, 'Save').click();

  await expect(fact(page, 'Deleted')).toHaveText('Scrapped on Dec 1, 2025');
  await expect(fact(page, 'Loss')).toHaveText('$560.00');
});

test("a correction keeps someone else's that was made meanwhile", async ({ page }) => {
  const { admin, asset } = await startCorrectingSale(page);
  const { version } = await admin.read(asset);
  await admin.call('PUT', `/assets/${asset.id}/disposal`, { version, disposedOn: '2025-12-01' });

  await page.getByLabel('Proceeds').fill('40');
  await button(page, 'Save').click();

  await expect(page.getByLabel('Disposal date')).toHaveValue('2025-12-01');
  await expect(page.getByLabel('Proceeds')).toHaveValue('40');
});

test('a member who may only scan sees no figure of a disposal, and cannot correct it', async ({
  page,
}) => {
  const { scanner, asset } = await companyWithDisposal({
    deleteReason: 'sold',
    proceedsCents: 100,
  });

  await openAssetAs(page, scanner, asset);

  await expect(panel(page, 'Status')).not.toContainText(/Proceeds|\$/);
  await expect(button(page, 'Correct disposal')).toBeHidden();
});

test("axe finds nothing on a sold asset's page", async ({ page }) => {
  await openDisposal(page, { deleteReason: 'sold' });

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on a refused correction of a disposal', async ({ page }) => {
  await startCorrectingSale(page);
  await page.getByLabel('Disposal date').fill('2024-12-31');
  await page.getByLabel('Proceeds').press('Enter');
  await expect(page.getByText('The date cannot be before the purchase date.')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});
