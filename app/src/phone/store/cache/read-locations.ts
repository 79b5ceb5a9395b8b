import { metersFromPlace, pointOf, type Point } from '@tracking/domain/distance';
import type { Location, NamedLocation } from '@tracking/domain/schemas/location';
import type { Scan } from '@tracking/domain/schemas/scan';
import type { LocatedScan } from '@tracking/domain/seen-at';
import { whereaboutsOf } from '@tracking/domain/whereabouts';
import { listOf, sql, type Statement } from '../../device/sql.ts';
import type { Session } from '../session.ts';
import { locationHasWords } from './search-sql.ts';

interface NearbyLocation extends NamedLocation {
  distanceM: number;
}

// A little under the true figure, so that a band of latitude made with it is never too narrow.
export const METERS_PER_DEGREE = 111_000;

export async function findLocation(session: Session, id: string): Promise<NamedLocation | null> {
  const [location] = await selectLocations(session, sql`where locations.id = ${id}`);
  return location ?? null;
}

export async function getLocation(session: Session, id: string): Promise<NamedLocation> {
  const location = await findLocation(session, id);
  if (location === null) throw new Error(`Location ${id} is not on this phone.`);
  return location;
}

/** The locations whose pin is within the company's radius of a point, nearest first. */
export async function listLocationsAt(session: Session, point: Point): Promise<NearbyLocation[]> {
  const { radiusMeters } = session.state.getState().company;
  const inBand = await selectLocations(
    session,
    sql`where active and ${isAtLatitudeOf(point, radiusMeters)} order by ${nearestFirst(point)}`,
  );
  return inBand
    .map((location) => ({ ...location, distanceM: metersFromPlace(point, location) ?? Infinity }))
    .filter(({ distanceM }) => distanceM <= radiusMeters);
}

/** Where a scan was made, going by the phone's own copy of the locations. */
export async function readSeenAt(
  session: Session,
  scan: LocatedScan & Partial<Pick<Scan, 'kind'>>,
): Promise<Pick<Scan, 'seenAt' | 'offSiteM'>> {
  const { radiusMeters } = session.state.getState().company;
  const namedIds = [scan.locationId, scan.visitedLocationId].filter((id) => id !== null);
  const point = pointOf(scan);
  const orIsNear = point ? sql`or ${isAtLatitudeOf(point, radiusMeters)}` : sql``;
  const candidates = await selectLocations(
    session,
    sql`where locations.id in ${listOf(namedIds)} ${orIsNear}`,
  );
  return whereaboutsOf(scan, candidates, radiusMeters);
}

/** Nearest first. Without a point, and for locations with no pin, by name. */
export async function searchLocations(
  session: Session,
  { text, near, limit }: { text: string; near: Point | null; limit: number },
): Promise<NamedLocation[]> {
  return selectLocations(
    session,
    sql`where active and ${locationHasWords(text)}
        order by ${nearestFirst(near)}, accounts.name_order, locations.name_order
        limit ${limit}`,
  );
}

/** The company's own locations, vehicles first. */
export async function searchStorage(
  session: Session,
  text: string,
  limit: number,
): Promise<NamedLocation[]> {
  return selectLocations(
    session,
    sql`where active and account_id is null and ${locationHasWords(text)}
        order by locations.record ->> 'isVehicle' desc, locations.name_order limit ${limit}`,
  );
}

/** Orders by distance on a flat map, since SQLite may lack trigonometry. With no point, all tie. */
export function nearestFirst(point: Point | null): Statement {
  if (point === null) return sql`null`;
  const north = sql`(lat - ${point.lat})`;
  const east = sql`(lng - ${point.lng})`;
  const eastScale = Math.cos((point.lat * Math.PI) / 180) ** 2;
  return sql`${north} * ${north} + ${east} * ${east} * ${eastScale} nulls last`;
}

/** A first filter that an index can answer. The caller measures the true distance. */
function isAtLatitudeOf(point: Point, withinMeters: number): Statement {
  const degrees = withinMeters / METERS_PER_DEGREE;
  return sql`lat between ${point.lat - degrees} and ${point.lat + degrees}`;
}

async function selectLocations(session: Session, clauses: Statement): Promise<NamedLocation[]> {
  const rows = await session.device.cacheDb.read<{ record: string; accountName: string | null }>(
    sql`select locations.record, accounts.name as accountName
        from locations left join accounts on accounts.id = locations.account_id
        ${clauses}`,
  );
  return rows.map(({ record, accountName }) => ({
    ...(JSON.parse(record) as Location),
    accountName,
  }));
}
