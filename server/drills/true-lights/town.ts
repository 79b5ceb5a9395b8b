import type { Point } from '@tracking/domain/distance';
import type { Person } from '../../testing/person.ts';
import { metersNorthOf, PIN } from '../../testing/values.ts';

/** Along one street. Several stand within each other's radius, and two within 100 m. */
const SITES_AT_METERS = [0, 60, 1500, 1611, 1850, 5000, 5111, 9000, 21_700, 72_000];
const MACHINES_PER_SITE = 3;
const NO_PIN = { lat: null, lng: null };

export interface Site {
  id: string;
  /** Where it really is, whatever its pin says. */
  point: Point;
}

export interface Machine {
  id: string;
  code: string;
  /** Where it really is, whatever its record says. */
  site: Site;
}

export interface Town {
  sites: Site[];
  machines: Machine[];
}

/** Every record starts out true, and every other site starts with no pin. */
export async function buildTown(admin: Person): Promise<Town> {
  const town: Town = { sites: [], machines: [] };
  for (const [index, meters] of SITES_AT_METERS.entries()) {
    const point = metersNorthOf(PIN, meters);
    const account = await admin.addAccount();
    const pin = index % 2 === 0 ? point : NO_PIN;
    const { id } = await admin.addLocation({ accountId: account.id, ...pin });
    const site = { id, point };
    town.sites.push(site);

    for (let count = 0; count < MACHINES_PER_SITE; count += 1) {
      const asset = await admin.addAsset(site, { code: `BR-${index}-${count}` });
      town.machines.push({ id: asset.id, code: asset.code, site });
    }
  }
  return town;
}
