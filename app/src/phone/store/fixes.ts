import type { CapturedScan } from '@tracking/domain/captured-scan';
import { isGoodFix } from '@tracking/domain/distance';
import type { Instant } from '@tracking/domain/time';
import type { Device, Fix, Stop } from '../device/device.ts';

// An older fix is never used, since the driver may have moved on.
const MAX_FIX_AGE_MS = 30_000;
// An older fix may be from the street outside, so a scan waits for a newer one.
const RECENT_MS = 10_000;
export const WAIT_FOR_FIX_MS = 5000;
// The assumed speed of the phone: a van in town.
const METERS_PER_SECOND = 10;

/** Runs GPS, and gives each fix that is fresh. */
export function watchFixes(
  { gps, clock }: Pick<Device, 'gps' | 'clock'>,
  onFix: (fix: Fix) => void,
): Stop {
  return gps.watch(({ ageMs, ...position }) => {
    if (ageMs > MAX_FIX_AGE_MS) return;
    const takenAt = new Date(Date.parse(clock.now()) - ageMs).toISOString();
    onFix({ ...position, takenAt });
  });
}

export function msUntilStale(fix: Fix, now: Instant): number {
  return MAX_FIX_AGE_MS - ageAt(fix, now);
}

/** Whether a fix may say where the phone was at this time. It may be from just after it. */
export function isFresh(fix: Fix, at: Instant): boolean {
  const ageMs = ageAt(fix, at);
  return ageMs <= MAX_FIX_AGE_MS && ageMs >= -WAIT_FOR_FIX_MS;
}

/** Whether a scan with this fix has no reason to wait for another. */
export function isGoodEnough(fix: Fix | null, scannedAt: Instant): boolean {
  if (fix === null || fix.mocked) return false;
  return isGoodFix(fix.accuracyM) && Math.abs(ageAt(fix, scannedAt)) <= RECENT_MS;
}

export function isBetterFix(fix: Fix, other: Fix | null, scannedAt: Instant): boolean {
  if (other === null) return true;
  if (fix.mocked !== other.mocked) return other.mocked;
  return possibleErrorM(fix, scannedAt) < possibleErrorM(other, scannedAt);
}

export function positionOf(
  fix: Fix | null,
): Pick<CapturedScan, 'lat' | 'lng' | 'accuracyM' | 'mocked'> {
  if (fix === null) return { lat: null, lng: null, accuracyM: null, mocked: false };
  return { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM, mocked: fix.mocked };
}

/** The fix's own accuracy, plus how far the phone may have gone between it and the scan. */
function possibleErrorM(fix: Fix, scannedAt: Instant): number {
  // Android gives an accuracy that it does not know as zero.
  if (fix.accuracyM === null || fix.accuracyM <= 0) return Infinity;
  const secondsApart = Math.abs(ageAt(fix, scannedAt)) / 1000;
  return fix.accuracyM + secondsApart * METERS_PER_SECOND;
}

function ageAt(fix: Fix, at: Instant): number {
  return Date.parse(at) - Date.parse(fix.takenAt);
}
