import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { button, heading, link, openAs } from './support/office.ts';
import { test } from './support/test.ts';

function notice(page: Page) {
  return page.getByRole('region', { name: 'Restored from a backup' });
}

async function openAfterRestore(page: Page) {
  const { admin } = await companyWithOneAsset();
  await page.request.post('/test/restores', { data: admin.member });
  await openAs(page, admin);
  await expect(notice(page)).toBeVisible();
}

test(
  'an administrator is told the time that the server went back to',
  { tag: '@axe' },
  async ({ page }) => {
    await openAfterRestore(page);

    await expect(notice(page)).toContainText('Mar 1, 2026, 2:00 AM');
  },
);

test('the notice stays while the users are checked', async ({ page }) => {
  await openAfterRestore(page);

  await link(page, 'Check users').click();

  await expect(heading(page, 'Users')).toBeVisible();
  await expect(notice(page)).toBeVisible();
});

test('the notice goes when it is dismissed', async ({ page }) => {
  await openAfterRestore(page);

  await button(page, 'Dismiss notice').click();

  await expect(notice(page)).toBeHidden();
});
