import type { Sighting } from '@tracking/domain/schemas/attention';
import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import { nameOf } from '../../db/names.ts';
import { readLocationsById } from '../tracking/locate-scans.ts';
import { distanceToPin } from '../tracking/nearest-pins.ts';
import type { AttentionContext } from './attention-context.ts';
import { sightingOf } from './sighting-of.ts';

/** Ten locations to offer, plus one because the asset's own may be among the nearest. */
const NEARBY_LIMIT = 11;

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

  const locationIds = scans
    .flatMap((scan) => [scan.locationId, scan.visitedLocationId, ...scan.nearestIds])
    .filter((id) => id !== null);
  const locations = await readLocationsById(db, member.companyId, locationIds);
  return new Map(scans.map((scan) => [scan.id, sightingOf(scan, locations, limits.radiusMeters)]));
}

function nearestLocationIds(companyId: string): RawBuilder<string[]> {
  return sql`array(
    select locations.id from locations
    where locations.company_id = ${companyId} and locations.active
      and locations.lat is not null and scans.lat is not null and not scans.mocked
    order by ${distanceToPin(sql.ref('scans.lat'), sql.ref('scans.lng'))}
    limit ${NEARBY_LIMIT}
  )`;
}
