import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset, emptyCompany } from '../server/testing/companies.ts';
import { link, openAs } from './support/office.ts';
import { test } from './support/test.ts';

async function openThenTakePermission(page: Page) {
  const { admin, scanner } = await companyWithOneAsset();
  const path = `/members/${scanner.member.id}`;
  const granted = await admin.call<{ version: number }>('PUT', path, {
    version: scanner.member.version,
    canModifyAssets: true,
  });
  await openAs(page, scanner, '/labels');
  await expect(page.getByLabel('Prefix')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await admin.call('PUT', path, { version: granted.version, canModifyAssets: false });
}

test('a page that a member may not open names the permission that it needs', async ({ page }) => {
  const { scanner } = await emptyCompany();

  await openAs(page, scanner, '/labels');

  await expect(page.getByText('This page needs the permission “Modify assets”.')).toBeVisible();
});

test('what a member may no longer do is gone from the next page that they open', async ({
  page,
}) => {
  await openThenTakePermission(page);

  await link(page, 'Accounts').click();

  await expect(link(page, 'Labels')).toBeHidden();
});

test('a refusal takes away what a member may no longer do, and says why', async ({ page }) => {
  await openThenTakePermission(page);
  await page.getByLabel('Prefix').fill('CC');

  await page.getByLabel('Prefix').press('Enter');

  await expect(page.getByText('Your permissions have changed.')).toBeVisible();
  await expect(link(page, 'Labels')).toBeHidden();
});
