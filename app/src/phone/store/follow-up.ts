import { GOOD_FIX_M, metersBetween, pointOf } from '@tracking/domain/distance';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { NewScan } from '@tracking/domain/schemas/scan';
import type { Instant } from '@tracking/domain/time';
import { wasPlacedByLastScan } from '@tracking/domain/tracking';
import type { QueuedScan } from './queue/queued-scan.ts';
import { listByIds, selectScans } from './queue/read-queue.ts';
import {
  fixOf,
  queueScan,
  type Decision,
  type RecordedScan,
  type ScanDraft,
} from './record-scan.ts';
import type { Session } from './session.ts';

/** The asset was changed, or seen elsewhere, after the reading that the decision rests on. */
export class OutdatedReadingError extends Error {}

/**
 * Records a decision about an asset that was scanned earlier, such as a move from its row. The new
 * scan has the position and the visit of the sticker's last reading on this phone.
 */
export async function recordFollowUp(
  session: Session,
  { asset, scanId }: { asset: Asset; scanId: string },
  decision: Decision,
): Promise<RecordedScan> {
  const { scan, stage } = await getLastScan(session, asset, scanId);
  const scannedAt = timeOfFollowUp(decision, asset, scan);
  if (isOutdated(decision, asset, scannedAt)) throw new OutdatedReadingError();
  // Whether the move's target is far was asked of the position of `scanId`, and of no other.
  if (decision.kind === 'move' && (await isAwayFromScan(session, scan, scanId))) {
    throw new OutdatedReadingError();
  }

  const { rawCode, typed } = scan;
  const draft = { assetId: asset.id, rawCode, typed, ...sameVisit(scan, decision), ...decision };
  const mayImprove = stage === 'locating';
  return queueScan(session, draft, { scannedAt, fix: fixOf(scan), mayImprove });
}

/** A scan of what was then an unknown tag names no asset, so it is found by its id. */
async function getLastScan(
  { device, owner }: Session,
  asset: Asset,
  scanId: string,
): Promise<QueuedScan> {
  const [last] = await selectScans(
    device.queueDb,
    `where server_url = ? and member_id = ? and (id = ? or scan ->> 'assetId' = ?)
       and scan ->> 'kind' <> 'missing'
     order by scanned_at desc limit 1`,
    [owner.serverUrl, owner.memberId, scanId, asset.id],
  );
  if (last === undefined) throw new OutdatedReadingError();
  return last;
}

/**
 * Just after the earlier scan, to count as the newer of the two. But a scan that placed the asset
 * stays its last sighting, or a pickup's position would be measured against the depot's pin.
 */
function timeOfFollowUp({ kind }: Decision, asset: Asset, earlier: NewScan): Instant {
  const followsPlacement = wasPlacedByLastScan(asset) && asset.lastScanId === earlier.clientId;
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

async function isAwayFromScan(session: Session, last: NewScan, scanId: string): Promise<boolean> {
  const lastPoint = pointOf(last);
  if (lastPoint === null) return false;
  const [earlier] = await listByIds(session.device.queueDb, [scanId]);
  const earlierPoint = earlier ? pointOf(earlier.scan) : null;
  return earlierPoint === null || metersBetween(earlierPoint, lastPoint) > GOOD_FIX_M;
}

/** A move's `locationId` is its target, so it names the location visited in a field of its own. */
function sameVisit(
  earlier: NewScan,
  { kind }: Decision,
): Pick<ScanDraft, 'locationId' | 'visitedLocationId'> {
  const visitedId = earlier.kind === 'move' ? earlier.visitedLocationId : earlier.locationId;
  return kind === 'move' ? { visitedLocationId: visitedId } : { locationId: visitedId };
}
