import type { RouteReport } from '@tracking/domain/schemas/delivery-route';
import { STAFF } from './data/company.ts';
import { ROUTES } from './data/routes.ts';
import type { Client } from './staff.ts';

/** Gives each route the person who drives its rounds. */
export async function addRouteDrivers(admin: Client): Promise<void> {
  const { items, people } = await admin.call<RouteReport>('GET', '/routes');
  for (const { name, driver } of ROUTES) {
    const route = items.find((route) => route.name === name);
    const person = people.find((person) => person.name === STAFF[driver].name);
    if (!route || !person) throw new Error(`The demo route ${name} or its driver is missing.`);
    await admin.call('PUT', `/routes/${route.id}`, { version: route.version, driverId: person.id });
  }
}
