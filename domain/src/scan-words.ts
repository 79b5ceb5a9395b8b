import { formatDistance, type DistanceUnit } from './distance.ts';
import type { Scan, ScanKind, SwapPart } from './schemas/scan.ts';

export const SCAN_KIND_NAMES: Record<ScanKind, string> = {
  confirm: 'Scanned',
  quick: 'Quick scan',
  move: 'Moved here',
  missing: 'Reported not found',
  unknown: 'Unknown tag',
};

export const MOCKED_POSITION = 'Mocked position';

/** The words before the name of the other asset in a swap. */
export const SWAP_LABELS: Record<SwapPart['part'], string> = {
  takenOut: 'Replaced by',
  putIn: 'Took the place of',
};

export function nameOtherAsset({ otherAssetName, otherAssetCode }: SwapPart): string {
  return otherAssetName === null ? otherAssetCode : `${otherAssetName} (${otherAssetCode})`;
}

export function describeSwap(swap: SwapPart): string {
  return `${SWAP_LABELS[swap.part]} ${nameOtherAsset(swap)}`;
}

/** How far off site a scan was made, where the distance that it was stored with does not say so. */
export function describeOffSite(
  scan: Pick<Scan, 'distanceM' | 'offSiteM' | 'placedAsset'>,
  unit: DistanceUnit,
): string | null {
  if (scan.offSiteM === null) return null;
  const distance = formatDistance(scan.offSiteM, unit);
  if (scan.placedAsset) return `Recorded from ${distance} away`;
  const hasSamePin = scan.distanceM !== null && formatDistance(scan.distanceM, unit) === distance;
  return hasSamePin ? null : `${distance} from today’s pin`;
}

type VisitScan = Pick<Scan, 'kind' | 'locationId' | 'visitedLocationId' | 'seenAt'>;

/** The words before the name of the other location at which a scan was made. */
export function seenAtLabel({ seenAt, visitedLocationId }: VisitScan): string {
  return seenAt?.locationId === visitedLocationId ? 'On a visit to' : 'Seen at';
}

/**
 * The words before the name of a visited location at which the asset was neither assigned nor
 * seen. A visit that was left open must not read as if the asset had been there.
 */
export function otherVisitLabel(scan: VisitScan): string | null {
  const namedAlready = [null, scan.locationId, scan.seenAt?.locationId];
  if (namedAlready.includes(scan.visitedLocationId)) return null;
  return scan.kind === 'missing' ? 'On a visit to' : 'Out of range of the visit to';
}
