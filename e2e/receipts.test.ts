import { readFile } from 'node:fs/promises';
import { expect, type Locator } from '@playwright/test';
import { receiptNumber } from '@tracking/domain/receipts';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { pageTextsOf } from '../server/testing/printed-pages.ts';
import { signFor } from '../server/testing/receipts.ts';
import { button, link, MARKUP_NAME, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

async function pdfTextFrom(control: Locator): Promise<string> {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  const pages = await pageTextsOf(await readFile(await download.path()));
  return pages.join(' ');
}

test('a receipt’s PDF is on its machine’s timeline', async ({ page }) => {
  const { scanner, location, asset } = await companyWithOneAsset();
  const { id } = await signFor(scanner, location, [asset], { signerName: MARKUP_NAME });
  await openAs(page, scanner, `/equipment/${asset.id}`);

  const text = await pdfTextFrom(button(page, `Receipt ${receiptNumber(id)} (PDF)`));

  expect(text).toContain(MARKUP_NAME);
});

test('an administrator voids a receipt, with a reason', { tag: '@axe' }, async ({ page }) => {
  const { admin, scanner, account, location, asset } = await companyWithOneAsset();
  const { id } = await signFor(scanner, location, [asset]);
  await openAs(page, admin, `/accounts/${account.id}`);
  await link(page, 'Receipts').click();

  await button(page, `Actions for receipt ${receiptNumber(id)}`).click();
  await page.getByRole('menuitem', { name: 'Void…' }).click();
  await page.getByLabel('Reason').fill('Wrong site');
  await button(page, 'Void receipt').click();

  await expect(rows(page)).toHaveText([/Void.*Voided by Ada Admin: Wrong site/]);
});

test('an account’s statement is made for the date and with the cost asked for', async ({
  page,
}) => {
  const { admin, account } = await companyWithOneAsset({ asset: { costCents: 1_150_000 } });
  await openAs(page, admin, `/accounts/${account.id}`);

  await button(page, 'Statement').click();
  await page.getByLabel('As of').fill('2025-05-01');
  await page.getByLabel('Show what each machine cost').check();

  expect(await pdfTextFrom(button(page, 'Download PDF'))).toMatch(/May 1, 2025.*\$11,500\.00/);
});

test('the asset list can show only the loans that nobody signed for', async ({ page }) => {
  const { admin, location, asset } = await companyWithOneAsset();
  await admin.addAsset(location, { name: 'Urn' });
  await signFor(admin, location, [asset]);
  await openAs(page, admin);

  await button(page, 'More filters').click();
  await page.getByRole('menuitem', { name: 'Not signed for' }).click();

  await expect(rows(page)).toHaveText([/Urn/]);
});
