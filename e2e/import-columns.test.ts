import { expect } from '@playwright/test';
import { emptyCompany } from '../server/testing/companies.ts';
import { previewList } from '../server/testing/imports.ts';
import { commit, sayUseTaxWasPaid, uploadAs } from './support/import-page.ts';
import { button, rows } from './support/office.ts';
import { test } from './support/test.ts';

test('columns that would be left out are kept as extra fields', async ({ page }) => {
  const { admin } = await emptyCompany();
  await uploadAs(page, admin, 'assets', 'Code,Name,Volts,Filter changed\nBR-001,Urn,230,9/15/2025');
  await sayUseTaxWasPaid(page);

  await button(page, 'Keep all as extra fields').click();
  await expect(page.getByRole('region', { name: 'Left out' })).toBeHidden();
  await commit(page, '1 asset');

  const [asset] = await admin.list<{ extra: object }>('/assets');
  expect(Object.values(asset?.extra ?? {})).toEqual(expect.arrayContaining([230, '2025-09-15']));
});

test("a status column that was left out is imported as Working, in the company's words", async ({
  page,
}) => {
  const { admin } = await emptyCompany();
  await uploadAs(page, admin, 'assets', 'Code,Name,Status\nBR-001,Urn,Needs repair');
  await sayUseTaxWasPaid(page);

  await page.getByLabel('Import as').selectOption('Working');
  await page.getByRole('radio', { name: 'Non-working' }).check();
  await commit(page, '1 asset');

  expect(await admin.list('/assets')).toMatchObject([{ working: false }]);
});

test('another row can be chosen as the header', async ({ page }) => {
  const { admin } = await emptyCompany();
  await uploadAs(page, admin, 'assets', 'Tag,Item,Make\nCode,Name,\nBR-001,Urn,');
  await button(page, 'Change columns').click();

  await page.getByLabel('Header row').selectOption('Row 2: Code · Name');

  await expect(page.getByText('2 columns matched: Code, Name')).toBeVisible();
});

test('what was remembered from the last file can be forgotten', async ({ page }) => {
  const { admin } = await emptyCompany();
  const list = ['Code,Name', 'BR-001,Urn'];
  await previewList(admin, 'assets', list, { defaults: { category: 'Brewers' } });
  await uploadAs(page, admin, 'assets', list.join('\n'));
  await expect(rows(page)).toContainText(['Brewers']);

  await button(page, 'Start afresh').click();

  await expect(rows(page)).not.toContainText(['Brewers']);
});
