import { isGoodFix, metersFromPlace, pointOf, type Place } from './distance.ts';
import type { ScanKind } from './schemas/scan.ts';
import type { Tracking } from './schemas/tracking.ts';
import type { Instant } from './time.ts';

/** A scan of a known asset. */
export interface AttributedScan {
  id: string;
  kind: ScanKind;
  scannedAt: Instant;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  mocked: boolean;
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

/** An asset's assignment to a location, from a moment on. */
export interface Placement extends Moment {
  locationId: string;
}

/** What a scan or a service record says of whether an asset works. */
export interface Mark extends Moment {
  working: boolean;
}

/** Ties go by scan id, so that every order of arrival gives the same answer. */
export function isAfter(moment: Moment, other: Moment): boolean {
  if (moment.at !== other.at) return (moment.at ?? '') > (other.at ?? '');
  return (moment.scanId ?? '') > (other.scanId ?? '');
}

export function momentOf(scan: Pick<AttributedScan, 'id' | 'scannedAt'>): Moment {
  return { at: scan.scannedAt, scanId: scan.id };
}

/**
 * Takes from a scan whatever is newer than what the asset holds. Scans may come in any order,
 * and more than once. Call `measure` after the last.
 */
export function applyScan<T extends Tracking>(asset: T, scan: AttributedScan): T {
  switch (scan.kind) {
    case 'missing':
      return applyNotFound(asset, scan);
    case 'confirm':
    case 'quick':
    case 'unknown':
      return applyWorking(applySighting(asset, scan), scan);
    case 'move': {
      const seen = applyWorking(applySighting(asset, scan), scan);
      return applyPlacement(seen, { ...momentOf(scan), locationId: scan.locationId });
    }
  }
}

export function currentPlacement(asset: Tracking): Placement {
  return { locationId: asset.locationId, at: asset.assignedAt, scanId: asset.assignedByScanId };
}

function applyPlacement<T extends Tracking>(asset: T, placement: Placement): T {
  if (isAfter(currentPlacement(asset), placement)) return asset;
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
  return {
    ...asset,
    distanceM: distanceOfLastScan(asset, place),
    distanceIsReliable: isGoodFix(asset.lastAccuracyM) && !isReassignedSinceLastScan(asset),
  };
}

export function isReassignedSinceLastScan(
  asset: Pick<Tracking, 'assignedAt' | 'lastScannedAt'>,
): boolean {
  return asset.assignedAt !== null && asset.assignedAt > (asset.lastScannedAt ?? '');
}

/**
 * Whether the last scan was made on a visit to another location than the asset's.
 * A scan that itself moved the asset, such as a pickup at a customer's, does not count.
 */
export function wasScannedOnVisitElsewhere(asset: Tracking): boolean {
  const { lastVisitedLocationId, locationId } = asset;
  if (lastVisitedLocationId === null || lastVisitedLocationId === locationId) return false;
  return !wasPlacedByLastScan(asset);
}

export function wasPlacedByLastScan(asset: Tracking): boolean {
  return asset.lastScanId === asset.assignedByScanId;
}

function distanceOfLastScan(asset: Tracking, place: Place): number | null {
  if (wasPlacedByLastScan(asset)) return 0;
  // A vehicle has no pin, so a scan from before the asset was assigned to it shows nothing.
  if (place.isVehicle && isReassignedSinceLastScan(asset)) return null;
  return metersFromPlace({ lat: asset.lastLat, lng: asset.lastLng }, place);
}

/** A sighting is any scan but a not-found report. */
function applySighting<T extends Tracking>(asset: T, scan: AttributedScan): T {
  if (!isAfter(momentOf(scan), lastSighting(asset))) return asset;

  const point = pointOf(scan);
  const seen = {
    ...asset,
    lastScanId: scan.id,
    lastScannedAt: scan.scannedAt,
    lastLat: point?.lat ?? null,
    lastLng: point?.lng ?? null,
    lastAccuracyM: point ? scan.accuracyM : null,
    lastVisitedLocationId: scan.visitedLocationId,
  };
  if (isAfter(lastNotFound(asset), momentOf(scan))) return seen;
  return { ...seen, notFoundAt: null, notFoundScanId: null };
}

function applyNotFound<T extends Tracking>(asset: T, scan: AttributedScan): T {
  const wasExpectedThere = scan.visitedLocationId === scan.locationId;
  const isLatest =
    isAfter(momentOf(scan), lastSighting(asset)) && isAfter(momentOf(scan), lastNotFound(asset));
  if (!wasExpectedThere || !isLatest) return asset;
  return { ...asset, notFoundAt: scan.scannedAt, notFoundScanId: scan.id };
}

function applyWorking<T extends Tracking>(asset: T, scan: AttributedScan): T {
  if (scan.working === null) return asset;
  return applyMark(asset, { ...momentOf(scan), working: scan.working });
}

/** The newest word on whether an asset works holds, whenever it arrives. */
export function applyMark<T extends Tracking>(asset: T, mark: Mark): T {
  const lastMark = { at: asset.workingSetAt, scanId: asset.workingSetByScanId };
  if (!isAfter(mark, lastMark)) return asset;
  return {
    ...asset,
    working: mark.working,
    workingSetAt: mark.at,
    workingSetByScanId: mark.scanId,
  };
}

function lastSighting(asset: Tracking): Moment {
  return { at: asset.lastScannedAt, scanId: asset.lastScanId };
}

function lastNotFound(asset: Tracking): Moment {
  return { at: asset.notFoundAt, scanId: asset.notFoundScanId };
}
