import { expect, type Page } from '@playwright/test';
import { MAX_ASSETS_PER_BULK_CHANGE } from '@tracking/domain/schemas/bulk-assets';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { addField } from '../server/testing/definitions.ts';
import { brewerList, importList } from '../server/testing/imports.ts';
import { companyWithAssets, companyWithEachLight } from './support/companies.ts';
import { button, heading, openAs, PHONE_WINDOW, rows } from './support/office.ts';
import { test } from './support/test.ts';

async function editPage(page: Page, field: string): Promise<void> {
  await page.getByLabel('Select all on this page').check();
  await button(page, 'Edit selected').click();
  await page.getByLabel('Field', { exact: true }).selectOption(field);
}

test('an edit of many says which were skipped, and why', { tag: '@axe' }, async ({ page }) => {
  const { admin, location } = await companyWithOneAsset({ asset: { costCents: 100 } });
  const dear = await admin.addAsset(location, { costCents: 90_000 });
  await openAs(page, admin);
  await expect(rows(page)).toHaveCount(2);

  await editPage(page, 'Salvage value (USD)');
  await page.getByLabel('New value').fill('50');
  await button(page, 'Change 2 assets').click();

  await expect(page.getByRole('dialog', { name: 'Changed 1 asset' })).toContainText(
    'Skipped 1 asset: Salvage value cannot be more than the cost.BR-001',
  );
  expect(await admin.read(dear)).toMatchObject({ salvageCents: 5000 });
});

test('a field is emptied only when that is asked for', async ({ page }) => {
  const { admin, asset } = await companyWithOneAsset();
  const field = await addField(admin, { name: 'Voltage' });
  await admin.edit(`/assets/${asset.id}`, { extra: { [field.id]: '110 V' } });
  await openAs(page, admin);
  await expect(rows(page)).toHaveCount(1);
  await editPage(page, 'Voltage');
  await button(page, 'Change 1 asset').click();
  await expect(page.getByText('Fill this in.')).toBeVisible();

  await page.getByLabel('Leave it empty').check();
  await button(page, 'Change 1 asset').click();

  await expect(heading(page, 'Changed 1 asset')).toBeVisible();
  expect((await admin.read(asset)).extra).toEqual({});
});

test('an edit of many is undone from its outcome', async ({ page }) => {
  const { admin, asset } = await companyWithOneAsset({ asset: { make: 'Bunn' } });
  await openAs(page, admin);
  await expect(rows(page)).toHaveCount(1);
  await editPage(page, 'Make');
  await page.getByLabel('New value').fill('Fetco');
  await button(page, 'Change 1 asset').click();

  await button(page, 'Undo').click();
  await button(page, 'Put back 1 asset').click();

  await expect(heading(page, 'Put back 1 asset')).toBeVisible();
  expect(await admin.read(asset)).toMatchObject({ make: 'Bunn' });
});

test('all that matched are deleted, and not one that was added since', async ({ page }) => {
  const { admin, location } = await companyWithOneAsset({ asset: { name: 'Urn' } });
  const count = MAX_ASSETS_PER_BULK_CHANGE + 1;
  await importList(admin, 'assets', brewerList(count));
  await openAs(page, admin, '/equipment?q=brewer');
  await rows(page).first().getByRole('checkbox').check();
  await button(page, `Select all ${count}`).click();
  await expect(page.getByText(`${count} selected`)).toBeVisible();
  await admin.addAsset(location, { code: 'NEW-1' });

  await button(page, 'Delete selected').click();
  await button(page, `Delete ${count} assets`).click();
  await button(page, 'Done').click();

  await expect(rows(page)).toHaveText([/NEW-1/]);
  expect(await admin.list('/assets')).toHaveLength(2);
});

test('a deletion of many is undone from its outcome', async ({ page }) => {
  const { admin } = await companyWithEachLight();
  await openAs(page, admin);
  await expect(rows(page)).toHaveCount(3);
  await page.getByLabel('Select all on this page').check();
  await button(page, 'Delete selected').click();
  await button(page, 'Delete 3 assets').click();

  await button(page, 'Undo').click();
  await button(page, 'Restore 3 assets').click();

  await expect(heading(page, 'Restored 3 assets')).toBeVisible();
  expect(await admin.list('/assets')).toHaveLength(3);
});

test('assets are restored together from the deleted list', async ({ page }) => {
  const { admin, asset, location } = await companyWithOneAsset();
  const second = await admin.addAsset(location);
  await admin.call('POST', '/assets/delete', { assetIds: [asset.id, second.id] });
  await openAs(page, admin, '/equipment?deleted=true');
  await expect(rows(page)).toHaveCount(2);

  await page.getByLabel('Select all on this page').check();
  await button(page, 'Restore selected').click();
  await button(page, 'Restore 2 assets').click();
  await button(page, 'Done').click();

  await expect(heading(page, 'No assets match')).toBeVisible();
});

test('a member who may only move assets is offered no other change', async ({ page }) => {
  const { admin } = await companyWithOneAsset();
  await openAs(page, await admin.addMember({ canMove: true }));

  await page.getByLabel('Select BR-001').check();

  const buttons = page.getByRole('region', { name: 'Selection' }).getByRole('button');
  await expect(buttons).toHaveText(['Clear', 'Move selected']);
});

test('the selection’s bar does not cover the box that brought it up', async ({ page }) => {
  const { admin } = await companyWithAssets(30);
  await page.setViewportSize(PHONE_WINDOW);
  await openAs(page, admin);
  const box = rows(page).nth(15).getByRole('checkbox');
  await box.evaluate((input) => {
    window.scrollBy(0, input.getBoundingClientRect().bottom - window.innerHeight + 80);
  });

  await box.click();

  const bar = page.getByRole('region', { name: 'Selection' });
  await expect
    .poll(async () => {
      const [barArea, boxArea] = await Promise.all([bar.boundingBox(), box.boundingBox()]);
      return barArea && boxArea && barArea.y - boxArea.y - boxArea.height;
    })
    .toBeGreaterThan(0);
});
