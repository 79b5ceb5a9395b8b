import type { Asset } from '@tracking/domain/schemas/asset';
import { assetMatcher } from './cache/match-scans.ts';
import type { QueuedScan } from './queue/queued-scan.ts';
import { selectScans } from './queue/read-queue.ts';
import type { Session } from './session.ts';

/** The member's scans of an asset that this phone still holds, sent or not. */
export async function listOwnScansOf(
  { device, owner }: Session,
  asset: Asset,
): Promise<QueuedScan[]> {
  // Once a scan that named no asset is synced, only the server can say which asset took it.
  const candidates = await selectScans(
    device.queueDb,
    `where server_url = ? and member_id = ? and stage <> 'rejected'
       and (scan ->> 'assetId' = ? or (scan ->> 'assetId' is null and stage <> 'synced'))`,
    [owner.serverUrl, owner.memberId, asset.id],
  );
  const assetOf = assetMatcher([asset]);
  return candidates.filter(({ scan }) => assetOf(scan) !== null);
}
