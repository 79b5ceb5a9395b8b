import type { Asset } from '@tracking/domain/schemas/asset';
import { storeScan, type FaultReport, type RecordedScan, type ScanDraft } from '../record-scan.ts';
import type { Session } from '../session.ts';
import type { SavedVisit } from './saved-visit.ts';

/**
 * Marks an asset non-working from its row, with its sticker unread. Where the phone is says
 * nothing about where the asset is, so the scan has no position and cannot turn the light green.
 */
export async function markUnscannedNonWorking(
  session: Session,
  { asset, visit }: { asset: Asset; visit: SavedVisit },
  report: FaultReport,
): Promise<RecordedScan> {
  const draft: ScanDraft = {
    kind: 'quick',
    assetId: asset.id,
    rawCode: asset.code,
    typed: true,
    visitedLocationId: visit.locationId,
    working: false,
    ...report,
  };
  const scannedAt = session.device.clock.now();
  return storeScan(session, draft, { scannedAt, fix: null, mayImprove: false });
}
