import { EARTH_RADIUS_M, type Point } from '@tracking/domain/distance';
import { sql, type Expression, type NotNull, type RawBuilder } from 'kysely';
import type { CompanyScope } from '../../db/database.ts';

/** The company's pins that are nearest to a point, however far that is. */
export async function listNearestPins(
  { db, companyId }: CompanyScope,
  { lat, lng }: Point,
  limit: number,
): Promise<Point[]> {
  return db
    .selectFrom('locations')
    .select(['lat', 'lng'])
    .where('companyId', '=', companyId)
    .where('lat', 'is not', null)
    .orderBy(distanceToPin(sql.val(lat), sql.val(lng)))
    .limit(limit)
    .$narrowType<{ lat: NotNull; lng: NotNull }>()
    .execute();
}

/**
 * The straight-line distance from a point to the pin of `locations`, in Earth radii.
 * Ordering by it uses the index `locations_by_pin`.
 */
export function distanceToPin(
  lat: Expression<unknown>,
  lng: Expression<unknown>,
): RawBuilder<number> {
  const pin = pointInSpace(sql.ref('locations.lat'), sql.ref('locations.lng'));
  return sql`${pin} <-> ${pointInSpace(lat, lng)}`;
}

/** Whether the point in these columns is within so many meters of the pin of `locations`. */
export function isNearPin(
  latColumn: string,
  lngColumn: string,
  meters: number,
): RawBuilder<boolean> {
  const lat = sql.ref(latColumn);
  // Over such a distance, the straight line through the globe is as long as the way around it.
  const distanceM = sql`(${distanceToPin(lat, sql.ref(lngColumn))}) * ${EARTH_RADIUS_M}`;
  return sql`case
    when ${lat} is null or locations.lat is null then false
    else ${distanceM} <= ${meters}
  end`;
}

function pointInSpace(lat: Expression<unknown>, lng: Expression<unknown>): RawBuilder<unknown> {
  return sql`cube(array[cosd(${lat}) * cosd(${lng}), cosd(${lat}) * sind(${lng}), sind(${lat})])`;
}
