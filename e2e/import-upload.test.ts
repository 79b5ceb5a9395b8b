import { expect, type Page } from '@playwright/test';
import { MAX_IMPORT_BYTES } from '@tracking/domain/schemas/import-upload';
import { companyWithOneAsset, emptyCompany } from '../server/testing/companies.ts';
import { beginLargeUploads } from '../server/testing/large-uploads.ts';
import { axeFindings } from './support/axe.ts';
import { commit, sayUseTaxWasPaid, textDownloadedBy, uploadAs } from './support/import-page.ts';
import { button, heading, link, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

const FROM_WINDOWS = Buffer.from('Code,Name,Account\nUR-001,Urn,Café Müller', 'latin1');

async function dropFile(page: Page, text: string, times = 1) {
  const dataTransfer = await page.evaluateHandle(
    (content) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([content.text.repeat(content.times)], 'list.csv'));
      return transfer;
    },
    { text, times },
  );
  await page.getByText('Drop your list').dispatchEvent('drop', { dataTransfer });
}

test('from the first steps, a clean file takes a drop, one answer and one click', async ({
  page,
}) => {
  const { admin } = await emptyCompany();
  await openAs(page, admin, '/dashboard');
  await link(page, 'Upload a list').click();

  await dropFile(page, 'Code,Name\nBR-001,Brewer');
  await sayUseTaxWasPaid(page);
  await commit(page, '1 asset');

  expect(await admin.list('/assets')).toMatchObject([{ code: 'BR-001', useTaxPaid: true }]);
});

test('a Windows-1252 file is asked about, and then matches the account with accents', async ({
  page,
}) => {
  const { admin } = await emptyCompany();
  const account = await admin.addAccount({ name: 'Café Müller' });
  const location = await admin.addLocation({ accountId: account.id });
  await uploadAs(page, admin, 'assets', FROM_WINDOWS);

  await page.getByLabel('Excel on Windows, Western').check();
  await button(page, 'Read the file').click();
  await sayUseTaxWasPaid(page);
  await commit(page, '1 asset');

  expect(await admin.list('/assets')).toMatchObject([{ locationId: location.id }]);
  expect(await admin.list('/accounts')).toHaveLength(1);
});

test('a file over the limit is refused without being sent', async ({ page }) => {
  const { admin } = await emptyCompany();
  await openAs(page, admin, '/import');
  const methods: string[] = [];
  page.on('request', (request) => methods.push(request.method()));

  await dropFile(page, 'x', MAX_IMPORT_BYTES + 1);

  await expect(page.getByRole('alert')).toContainText('list.csv is over 50 MB');
  expect(methods).not.toContain('POST');
});

test('a file that the server has no room for says when to try again', async ({ page }) => {
  const { admin } = await emptyCompany();
  await openAs(page, admin, '/import');
  const { cancel } = await beginLargeUploads([admin, admin, admin]);

  await dropFile(page, 'x', MAX_IMPORT_BYTES / 2);

  await expect(page.getByRole('alert'))
    .toHaveText('Too many files are being read just now. Try again in 15 seconds.')
    .finally(cancel);
});

test('the template has the headers of the chosen kind', async ({ page }) => {
  const { admin } = await emptyCompany();
  await openAs(page, admin, '/import');

  await page.getByRole('radio', { name: 'Assets' }).press('ArrowRight');
  const template = await textDownloadedBy(button(page, 'download the template for accounts'));

  expect(template).toMatch(/^\uFEFFAccount,Customer number,Annual revenue,/);
});

test('a preview that was left is among the recent imports, with its answers', async ({ page }) => {
  const { admin } = await emptyCompany();
  await uploadAs(page, admin, 'assets', 'Code,Name\nBR-001,Brewer');
  await sayUseTaxWasPaid(page);
  await expect(button(page, 'Import 1 asset')).toBeEnabled();

  await page.goto('/import');
  await link(page, 'list.csv').click();

  await expect(page.getByLabel('Yes, already paid')).toBeChecked();
});

test("an editor's empty asset list offers stickers, but no upload", async ({ page }) => {
  const { admin } = await emptyCompany();

  await openAs(page, await admin.addEditor());

  await expect(link(page, 'Print stickers')).toBeVisible();
  await expect(link(page, 'Upload a list')).toBeHidden();
});

test('axe finds nothing on the Import page', async ({ page }) => {
  const { admin } = await companyWithOneAsset();
  await uploadAs(page, admin, 'accounts', 'Account,Customer number\nPine Diner,C-1');
  await expect(heading(page, 'list.csv')).toBeVisible();
  await page.goto('/import');
  await expect(rows(page)).toContainText(['list.csv']);

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the encoding question', async ({ page }) => {
  const { admin } = await emptyCompany();
  await uploadAs(page, admin, 'assets', FROM_WINDOWS);
  await expect(page.getByRole('dialog')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});
