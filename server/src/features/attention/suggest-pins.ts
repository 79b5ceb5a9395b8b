import { metersBetween, type Point } from '@tracking/domain/distance';
import type { PinCorrection } from '@tracking/domain/schemas/attention';
import type { Location } from '@tracking/domain/schemas/location';
import { sql, type NotNull, type SqlBool } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import { reasonSql, seenOnVisitElsewhere } from '../assets/status-sql.ts';
import { selectLocations } from '../locations/read-locations.ts';
import { isNearPin } from '../tracking/nearest-pins.ts';
import type { AttentionContext } from './attention-context.ts';

/** Where an asset was seen, outside its location's radius. */
interface Stray extends Point {
  id: string;
  locationId: string;
  onVisitElsewhere: boolean;
}

/** The evidence for a location's pin. The pinning asset is the one whose scan set it, if any did. */
interface PinSupport extends Location {
  /** An asset was last seen there, however long ago, and has not been reported not found. */
  hasAssetInPlace: SqlBool;
  /** A scan was ever made there on a visit to the location, or of any but the pinning asset. */
  isConfirmed: SqlBool;
  /** Any scan was ever made there but the one that set it. */
  hasSecondScan: SqlBool;
}

/**
 * When a location's assets were all seen together somewhere else, the pin may be wrong and not
 * they. Gives the better pin for each such location, by its id.
 */
export async function suggestPins(
  context: AttentionContext,
  locationIds: string[],
): Promise<Map<string, PinCorrection>> {
  const locations = await readPinSupport(context, locationIds);
  const doubted = locations.filter(
    (location) => !location.hasAssetInPlace || restsOnOneAsset(location),
  );
  const strays = await findStrays(
    context,
    doubted.map((location) => location.id),
  );
  const straysByLocation = Map.groupBy(strays, (stray) => stray.locationId);

  const pins = new Map<string, PinCorrection>();
  for (const location of doubted) {
    const seen = straysByLocation.get(location.id) ?? [];
    const spot = sharedSpot(seen, context.limits.radiusMeters);
    if (spot === null || !outweighsPin(seen, location)) continue;
    pins.set(location.id, {
      ...spot,
      version: location.version,
      assetCount: seen.length,
      unconfirmedPin: restsOnOneAsset(location) ? location.lastPinChange : null,
    });
  }
  return pins;
}

/** That asset may have been somewhere else when its scan set the pin. */
function restsOnOneAsset({ lastPinChange, isConfirmed }: PinSupport): boolean {
  return lastPinChange?.source === 'scan' && !isConfirmed;
}

/** A single asset has more likely moved, unless the pin itself rests on only one asset. */
function outweighsPin(strays: Stray[], location: PinSupport): boolean {
  if (strays.length > 1) return true;
  if (!restsOnOneAsset(location)) return false;
  const isPinningAsset = strays[0]?.id === location.lastPinChange?.scan?.assetId;
  return !isPinningAsset || !location.hasSecondScan;
}

/** The best of their fixes, if a pin there would have them all within the radius. */
function sharedSpot(strays: Stray[], radiusMeters: number): Point | null {
  const [best] = strays;
  if (best === undefined) return null;
  // A driver has said that the spot is another location.
  if (strays.some((stray) => stray.onVisitElsewhere)) return null;
  if (strays.some((stray) => metersBetween(stray, best) > radiusMeters)) return null;
  return { lat: best.lat, lng: best.lng };
}

async function readPinSupport(
  { db, member, limits }: AttentionContext,
  locationIds: string[],
): Promise<PinSupport[]> {
  const locationId = sql.ref<string>('locations.id');
  const pinningScanId = sql<string>`(last_pin_change #>> '{scan,id}')::uuid`;
  const pinningAssetId = sql<string>`(last_pin_change #>> '{scan,assetId}')::uuid`;

  const assetsInPlace = db
    .selectFrom('assets')
    .select('assets.id')
    .where(matchesFilter(member.companyId, {}))
    .where('assets.locationId', '=', locationId)
    .where(isNearPin('assets.lastLat', 'assets.lastLng', limits.radiusMeters))
    .where('notFoundAt', 'is', null);
  const scansAtPin = db
    .selectFrom('scans')
    .select('scans.id')
    .where('scans.companyId', '=', member.companyId)
    .where('scans.locationId', '=', locationId)
    .where('mocked', '=', false)
    .where(isNearPin('scans.lat', 'scans.lng', limits.radiusMeters))
    // Only a pin from a scan needs this search.
    .where(pinningScanId, 'is not', null);
  const confirmingScans = scansAtPin.where((eb) =>
    eb('visitedLocationId', '=', locationId).or('assetId', '<>', pinningAssetId),
  );

  const locations = selectLocations(db, member).where('id', '=', anyOf(locationIds));
  return db
    .with(
      (cte) => cte('listed').materialized(),
      () => locations,
    )
    .selectFrom('listed as locations')
    .selectAll()
    .select((eb) => [
      eb.exists(assetsInPlace).as('hasAssetInPlace'),
      eb.exists(confirmingScans).as('isConfirmed'),
      eb.exists(scansAtPin.where('scans.id', '<>', pinningScanId)).as('hasSecondScan'),
    ])
    .execute();
}

/** The most accurate fix comes first. */
async function findStrays(
  { db, member, limits }: AttentionContext,
  locationIds: string[],
): Promise<Stray[]> {
  return db
    .selectFrom('assets')
    .select(['id', 'locationId', 'lastLat as lat', 'lastLng as lng'])
    .select(seenOnVisitElsewhere.as('onVisitElsewhere'))
    .where(matchesFilter(member.companyId, {}))
    .where('locationId', '=', anyOf(locationIds))
    .where(reasonSql(limits), '=', 'wrongPlace')
    .orderBy('lastAccuracyM')
    .orderBy('lastScannedAt', 'desc')
    .$narrowType<{ lat: NotNull; lng: NotNull }>()
    .execute();
}
