import type { RouteFigures } from '@tracking/domain/schemas/delivery-route';
import { companyWithOneAsset, type CompanyWithOneAsset } from './companies.ts';
import type { Person } from './person.ts';

export function companyOnNorth(): Promise<CompanyWithOneAsset> {
  return companyWithOneAsset({ location: { route: 'North' } });
}

export async function routeNamed(admin: Person, name: string): Promise<RouteFigures> {
  const routes = await admin.list<RouteFigures>('/routes');
  const route = routes.find((candidate) => candidate.name === name);
  if (route === undefined) throw new Error(`There is no route ${name}.`);
  return route;
}

export async function setDriver(admin: Person, name: string, driver: Person | null): Promise<void> {
  const { id, version } = await routeNamed(admin, name);
  await admin.call('PUT', `/routes/${id}`, { version, driverId: driver?.member.id ?? null });
}
