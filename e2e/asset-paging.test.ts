import { expect, type Page } from '@playwright/test';
import { chooseLocation } from './support/asset-page.ts';
import { companyWithAssets } from './support/companies.ts';
import { button, link, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

async function openSecondPage(page: Page, assetCount: number) {
  const { admin } = await companyWithAssets(assetCount);
  await openAs(page, admin);
  await link(page, 'Next').click();
  await expect(rows(page).first()).toContainText('BR-051');
}

test('a page goes on to draw the rows that are out of view', async ({ page }) => {
  const { admin } = await companyWithAssets(51);

  await openAs(page, admin);

  await expect(rows(page)).toHaveCount(50);
});

test('a page asks for its rows once', async ({ page }) => {
  const { admin } = await companyWithAssets(1);
  const paths: string[] = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));

  await openAs(page, admin);

  await expect(rows(page)).toHaveCount(1);
  expect(paths.filter((path) => path === '/api/assets')).toHaveLength(1);
});

test('the last page says where it is in the list, and has no Next', async ({ page }) => {
  await openSecondPage(page, 52);

  await expect(page.getByText('51–52 of 52')).toBeVisible();
  await expect(button(page, 'Next')).toBeDisabled();
});

test('Previous works from a link to the third page, pasted into a new tab', async ({
  page,
  context,
}) => {
  await openSecondPage(page, 101);
  await link(page, 'Next').click();
  await expect(rows(page)).toHaveText([/BR-101/]);
  const newTab = await context.newPage();
  await newTab.goto(page.url());

  await link(newTab, 'Previous').click();

  await expect(rows(newTab).first()).toContainText('BR-051');
  await expect(newTab.getByText('51–100 of 101')).toBeVisible();
});

test('the next page keeps the filter', async ({ page }) => {
  const { admin, location } = await companyWithAssets(51);
  await admin.addAsset(location, { code: 'UR-001', name: 'Urn' });
  await openAs(page, admin, '/equipment?q=brewer');

  await link(page, 'Next').click();

  await expect(rows(page)).toHaveText([/BR-051/]);
});

test('a search starts again from the first page', async ({ page }) => {
  await openSecondPage(page, 51);

  await page.getByLabel('Search this list').fill('BR-001');

  await expect(rows(page)).toHaveText([/BR-001/]);
});

test('moving all of the last page away shows the page before it', async ({ page }) => {
  const { admin, location } = await companyWithAssets(51);
  await admin.addLocation({ name: 'Workshop' });
  await openAs(page, admin, `/equipment?locationId=${location.id}`);
  await link(page, 'Next').click();
  await page.getByLabel('Select BR-051').check();

  await button(page, 'Move selected').click();
  await chooseLocation(page, 'New location', 'Workshop');
  await button(page, 'Move').click();

  await expect(page.getByText('1–50 of 50')).toBeVisible();
});

test('a link with a broken cursor offers the first page', async ({ page }) => {
  const { admin } = await companyWithAssets(1);
  await openAs(page, admin, '/equipment?after=broken');

  await link(page, 'Go to the first page').click();

  await expect(rows(page)).toHaveText([/BR-001/]);
});

test('Back from an asset returns to its row, far down the list', async ({ page }) => {
  const { admin } = await companyWithAssets(40);
  await openAs(page, admin);
  const lastRow = rows(page).filter({ hasText: 'BR-040' });
  await lastRow.getByRole('link', { name: 'Brewer' }).click();
  await expect(page.getByRole('heading', { name: 'Brewer' })).toBeInViewport();

  await page.goBack();

  await expect(lastRow).toBeInViewport();
});
