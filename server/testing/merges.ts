import type { Location, NewLocation } from '@tracking/domain/schemas/location';
import { companyWithOneAsset, type CompanyWithOneAsset } from './companies.ts';
import type { Person } from './person.ts';

/** Harbor Café's Front counter, which holds the asset, and its Kitchen at the same spot. */
export async function companyWithTwoLocations(
  kitchenFields: Partial<NewLocation> = {},
): Promise<CompanyWithOneAsset & { kitchen: Location }> {
  const company = await companyWithOneAsset();
  const accountId = company.account.id;
  const kitchen = await company.admin.addLocation({ accountId, name: 'Kitchen', ...kitchenFields });
  return { ...company, kitchen };
}

export async function mergeLocation(
  admin: Person,
  merged: { id: string },
  into: { id: string },
): Promise<void> {
  await admin.call('POST', `/locations/${merged.id}/merge`, { intoId: into.id });
}

export async function mergeAccount(
  admin: Person,
  merged: { id: string },
  into: { id: string },
): Promise<void> {
  await admin.call('POST', `/accounts/${merged.id}/merge`, { intoId: into.id });
}
