import { companyWithOneAsset, type CompanyWithOneAsset } from '../../server/testing/companies.ts';
import { phoneOf, type Phone } from './phone.tsx';
import type { Surroundings } from './stand-ins/world.ts';

export const NO_PIN = { lat: null, lng: null };

type Setup = Parameters<typeof companyWithOneAsset>[0] & Partial<Surroundings>;

/** A member who may only scan has tapped Scan. */
export async function scanning({ asset, location, ...surroundings }: Setup = {}): Promise<
  CompanyWithOneAsset & { phone: Phone }
> {
  const company = await companyWithOneAsset({ asset, location });
  const phone = await phoneOf(company.scanner);
  await phone.set(surroundings);
  await phone.tap('Scan');
  return { ...company, phone };
}
