import type { CapturedScan } from './captured-scan.ts';
import { codeKey } from './code.ts';
import type { Tracking } from './schemas/tracking.ts';
import type { Instant } from './time.ts';
import { currentPlacement, isAfter, momentOf, type Placement } from './tracking.ts';

interface MatchableAsset {
  id: string;
  code: string;
  deletedAt?: Instant | null;
}

type MatchableScan = Pick<CapturedScan, 'assetId' | 'rawCode' | 'scannedAt'>;

/** A scan that names only locations that the company has. */
export interface CheckedScan extends CapturedScan {
  /** It was made at some place that the company does not have, so it can set no pin. */
  namedUnknownLocation: boolean;
}

/**
 * Gives a function that finds a scan's asset: the one it names, unless that was deleted before the
 * scan, or else the live asset with its code.
 */
export function assetMatcher<T extends MatchableAsset>(
  assets: T[],
): (scan: MatchableScan) => T | null {
  const byId = new Map(assets.map((asset) => [asset.id, asset]));
  const live = assets.filter((asset) => !asset.deletedAt);
  const liveByCode = new Map(live.map((asset) => [codeKey(asset.code), asset]));

  return (scan) => {
    const named = byId.get(scan.assetId ?? '');
    if (named && (!named.deletedAt || named.deletedAt > scan.scannedAt)) return named;
    return liveByCode.get(codeKey(scan.rawCode)) ?? null;
  };
}

export function dropUnknownLocations(
  scan: CapturedScan,
  isKnown: (locationId: string) => boolean,
): CheckedScan {
  const ifKnown = (id: string | null): string | null => (id !== null && isKnown(id) ? id : null);
  const movedToLocationId = ifKnown(scan.movedToLocationId);
  const visitedLocationId = ifKnown(scan.visitedLocationId);
  return {
    ...scan,
    // A move to nowhere still shows that the asset was seen.
    kind: scan.kind === 'move' && movedToLocationId === null ? 'confirm' : scan.kind,
    movedToLocationId,
    visitedLocationId,
    namedUnknownLocation:
      movedToLocationId !== scan.movedToLocationId || visitedLocationId !== scan.visitedLocationId,
  };
}

/** Of an asset's placements, oldest first, the one in force when the scan was made. */
export function placementInForce<T extends Placement>(
  placements: T[],
  scan: Pick<CapturedScan, 'id' | 'scannedAt'>,
): T | undefined {
  return placements.findLast((placement) => !isAfter(placement, momentOf(scan)));
}

/**
 * The location that a scan belongs to, for a phone, which knows only the asset's current placement.
 * Null when the asset has been reassigned since the scan.
 */
export function attributedLocationId(scan: CapturedScan, asset: Tracking): string | null {
  if (scan.movedToLocationId !== null) return scan.movedToLocationId;
  return placementInForce([currentPlacement(asset)], scan)?.locationId ?? null;
}

/** Where the member says the asset is after this scan, if they say. */
export function claimedLocationId(
  scan: Pick<CapturedScan, 'movedToLocationId' | 'visitedLocationId'>,
): string | null {
  return scan.movedToLocationId ?? scan.visitedLocationId;
}
