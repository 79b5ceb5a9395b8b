import { newScanSchema, type NewScan, type ScanInput } from '@tracking/domain/schemas/scan';
import type { Instant } from '@tracking/domain/time';
import type { Device, Fix } from '../device/device.ts';
import { isFresh, isGoodEnough, positionOf } from './fixes.ts';
import { listUnsynced } from './queue/read-queue.ts';
import { addScan, markSendable, updateLocating } from './queue/write-queue.ts';
import type { Session } from './session.ts';
import { msLeftToLocate, waitForFix } from './wait-for-fix.ts';

/** What a screen knows of a scan. Its id, time and position are added here. */
export type ScanDraft = Omit<
  ScanInput,
  'clientId' | 'scannedAt' | 'lat' | 'lng' | 'accuracyM' | 'mocked'
>;

/** What the user chose to do with an asset. */
export type Decision = Pick<
  ScanDraft,
  'kind' | 'locationId' | 'visitedLocationId' | 'shownLocationId' | 'working' | 'note'
>;

export interface TimeAndPosition {
  scannedAt: Instant;
  fix: Fix | null;
  /** The wait for a better fix is not over yet. */
  mayImprove: boolean;
}

export interface RecordedScan {
  id: string;
  /** Set when the scan waits for a better fix. Settles once it has one, or has given up. */
  locating: Promise<void> | null;
}

/**
 * Commits a scan to the queue, online or not. It waits for neither GPS nor the server.
 * `fixAtReading` and `readAt` are from when the sticker was read, which may be long before.
 */
export async function recordScan(
  session: Session,
  draft: ScanDraft,
  fixAtReading: Fix | null,
  readAt: Instant = session.device.clock.now(),
): Promise<RecordedScan> {
  const { device } = session;
  const fix = fixAtReading && isFresh(fixAtReading, readAt) ? fixAtReading : null;
  const mayImprove = !isGoodEnough(fix, readAt) && msLeftToLocate(readAt, device.clock.now()) > 0;
  return queueScan(session, draft, { scannedAt: readAt, fix, mayImprove });
}

export function completeScan(
  device: Device,
  draft: ScanDraft,
  fix: Fix | null,
  scannedAt: Instant = device.clock.now(),
): NewScan {
  return newScanSchema.parse({ ...draft, ...positionOf(fix), clientId: device.newId(), scannedAt });
}

export async function queueScan(
  session: Session,
  draft: ScanDraft,
  { scannedAt, fix, mayImprove }: TimeAndPosition,
): Promise<RecordedScan> {
  const { device, owner } = session;
  const scan = completeScan(device, draft, fix, scannedAt);
  await addScan(device.queueDb, owner, scan, mayImprove ? 'locating' : 'waiting');

  // The scan is safe now. A cache that fails must not make it look lost, nor keep it from going.
  await session.showChanges().catch(console.error);
  if (mayImprove) return { id: scan.clientId, locating: locate(session, scan, fix) };

  void session.refresh();
  return { id: scan.clientId, locating: null };
}

/** Takes up the scans that were still waiting for a fix when the app was closed. */
export async function resumeLocating(session: Session): Promise<void> {
  for (const { scan, stage } of await listUnsynced(session.device.queueDb, session.owner)) {
    if (stage === 'locating') void locate(session, scan, fixOf(scan));
  }
}

/** A scan does not keep the time of its fix, so the fix is dated as the scan. */
export function fixOf({ lat, lng, accuracyM, mocked, scannedAt }: NewScan): Fix | null {
  if (lat === null || lng === null) return null;
  return { lat, lng, accuracyM, mocked, takenAt: scannedAt };
}

async function locate(session: Session, scan: NewScan, startWith: Fix | null): Promise<void> {
  const { queueDb } = session.device;
  const withFix = (fix: Fix | null): NewScan => ({ ...scan, ...positionOf(fix) });
  const best = await waitForFix(session.device, {
    scannedAt: scan.scannedAt,
    startWith,
    onBetter: (fix) => void updateLocating(queueDb, withFix(fix)).catch(console.error),
  });
  await markSendable(queueDb, withFix(best));
  if (session.isClosed) return;

  void session.refresh();
  await session.showChanges();
}
