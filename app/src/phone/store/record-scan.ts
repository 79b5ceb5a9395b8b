import {
  fromApiScan,
  toApiScan,
  type CapturedScan,
  type CapturedScanInput,
} from '@tracking/domain/captured-scan';
import { newScanSchema } from '@tracking/domain/schemas/scan';
import type { Instant } from '@tracking/domain/time';
import type { Device, Fix } from '../device/device.ts';
import { isFresh, isGoodEnough, positionOf } from './fixes.ts';
import { addPhotoStatements, type TakenPhoto } from './outbox/photos.ts';
import { addScan, listLocatingScans, scanItem, updateLocatingScan } from './outbox/scans.ts';
import { addItemStatements } from './outbox/write-outbox.ts';
import { addServiceStatements, type ServiceDraft } from './record-service.ts';
import type { Session } from './session.ts';
import { msLeftToLocate, waitForFix } from './wait-for-fix.ts';

/** What a screen knows of a scan. Its id, time and position are added here. */
export type ScanDraft = Omit<
  CapturedScanInput,
  'id' | 'scannedAt' | 'lat' | 'lng' | 'accuracyM' | 'mocked'
> & { photos?: TakenPhoto[]; service?: ServiceDraft };

/** What the user chose to do with an asset. */
export type Decision = Pick<
  ScanDraft,
  | 'kind'
  | 'movedToLocationId'
  | 'visitedLocationId'
  | 'shownLocationId'
  | 'working'
  | 'note'
  | 'photos'
  | 'service'
>;

/** What the user says of a machine that is not working. */
export type FaultReport = Pick<ScanDraft, 'note' | 'photos'>;

export interface TimeAndPosition {
  scannedAt: Instant;
  fix: Fix | null;
  /** The wait for a better fix is not over yet. */
  mayImprove: boolean;
}

export interface PlannedScan extends TimeAndPosition {
  draft: ScanDraft;
}

export interface RecordedScan {
  id: string;
  /** Set when the scan waits for a better fix. Settles once it has one, or has given up. */
  locating: Promise<void> | null;
}

/**
 * Commits a scan to the outbox, online or not. It waits for neither GPS nor the server.
 * `fixAtReading` and `readAt` are from when the sticker was read, which may be long before.
 */
export async function recordScan(
  session: Session,
  draft: ScanDraft,
  fixAtReading: Fix | null,
  readAt: Instant = session.device.clock.now(),
): Promise<RecordedScan> {
  return storeScan(session, draft, timeAndPositionOf(session.device, fixAtReading, readAt));
}

export function timeAndPositionOf(
  device: Device,
  fixAtReading: Fix | null,
  readAt: Instant,
): TimeAndPosition {
  const fix = fixAtReading && isFresh(fixAtReading, readAt) ? fixAtReading : null;
  const mayImprove = !isGoodEnough(fix, readAt) && msLeftToLocate(readAt, device.clock.now()) > 0;
  return { scannedAt: readAt, fix, mayImprove };
}

/** Runs the API's schema over the scan, so it is cleaned and filled in as on the server. */
export function completeScan(
  device: Device,
  draft: ScanDraft,
  fix: Fix | null,
  scannedAt: Instant = device.clock.now(),
): CapturedScan {
  const scan = { ...draft, ...positionOf(fix), id: device.newId(), scannedAt };
  return fromApiScan(newScanSchema.parse(toApiScan(scan)));
}

export async function storeScan(
  session: Session,
  { photos = [], service, ...draft }: ScanDraft,
  { scannedAt, fix, mayImprove }: TimeAndPosition,
): Promise<RecordedScan> {
  const { device, owner } = session;
  const scan = completeScan(device, draft, fix, scannedAt);
  await addScan(device.outboxDb, owner, scan, mayImprove ? 'locating' : 'waiting', [
    ...addPhotoStatements(owner, photos, { scanId: scan.id }),
    ...(service ? addServiceStatements(session, service) : []),
  ]);
  return showAndSend(session, scan, { fix, mayImprove });
}

/** Stores scans of known assets, with no photo or service, together or not at all. */
export async function storeScans(session: Session, planned: PlannedScan[]): Promise<void> {
  const { device, owner } = session;
  const scans = planned.map(({ draft, scannedAt, fix, mayImprove }) => ({
    scan: completeScan(device, draft, fix, scannedAt),
    mayImprove,
  }));
  await device.outboxDb.write(
    scans.flatMap(({ scan, mayImprove }) =>
      addItemStatements(owner, scanItem(scan, mayImprove ? 'locating' : 'waiting')),
    ),
  );

  await session.showChanges().catch(console.error);
  for (const { scan, mayImprove } of scans) {
    if (mayImprove) void locate(session, scan, fixOf(scan));
  }
  void session.refresh();
}

/** What follows once a scan is in the outbox. */
export async function showAndSend(
  session: Session,
  scan: CapturedScan,
  { fix, mayImprove }: Omit<TimeAndPosition, 'scannedAt'>,
): Promise<RecordedScan> {
  // The scan is safe now. A cache error must not make it look lost, nor keep it from being sent.
  await session.showChanges().catch(console.error);
  if (mayImprove) return { id: scan.id, locating: locate(session, scan, fix) };

  void session.refresh();
  return { id: scan.id, locating: null };
}

/** Resumes the scans that were still waiting for a fix when the app was closed. */
export async function resumeLocating(session: Session): Promise<void> {
  for (const { scan } of await listLocatingScans(session.device.outboxDb, session.owner)) {
    void locate(session, scan, fixOf(scan));
  }
}

/** A scan is left locating when the write that should have made it sendable has failed. */
export async function releaseOverdueScans({ device, owner }: Session): Promise<void> {
  for (const { scan } of await listLocatingScans(device.outboxDb, owner)) {
    const isOverdue = msLeftToLocate(scan.scannedAt, device.clock.now()) < 0;
    if (isOverdue) await updateLocatingScan(device.outboxDb, scan, 'waiting');
  }
}

/** A scan does not keep the time of its fix, so the fix is dated as the scan. */
export function fixOf({ lat, lng, accuracyM, mocked, scannedAt }: CapturedScan): Fix | null {
  if (lat === null || lng === null) return null;
  return { lat, lng, accuracyM, mocked, takenAt: scannedAt };
}

async function locate(session: Session, scan: CapturedScan, startWith: Fix | null): Promise<void> {
  const { outboxDb } = session.device;
  const withFix = (fix: Fix | null): CapturedScan => ({ ...scan, ...positionOf(fix) });
  const best = await waitForFix(session.device, {
    scannedAt: scan.scannedAt,
    startWith,
    // Stored at once, in case the app dies during the wait.
    onBetter: (fix) =>
      void updateLocatingScan(outboxDb, withFix(fix), 'locating').catch(console.error),
  });
  await updateLocatingScan(outboxDb, withFix(best), 'waiting');
  if (session.isClosed) return;

  void session.refresh();
  await session.showChanges();
}
