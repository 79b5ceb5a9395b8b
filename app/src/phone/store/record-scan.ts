import { newScanSchema, type NewScan, type ScanInput } from '@tracking/domain/schemas/scan';
import type { Device, Fix } from '../device/device.ts';
import { isFresh, positionOf, waitForFix } from './fixes.ts';
import { listUnsynced } from './queue/read-queue.ts';
import { addScan, markSendable } from './queue/write-queue.ts';
import type { Session } from './session.ts';

/** What a screen knows of a scan. Its id, time and position are added here. */
export type ScanDraft = Omit<ScanInput, 'clientId' | 'scannedAt' | 'lat' | 'lng' | 'accuracyM'>;

export interface RecordedScan {
  id: string;
  /** Set when the scan was stored with no fix. Settles once it has one, or has given up. */
  locating: Promise<void> | null;
}

/** Commits a scan to the queue, online or not. It waits for neither GPS nor the server. */
export async function recordScan(
  session: Session,
  draft: ScanDraft,
  latestFix: Fix | null,
): Promise<RecordedScan> {
  const { device, owner } = session;
  const fix = latestFix && isFresh(latestFix, device.clock.now()) ? latestFix : null;
  const scan = completeScan(device, draft, fix);
  await addScan(device.queueDb, owner, scan, fix ? 'waiting' : 'locating');

  // The scan is safe now. A cache that fails must not make it look lost, nor keep it from going.
  await session.showChanges().catch(console.error);
  if (fix === null) return { id: scan.clientId, locating: locate(session, scan) };

  void session.refresh();
  return { id: scan.clientId, locating: null };
}

export function completeScan(device: Device, draft: ScanDraft, fix: Fix | null): NewScan {
  return newScanSchema.parse({
    ...draft,
    ...positionOf(fix),
    clientId: device.newId(),
    scannedAt: device.clock.now(),
  });
}

/** Takes up the scans that were still waiting for a fix when the app was closed. */
export async function resumeLocating(session: Session): Promise<void> {
  for (const { scan, stage } of await listUnsynced(session.device.queueDb, session.owner)) {
    if (stage === 'locating') void locate(session, scan);
  }
}

async function locate(session: Session, scan: NewScan): Promise<void> {
  const fix = await waitForFix(session.device, scan.scannedAt);
  await markSendable(session.device.queueDb, { ...scan, ...positionOf(fix) });
  if (session.isClosed) return;

  void session.refresh();
  await session.showChanges();
}
