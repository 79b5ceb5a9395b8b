export interface Point {
  lat: number;
  lng: number;
}

/** A scan or a location, either of which may lack coordinates. */
export interface MaybePoint {
  lat: number | null;
  lng: number | null;
  /** The phone flagged the coordinates as made up by an app, so they count as none. */
  mocked?: boolean;
}

/** Where a phone put a scan. */
export interface ScanPosition extends MaybePoint {
  accuracyM: number | null;
}

/** What measuring needs to know about a location. */
export interface Place extends MaybePoint {
  isVehicle: boolean;
}

/** What people read and type: kilometres and metres, or miles and feet. The API is in metres. */
export type DistanceUnit = 'km' | 'mi';

export const DISTANCE_UNIT_NAMES: Record<DistanceUnit, string> = {
  km: 'Kilometers and meters',
  mi: 'Miles and feet',
};

export const EARTH_RADIUS_M = 6_371_008.8;
export const GOOD_FIX_M = 100;

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;

const whole = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const tenths = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export function pointOf({ lat, lng, mocked }: MaybePoint): Point | null {
  return lat === null || lng === null || mocked ? null : { lat, lng };
}

/** Spreadsheets and devices write 0,0 for coordinates that they do not have. It is open sea. */
export function withoutZeroPoint<T extends Partial<MaybePoint>>(record: T): T {
  return record.lat === 0 && record.lng === 0 ? { ...record, lat: null, lng: null } : record;
}

export function metersBetween(from: Point, to: Point): number {
  const northSouth = Math.sin(radians(to.lat - from.lat) / 2) ** 2;
  const eastWest = Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  const haversine = northSouth + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * eastWest;
  // Between opposite points, rounding can push the haversine just past 1.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Null when the scan has no position or the place no pin. A vehicle is wherever the scan is. */
export function metersFromPlace(position: MaybePoint, place: Place): number | null {
  const point = pointOf(position);
  if (point === null) return null;
  if (place.isVehicle) return 0;
  const pin = pointOf(place);
  return pin === null ? null : metersBetween(point, pin);
}

/** Phones report an accuracy that they do not know as zero or as a negative number. */
export function isGoodFix(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM > 0 && accuracyM <= GOOD_FIX_M;
}

/** A fix with a worse accuracy than this does not show that an asset is in place. */
export function worstUsableAccuracyM(radiusMeters: number): number {
  return Math.max(GOOD_FIX_M, radiusMeters);
}

/** The distance, if the scan was outside the place's radius by more than a poor fix can explain. */
export function metersIfFar(scan: ScanPosition, place: Place, radiusMeters: number): number | null {
  const distanceM = metersFromPlace(scan, place);
  const marginM = isGoodFix(scan.accuracyM) ? 0 : Math.max(scan.accuracyM ?? 0, 0);
  return distanceM !== null && distanceM > radiusMeters + marginM ? distanceM : null;
}

export function formatDistance(distanceM: number, unit: DistanceUnit): string {
  const short = inShortUnit(distanceM, unit);
  if (short < 1000) return `${whole.format(short)} ${shortUnitOf(unit)}`;
  if (unit === 'mi') return `${tenths.format(distanceM / METERS_PER_MILE)} mi`;
  return `${tenths.format(distanceM / 1000)} km`;
}

export function shortUnitOf(unit: DistanceUnit): 'ft' | 'm' {
  return unit === 'mi' ? 'ft' : 'm';
}

/** In whole feet or whole metres. */
export function inShortUnit(distanceM: number, unit: DistanceUnit): number {
  return Math.round(unit === 'mi' ? distanceM / METERS_PER_FOOT : distanceM);
}

export function wholeMetersOfFeet(feet: number): number {
  return Math.round(feet * METERS_PER_FOOT);
}

/**
 * The radius is stored in whole metres, which about three numbers of feet share. This gives the
 * roundest of them, so that a typed 1,000 ft does not come back as 1,001.
 */
export function radiusInShortUnit(radiusMeters: number, unit: DistanceUnit): number {
  if (unit !== 'mi') return radiusMeters;
  const feet = inShortUnit(radiusMeters, unit);
  const roundFeet = Math.round(feet / 5) * 5;
  return wholeMetersOfFeet(roundFeet) === radiusMeters ? roundFeet : feet;
}

export function formatRadius(radiusMeters: number, unit: DistanceUnit, locale?: string): string {
  return `${radiusInShortUnit(radiusMeters, unit).toLocaleString(locale)} ${shortUnitOf(unit)}`;
}

function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
