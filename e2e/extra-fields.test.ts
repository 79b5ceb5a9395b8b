import { expect } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { addField } from '../server/testing/definitions.ts';
import { button, fact, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

test('an administrator adds a field with a list of choices', { tag: '@axe' }, async ({ page }) => {
  const { admin } = await companyWithOneAsset();
  await openAs(page, admin, '/settings?tab=fields');

  await button(page, 'New extra field').click();
  await page.getByRole('dialog').getByLabel('Name').fill('Power');
  await page.getByLabel('Type').selectOption('Choice from a list');
  await page.getByLabel('Choices').fill('110 V\n220 V\n');
  await button(page, 'Add field').click();

  await expect(rows(page)).toHaveText([/Power.*Assets.*Choice from a list/]);
  expect(await admin.list('/fields')).toMatchObject([{ options: ['110 V', '220 V'] }]);
});

test("an extra field is filled in on an asset's form, and shown on its page", async ({ page }) => {
  const { admin, asset } = await companyWithOneAsset();
  await addField(admin, { name: 'Weight', type: 'number' });
  await openAs(page, admin, `/equipment/${asset.id}`);

  await button(page, 'Edit').click();
  await page.getByLabel('Weight').fill('heavy');
  await button(page, 'Save').click();
  await expect(page.getByLabel('Weight')).toHaveAccessibleDescription('Enter a number.');
  await page.getByLabel('Weight').fill('41.5');
  await button(page, 'Save').click();

  await expect(fact(page, 'Weight')).toHaveText('41.5');
});

test("an account's page shows its contact, with a number to call", async ({ page }) => {
  const { admin, account } = await companyWithOneAsset();
  await openAs(page, admin, `/accounts/${account.id}`);

  await button(page, 'Edit').click();
  await page.getByLabel('Phone').fill('(973) 555-0100');
  await button(page, 'Save').click();

  await expect(fact(page, 'Phone').getByRole('link')).toHaveAttribute('href', 'tel:9735550100');
});

test('two categories are merged from the settings', { tag: '@axe' }, async ({ page }) => {
  const { admin, location } = await companyWithOneAsset({ asset: { category: 'Brewer' } });
  await admin.addAsset(location, { category: 'Brewers' });
  await openAs(page, admin, '/settings?tab=categories');

  await button(page, 'Actions for Brewers').click();
  await page.getByRole('menuitem', { name: 'Merge into another' }).click();
  await page.getByLabel('Into', { exact: true }).selectOption('Brewer');
  await button(page, 'Merge').click();

  await expect(rows(page)).toHaveText([/^BrewerNot set/]);
});

test("an account's mistyped e-mail is pointed out at its field", async ({ page }) => {
  const { admin, account } = await companyWithOneAsset();
  await openAs(page, admin, `/accounts/${account.id}`);

  await button(page, 'Edit').click();
  await page.getByLabel('E-mail').fill('orders');
  await button(page, 'Save').click();

  await expect(page.getByLabel('E-mail')).toHaveAccessibleDescription('Enter an e-mail address.');
});
