import type { Account } from '@tracking/domain/schemas/account';
import type { AssetWithStatus, NewAsset } from '@tracking/domain/schemas/asset';
import type { Location, NewLocation } from '@tracking/domain/schemas/location';
import { serverUrl } from './call-api.ts';
import { Person } from './person.ts';
import { newEmail } from './values.ts';

export interface EmptyCompany {
  admin: Person;
  scanner: Person;
}

export interface CompanyWithOneAsset extends EmptyCompany {
  account: Account;
  location: Location;
  asset: AssetWithStatus;
}

/** Does what `npm run company:create` does, and gives the administrator's invite link. */
export async function newCompanyLink(
  name = 'Cascade Coffee',
  adminEmail = newEmail(),
): Promise<string> {
  const response = await fetch(`${serverUrl()}/test/companies`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ name, adminEmail, timeZone: 'UTC' }),
  });
  const { link } = (await response.json()) as { link: string };
  return link;
}

export async function emptyCompany(): Promise<EmptyCompany> {
  const admin = await Person.fromInvite(await newCompanyLink(), 'Ada Admin');
  return { admin, scanner: await admin.addMember() };
}

/** Brewer `BR-001`, never scanned, at the Front counter of Harbor Café. */
export async function companyWithOneAsset(
  fields: { location?: Partial<NewLocation>; asset?: Partial<NewAsset> } = {},
): Promise<CompanyWithOneAsset> {
  const { admin, scanner } = await emptyCompany();
  const account = await admin.addAccount({ name: 'Harbor Café' });
  const location = await admin.addLocation({
    accountId: account.id,
    name: 'Front counter',
    ...fields.location,
  });
  const asset = await admin.addAsset(location, { code: 'BR-001', ...fields.asset });
  return { admin, scanner, account, location, asset };
}
