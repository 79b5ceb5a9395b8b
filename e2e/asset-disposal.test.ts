import { expect, type Page } from '@playwright/test';
import type { AssetDeletion } from '@tracking/domain/schemas/asset';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { openAssetAs, panel } from './support/asset-page.ts';
import { axeFindings } from './support/axe.ts';
import { button, chooseAction, fact, openAs } from './support/office.ts';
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
  await chooseAction(page, 'Correct disposal');
  await expect(page.getByLabel('Proceeds')).toBeVisible();
  return company;
}

test('a sale for more than the book value shows its gain', async ({ page }) => {
  const { admin, asset } = await companyWithOneAsset({ asset: FIGURES });
  await openAssetAs(page, admin, asset);

  await chooseAction(page, 'Delete');
  await page.getByLabel('Why is it being deleted?').selectOption('Sold');
  await page.getByLabel('Disposal date').fill('2025-06-30');
  await page.getByLabel('Proceeds').fill('1,000.50');
  await button(page, 'Delete asset').click();

  await expect(fact(page, 'Proceeds')).toHaveText('$1,000.50');
  await expect(fact(page, 'Value at disposal')).toHaveText('$900.00');
  await expect(fact(page, 'Gain')).toHaveText('$100.50');
});

test('a sale with no proceeds given has an unknown result', { tag: '@axe' }, async ({ page }) => {
  await openDisposal(page, { deleteReason: 'sold' });

  await expect(fact(page, 'Proceeds')).toHaveText('Unknown');
  await expect(fact(page, 'Gain or loss')).toHaveText('Unknown');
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

test("a write-off's note is shown, and can be corrected", async ({ page }) => {
  await openDisposal(page, { deleteReason: 'stolen', deleteNote: 'Police report 114' });

  await chooseAction(page, 'Correct disposal');
  await page.getByRole('textbox', { name: 'Note' }).fill('Police report 141');
  await button(page, 'Save').click();

  await expect(fact(page, 'Note')).toHaveText('Police report 141');
});

/** A colleague writes the asset off as lost while the sale is being typed. */
async function sellTooLate(page: Page) {
  const { admin, asset } = await companyWithOneAsset();
  await openAssetAs(page, await admin.addEditor(), asset);
  await chooseAction(page, 'Delete');
  await page.getByLabel('Why is it being deleted?').selectOption('Sold');
  await page.getByLabel('Proceeds').fill('850');
  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'lost' });
  await button(page, 'Delete asset').click();
}

test('the second to delete an asset is told what the first recorded', async ({ page }) => {
  await sellTooLate(page);

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('written off as lost');
  await expect(page.getByLabel('Proceeds')).toHaveValue('850');
});

test('the second to delete an asset can replace what the first recorded', async ({ page }) => {
  await sellTooLate(page);

  await button(page, 'Replace with mine').click();

  await expect(fact(page, 'Proceeds')).toHaveText('$850.00');
});

async function startAddingWithLostCode(page: Page) {
  const { admin, asset } = await companyWithDisposal({ deleteReason: 'lost' });
  await openAs(page, admin, '/equipment');
  await button(page, 'New asset').first().click();
  await page.getByRole('dialog').getByLabel('Code').fill(asset.code);
}

test("the form for a new asset says that its code is a written-off asset's", async ({ page }) => {
  await startAddingWithLostCode(page);

  await expect(page.getByRole('note')).toContainText(
    'This code was on Brewer. It was written off as lost on Jun 30, 2025.',
  );
});

test('the written-off asset can be restored from that form', async ({ page }) => {
  await startAddingWithLostCode(page);

  await button(page, 'Restore it…').click();
  await button(page, 'Restore asset').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('link', { name: 'Brewer' })).toBeVisible();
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
  await expect(page.getByRole('button', { name: /^More actions/ })).toBeHidden();
});

test('axe finds nothing on a refused correction of a disposal', async ({ page }) => {
  await startCorrectingSale(page);
  await page.getByLabel('Disposal date').fill('2024-12-31');
  await page.getByLabel('Proceeds').press('Enter');
  await expect(page.getByText('The date cannot be before the purchase date.')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});
