import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { axeFindings } from './support/axe.ts';
import { commit, sayUseTaxWasPaid, uploadAs } from './support/import-page.ts';
import { button, rows } from './support/office.ts';
import { test } from './support/test.ts';

/** A scan has moved BR-001 to the depot, and the file still has it at the café. */
async function previewOldList(page: Page) {
  const company = await companyWithOneAsset();
  const { admin, asset } = company;
  const depot = await admin.addLocation({ name: 'Depot' });
  await admin.scan(asset, { kind: 'move', locationId: depot.id });
  const file = [
    'Code,Name,Serial,Account,Use tax paid',
    'BR-001,Brewer,,Harbor Café,No',
    'UR-001,Urn,AB778899,Harbor Café,No',
    'UR-002,Urn,AB778899,Harbor Cafe Inc,No',
  ];
  await uploadAs(page, admin, 'assets', file.join('\n'));
  await page.getByRole('switch', { name: 'Update existing' }).check();
  await expect(rows(page).first()).toContainText(/Held back.*A scan put it at Storage · Depot/);
  return company;
}

test('a held row is ticked, and imported as a move on the day that is given', async ({ page }) => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.scan(asset, { working: false });
  await uploadAs(
    page,
    admin,
    'assets',
    'Code,Location,Working,Use tax paid\nBR-001,Storage,Yes,No',
  );
  await page.getByRole('switch', { name: 'Update existing' }).check();
  await expect(page.getByText('Each row that would change something is held back.')).toBeVisible();

  await page.getByLabel('Include row 2').check();
  await expect(page.getByText('First say why locations have changed.')).toBeVisible();
  await page.getByRole('radio', { name: 'A move' }).check();
  await page.getByLabel('Moved on').fill('2024-06-01');
  await commit(page, '1 asset');

  expect(await admin.list(`/stays?assetId=${asset.id}`)).toMatchObject([
    { locationName: 'Storage', movedInAt: '2024-06-01T00:00:00.000Z' },
    { locationName: 'Front counter' },
  ]);
});

test('an unticked row is left out', async ({ page }) => {
  const { admin } = await companyWithOneAsset();
  await uploadAs(page, admin, 'assets', 'Code,Name\nUR-001,Urn\nUR-002,Urn');
  await sayUseTaxWasPaid(page);

  await page.getByLabel('Include row 2').uncheck();
  await commit(page, '1 asset');

  expect(await admin.list('/assets?q=urn')).toMatchObject([{ code: 'UR-002' }]);
});

test('a similar name is taken for the account that exists, once that is ticked', async ({
  page,
}) => {
  const { admin, location } = await previewOldList(page);

  await page.getByLabel('Same as Harbor Café').check();
  await commit(page, '2 assets');

  expect(await admin.list('/assets?code=UR-002')).toMatchObject([{ locationId: location.id }]);
});

test('a new row of a list of accounts is matched to an existing account', async ({ page }) => {
  const { admin } = await companyWithOneAsset();
  await uploadAs(page, admin, 'accounts', 'Account,Annual revenue\nOn the Quay,900');

  await button(page, 'Match On the Quay').click();
  await page.getByLabel('Your account').click();
  await page.getByRole('option', { name: 'Harbor Café' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Match' }).click();
  await expect(rows(page)).toContainText(['The file calls it On the Quay.']);
  await commit(page, '1 account');

  expect(await admin.list('/accounts')).toMatchObject([
    { name: 'Harbor Café', annualRevenueCents: 900_00 },
  ]);
});

test('axe finds nothing on a preview with held rows, moves and warnings', async ({ page }) => {
  await previewOldList(page);
  await page.getByLabel('would undo a move made with a scan').check();
  await page.getByRole('radio', { name: 'A move' }).check();
  await expect(button(page, 'Import 2 assets')).toBeEnabled();

  expect(await axeFindings(page)).toEqual([]);
});
