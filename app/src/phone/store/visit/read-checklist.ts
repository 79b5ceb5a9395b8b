import { codeKey } from '@tracking/domain/code';
import { assetMatcher, claimedLocationId } from '@tracking/domain/scan-attribution';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { Status } from '@tracking/domain/schemas/tracking';
import { sql } from '../../device/sql.ts';
import { lightConditions } from '../cache/light-sql.ts';
import { isDueCondition } from '../cache/service-sql.ts';
import { ownedBy } from '../outbox/owner.ts';
import { selectScans } from '../outbox/scans.ts';
import { readOutcomes, type ScanOutcome } from '../scan-outcomes.ts';
import type { Session } from '../session.ts';
import { listScansSinceStart, type SavedVisit, type VisitScan } from './saved-visit.ts';

// Time enough to repair or swap a machine from the Scan screen, and then start the visit.
const JUST_BEFORE_MS = 30 * 60_000;

/** Only what a row shows, since a warehouse's thousands are read again after every scan. */
export interface ExpectedAsset extends Pick<
  Asset,
  'id' | 'code' | 'name' | 'lastScannedAt' | 'assignedByScanId'
> {
  status: Status;
  working: 0 | 1;
  isDue: 0 | 1;
}

export interface Checklist {
  /** The latest first. */
  found: ExpectedAsset[];
  /** By name. */
  notFound: ExpectedAsset[];
  /** The last scan of each unknown tag and of each asset that belongs elsewhere, newest first. */
  unexpected: ScanOutcome[];
  /** The move of each asset that the member has taken away from here, newest first. */
  pickedUp: ScanOutcome[];
  /** For each expected asset that this phone has found, its last scan. */
  scanIdByAsset: Map<string, string>;
}

/** Compares what is assigned to the location with what the visit has scanned. */
export async function readChecklist(session: Session, visit: SavedVisit): Promise<Checklist> {
  const scans = await listScansSinceStart(session.device.outboxDb, session.owner, visit);
  const expected = await listExpected(session, visit.locationId);
  const { scanIdByAsset, strayScanIds, pickupScanIds } = groupScans(visit, scans, expected);
  const justScannedIds = await listScannedJustBefore(session, visit);

  function isFound({ id, status, lastScannedAt }: ExpectedAsset): boolean {
    // A colleague may be scanning the next aisle.
    const isSeen = (lastScannedAt ?? '') > visit.startedAt || justScannedIds.has(id);
    return scanIdByAsset.has(id) || (isSeen && status === 'green');
  }

  return {
    found: expected.filter(isFound).sort(latestFirst),
    notFound: expected.filter((asset) => !isFound(asset)),
    unexpected: await readOutcomes(session, strayScanIds),
    pickedUp: await readOutcomes(session, pickupScanIds),
    scanIdByAsset,
  };
}

/** Whether the member has picked up all that was here. */
export function wasEmptied({ found, notFound, unexpected, pickedUp }: Checklist): boolean {
  return pickedUp.length > 0 && found.length + notFound.length + unexpected.length === 0;
}

/** The scans of an earlier visit do not count, so that a site can be counted again. */
async function listScannedJustBefore(
  { device, owner }: Session,
  visit: SavedVisit,
): Promise<Set<string | null>> {
  const since = new Date(Date.parse(visit.startedAt) - JUST_BEFORE_MS).toISOString();
  const scans = await selectScans(
    device.outboxDb,
    sql`${ownedBy(owner)} and made_at between ${since} and ${visit.startedAt}
        and send_status <> 'rejected' and payload ->> 'visitedLocationId' is null`,
  );
  return new Set(scans.map(({ scan }) => scan.assetId));
}

async function listExpected(session: Session, locationId: string): Promise<ExpectedAsset[]> {
  const { red, green } = lightConditions(session);
  const isDue = await isDueCondition(session);
  return session.device.cacheDb.read(sql`
    select id, record ->> 'code' as code, record ->> 'name' as name,
           record ->> 'assignedByScanId' as assignedByScanId, record ->> 'working' as working,
           record ->> 'lastScannedAt' as lastScannedAt, ${isDue} as isDue,
           case when ${red} then 'red' when ${green} then 'green' else 'yellow' end as status
    from assets where location_id = ${locationId} order by name_order`);
}

/** Gives the last scan of each expected asset, and of every other code read on the visit. */
function groupScans(
  visit: SavedVisit,
  scans: VisitScan[],
  expected: ExpectedAsset[],
): { scanIdByAsset: Map<string, string>; strayScanIds: string[]; pickupScanIds: string[] } {
  const assetOf = assetMatcher(expected);
  // An asset that was made from a scan may have been given another code than the one read.
  const byScan = new Map(expected.map((asset) => [asset.assignedByScanId, asset]));
  const scanIdByAsset = new Map<string, string>();
  const strays = new Map<string, string>();
  const pickups = new Map<string, string>();

  for (const scan of scans) {
    const asset = assetOf(scan) ?? byScan.get(scan.id);
    const code = codeKey(scan.rawCode);
    const isClaimedHere = claimedLocationId(scan) === visit.locationId;
    if (asset) {
      // The driver may step out to the Scan screen. That counts unless it put the asset elsewhere.
      if (isClaimedHere || asset.status !== 'red') scanIdByAsset.set(asset.id, scan.id);
    } else if (isClaimedHere) {
      strays.set(code, scan.id);
      pickups.delete(code);
    } else if (scan.movedToLocationId !== null) {
      // It has been picked up, so nothing about it is left to decide.
      strays.delete(code);
      if (scan.visitedLocationId === visit.locationId) pickups.set(code, scan.id);
    }
  }
  return {
    scanIdByAsset,
    strayScanIds: [...strays.values()],
    pickupScanIds: [...pickups.values()],
  };
}

function latestFirst(one: ExpectedAsset, other: ExpectedAsset): number {
  if (one.lastScannedAt === other.lastScannedAt) return 0;
  return (one.lastScannedAt ?? '') > (other.lastScannedAt ?? '') ? -1 : 1;
}
