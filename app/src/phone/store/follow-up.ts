import type { CapturedScan } from '@tracking/domain/captured-scan';
import { GOOD_FIX_M, metersBetween, pointOf } from '@tracking/domain/distance';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { Instant } from '@tracking/domain/time';
import { wasPlacedByLastScan } from '@tracking/domain/tracking';
import { sql } from '../device/sql.ts';
import { ownedBy } from './outbox/owner.ts';
import { listScansById, selectScans, type OutboxScan } from './outbox/scans.ts';
import {
  fixOf,
  storeScan,
  type Decision,
  type PlannedScan,
  type RecordedScan,
  type ScanDraft,
} from './record-scan.ts';
import type { Session } from './session.ts';
import { listTasksAt } from './tasks/read-tasks.ts';

/** The asset was changed, or seen elsewhere, after the reading that the decision rests on. */
export class OutdatedReadingError extends Error {}

export interface ScannedEarlier {
  asset: Asset;
  scanId: string;
}

/**
 * Records a decision about an asset that was scanned earlier, such as a move from its row. The new
 * scan has the position and the visit of the sticker's last reading on this phone.
 */
export async function recordFollowUp(
  session: Session,
  scanned: ScannedEarlier,
  decision: Decision,
): Promise<RecordedScan> {
  const { draft, ...timeAndPosition } = await planFollowUp(session, scanned, decision);
  return storeScan(session, draft, timeAndPosition);
}

/** The scan that `recordFollowUp` would store. */
export async function planFollowUp(
  session: Session,
  { asset, scanId }: ScannedEarlier,
  decision: Decision,
): Promise<PlannedScan> {
  const { scan, sendStatus } = await getLastScan(session, asset, scanId);
  const scannedAt = timeOfFollowUp(decision, asset, scan);
  if (isOutdated(decision, asset, scannedAt)) throw new OutdatedReadingError();
  // The user confirmed this move for the position of `scanId`, not for a later scan's.
  if (decision.kind === 'move' && (await isAwayFromScan(session, scan, scanId))) {
    throw new OutdatedReadingError();
  }

  const { rawCode, typed, visitedLocationId } = scan;
  const draft: ScanDraft = { assetId: asset.id, rawCode, typed, visitedLocationId, ...decision };
  // A receipt's words depend on where the machine came from.
  if (decision.kind === 'move') draft.shownLocationId = asset.locationId;
  const mayImprove = sendStatus === 'locating';
  const time = await notBeforeTasks(session, decision, asset, scannedAt);
  return { draft, scannedAt: time, fix: fixOf(scan), mayImprove };
}

/**
 * A task may be asked for between the reading and the move, and only later work counts for it. So
 * the move is dated no earlier than the unfinished tasks at either of its ends.
 */
async function notBeforeTasks(
  session: Session,
  { movedToLocationId }: Decision,
  asset: Asset,
  scannedAt: Instant,
): Promise<Instant> {
  // An old reading must not overrule someone's later sighting.
  const wasSeenSince = (asset.lastScannedAt ?? '') > scannedAt;
  if (!movedToLocationId || wasSeenSince) return scannedAt;

  const tasks = [
    ...(await listTasksAt(session, asset.locationId)),
    ...(await listTasksAt(session, movedToLocationId)),
  ];
  const newer = tasks.filter(
    ({ closedAt, createdAt }) => closedAt === null && createdAt > scannedAt,
  );
  return (
    newer
      .map(({ createdAt }) => createdAt)
      .sort()
      .at(-1) ?? scannedAt
  );
}

/** A scan of what was then an unknown tag names no asset, so it is found by its id. */
async function getLastScan(
  { device, owner }: Session,
  asset: Asset,
  scanId: string,
): Promise<OutboxScan> {
  const [last] = await selectScans(
    device.outboxDb,
    sql`${ownedBy(owner)} and (id = ${scanId} or payload ->> 'assetId' = ${asset.id})
        and payload ->> 'kind' <> 'missing'`,
    sql`made_at desc`,
  );
  if (last === undefined) throw new OutdatedReadingError();
  return last;
}

/**
 * A follow-up is dated just after the earlier scan, so that it wins. If that scan moved the asset,
 * it is dated just before instead: as the last sighting, its position at the customer's would be
 * measured against the new location's pin, and turn the light red.
 */
function timeOfFollowUp({ kind }: Decision, asset: Asset, earlier: CapturedScan): Instant {
  const followsPlacement = wasPlacedByLastScan(asset) && asset.lastScanId === earlier.id;
  if (kind === 'move' || !followsPlacement) return addMs(earlier.scannedAt, 1);
  // The server may have stored an earlier time than a fast clock gave it.
  return addMs(asset.lastScannedAt ?? earlier.scannedAt, -1);
}

function addMs(time: Instant, ms: number): Instant {
  return new Date(Date.parse(time) + ms).toISOString();
}

function isOutdated({ kind, working }: Decision, asset: Asset, scannedAt: Instant): boolean {
  if (kind === 'move') return (asset.assignedAt ?? '') > scannedAt;
  return typeof working === 'boolean' && (asset.workingSetAt ?? '') > scannedAt;
}

async function isAwayFromScan(
  session: Session,
  last: CapturedScan,
  scanId: string,
): Promise<boolean> {
  const lastPoint = pointOf(last);
  if (lastPoint === null) return false;
  const [earlier] = await listScansById(session.device.outboxDb, [scanId]);
  const earlierPoint = earlier ? pointOf(earlier.scan) : null;
  return earlierPoint === null || metersBetween(earlierPoint, lastPoint) > GOOD_FIX_M;
}
