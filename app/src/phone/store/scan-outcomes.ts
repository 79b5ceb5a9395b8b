import type { Asset, AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Status } from '@tracking/domain/schemas/tracking';
import { findFormerOwners } from './cache/former-codes.ts';
import { assetMatcher } from './cache/match-scans.ts';
import { listScannedAssets } from './cache/read-assets.ts';
import type { QueuedScan } from './queue/queued-scan.ts';
import { listByIds } from './queue/read-queue.ts';
import { isListWhole, type Session } from './session.ts';

/**
 * `elsewhere` is an asset scanned on a visit to a location that it is not assigned to.
 * `unmatched` is a code that may yet turn up, because the list is still downloading.
 */
export type Verdict =
  | 'inPlace'
  | 'wrongPlace'
  | 'elsewhere'
  | 'unconfirmed'
  | 'locating'
  | 'unknown'
  | 'unmatched'
  | 'rejected';

export interface ScanOutcome extends QueuedScan {
  asset: AssetWithStatus | null;
  /** For a scan with no asset, the one that was written off with its code or gave that code up. */
  formerOwner: Asset | null;
  verdict: Verdict;
}

const VERDICT_OF: Record<Status, Verdict> = {
  green: 'inPlace',
  yellow: 'unconfirmed',
  red: 'wrongPlace',
};

/** What has come of scans that were just made, newest first. */
export async function readOutcomes(session: Session, scanIds: string[]): Promise<ScanOutcome[]> {
  const hasWholeList = isListWhole(session.state.getState());
  const queued = await listByIds(session.device.queueDb, scanIds);
  const scans = queued.map(({ scan }) => scan);
  const assetOf = assetMatcher(await listScannedAssets(session, scans));
  const unknownCodes = scans.filter((scan) => assetOf(scan) === null).map((scan) => scan.rawCode);
  const formerOwners = await findFormerOwners(session, unknownCodes);

  return queued.map((entry) => {
    const asset = assetOf(entry.scan);
    const formerOwner = asset ? null : (formerOwners.get(entry.scan.rawCode) ?? null);
    return { ...entry, asset, formerOwner, verdict: verdictOf(entry, asset, hasWholeList) };
  });
}

function verdictOf(
  { scan, stage }: QueuedScan,
  asset: AssetWithStatus | null,
  hasWholeList: boolean,
): Verdict {
  if (stage === 'rejected') return 'rejected';
  if (asset === null) return hasWholeList ? 'unknown' : 'unmatched';
  if (scan.locationId !== null && scan.locationId !== asset.locationId) return 'elsewhere';
  return stage === 'locating' ? 'locating' : VERDICT_OF[asset.status];
}
