import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { axeFindings } from './support/axe.ts';
import { button, heading, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

/** The brewer was moved to the depot from a desk, as of 10 March 2026. */
async function chooseForMove(page: Page, action: string) {
  const { admin, asset } = await companyWithOneAsset({ asset: { purchaseDate: '2026-01-01' } });
  const depot = await admin.addLocation({ name: 'Depot' });
  const move = { assetIds: [asset.id], locationId: depot.id, movedOn: '2026-03-10' };
  await admin.call('POST', '/assets/move', move);
  await openAs(page, admin, `/equipment/${asset.id}?show=moves`);

  await button(page, 'Correct the move of BR-001 to Storage · Depot').click();
  await page.getByRole('menuitem', { name: action }).click();
}

async function redate(page: Page, date: string) {
  await chooseForMove(page, 'Change the date');
  await page.getByLabel('Moved to Storage · Depot on').fill(date);
  await button(page, 'Change the date').click();
}

test('a desk move is redated from the timeline', async ({ page }) => {
  await redate(page, '2026-03-20');

  await expect(rows(page).first()).toContainText('Mar 20, 2026');
});

test('a date before the purchase is refused beside its field', async ({ page }) => {
  await redate(page, '2025-03-20');

  const field = page.getByLabel('Moved to Storage · Depot on');
  await expect(field).toHaveAccessibleDescription(/cannot have moved before then/);
});

test('a desk move is removed from the timeline after a question', async ({ page }) => {
  await chooseForMove(page, 'Remove this move');

  await button(page, 'Remove the move').click();

  await expect(rows(page)).toHaveText([/Added.*Front counter/]);
});

test('axe finds nothing on the question before a move is removed', async ({ page }) => {
  await chooseForMove(page, 'Remove this move');
  await expect(heading(page, 'Remove this move of Brewer BR-001?')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});
