import { expect } from '@playwright/test';
import { PDF } from '../server/testing/attachments.ts';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { button, fact, openAs } from './support/office.ts';
import { test } from './support/test.ts';

test('an account is given its agreement and the document', { tag: '@axe' }, async ({ page }) => {
  const { admin, account } = await companyWithOneAsset();
  await openAs(page, admin, `/accounts/${account.id}`);

  await button(page, 'Add agreement').click();
  await page.getByLabel('Ends on').fill('2999-12-31');
  await page.getByLabel('Monthly minimum').fill('400');
  await button(page, 'Save').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Attach a PDF').click();
  const file = { name: 'Signed.pdf', mimeType: 'application/pdf', buffer: Buffer.from(PDF) };
  await (await chooser).setFiles(file);

  await expect(fact(page, 'Ends')).toHaveText('Dec 31, 2999');
  await expect(fact(page, 'Monthly minimum')).toHaveText('$400.00');
  await expect(fact(page, 'Documents')).toContainText('Signed.pdf');
});

test('renewing takes an ended agreement out of Attention', { tag: '@axe' }, async ({ page }) => {
  const { admin, account } = await companyWithOneAsset();
  await admin.edit(`/accounts/${account.id}`, { agreementEndsOn: '2020-12-31' });
  await openAs(page, admin, '/attention?group=ending-agreements');

  await button(page, 'Renew…').click();
  await page.getByLabel('Ends on').fill('2999-12-31');
  await button(page, 'Save').click();

  await expect(page.getByText('No agreement is about to end')).toBeVisible();
});
