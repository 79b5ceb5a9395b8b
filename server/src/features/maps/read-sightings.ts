import type { Company } from '@tracking/domain/schemas/company';
import type { MapSightings } from '@tracking/domain/schemas/map';
import type { NotNull } from 'kysely';
import type { Database } from '../../db/database.ts';

/** Every asset last seen in the wrong place. If it has gone missing since, that is where to look. */
export async function readSightings(db: Database, company: Company): Promise<MapSightings> {
  const sightings = await db
    .selectFrom('assets')
    .select(['id', 'name', 'code', 'locationId', 'lastLat as lat', 'lastLng as lng'])
    .where('companyId', '=', company.id)
    .where('deletedAt', 'is', null)
    .where('distanceIsReliable', '=', true)
    .where('distanceM', '>', company.radiusMeters)
    .$narrowType<{ lat: NotNull; lng: NotNull }>()
    .execute();
  return { sightings };
}
