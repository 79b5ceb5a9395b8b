import { expect, type Page } from '@playwright/test';
import { emptyCompany } from '../server/testing/companies.ts';
import { importList } from '../server/testing/imports.ts';
import { axeFindings } from './support/axe.ts';
import { button, heading, openAs } from './support/office.ts';
import { test } from './support/test.ts';

/** Of three imported assets, the urn has been scanned since. */
async function askToUndo(page: Page) {
  const { admin } = await emptyCompany();
  const list = [
    'Code,Name,Account,Location',
    'UR-1,Urn,Gull Diner,Patio',
    'GR-1,Grinder,Pike Bakery,Main',
    'GR-2,Grinder,Pike Bakery,Main',
  ];
  const { id } = await importList(admin, 'assets', list, { createPlaces: true });
  await admin.scan({ code: 'UR-1' });
  await openAs(page, admin, `/import/${id}`);
  await button(page, 'Undo this import').click();
  await expect(page.getByRole('dialog')).toContainText('2 assets, 1 location, and 1 account');
  return admin;
}

test('an import is undone after a preview, and what stayed is listed', async ({ page }) => {
  const admin = await askToUndo(page);

  await button(page, 'Undo the import').click();

  await expect(heading(page, 'This import was undone')).toBeVisible();
  await expect(page.getByRole('row', { name: 'Urn (UR-1)' })).toContainText('scanned since');
  expect(await admin.list('/assets')).toMatchObject([{ code: 'UR-1' }]);
});

test("axe finds nothing in an undo's preview", { tag: '@axe' }, async ({ page }) => {
  await askToUndo(page);

  expect(await axeFindings(page)).toEqual([]);
});
