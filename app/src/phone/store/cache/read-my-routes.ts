import { compareNames } from '@tracking/domain/sort-order';
import type { Session } from '../session.ts';
import { readValue } from './saved-values.ts';

/** The names of the routes that the member drives, spelt exactly as on their locations. */
export async function listMyRoutes({ device }: Session): Promise<string[]> {
  const identity = await readValue(device.cacheDb, 'identity');
  const drivers = (await readValue(device.cacheDb, 'routeDrivers')) ?? [];
  const mine = drivers.filter(({ driverId }) => driverId === identity?.member.id);
  return mine.map(({ route }) => route).sort(compareNames);
}
