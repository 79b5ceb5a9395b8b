import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset, emptyCompany } from '../server/testing/companies.ts';
import { workbookOf } from '../server/testing/workbooks.ts';
import { axeFindings } from './support/axe.ts';
import { commit, sayUseTaxWasPaid, uploadAs } from './support/import-page.ts';
import { button, heading, link, MARKUP_NAME, PHONE_WINDOW, rows } from './support/office.ts';
import { test } from './support/test.ts';

async function openUntidyPreview(page: Page) {
  const { admin } = await companyWithOneAsset();
  const file = [
    'Code,Name,Account,Purchase date,Colour',
    'BR-001,Brewer,Harbor Café,03/04/2024,Red',
    'UR-001,Urn,Pine Diner,05/06/2024,Blue',
  ];
  await uploadAs(page, admin, 'assets', file.join('\n'));
  await expect(rows(page)).toHaveCount(2);
  await button(page, 'Change columns').click();
}

async function openWorkbook(page: Page) {
  const { admin } = await emptyCompany();
  const headers = ['Code', 'Name'];
  const workbook = workbookOf([
    { name: 'Read me', rows: [['Our equipment, by depot']] },
    { name: 'North', rows: [headers, ['BR-001', 'Brewer']] },
    { name: 'South', rows: [headers.toReversed(), ['Urn', 'UR-001']] },
  ]);
  await uploadAs(page, admin, 'assets', workbook, 'depots.xlsx');
  return admin;
}

test('one flat sheet gives an empty company its assets, accounts and locations', async ({
  page,
}) => {
  const { admin } = await emptyCompany();
  const file = [
    'Code,Name,Account,Location',
    'BR-001,Brewer,Harbor Café,Front counter',
    'UR-001,Urn,Pine Diner,Kitchen',
  ];
  await uploadAs(page, admin, 'assets', file.join('\n'));

  await page.getByLabel('Create these accounts and locations').check();
  await sayUseTaxWasPaid(page);
  await commit(page, '2 assets');
  await link(page, 'See the assets').click();

  await expect(rows(page).filter({ has: link(page, 'Brewer') })).toContainText(
    /Harbor Café.*Front counter/,
  );
  await expect(rows(page).filter({ has: link(page, 'Urn') })).toContainText(/Pine Diner.*Kitchen/);
});

test('a workbook with several sheets shows which one was read', async ({ page }) => {
  await openWorkbook(page);

  await expect(page.getByLabel('Sheet to import')).toHaveValue('North');
  await expect(rows(page)).toContainText(['BR-001']);
});

test('another sheet is imported by its own columns, once it is chosen', async ({ page }) => {
  const admin = await openWorkbook(page);

  await page.getByLabel('Sheet to import').selectOption('South');
  await sayUseTaxWasPaid(page);
  await commit(page, '1 asset');

  expect(await admin.list('/assets')).toMatchObject([{ code: 'UR-001', name: 'Urn' }]);
});

test("a list of locations gives customers' sites and the company's own storage", async ({
  page,
}) => {
  const { admin } = await emptyCompany();
  const file = ['Account,Location,Address', 'Pine Diner,Kitchen,12 Pine St', ',North depot,'];
  await uploadAs(page, admin, 'locations', file.join('\n'));

  await page.getByLabel('Create these accounts').check();
  await commit(page, '2 locations');

  expect(await admin.list('/locations')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        name: 'Kitchen',
        accountName: 'Pine Diner',
        address: '12 Pine St',
      }),
      expect.objectContaining({ name: 'North depot', accountId: null }),
    ]),
  );
});

test('a misspelled account is matched to the one that exists', async ({ page }) => {
  const { admin, location } = await companyWithOneAsset();
  await uploadAs(page, admin, 'assets', 'Code,Name,Account\nUR-001,Urn,Harbour Caff');

  await page.getByRole('group', { name: 'Harbour Caff' }).getByLabel('Match to').click();
  await page.getByRole('option', { name: 'Harbor Café' }).click();
  await sayUseTaxWasPaid(page);
  await commit(page, '1 asset');

  expect(await admin.list('/assets?code=UR-001')).toMatchObject([{ locationId: location.id }]);
});

