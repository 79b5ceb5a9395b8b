import { metersBetween, type Point } from '@tracking/domain/distance';
import type { PinCorrection } from '@tracking/domain/schemas/attention';
import { sql, type NotNull } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import { reasonSql, seenOnVisitElsewhere } from '../assets/status-sql.ts';
import type { Inbox } from './inbox.ts';

const FEWEST_ASSETS = 2;

/** Where an asset was seen, outside its location's radius. */
interface Stray extends Point {
  locationId: string;
  onVisitElsewhere: boolean;
}

/**
 * When a location's assets were all seen together somewhere else, the pin is likelier to be wrong
 * than they are. Gives the better pin for each such location, by its id.
 */
export async function suggestPins(
  inbox: Inbox,
  locationIds: string[],
): Promise<Map<string, PinCorrection>> {
  const locations = await withNothingInPlace(inbox, locationIds);
  const strays = await findStrays(
    inbox,
    locations.map((location) => location.id),
  );
  const straysByLocation = Map.groupBy(strays, (stray) => stray.locationId);

  const pins = new Map<string, PinCorrection>();
  for (const { id, version } of locations) {
    const seen = straysByLocation.get(id) ?? [];
    const spot = sharedSpot(seen, inbox.limits.radiusMeters);
    if (spot) pins.set(id, { ...spot, version, assetCount: seen.length });
  }
  return pins;
}

/** The best of their fixes, if a pin there would have them all within the radius. */
function sharedSpot(strays: Stray[], radiusMeters: number): Point | null {
  const [best] = strays;
  if (best === undefined || strays.length < FEWEST_ASSETS) return null;
  // A driver has said that the spot is another location.
  if (strays.some((stray) => stray.onVisitElsewhere)) return null;
  if (strays.some((stray) => metersBetween(stray, best) > radiusMeters)) return null;
  return { lat: best.lat, lng: best.lng };
}

/** An asset last seen at the pin speaks for it, however long ago, until it is reported not found. */
async function withNothingInPlace(
  { db, member, limits }: Inbox,
  locationIds: string[],
): Promise<{ id: string; version: number }[]> {
  const oneInPlace = db
    .selectFrom('assets')
    .select('assets.id')
    .where(matchesFilter(member.companyId, {}))
    .where('assets.locationId', '=', sql.ref<string>('locations.id'))
    .where('distanceM', '<=', limits.radiusMeters)
    .where('notFoundAt', 'is', null);
  return db
    .selectFrom('locations')
    .select(['id', 'version'])
    .where('companyId', '=', member.companyId)
    .where('id', '=', anyOf(locationIds))
    .where((eb) => eb.not(eb.exists(oneInPlace)))
    .execute();
}

/** The most accurate fix comes first. */
async function findStrays({ db, member, limits }: Inbox, locationIds: string[]): Promise<Stray[]> {
  return db
    .selectFrom('assets')
    .select(['locationId', 'lastLat as lat', 'lastLng as lng'])
    .select(seenOnVisitElsewhere.as('onVisitElsewhere'))
    .where(matchesFilter(member.companyId, {}))
    .where('locationId', '=', anyOf(locationIds))
    .where(reasonSql(limits), '=', 'wrongPlace')
    .orderBy('lastAccuracyM')
    .orderBy('lastScannedAt', 'desc')
    .$narrowType<{ lat: NotNull; lng: NotNull }>()
    .execute();
}
