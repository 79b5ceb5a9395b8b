import { isGoodFix, metersFromPlace, pointOf, type Place, type Point } from './distance.ts';
import type { ScanKind } from './schemas/scan.ts';
import type { Tracking } from './schemas/tracking.ts';
import type { Instant } from './time.ts';

/** A scan of a known asset. */
export interface FiledScan {
  id: string;
  kind: ScanKind;
  scannedAt: Instant;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  working: boolean | null;
  /** Where the asset was assigned at `scannedAt`. For a move, that is its target. */
  locationId: string;
  visitedLocationId: string | null;
}

/** When something happened, and by which scan. No time means "from the start". */
export interface Moment {
  at: Instant | null;
  scanId: string | null;
}

export interface Placement extends Moment {
  locationId: string;
}

/** Ties go by scan id, so that every order of arrival gives the same answer. */
export function isAfter(moment: Moment, other: Moment): boolean {
  if (moment.at !== other.at) return (moment.at ?? '') > (other.at ?? '');
  return (moment.scanId ?? '') > (other.scanId ?? '');
}

export function momentOf(scan: Pick<FiledScan, 'id' | 'scannedAt'>): Moment {
  return { at: scan.scannedAt, scanId: scan.id };
}

/**
 * Takes from a scan whatever is newer than what the asset holds. Scans may come in any order,
 * and more than once. Call `measure` after the last.
 */
export function applyScan<T extends Tracking>(asset: T, scan: FiledScan): T {
  if (scan.kind === 'missing') return applyNotFound(asset, scan);

  const seen = applyWorking(applySighting(asset, scan), scan);
  if (scan.kind !== 'move') return seen;
  return applyPlacement(seen, { ...momentOf(scan), locationId: scan.locationId });
}

export function applyPlacement<T extends Tracking>(asset: T, placement: Placement): T {
  if (isAfter({ at: asset.assignedAt, scanId: asset.assignedByScanId }, placement)) return asset;
  return {
    ...asset,
    locationId: placement.locationId,
    assignedAt: placement.at,
    assignedByScanId: placement.scanId,
  };
}

/** Measures the last scan against `place`, the location that the asset is assigned to now. */
export function measure<T extends Tracking>(asset: T, place: Place): T {
  if (asset.lastScannedAt === null) return asset;

  const lastScanPutItThere = asset.lastScanId === asset.assignedByScanId;
  const position = { lat: asset.lastLat, lng: asset.lastLng };
  return {
    ...asset,
    distanceM: lastScanPutItThere ? 0 : metersFromPlace(position, place),
    distanceIsReliable: isGoodFix(asset.lastAccuracyM) && !isReassignedSinceLastScan(asset),
  };
}

export function isReassignedSinceLastScan(
  asset: Pick<Tracking, 'assignedAt' | 'lastScannedAt'>,
): boolean {
  return asset.assignedAt !== null && asset.assignedAt > (asset.lastScannedAt ?? '');
}

/** Whether a scan says that the phone stood at the location it is filed under. */
export function confirmsLocation(
  scan: Pick<FiledScan, 'kind' | 'locationId' | 'visitedLocationId'>,
): boolean {
  const visitingElsewhere =
    scan.visitedLocationId !== null && scan.visitedLocationId !== scan.locationId;
  return (scan.kind === 'confirm' || scan.kind === 'quick') && !visitingElsewhere;
}

/** The pin that a confirming scan gives to a place that lacks one. */
export function missingPinFrom(
  scan: Pick<FiledScan, 'lat' | 'lng' | 'accuracyM'>,
  place: Place,
): Point | null {
  const needsPin = !place.isVehicle && pointOf(place) === null;
  return needsPin && isGoodFix(scan.accuracyM) ? pointOf(scan) : null;
}

function applySighting<T extends Tracking>(asset: T, scan: FiledScan): T {
  if (!isAfter(momentOf(scan), lastSighting(asset))) return asset;

  const seen = {
    ...asset,
    lastScanId: scan.id,
    lastScannedAt: scan.scannedAt,
    lastLat: scan.lat,
    lastLng: scan.lng,
    lastAccuracyM: scan.accuracyM,
    lastVisitedLocationId: scan.visitedLocationId,
  };
  if (isAfter(lastNotFound(asset), momentOf(scan))) return seen;
  return { ...seen, notFoundAt: null, notFoundScanId: null };
}

function applyNotFound<T extends Tracking>(asset: T, scan: FiledScan): T {
  const wasExpectedThere = scan.visitedLocationId === scan.locationId;
  const isNews =
    isAfter(momentOf(scan), lastSighting(asset)) && isAfter(momentOf(scan), lastNotFound(asset));
  if (!wasExpectedThere || !isNews) return asset;
  return { ...asset, notFoundAt: scan.scannedAt, notFoundScanId: scan.id };
}

function applyWorking<T extends Tracking>(asset: T, scan: FiledScan): T {
  const lastReport = { at: asset.workingSetAt, scanId: asset.workingSetByScanId };
  if (scan.working === null || !isAfter(momentOf(scan), lastReport)) return asset;
  return {
    ...asset,
    working: scan.working,
    workingSetAt: scan.scannedAt,
    workingSetByScanId: scan.id,
  };
}

function lastSighting(asset: Tracking): Moment {
  return { at: asset.lastScannedAt, scanId: asset.lastScanId };
}

function lastNotFound(asset: Tracking): Moment {
  return { at: asset.notFoundAt, scanId: asset.notFoundScanId };
}
