import { metersFromPlace, type Point } from '@tracking/domain/distance';
import type { Location, NamedLocation } from '@tracking/domain/schemas/location';
import { searchText } from '@tracking/domain/search';
import type { SqlValue } from '../../device/sql.ts';
import type { Session } from '../session.ts';

interface NearbyLocation extends NamedLocation {
  distanceM: number;
}

// A little under the true figure, so that a band of latitude made with it is never too narrow.
export const METERS_PER_DEGREE = 111_000;

const NEAREST_FIRST = nearestFirst('?1', '?2', '?3');

/** Orders by distance on a flat map, given where `pointParams` are. SQLite may lack trigonometry. */
export function nearestFirst(lat: string, lng: string, scale: string): string {
  return `(lat - ${lat}) * (lat - ${lat}) + (lng - ${lng}) * (lng - ${lng}) * ${scale} nulls last`;
}

export async function findLocation(session: Session, id: string): Promise<NamedLocation | null> {
  const [location] = await selectLocations(session, 'where locations.id = ?', [id]);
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
    `where active and lat between ?1 - ?4 and ?1 + ?4 order by ${NEAREST_FIRST}`,
    [...pointParams(point), radiusMeters / METERS_PER_DEGREE],
  );
  return inBand
    .map((location) => ({ ...location, distanceM: metersFromPlace(point, location) ?? Infinity }))
    .filter(({ distanceM }) => distanceM <= radiusMeters);
}

/** These locations, and any whose latitude is within the radius of the point, active or not. */
export async function listPossibleLocations(
  session: Session,
  ids: string[],
  point: Point | null,
): Promise<NamedLocation[]> {
  const { radiusMeters } = session.state.getState().company;
  return selectLocations(
    session,
    'where locations.id in (select value from json_each(?1)) or lat between ?2 - ?3 and ?2 + ?3',
    [JSON.stringify(ids), point?.lat ?? null, radiusMeters / METERS_PER_DEGREE],
  );
}

/** Nearest first. Without a point, and for locations with no pin, by name. */
export async function searchLocations(
  session: Session,
  { text, near, limit }: { text: string; near: Point | null; limit: number },
): Promise<NamedLocation[]> {
  return selectLocations(
    session,
    `where active and (instr(locations.search_text, ?4) or instr(accounts.search_text, ?4))
     order by ${NEAREST_FIRST}, accounts.search_text, locations.search_text
     limit ?5`,
    [...pointParams(near), searchText(text), limit],
  );
}

export function pointParams(point: Point | null): SqlValue[] {
  if (point === null) return [null, null, null];
  const eastWestScale = Math.cos((point.lat * Math.PI) / 180) ** 2;
  return [point.lat, point.lng, eastWestScale];
}

async function selectLocations(
  session: Session,
  clauses: string,
  params: SqlValue[],
): Promise<NamedLocation[]> {
  const rows = await session.device.cacheDb.read<{ record: string; accountName: string | null }>(
    `select locations.record, accounts.name as accountName
     from locations
     left join accounts on accounts.id = locations.account_id
     ${clauses}`,
    params,
  );
  return rows.map(({ record, accountName }) => ({
    ...(JSON.parse(record) as Location),
    accountName,
  }));
}
