import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset, type CompanyWithOneAsset } from '../../server/testing/companies.ts';
import { FAR_AWAY, metersNorthOf } from '../../server/testing/values.ts';
import { openAs, rows } from './office.ts';

/** Harbor Café's brewer, last seen 40 m from the Kitchen of another account. */
export async function brewerSeenAt(accountName: string): Promise<CompanyWithOneAsset> {
  const company = await companyWithOneAsset({ asset: { costCents: 124_950 } });
  const { admin, scanner, asset } = company;
  const account = await admin.addAccount({ name: accountName });
  await admin.addLocation({
    accountId: account.id,
    name: 'Kitchen',
    ...metersNorthOf(FAR_AWAY, 40),
  });
  await scanner.scan(asset, { at: FAR_AWAY });
  return company;
}

export async function openWrongPlace(page: Page): Promise<void> {
  const { admin } = await brewerSeenAt('Pine Diner');
  await openAs(page, admin, '/attention');
  await expect(rows(page)).toHaveCount(1);
}
