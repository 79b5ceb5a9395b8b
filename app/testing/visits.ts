import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Location } from '@tracking/domain/schemas/location';
import { companyWithOneAsset } from '../../server/testing/companies.ts';
import type { Person } from '../../server/testing/person.ts';
import { metersNorthOf, PIN } from '../../server/testing/values.ts';
import { phoneOf, type Phone } from './phone.tsx';

interface Visiting {
  admin: Person;
  location: Location;
  grinder: AssetWithStatus;
  urn: AssetWithStatus;
  phone: Phone;
}

/** Offline, on a visit to a site that has BR-001 and GR-001. UR-001 belongs at the Depot. */
export async function visiting(as: 'scanner' | 'admin' = 'scanner'): Promise<Visiting> {
  const company = await companyWithOneAsset();
  const { admin, location } = company;
  const grinder = await admin.addAsset(location, { code: 'GR-001', name: 'Grinder' });
  const depot = await admin.addLocation({ name: 'Depot', ...metersNorthOf(PIN, 5000) });
  const urn = await admin.addAsset(depot, { code: 'UR-001', name: 'Urn' });
  const phone = await phoneOf(company[as]);
  await phone.goOffline();
  await phone.tap('Start visit');
  return { admin, location, grinder, urn, phone };
}
