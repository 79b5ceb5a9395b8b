import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset, emptyCompany } from '../server/testing/companies.ts';
import { daysAgo } from '../server/testing/values.ts';
import { axeFindings } from './support/axe.ts';
import { button, heading, MARKUP_NAME, openAs, PHONE_WINDOW, rows } from './support/office.ts';
import { test } from './support/test.ts';

const TAGS = '/attention?group=unknown-tags';

test('an asset is created from an unknown tag with no more than a name', async ({ page }) => {
  const { admin, scanner } = await companyWithOneAsset();
  await scanner.scan({ code: 'NEW-01' });
  await openAs(page, admin, TAGS);

  await button(page, 'Create asset…').click();
  await page.getByLabel('Name', { exact: true }).fill('Urn');
  await page.keyboard.press('Enter');

  await expect(heading(page, 'All clear')).toBeVisible();
  expect(await admin.list('/assets?code=NEW-01')).toMatchObject([
    { status: 'green', locationName: 'Front counter' },
  ]);
});

test("an unknown tag is attached as an asset's new sticker", async ({ page }) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan({ code: 'NEW-01' });
  await openAs(page, admin, TAGS);

  await button(page, 'Attach as new sticker…').click();
  await page.getByLabel('Asset', { exact: true }).click();
  await page.getByRole('option', { name: 'BR-001' }).click();
  await button(page, 'Replace code').click();

  await expect(heading(page, 'All clear')).toBeVisible();
  expect(await admin.read(asset)).toMatchObject({ code: 'NEW-01', status: 'green' });
});

test('one click restores the written-off asset whose sticker was scanned', async ({ page }) => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'lost' });
  await scanner.scan({ code: asset.code });
  await openAs(page, admin, TAGS);

  await button(page, 'Restore to Harbor Café · Front counter').click();

  await expect(heading(page, 'All clear')).toBeVisible();
  expect(await admin.read(asset)).toMatchObject({ deletedAt: null, status: 'green' });
});

test('a code of 7,000 characters can be dismissed in a narrow window', async ({ page }) => {
  const { admin, scanner } = await emptyCompany();
  await scanner.scan({ code: 'W'.repeat(7000) });
  await page.setViewportSize(PHONE_WINDOW);
  await openAs(page, admin, TAGS);

  await button(page, 'Dismiss…').click();
  await expect(page.getByRole('dialog').getByRole('heading')).toBeInViewport({ ratio: 1 });
  await button(page, 'Dismiss for good').click();

  await expect(heading(page, 'All clear')).toBeVisible();
});

test('a scanned code is only ever text', async ({ page }) => {
  const { admin, scanner } = await emptyCompany();
  for (const [days, code] of [MARKUP_NAME, 'https://example.com/menu', ''].entries()) {
    await scanner.scan({ code }, { at: null, scannedAt: daysAgo(days) });
  }

  await openAs(page, admin, TAGS);

  await expect(rows(page)).toContainText([MARKUP_NAME, 'https://example.com/menu', '(empty code)']);
  await expect(rows(page).getByRole('link')).toHaveCount(0);
});

async function openTagOfDeletedAsset(page: Page) {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`);
  await scanner.scan({ code: asset.code });
  await openAs(page, admin, TAGS);
  await expect(rows(page)).toHaveCount(1);
}

test('axe finds nothing on the unknown tags', async ({ page }) => {
  await openTagOfDeletedAsset(page);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on attaching a tag with no asset chosen', async ({ page }) => {
  await openTagOfDeletedAsset(page);
  await button(page, 'Attach as new sticker…').click();
  await button(page, 'Replace code').click();
  await expect(page.getByRole('alert')).toHaveText('Choose an asset.');

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on dismissing a tag', async ({ page }) => {
  await openTagOfDeletedAsset(page);
  await button(page, 'Dismiss…').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});
