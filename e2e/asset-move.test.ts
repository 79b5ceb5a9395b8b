import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { chooseLocation, openAssetAs } from './support/asset-page.ts';
import { axeFindings } from './support/axe.ts';
import { companyWithAssets } from './support/companies.ts';
import { button, heading, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

async function backdateBeforeFieldMove(page: Page) {
  const { admin, asset } = await companyWithOneAsset();
  await admin.addLocation({ name: 'Workshop' });
  const van = await admin.addLocation({ name: 'Van' });
  await admin.scan(asset, { kind: 'move', locationId: van.id });
  await openAssetAs(page, admin, asset);

  await button(page, 'Move').click();
  await chooseLocation(page, 'New location', 'Workshop');
  await page.getByLabel('Moved on').fill('2026-03-01');
  await page.getByRole('dialog').getByRole('button', { name: 'Move' }).click();
  await expect(heading(page, 'A later move still stands')).toBeVisible();
}

test('selected assets are moved together, by keyboard', async ({ page }) => {
  const { admin } = await companyWithAssets(3);
  await admin.addLocation({ name: 'Workshop' });
  await openAs(page, admin);
  await page.getByLabel('Select BR-001').press('Space');
  await page.getByLabel('Select BR-003').press('Space');

  await button(page, 'Move selected').press('Enter');
  await expect(button(page, 'New location')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Search locations')).toBeFocused();
  await page.keyboard.type('works');
  await expect(page.getByRole('option')).toHaveText([/Workshop/]);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(button(page, 'New location')).toBeFocused();
  await button(page, 'Move').press('Enter');

  await expect(rows(page)).toHaveText([/Workshop/, /Front counter/, /Workshop/]);
  await expect(button(page, 'Move selected')).toBeHidden();
});

test('the focus stays in the content after a bulk move', async ({ page }) => {
  const { admin } = await companyWithOneAsset();
  await admin.addLocation({ name: 'Workshop' });
  await openAs(page, admin);
  await page.getByLabel('Select BR-001').check();

  await button(page, 'Move selected').click();
  await chooseLocation(page, 'New location', 'Workshop');
  await button(page, 'Move').click();

  await expect(page.getByRole('main')).toBeFocused();
});

test('a selection outlasts a search', async ({ page }) => {
  const { admin } = await companyWithAssets(3);
  await openAs(page, admin);
  await page.getByLabel('Select BR-001').check();

  await page.getByLabel('Search this list').fill('BR-003');
  await expect(rows(page)).toHaveCount(1);
  await page.getByLabel('Select all on this page').check();

  await expect(page.getByText('2 selected')).toBeVisible();
});

test(
  'a backdated move names the asset whose later move still stands',
  { tag: '@axe' },
  async ({ page }) => {
    await backdateBeforeFieldMove(page);

    await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText(['Brewer BR-001']);
  },
);

test('a move to where the asset is already says that nothing was moved', async ({ page }) => {
  const { admin, asset } = await companyWithOneAsset();
  await openAssetAs(page, admin, asset);

  await button(page, 'Move').click();
  await chooseLocation(page, 'New location', 'Front counter');
  await page.getByRole('dialog').getByRole('button', { name: 'Move' }).click();

  await expect(heading(page, 'Nothing was moved')).toBeVisible();
});

test('axe finds nothing on a bulk move with its locations open', async ({ page }) => {
  const { admin } = await companyWithAssets(2);
  await openAs(page, admin);
  await page.getByLabel('Select BR-001').check();
  await button(page, 'Move selected').click();
  await button(page, 'New location').click();
  await expect(page.getByRole('option')).toHaveCount(2);

  expect(await axeFindings(page)).toEqual([]);
});

test('a driver moves an asset, and is shown neither its cost nor Edit', async ({ page }) => {
  const { admin, asset } = await companyWithOneAsset({ asset: { costCents: 120_000 } });
  const workshop = await admin.addLocation({ name: 'Workshop' });
  await openAssetAs(page, await admin.addMember({ canMove: true }), asset);

  await button(page, 'Move').click();
  await chooseLocation(page, 'New location', 'Workshop');
  await page.getByRole('dialog').getByRole('button', { name: 'Move' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await admin.read(asset)).toMatchObject({ locationId: workshop.id });
  await expect(page.getByRole('main')).not.toContainText(/1,200|Cost|Edit/);
});
