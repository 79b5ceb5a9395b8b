import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { openAssetAs, panel } from './support/asset-page.ts';
import { axeFindings } from './support/axe.ts';
import { button, fact, link, PHONE_WINDOW, rows } from './support/office.ts';
import { test } from './support/test.ts';

/** 50.00 a month, until only the salvage value is left. */
const WORN_OUT = {
  purchaseDate: '2020-10-15',
  costCents: 130_000,
  salvageCents: 10_000,
  usefulLifeYears: 2,
};

async function openSchedule(page: Page) {
  const { admin, asset } = await companyWithOneAsset({ asset: WORN_OUT });
  await openAssetAs(page, admin, asset);
  await link(page, 'Depreciation').click();
  await expect(page.getByRole('table', { name: 'Depreciation schedule' })).toBeVisible();
}

async function openAssetWithOnlyADate(page: Page) {
  const { admin, asset } = await companyWithOneAsset({ asset: { purchaseDate: '2020-10-15' } });
  await openAssetAs(page, admin, asset);
}

test(
  'the schedule has every year from the purchase to the end of the life',
  { tag: '@axe' },
  async ({ page }) => {
    await openSchedule(page);

    await expect(rows(page).getByRole('cell')).toHaveText(
      [
        ['2020', '$0.00', '$1,300.00', '$150.00', '$0.00', '$1,150.00', '$150.00'],
        ['2021', '$1,150.00', '$0.00', '$600.00', '$0.00', '$550.00', '$750.00'],
        ['2022', '$550.00', '$0.00', '$450.00', '$0.00', '$100.00', '$1,200.00'],
      ].flat(),
    );
  },
);

test('a member who may not see cost gets no book value or schedule', async ({ page }) => {
  const { scanner, asset } = await companyWithOneAsset({ asset: WORN_OUT });

  await openAssetAs(page, scanner, asset);

  await expect(panel(page, 'Details')).not.toContainText('Book value');
  await expect(link(page, 'Depreciation')).toBeHidden();
});

test('an unknown book value names the figures that it needs', async ({ page }) => {
  await openAssetWithOnlyADate(page);

  await expect(fact(page, 'Book value today')).toContainText('Needs a cost and a useful life.');
});

test('adding the figures gives the asset its book value', async ({ page }) => {
  await openAssetWithOnlyADate(page);

  await button(page, 'Add figures').click();
  await page.getByLabel('Cost (USD)').fill('1300');
  await page.getByLabel('Useful life').fill('2');
  await page.getByLabel('Salvage value').fill('100');
  await button(page, 'Save').click();

  await expect(fact(page, 'Book value today')).toHaveText('$100.00');
});

test('unticking use tax that has a recorded payment says where to undo it', async ({ page }) => {
  const { admin, asset } = await companyWithOneAsset({
    asset: WORN_OUT,
    location: { useTaxRate: 10 },
  });
  await admin.call('POST', '/tax/payments', { year: 2020, assetIds: [asset.id] });
  await openAssetAs(page, admin, asset);

  await button(page, 'Edit').click();
  await page.getByLabel('Use tax paid').uncheck();
  await button(page, 'Save').click();

  await expect(
    page.getByText('A payment is recorded. Undo it in the tax report for 2020.'),
  ).toBeInViewport();
});

test('axe finds nothing on a narrow page of an asset that lacks figures', async ({ page }) => {
  await openAssetWithOnlyADate(page);
  await page.setViewportSize(PHONE_WINDOW);

  expect(await axeFindings(page)).toEqual([]);
});
