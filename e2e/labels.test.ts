import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { labelAt, STOCKS } from '@tracking/domain/label-stocks';
import { companyWithOneAsset, emptyCompany } from '../server/testing/companies.ts';
import { codesOn, cutOut, print } from '../server/testing/printed-pages.ts';
import { openAssetAs } from './support/asset-page.ts';
import { axeFindings } from './support/axe.ts';
import { companyWithAssets, companyWithEachLight } from './support/companies.ts';
import { commit, sayUseTaxWasPaid, uploadAs } from './support/import-page.ts';
import { button, chooseAction, link, MARKUP_NAME, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

async function downloadSheet(page: Page, buttonName = 'Download PDF') {
  const download = page.waitForEvent('download');
  await button(page, buttonName).click();
  const [sheet] = await print(await readFile(await (await download).path()));
  return sheet;
}

async function openWithRun(page: Page) {
  const { admin } = await emptyCompany();
  const run = { prefix: 'CC', count: 3, stock: 'avery-5160', symbology: 'qr' };
  await admin.call('POST', '/labels/runs', run);
  await openAs(page, admin, '/labels');
  await expect(rows(page)).toHaveText([/CC-000001 to CC-000003/]);
}

async function tryLongCodeAsCode128(page: Page) {
  const { admin, asset } = await companyWithOneAsset({ asset: { code: MARKUP_NAME } });
  await openAssetAs(page, admin, asset);
  await chooseAction(page, 'Print label');
  await page.getByLabel('Code 128').check();
  await button(page, 'Download PDF').click();
  await expect(page.getByRole('alert')).toContainText(`${MARKUP_NAME} is too long to scan`);
}

async function tryJapaneseName(page: Page) {
  const { admin, asset } = await companyWithOneAsset({ asset: { name: '珈琲機' } });
  await openAssetAs(page, admin, asset);
  await chooseAction(page, 'Print label');
  await button(page, 'Download PDF').click();
  await expect(page.getByText('would be left off 1 label: BR-001.')).toBeVisible();
}

test('new codes fill the rest of a part-used sheet', async ({ page }) => {
  const { admin } = await emptyCompany();
  await openAs(page, await admin.addEditor(), '/labels');
  await page.getByLabel('Label 29').check();

  const sheet = await downloadSheet(page, 'Make codes and download');

  expect(await codesOn(cutOut(sheet, labelAt(STOCKS['avery-5160'], 29)))).toEqual(['CC-000001']);
  await expect(rows(page)).toHaveText([/CC-000001 to CC-000002.*Eddie Editor/]);
});

test('a run is downloaded again from where the paper jammed', async ({ page }) => {
  await openWithRun(page);

  await page.getByRole('button', { name: 'Download again' }).click();
  await page.getByLabel('From code').fill('CC-000002');

  expect(await codesOn(await downloadSheet(page))).toEqual(['CC-000002', 'CC-000003']);
});

test('a run whose PDF does not arrive is listed, and the page says so', async ({ page }) => {
  const { admin } = await emptyCompany();
  await openAs(page, admin, '/labels');
  await page.route(/\/pdf\?/, (route) => route.abort());

  await button(page, 'Make codes and download').click();

  await expect(page.getByRole('alert')).toContainText('The codes were made');
  await expect(rows(page)).toHaveText([/CC-000001 to CC-000030/]);
});

test('the assets selected in the list get a label each', async ({ page }) => {
  const { admin } = await companyWithAssets(3);
  await openAs(page, admin);
  await page.getByLabel('Select BR-001').check();
  await page.getByLabel('Select BR-003').check();

  await button(page, 'Print labels').click();

  expect(await codesOn(await downloadSheet(page))).toEqual(['BR-001', 'BR-003']);
});

test('all assets of an account get a label each', async ({ page }) => {
  const { admin } = await companyWithEachLight();
  await openAs(page, admin, '/labels');

  await link(page, 'Existing assets').click();
  await button(page, 'Account').click();
  await page.getByRole('option', { name: 'Harbor Café' }).click();

  await expect(page.getByText('2 labels on 1 sheet')).toBeVisible();
  expect(await codesOn(await downloadSheet(page))).toEqual(['BR-001', 'GR-001']);
});

test('a code refused as too long for Code 128 prints as a QR code', async ({ page }) => {
  await tryLongCodeAsCode128(page);

  await page.getByLabel('QR code').check();

  expect(await codesOn(await downloadSheet(page))).toEqual([MARKUP_NAME]);
});

test("an empty company's spreadsheet leads on to a label for each of its assets", async ({
  page,
}) => {
  const { admin } = await emptyCompany();
  await uploadAs(page, admin, 'assets', 'Code,Name,Account\nBR-001,Brewer,Pine Diner\nUR-001,Urn,');
  await page.getByLabel('Create these accounts and locations').check();
  await sayUseTaxWasPaid(page);
  await commit(page, '2 assets');

  await link(page, 'Print labels').click();

  expect(await codesOn(await downloadSheet(page))).toEqual(['BR-001', 'UR-001']);
});

test('a label whose name cannot be printed is named, and prints once that is accepted', async ({
  page,
}) => {
  await tryJapaneseName(page);

  expect(await codesOn(await downloadSheet(page, 'Download without these names'))).toEqual([
    'BR-001',
  ]);
});

test("the question about a company's name uses up no new codes", async ({ page }) => {
  const { admin } = await emptyCompany();
  await admin.edit('/settings', { name: '山田珈琲' });
  await openAs(page, admin, '/labels');
  await button(page, 'Make codes and download').click();
  await expect(page.getByRole('dialog')).toContainText('“Property of 山田珈琲” would be left off');

  await button(page, 'Download without these names').click();

  await expect(rows(page)).toHaveText([/TAG-000001 to TAG-000030/]);
});

test('the kind of label is remembered', async ({ page }) => {
  const { admin } = await emptyCompany();
  await openAs(page, admin, '/labels');
  await page.getByLabel('Sheet or roll').selectOption('dymo-30334');

  await page.reload();

  await expect(page.getByLabel('Sheet or roll')).toHaveValue('dymo-30334');
});

test('a member who may move assets but not edit them is offered no labels', async ({ page }) => {
  const { admin, asset } = await companyWithOneAsset();

  await openAssetAs(page, await admin.addMember({ canAddLocations: true }), asset);

  await expect(button(page, 'Move')).toBeVisible();
  await expect(page.getByRole('button', { name: /^More actions/ })).toBeHidden();
});

test('axe finds nothing on the labels page', async ({ page }) => {
  await openWithRun(page);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the dialog that prints labels, with a refusal', async ({ page }) => {
  await tryLongCodeAsCode128(page);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the question about names that cannot be printed', async ({ page }) => {
  await tryJapaneseName(page);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the labels for existing assets', async ({ page }) => {
  const { admin } = await emptyCompany();
  await openAs(page, admin, '/labels?tab=assets');
  await button(page, 'Download PDF').click();
  await expect(page.getByRole('alert')).toHaveText('Choose the account.');

  expect(await axeFindings(page)).toEqual([]);
});
