import type { DatedPlacement, MoveDay } from '@tracking/domain/backdated-move';
import { metersFromPlace } from '@tracking/domain/distance';
import { placementInForce } from '@tracking/domain/scan-attribution';
import type { Instant } from '@tracking/domain/time';
import {
  applyScan,
  measure,
  momentOf,
  type AttributedScan,
  type Placement,
} from '@tracking/domain/tracking';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import type { TrackedAsset } from './tracked-assets.ts';

/** A placement, with what scans and moves need to know about its location. */
export interface LocatedPlacement extends DatedPlacement {
  assetId: string;
  accountId: string | null;
  active: boolean;
}

/** Each asset's placements, oldest first, by the asset's id. */
export type Placements = Map<string, LocatedPlacement[]>;

type AssetPlacement = Placement & Partial<MoveDay> & { assetId: string };

export type ScanOfAsset = Omit<AttributedScan, 'locationId'> & { assetId: string };

/** The location and account that a scan belongs to, and its distance from that location's pin. */
export interface Attribution {
  locationId: string;
  accountId: string | null;
  distanceM: number | null;
}

export function placementsMadeBy(
  scans: (ScanOfAsset & { movedToLocationId: string | null })[],
): AssetPlacement[] {
  return scans.flatMap(({ assetId, movedToLocationId, ...scan }) => {
    if (movedToLocationId === null) return [];
    return { assetId, locationId: movedToLocationId, ...momentOf(scan) };
  });
}

export async function addPlacements(write: Write, placements: AssetPlacement[]): Promise<void> {
  if (placements.length === 0) return;
  await sql`
    insert into placements (company_id, asset_id, location_id, placed_at, scan_id, day_start, day_end)
    select ${write.companyId}, new.*
    from json_to_recordset(${JSON.stringify(placements)}) as new (
      "assetId" uuid, "locationId" uuid, at timestamptz, "scanId" uuid,
      "dayStart" timestamptz, "dayEnd" timestamptz
    )
  `.execute(write.db);
}

export async function loadPlacements(write: Write, assetIds: string[]): Promise<Placements> {
  const rows = await write.db
    .selectFrom('placements')
    .innerJoin('locations', 'locations.id', 'placements.locationId')
    .select(['placements.id', 'assetId', 'locationId', 'scanId'])
    .select(['placedAt as at', 'dayStart', 'dayEnd'])
    .select(['accountId', 'lat', 'lng', 'isVehicle', 'active'])
    .where('placements.companyId', '=', write.companyId)
    .where('locations.companyId', '=', write.companyId)
    .where('assetId', '=', anyOf(assetIds))
    // The same order as the domain's `isAfter`.
    .orderBy('placedAt', (order) => order.asc().nullsFirst())
    .orderBy('scanId', (order) => order.asc().nullsFirst())
    .orderBy('placements.id')
    .execute();
  return Map.groupBy(rows, (row) => row.assetId);
}

/** Where the scan's asset was assigned when the scan was made. */
export function placementAt(placements: Placements, scan: ScanOfAsset): LocatedPlacement {
  const placement = placementInForce(placements.get(scan.assetId) ?? [], scan);
  if (placement === undefined) throw new Error(`Asset ${scan.assetId} has no first placement.`);
  return placement;
}

export function createdItsAsset(placements: Placements, scan: ScanOfAsset): boolean {
  const placement = placementAt(placements, scan);
  return placement.at === null && placement.scanId === scan.id;
}

export function attributeToLocation(placements: Placements, scan: ScanOfAsset): Attribution {
  const placement = placementAt(placements, scan);
  const { locationId, accountId } = placement;
  if (scan.kind === 'missing') return { locationId, accountId, distanceM: null };
  if (scan.id === placement.scanId) return { locationId, accountId, distanceM: 0 };
  return { locationId, accountId, distanceM: metersFromPlace(scan, placement) };
}

export function attributeScans<Scan extends ScanOfAsset>(
  placements: Placements,
  scans: Scan[],
): (Scan & Attribution)[] {
  return scans.map((scan) => ({ ...scan, ...attributeToLocation(placements, scan) }));
}

/** The asset after these scans, at its newest placement, and measured against that. */
export function applyScansAndPlacement(
  asset: TrackedAsset,
  scans: AttributedScan[],
  placements: Placements,
): TrackedAsset {
  const newest = placements.get(asset.id)?.at(-1);
  if (newest === undefined) throw new Error(`Asset ${asset.id} has no placement.`);
  // The newest placement wins even over a later `assignedAt`: that move was redated or removed.
  const { locationId, at: assignedAt, scanId: assignedByScanId } = newest;
  const scanned = scans.reduce(applyScan, asset);
  const arrivedAt = arrivalOf(placements, asset.id);
  return measure({ ...scanned, locationId, assignedAt, assignedByScanId, arrivedAt }, newest);
}

/** When the asset's present stay began. Null if it has never been anywhere else. */
export function arrivalOf(placements: Placements, assetId: string): Instant | null {
  const oldestFirst = placements.get(assetId) ?? [];
  const presentId = oldestFirst.at(-1)?.locationId;
  const lastElsewhere = oldestFirst.findLastIndex(({ locationId }) => locationId !== presentId);
  return oldestFirst[lastElsewhere + 1]?.at ?? null;
}

/** A first placement has no time, and stands for all earlier time. */
export const START_OF_TIME: Instant = new Date(0).toISOString();
