import { companyWithOneAsset, type CompanyWithOneAsset } from '../../server/testing/companies.ts';
import { metersNorthOf } from '../../server/testing/values.ts';

/**
 * | Asset          | Light  | Assigned to                |
 * | BR-001 Brewer  | green  | Harbor Café, Front counter |
 * | GR-001 Grinder | red    | Harbor Café, Kitchen       |
 * | UR-001 Urn     | yellow | Pine Diner, Front counter  |
 */
export async function companyWithEachLight(): Promise<CompanyWithOneAsset> {
  const company = await companyWithOneAsset({ asset: { costCents: 124_950 } });
  const { admin, scanner, account, asset: brewer } = company;
  await scanner.scan(brewer);

  const kitchen = await admin.addLocation({ accountId: account.id, name: 'Kitchen' });
  const grinder = await admin.addAsset(kitchen, { code: 'GR-001', name: 'Grinder' });
  await scanner.scan(grinder, { at: metersNorthOf(kitchen, 1000), working: false });

  const diner = await admin.addAccount({ name: 'Pine Diner' });
  const counter = await admin.addLocation({ accountId: diner.id, name: 'Front counter' });
  await admin.addAsset(counter, { code: 'UR-001', name: 'Urn' });
  return company;
}

/** Brewers coded from `BR-001` up. */
export async function companyWithAssets(count: number): Promise<CompanyWithOneAsset> {
  const company = await companyWithOneAsset();
  for (let number = 2; number <= count; number += 1) {
    const code = `BR-${String(number).padStart(3, '0')}`;
    await company.admin.addAsset(company.location, { code });
  }
  return company;
}
