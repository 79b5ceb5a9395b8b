import fs from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { attach, PDF, photo } from '../server/testing/attachments.ts';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { openAssetAs } from './support/asset-page.ts';
import { axeFindings } from './support/axe.ts';
import { button, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

function filesPanel(page: Page): Locator {
  return page.getByRole('region', { name: 'Photos and documents' });
}

async function expectToShow(image: Locator): Promise<void> {
  await expect(image).toHaveJSProperty('naturalWidth', 40);
}

test(
  'a photo is added beside a refused file, and can be viewed',
  { tag: '@axe' },
  async ({ page }) => {
    const { admin, asset } = await companyWithOneAsset();
    await openAssetAs(page, admin, asset);

    await filesPanel(page)
      .locator('input[type=file]')
      .setInputFiles([
        { name: 'Notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Descale it') },
        { name: 'Front.jpg', mimeType: 'image/jpeg', buffer: await photo() },
      ]);

    await expect(filesPanel(page).getByRole('alert')).toContainText('Notes.jpg was not added.');
    const tile = filesPanel(page).getByRole('button', { name: 'View Front.jpg' });
    await expectToShow(tile.locator('img'));
    expect(await axeFindings(page)).toEqual([]);
    await tile.click();
    await expectToShow(page.getByRole('img', { name: 'Front.jpg' }));
  },
);

test("an asset's first photo is its picture in the list", async ({ page }) => {
  const { admin, asset } = await companyWithOneAsset();
  await attach(admin, { assetId: asset.id });

  await openAs(page, admin, '/equipment');

  await expectToShow(rows(page).locator('img'));
});

test('a PDF that is dropped on an account downloads as it was', async ({ page }) => {
  const { admin, account } = await companyWithOneAsset();
  await openAs(page, admin, `/accounts/${account.id}`);
  const dataTransfer = await page.evaluateHandle((content) => {
    const dragged = new DataTransfer();
    dragged.items.add(new File([content], 'Agreement.pdf'));
    return dragged;
  }, PDF.toString());

  await filesPanel(page).dispatchEvent('drop', { dataTransfer });

  const downloading = page.waitForEvent('download');
  await button(page, 'Download Agreement.pdf').click();
  expect(await fs.readFile(await (await downloading).path())).toEqual(PDF);
});

test("a location's photo is removed after a question", async ({ page }) => {
  const { admin, location } = await companyWithOneAsset();
  await attach(admin, { locationId: location.id, name: 'Door.jpg' });
  await openAs(page, admin, `/locations/${location.id}`);

  await button(page, 'Actions for Door.jpg').click();
  await page.getByRole('menuitem', { name: 'Remove' }).click();
  await button(page, 'Remove').click();

  await expect(page.getByText('Removed Door.jpg')).toBeVisible();
  await expect(filesPanel(page).getByRole('listitem')).toHaveCount(0);
});

test('a bookkeeper sees an asset’s photos, and is not offered to add any', async ({ page }) => {
  const { admin, asset } = await companyWithOneAsset();
  await attach(admin, { assetId: asset.id });

  await openAssetAs(page, await admin.addMember({ canViewReports: true }), asset);

  await expect(filesPanel(page)).toBeVisible();
  await expect(button(page, 'Add photos')).toHaveCount(0);
});
