import { claimedLocationId } from '@tracking/domain/scan-attribution';
import { addDays, type Instant } from '@tracking/domain/time';
import { findLocation } from '../cache/read-locations.ts';
import { listSites, type Site } from '../cache/read-sites.ts';
import { followMerges } from '../follow-merges.ts';
import type { Session } from '../session.ts';
import { listScansSinceStart, readVisit, saveVisit, type SavedVisit } from './saved-visit.ts';

// Long enough for a stocktake to rest over a weekend.
const EXPIRES_AFTER_IDLE_DAYS = 3;

export interface Visit extends SavedVisit {
  location: Site;
  lastScannedAt: Instant | null;
  /** Its scans are too old to say what is there now, so it can't be resumed or report any asset. */
  hasExpired: boolean;
}

export async function findOpenVisit(session: Session): Promise<Visit | null> {
  const { device, owner } = session;
  await followMerges(session);
  const saved = await readVisit(device.outboxDb, owner);
  if (saved === null) return null;
  const [location] = await listSites(session, [saved.locationId]);
  if (location === undefined) return null;

  const scans = await listScansSinceStart(device.outboxDb, owner, saved);
  const lastScanHere = scans.findLast((scan) => claimedLocationId(scan) === saved.locationId);
  const lastScannedAt = lastScanHere?.scannedAt ?? null;
  const expiresAt = addDays(lastScannedAt ?? saved.startedAt, EXPIRES_AFTER_IDLE_DAYS);
  return { ...saved, location, lastScannedAt, hasExpired: device.clock.now() > expiresAt };
}

/**
 * Starts or resumes a visit, and gives the one that is open. That is another location's, if there
 * is unfinished work there. Null when the phone does not know this location.
 */
export async function enterVisit(session: Session, locationId: string): Promise<Visit | null> {
  const { device, owner } = session;
  if ((await findLocation(session, locationId)) === null) return null;

  const open = await findOpenVisit(session);
  if (open && !open.hasExpired) {
    if (open.locationId === locationId || open.lastScannedAt !== null) return open;
  }

  await saveVisit(device.outboxDb, owner, { locationId, startedAt: device.clock.now() });
  await session.showChanges();
  return findOpenVisit(session);
}
