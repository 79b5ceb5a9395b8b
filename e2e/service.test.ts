import { expect } from '@playwright/test';
import { PDF } from '../server/testing/attachments.ts';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { categoryNamed } from '../server/testing/definitions.ts';
import { logService, serviceOf } from '../server/testing/service.ts';
import { daysAgo } from '../server/testing/values.ts';
import { button, fact, link, openAs, rows } from './support/office.ts';
import { test } from './support/test.ts';

/** A brewer that has leaked for three days, and a filter that is ten days overdue. */
async function companyWithWork() {
  const company = await companyWithOneAsset({ asset: { warrantyEndsOn: '2999-01-01' } });
  const { admin, scanner, asset, location } = company;
  await scanner.scan(asset, { working: false, note: 'Leaks', scannedAt: daysAgo(3) });

  const filter = await admin.addAsset(location, { name: 'Water filter', category: 'Filter' });
  await logService(admin, filter, { kind: 'maintenance', doneAt: daysAgo(100) });
  const { id } = await categoryNamed(admin, 'Filter');
  await admin.edit(`/categories/${id}`, { serviceIntervalDays: 90 });
  return { ...company, filter, technician: await admin.addMember({ canService: true }) };
}

test('a technician sees what waits, and for how long', { tag: '@axe' }, async ({ page }) => {
  const { technician } = await companyWithWork();
  await openAs(page, technician);

  await link(page, 'Service').click();

  await expect(rows(page)).toHaveText([
    /^Non-working.*Leaks.*Sam Scanner.*Harbor Café.*3 days/,
    /^Maintenance due.*Water filter.*10 days/,
  ]);
});

test('a repair that is logged from its row takes the machine off the list', async ({ page }) => {
  const { technician, asset } = await companyWithWork();
  await openAs(page, technician, '/service');

  await button(page, 'Log service for Brewer BR-001').click();
  await page.getByLabel('Cost').fill('85');
  await button(page, 'Save').click();

  await expect(rows(page)).toHaveText([/Water filter/]);
  expect(await serviceOf(technician, asset)).toMatchObject([{ kind: 'repair', costCents: 8500 }]);
});

test("a broken machine's page opens on its fault", { tag: '@axe' }, async ({ page }) => {
  const { scanner, asset } = await companyWithWork();

  await openAs(page, scanner, `/equipment/${asset.id}`);

  await expect(page.getByRole('region', { name: 'Fault' })).toHaveText(
    /^Non-working“Leaks”Reported 3 days ago.* by Sam Scanner · Under warranty until/,
  );
});

test("maintenance that is logged on a machine's page puts off its due date", async ({ page }) => {
  const { admin, filter } = await companyWithWork();
  await openAs(page, admin, `/equipment/${filter.id}`);
  await expect(fact(page, 'Service due')).toContainText('Maintenance due');

  await button(page, 'Log service').click();
  await button(page, 'Save').click();

  await expect(fact(page, 'Service due')).not.toContainText('Maintenance due');
});

test('a document is added to a service record from its menu', { tag: '@axe' }, async ({ page }) => {
  const { admin, asset } = await companyWithOneAsset();
  const { id } = await logService(admin, asset);
  await openAs(page, admin, `/equipment/${asset.id}`);
  await page.getByRole('button', { name: /^Actions for the repair/ }).click();
  await page.getByRole('menuitem', { name: 'Photos and documents' }).click();
  const dialog = page.getByRole('dialog');

  const file = { name: 'Work order.pdf', mimeType: 'application/pdf', buffer: PDF };
  await dialog.locator('input[type=file]').setInputFiles(file);

  await expect(dialog).toContainText('Work order.pdf');
  expect(await admin.list(`/attachments?serviceRecordId=${id}`)).toHaveLength(1);
});

test('any member can ask for mail about faults', { tag: '@axe' }, async ({ page }) => {
  const { scanner } = await companyWithOneAsset();
  await openAs(page, scanner, '/fault-mail');

  await page.getByLabel('Mail me when a fault is reported').click();

  await expect(page.getByRole('switch')).toBeChecked();
  expect(await scanner.get('/me/fault-mail')).toMatchObject({ wantsFaultMail: true });
});
