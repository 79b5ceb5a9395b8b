import { expect } from '@playwright/test';
import { attach } from '../server/testing/attachments.ts';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { logService } from '../server/testing/service.ts';
import { button, fact, link, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

/** The brewer leaked, and was repaired for $85. */
async function companyWithRepair() {
  const company = await companyWithOneAsset({ asset: { make: 'Bunn', model: 'Axiom' } });
  const { admin, scanner, asset } = company;
  await scanner.scan(asset, { working: false, note: 'Leaks' });
  const repair = await logService(admin, asset, { note: 'New seal', costCents: 8500 });
  await attach(admin, { serviceRecordId: repair.id, name: 'seal.jpg' });
  return company;
}

test("an asset's page tells of its fault, repair and cost", { tag: '@axe' }, async ({ page }) => {
  const { admin, asset } = await companyWithRepair();

  await openAs(page, admin, `/equipment/${asset.id}`);

  await expect(rows(page)).toHaveText([
    /Repair · \$85\.00.*New seal.*seal\.jpg/,
    /Marked non-working.*Leaks.*Sam Scanner/,
    /Added.*Front counter/,
  ]);
  await expect(fact(page, 'Service cost to date')).toContainText('$85.00');
});

test('a repair that is removed in the timeline leaves the machine broken', async ({ page }) => {
  const { admin, asset } = await companyWithRepair();
  await openAs(page, admin, `/equipment/${asset.id}?show=service`);

  await page.getByRole('button', { name: /^Actions for the repair/ }).click();
  await page.getByRole('menuitem', { name: 'Remove' }).click();
  await button(page, 'Remove').click();

  await expect(rows(page)).toHaveText([/Leaks/]);
  expect(await admin.read(asset)).toMatchObject({ working: false });
});

test("an account's service cost links to its records", { tag: '@axe' }, async ({ page }) => {
  const { admin, account } = await companyWithRepair();
  await openAs(page, admin, `/accounts/${account.id}`);

  await fact(page, 'Service cost, last 12 months').getByRole('link', { name: '$85' }).click();

  await expect(rows(page)).toHaveText([/BR-001.*New seal/]);
});

test('the ranking of models is reached from Service', { tag: '@axe' }, async ({ page }) => {
  const { admin } = await companyWithRepair();
  await openAs(page, admin, '/service');

  await link(page, 'Compare makes and models').click();

  await expect(rows(page)).toHaveText([/Bunn Axiom.*1\.00.*\$85\.00/]);
});

test('a model links to its machines, and not to those of another make', async ({ page }) => {
  const { admin, location } = await companyWithRepair();
  await admin.addAsset(location, { make: 'Curtis', model: 'Axiom' });
  await openAs(page, admin, '/service/models');

  await link(page, 'Bunn Axiom').click();

  await expect(rows(page)).toHaveText([/BR-001/]);
});
