import type { Sighting } from '@tracking/domain/schemas/attention';
import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import { nameOf } from '../../db/names.ts';
import { nearestPinFirst } from '../tracking/nearest-pins.ts';
import type { AttentionContext } from './attention-context.ts';
import { sightingOf, type Site } from './sighting-of.ts';

/** Ten, beside the asset's own. */
const MOST_NEARBY = 11;

/** Who made these scans, when, and near which locations, by the scan's id. */
export async function readSightings(
  context: AttentionContext,
  scanIds: string[],
): Promise<Map<string | null, Sighting>> {
  const { db, member, limits } = context;
  const scans = await db
    .selectFrom('scans')
    .select(['id', 'kind', 'scannedAt', 'lat', 'lng', 'accuracyM', 'mocked'])
    .select(['locationId', 'visitedLocationId'])
    .select(nameOf('members', member.companyId, 'scans.memberId').as('memberName'))
    .select(nearestLocationIds(member.companyId).as('nearestIds'))
    .where('companyId', '=', member.companyId)
    .where('id', '=', anyOf(scanIds))
    .execute();

  const siteIds = scans
    .flatMap((scan) => [scan.locationId, scan.visitedLocationId, ...scan.nearestIds])
    .filter((id) => id !== null);
  const sites = await readSites(context, siteIds);
  return new Map(scans.map((scan) => [scan.id, sightingOf(scan, sites, limits.radiusMeters)]));
}

function nearestLocationIds(companyId: string): RawBuilder<string[]> {
  return sql`array(
    select locations.id from locations
    where locations.company_id = ${companyId} and locations.active
      and locations.lat is not null and scans.lat is not null and not scans.mocked
    order by ${nearestPinFirst(sql.ref('scans.lat'), sql.ref('scans.lng'))}
    limit ${MOST_NEARBY}
  )`;
}

async function readSites(
  { db, member }: AttentionContext,
  ids: string[],
): Promise<Map<string, Site>> {
  const sites = await db
    .selectFrom('locations')
    .select(['id', 'name', 'accountId', 'lat', 'lng', 'isVehicle', 'active'])
    .select(nameOf('accounts', member.companyId, 'locations.accountId').as('accountName'))
    .where('companyId', '=', member.companyId)
    .where('id', '=', anyOf(ids))
    .execute();
  return new Map(sites.map((site) => [site.id, site]));
}
