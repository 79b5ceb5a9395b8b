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
interface OffSiteAsset extends Point {
  id: string;
  locationId: string;
  onVisitElsewhere: boolean;
}

/** The evidence for a location's pin. The pinning asset is the one whose scan set it, if any did. */
interface PinEvidence extends Location {
  /** An asset was last seen there, however long ago, and has not been reported not found. */
  hasAssetInPlace: SqlBool;
  /** A scan was ever made there on a visit to the location, or of any but the pinning asset. */
  isConfirmed: SqlBool;
  /** Any scan was ever made there but the one that set it. */
  hasSecondScan: SqlBool;
}

/**
 * When a location's assets were all seen together somewhere else, it may be the pin that is
 * wrong. Returns a better pin for each such location, by its id.
 */
export async function suggestPins(
  context: AttentionContext,
  locationIds: string[],
): Promise<Map<string, PinCorrection>> {
  const locations = await readPinEvidence(context, locationIds);
  const doubted = locations.filter(
    (location) => !location.hasAssetInPlace || isUnconfirmedScanPin(location),
  );
  const assets = await findOffSiteAssets(
    context,
    doubted.map((location) => location.id),
  );
  const assetsByLocation = Map.groupBy(assets, (asset) => asset.locationId);

  const pins = new Map<string, PinCorrection>();
  for (const location of doubted) {
    const seen = assetsByLocation.get(location.id) ?? [];
    const spot = sharedSpot(seen, context.limits.radiusMeters);
    if (spot === null || !outweighsPin(seen, location)) continue;
    pins.set(location.id, {
      ...spot,
      version: location.version,
      assetCount: seen.length,
      unconfirmedPin: isUnconfirmedScanPin(location) ? location.lastPinChange : null,
    });
  }
  return pins;
}

/** Such a pin is doubtful: the asset may have been somewhere else when its scan set it. */
function isUnconfirmedScanPin({ lastPinChange, isConfirmed }: PinEvidence): boolean {
  return lastPinChange?.source === 'scan' && !isConfirmed;
}

/** A single asset has more likely moved, unless the pin itself rests on only one asset. */
function outweighsPin(assets: OffSiteAsset[], location: PinEvidence): boolean {
  if (assets.length > 1) return true;
  if (!isUnconfirmedScanPin(location)) return false;
  const isPinningAsset = assets[0]?.id === location.lastPinChange?.scan?.assetId;
  return !isPinningAsset || !location.hasSecondScan;
}

/** The best of their fixes, if a pin there would have them all within the radius. */
function sharedSpot(assets: OffSiteAsset[], radiusMeters: number): Point | null {
  const [best] = assets;
  if (best === undefined) return null;
  // A driver has said that the spot is another location.
  if (assets.some((asset) => asset.onVisitElsewhere)) return null;
  if (assets.some((asset) => metersBetween(asset, best) > radiusMeters)) return null;
  return { lat: best.lat, lng: best.lng };
}

async function readPinEvidence(
  { db, member, limits }: AttentionContext,
  locationIds: string[],
): Promise<PinEvidence[]> {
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
async function findOffSiteAssets(
  { db, member, limits }: AttentionContext,
  locationIds: string[],
): Promise<OffSiteAsset[]> {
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
