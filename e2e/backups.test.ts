import { expect, type Page } from '@playwright/test';
import type { BackupStatus } from '@tracking/domain/schemas/backups';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { link, openAs } from './support/office.ts';
import { test } from './support/test.ts';

const FAILED_COPY: BackupStatus = {
  localAt: '2026-03-10T12:00:00.000Z',
  offSiteAt: '2026-03-08T12:00:00.000Z',
  lastFailure: { at: '2026-03-10T12:01:00.000Z', problem: 'copy_failed' },
  problem: 'copy_failed',
};

/** Backups belong to the whole server, so a real failure would show in every other test. */
async function openAfterFailedCopy(page: Page, address: string) {
  const { admin } = await companyWithOneAsset();
  await page.route('**/api/backups', (route) => route.fulfill({ json: FAILED_COPY }));
  await openAs(page, admin, address);
}

test('Settings says so when there is no backup yet', async ({ page }) => {
  const { admin } = await companyWithOneAsset();

  await openAs(page, admin, '/settings?tab=backups');

  await expect(page.getByRole('definition')).toHaveText(['None yet', 'None yet']);
});

test(
  'the dashboard warns of a failing backup, and leads to the last good copies',
  { tag: '@axe' },
  async ({ page }) => {
    await openAfterFailedCopy(page, '/dashboard');
    await expect(page.getByRole('alert')).toContainText('could not be copied to the second site');

    await link(page, 'See backups').click();

    const copies = page.getByRole('region', { name: 'Last good backups' });
    await expect(copies.getByRole('definition')).toHaveText([/Mar 10, 2026/, /Mar 8, 2026/]);
  },
);