test('dates that could be read two ways are imported only as answered', async ({ page }) => {
  const { admin } = await emptyCompany();
  await uploadAs(page, admin, 'assets', 'Code,Name,Purchase date\nBR-001,Brewer,03/04/2024');
  await sayUseTaxWasPaid(page);
  await expect(page.getByText('First answer the question about “Purchase date”')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Import/ })).toBeDisabled();

  await page.getByRole('radio', { name: 'April' }).check();
  await commit(page, '1 asset');

  expect(await admin.list('/assets')).toMatchObject([{ purchaseDate: '2024-04-03' }]);
});

test('assets cannot be imported until the use-tax question is answered', async ({ page }) => {
  const { admin } = await emptyCompany();

  await uploadAs(page, admin, 'assets', 'Code,Name\nBR-001,Brewer');

  await expect(page.getByText('First say whether use tax was already paid.')).toBeVisible();
  await expect(button(page, 'Import 1 asset')).toBeDisabled();
});

test('a list of assets with no codes says so before anything else', async ({ page }) => {
  const { admin } = await emptyCompany();

  await uploadAs(page, admin, 'assets', 'Name,Account\nBrewer,Pine Diner');

  await expect(page.getByText('Each asset needs a code.')).toBeVisible();
});

test('use tax is asked about when its column was left empty', async ({ page }) => {
  const { admin } = await emptyCompany();
  await uploadAs(page, admin, 'assets', 'Code,Name,Use tax paid\nBR-001,Brewer,');

  await sayUseTaxWasPaid(page);
  await commit(page, '1 asset');

  expect(await admin.list('/assets')).toMatchObject([{ useTaxPaid: true }]);
});

test('an unused column is listed, and can be given a field by hand', async ({ page }) => {
  const { admin } = await emptyCompany();
  await uploadAs(page, admin, 'assets', 'Code,Name,Plate\nBR-001,Brewer,X-77');
  await expect(page.getByRole('region', { name: 'Left out' })).toContainText('Plate');

  await button(page, 'Change columns').click();
  await page.getByRole('combobox', { name: 'Plate' }).selectOption('Serial');

  await expect(rows(page)).toContainText(['X-77']);
});

test('a default is stored for a column that the file lacks', async ({ page }) => {
  const { admin } = await emptyCompany();
  await uploadAs(page, admin, 'assets', 'Code,Name\nBR-001,Brewer');
  await sayUseTaxWasPaid(page);

  await button(page, 'Set defaults').click();
  await page.getByLabel('Useful life (years)').fill('7');
  await button(page, 'Apply defaults').click();
  await commit(page, '1 asset');

  expect(await admin.list('/assets')).toMatchObject([{ usefulLifeYears: 7, costCents: null }]);
});

test("Update existing shows and stores an account's new revenue, by customer number", async ({
  page,
}) => {
  const { admin } = await emptyCompany();
  await admin.addAccount({
    name: 'Pine Diner',
    customerNumber: 'C-7',
    annualRevenueCents: 100_000,
  });
  await uploadAs(page, admin, 'accounts', 'Customer number,Annual revenue\nC-7,1250.50');

  await page.getByRole('switch', { name: 'Update existing' }).check();
  await expect(rows(page)).toContainText(['was $1,000.00 becomes $1,250.50']);
  await expect(rows(page)).toContainText(['Pine Diner']);
  await commit(page, '1 account');

  expect(await admin.list('/accounts')).toMatchObject([
    { name: 'Pine Diner', annualRevenueCents: 125_050 },
  ]);
});

test("markup in a file's name, headers and cells stays text", async ({ page }) => {
  const { admin } = await emptyCompany();
  const cell = `"${MARKUP_NAME.replaceAll('"', '""')}"`;

  await uploadAs(page, admin, 'assets', `Code,Name,${cell}\nUR-001,${cell},x`, '<b>list.csv');

  await expect(heading(page, '<b>list.csv')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Left out' })).toContainText(MARKUP_NAME);
  await expect(rows(page)).toContainText([MARKUP_NAME]);
});

test('a preview does not make a narrow window scroll sideways', async ({ page }) => {
  await page.setViewportSize(PHONE_WINDOW);

  await openUntidyPreview(page);

  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', PHONE_WINDOW.width);
});

test("axe finds nothing on an import's preview", async ({ page }) => {
  await openUntidyPreview(page);

  expect(await axeFindings(page)).toEqual([]);
});

test("axe finds nothing on an import's defaults", async ({ page }) => {
  await openUntidyPreview(page);
  await button(page, 'Set defaults').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});
