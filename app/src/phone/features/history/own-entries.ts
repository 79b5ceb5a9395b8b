import { metersFromPlace } from '@tracking/domain/distance';
import { attributedLocationId } from '@tracking/domain/scan-attribution';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { SwapPart } from '@tracking/domain/schemas/scan';
import { findAssetById } from '../../store/cache/browse-assets.ts';
import { findLocation, readSeenAt } from '../../store/cache/read-locations.ts';
import { isUnsent } from '../../store/outbox/items.ts';
import { listScansOfAsset, type OutboxScan } from '../../store/outbox/scans.ts';
import { findSwapOfScan } from '../../store/outbox/swaps.ts';
import type { Session } from '../../store/session.ts';
import type { HistoryEntry } from './merge-history.ts';

/** The part of an asset's history that needs no connection: the scans made on this phone. */
export async function readOwnEntries(session: Session, asset: Asset): Promise<HistoryEntry[]> {
  const entries: HistoryEntry[] = [];
  for (const stored of await listScansOfAsset(session.device.outboxDb, session.owner, asset)) {
    entries.push(await readOwnEntry(session, stored, asset));
  }
  return entries;
}

async function readOwnEntry(
  session: Session,
  stored: OutboxScan,
  asset: Asset,
): Promise<HistoryEntry> {
  const { scan } = stored;
  const { visitedLocationId } = scan;
  const locationId = attributedLocationId(scan, asset);
  const attributed = { ...scan, locationId };
  const location = locationId === null ? null : await findLocation(session, locationId);
  const visited =
    visitedLocationId === null ? null : await findLocation(session, visitedLocationId);

  return {
    ...attributed,
    ...(await readSeenAt(session, attributed)),
    memberName: session.owner.memberName,
    locationName: location?.name ?? null,
    accountName: location?.accountName ?? null,
    visitedLocationName: visited?.name ?? null,
    visitedAccountName: visited?.accountName ?? null,
    distanceM: location && metersFromPlace(scan, location),
    placedAsset: scan.kind === 'move' || scan.id === asset.assignedByScanId,
    swap: scan.kind === 'move' ? await readSwapPart(session, scan.id) : null,
    isUnsent: isUnsent(stored),
  };
}

async function readSwapPart(session: Session, scanId: string): Promise<SwapPart | null> {
  const swap = await findSwapOfScan(session.device.outboxDb, scanId);
  if (swap === null) return null;

  const part = swap.putIn.id === scanId ? 'putIn' : 'takenOut';
  const { assetId, rawCode } = part === 'putIn' ? swap.takenOut : swap.putIn;
  const other = assetId === null ? null : await findAssetById(session, assetId);
  return {
    part,
    otherAssetId: assetId,
    otherAssetName: other?.name ?? null,
    otherAssetCode: other?.code ?? rawCode,
  };
}
