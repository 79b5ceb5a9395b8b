import { metersBetween, metersFromPlace, pointOf, type Point } from '@tracking/domain/distance';
import { lightOf, WORST_FIRST, type LightLimits } from '@tracking/domain/light';
import { fullPlaceName } from '@tracking/domain/place-name';
import type { Location } from '@tracking/domain/schemas/location';
import type { Member } from '@tracking/domain/schemas/member';
import type { PinPreview } from '@tracking/domain/schemas/pin';
import type { Status } from '@tracking/domain/schemas/tracking';
import { measure } from '@tracking/domain/tracking';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import { readAssets } from '../assets/read-assets.ts';
import { distanceToPin } from '../tracking/nearest-pins.ts';
import { TRACKING_COLUMNS } from '../tracking/tracked-assets.ts';
import { getLocation, selectNamedLocations } from './read-locations.ts';

const MOST_ASSETS_NAMED = 5;

interface Reader {
  db: Database;
  member: Member;
  limits: LightLimits;
}

interface ChangedLight {
  assetId: string;
  from: Status;
  after: PinPreview['assets'][number]['after'];
}

/** What saving this pin would do, or with null what removing the present one would. */
export async function previewPin(
  reader: Reader,
  id: string,
  pin: Point | null,
): Promise<PinPreview> {
  const location = await getLocation(reader.db, reader.member, id);
  const presentPin = pointOf(location);
  const changed = await findChangedLights(reader, { ...location, lat: null, lng: null, ...pin });

  return {
    distanceM: presentPin && pin && metersBetween(presentPin, pin),
    lightChanges: countByColours(changed),
    assets: await readChangedAssets(reader, changed.slice(0, MOST_ASSETS_NAMED)),
    otherLocation: pin && (await findOtherLocationAt(reader, pin, id)),
  };
}

/** The assets that would get another colour if their location were as given. */
async function findChangedLights(
  { db, member, limits }: Reader,
  location: Location,
): Promise<ChangedLight[]> {
  const assets = await db
    .selectFrom('assets')
    .select(['assets.id', ...TRACKING_COLUMNS])
    .where(matchesFilter(member.companyId, { locationId: location.id }))
    .where('lastLat', 'is not', null)
    .orderBy('codeOrder')
    .execute();

  const lights = assets.map((asset) => {
    const remeasured = measure(asset, location);
    const after = { ...lightOf(remeasured, limits), distanceM: remeasured.distanceM };
    return { assetId: asset.id, from: lightOf(asset, limits).status, after };
  });
  return lights.filter(({ from, after }) => from !== after.status);
}

export function countByColours(
  changed: { from: Status; after: { status: Status } }[],
): PinPreview['lightChanges'] {
  const counts: PinPreview['lightChanges'] = [];
  for (const to of WORST_FIRST) {
    for (const from of WORST_FIRST) {
      const matching = changed.filter((light) => light.from === from && light.after.status === to);
      if (matching.length > 0) counts.push({ from, to, count: matching.length });
    }
  }
  return counts;
}

async function readChangedAssets(
  { db, member, limits }: Reader,
  changed: ChangedLight[],
): Promise<PinPreview['assets']> {
  const ids = changed.map(({ assetId }) => assetId);
  const assets = await readAssets(db, member, limits, ids);
  return changed.flatMap(({ assetId, after }) => {
    const asset = assets.find(({ id }) => id === assetId);
    return asset ? { ...asset, after } : [];
  });
}

async function findOtherLocationAt(
  { db, member, limits }: Reader,
  pin: Point,
  ownId: string,
): Promise<PinPreview['otherLocation']> {
  const nearest = await selectNamedLocations(db, member)
    .where('id', '<>', ownId)
    .where('active', '=', true)
    .where('lat', 'is not', null)
    .orderBy(distanceToPin(sql.val(pin.lat), sql.val(pin.lng)))
    .limit(1)
    .executeTakeFirst();
  if (nearest === undefined) return null;

  const distanceM = metersFromPlace(pin, nearest);
  if (distanceM === null || distanceM > limits.radiusMeters) return null;
  return { name: fullPlaceName(nearest.accountName, nearest.name), distanceM };
}
