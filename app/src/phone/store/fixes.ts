import type { NewScan } from '@tracking/domain/schemas/scan';
import type { Instant } from '@tracking/domain/time';
import type { Device, Fix } from '../device/device.ts';

// A driver has moved on by then.
const FIX_LIFE_MS = 30_000;
const WAIT_FOR_FIX_MS = 5000;

export function msUntilStale(fix: Fix, now: Instant): number {
  return Date.parse(fix.takenAt) + FIX_LIFE_MS - Date.parse(now);
}

export function isFresh(fix: Fix, now: Instant): boolean {
  return msUntilStale(fix, now) >= 0;
}

export function positionOf(fix: Fix | null): Pick<NewScan, 'lat' | 'lng' | 'accuracyM'> {
  if (fix === null) return { lat: null, lng: null, accuracyM: null };
  return { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM };
}

export function msLeftToLocate(scannedAt: Instant, now: Instant): number {
  return Date.parse(scannedAt) + WAIT_FOR_FIX_MS - Date.parse(now);
}

/**
 * The first fresh fix within 5 s of a scan, or null. It has a watch of its own, since the user
 * may leave the camera in that time.
 */
export async function waitForFix({ gps, clock }: Device, scannedAt: Instant): Promise<Fix | null> {
  const msLeft = (): number => msLeftToLocate(scannedAt, clock.now());
  // More time is left than there ever was when the phone's clock has been put back.
  if (msLeft() <= 0 || msLeft() > WAIT_FOR_FIX_MS) return null;

  return new Promise((resolve) => {
    const stopTimer = clock.after(msLeft(), () => finish(null));
    const stopWatch = gps.watch((fix) => {
      // Timers sleep with the app, so a fix from much later can come before the timer fires.
      if (msLeft() >= 0 && isFresh(fix, clock.now())) finish(fix);
    });

    function finish(fix: Fix | null): void {
      stopTimer();
      stopWatch();
      resolve(fix);
    }
  });
}
