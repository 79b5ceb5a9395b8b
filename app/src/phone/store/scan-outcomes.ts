import { codeKey } from '@tracking/domain/code';
import { assetMatcher, claimedLocationId } from '@tracking/domain/scan-attribution';
import type { Asset, AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Status } from '@tracking/domain/schemas/tracking';
import { findFormerOwners } from './cache/former-codes.ts';
import { listScannedAssets } from './cache/read-assets.ts';
import { listScansById, type OutboxScan } from './outbox/scans.ts';
import { hasFinishedDownload, type Session } from './session.ts';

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

export interface ScanOutcome extends OutboxScan {
  asset: AssetWithStatus | null;
  /** For a scan with no asset, the one that was written off with its code or gave that code up. */
  formerOwner: Asset | null;
  verdict: Verdict;
}

export interface MatchedOutcome extends ScanOutcome {
  asset: AssetWithStatus;
}

export function isMatched(outcome: ScanOutcome): outcome is MatchedOutcome {
  return outcome.asset !== null;
}

const VERDICT_OF: Record<Status, Verdict> = {
  green: 'inPlace',
  yellow: 'unconfirmed',
  red: 'wrongPlace',
};

/** What has come of scans that were just made, newest first. */
export async function readOutcomes(session: Session, scanIds: string[]): Promise<ScanOutcome[]> {
  const isDownloadComplete = hasFinishedDownload(session.state.getState());
  const stored = await listScansById(session.device.outboxDb, scanIds);
  const scans = stored.map(({ scan }) => scan);
  const assetOf = assetMatcher(await listScannedAssets(session, scans));
  const unknownCodes = scans.filter((scan) => assetOf(scan) === null).map((scan) => scan.rawCode);
  const formerOwners = await findFormerOwners(session, unknownCodes);

  return stored.map((entry) => {
    const asset = assetOf(entry.scan);
    const formerOwner = asset ? null : (formerOwners.get(entry.scan.rawCode) ?? null);
    return { ...entry, asset, formerOwner, verdict: verdictOf(entry, asset, isDownloadComplete) };
  });
}

/** One outcome for each machine among these scans, however often it was scanned. Newest first. */
export async function readLatestOutcomes(
  session: Session,
  scanIds: string[],
): Promise<ScanOutcome[]> {
  const latest = new Map<string, ScanOutcome>();
  for (const outcome of await readOutcomes(session, scanIds)) {
    const machine = outcome.asset?.id ?? codeKey(outcome.scan.rawCode);
    if (!latest.has(machine)) latest.set(machine, outcome);
  }
  return [...latest.values()];
}

function verdictOf(
  { scan, sendStatus }: OutboxScan,
  asset: AssetWithStatus | null,
  isDownloadComplete: boolean,
): Verdict {
  if (sendStatus === 'rejected') return 'rejected';
  if (asset === null) return isDownloadComplete ? 'unknown' : 'unmatched';
  const claimedId = claimedLocationId(scan);
  if (claimedId !== null && claimedId !== asset.locationId) return 'elsewhere';
  return sendStatus === 'locating' ? 'locating' : VERDICT_OF[asset.status];
}
