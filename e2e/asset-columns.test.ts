import { expect } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { addField } from '../server/testing/definitions.ts';
import { button, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

test('the chosen columns are still shown after a reload', async ({ page }) => {
  const { admin, asset } = await companyWithOneAsset({ asset: { category: 'Urn' } });
  const field = await addField(admin, { name: 'Voltage' });
  await admin.edit(`/assets/${asset.id}`, { extra: { [field.id]: '110 V' } });
  await openAs(page, admin);
  await button(page, 'Columns').click();
  await page.getByRole('checkbox', { name: 'Voltage' }).check();
  await page.getByRole('checkbox', { name: 'Category' }).uncheck();

  await page.reload();

  await expect(rows(page)).toContainText(['110 V']);
  await expect(rows(page)).not.toContainText(['Urn']);
});

test(
  'a scanner is offered only the columns that they may see',
  { tag: '@axe' },
  async ({ page }) => {
    const { admin, scanner } = await companyWithOneAsset();
    await addField(admin, { name: 'Voltage', forEveryone: true });
    await addField(admin, { name: 'Monthly rent' });
    await openAs(page, scanner);

    await button(page, 'Columns').click();

    await expect(page.getByRole('checkbox', { name: 'Voltage' })).toBeVisible();
    await expect(page.getByRole('checkbox', { name: /rent|Cost|Salvage|Use tax/ })).toHaveCount(0);
  },
);
