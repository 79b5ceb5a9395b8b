import type { Instant } from '@tracking/domain/time';
import type { Device, Fix } from '../device/device.ts';
import { isBetterFix, isGoodEnough, WAIT_FOR_FIX_MS, watchFixes } from './fixes.ts';

interface Wait {
  scannedAt: Instant;
  /** The fix that the scan has so far. */
  startWith: Fix | null;
  /** Given each fix that is the best so far, but not good enough to end the wait. */
  onBetter: (fix: Fix) => void;
}

export function msLeftToLocate(scannedAt: Instant, now: Instant): number {
  return Date.parse(scannedAt) + WAIT_FOR_FIX_MS - Date.parse(now);
}

/**
 * The first good fix within 5 s of a scan, or else the best, or null. It watches GPS itself,
 * since the user may leave the camera in that time.
 */
export async function waitForFix(
  device: Device,
  { scannedAt, startWith, onBetter }: Wait,
): Promise<Fix | null> {
  const msLeft = (): number => msLeftToLocate(scannedAt, device.clock.now());
  // More than the whole wait is left only if the phone's clock has been put back.
  if (msLeft() <= 0 || msLeft() > WAIT_FOR_FIX_MS) return startWith;

  return new Promise((resolve) => {
    let best = startWith;
    const stopTimer = device.clock.after(msLeft(), () => finish(best));
    const stopWatch = watchFixes(device, (fix) => {
      // Timers sleep with the app, so a fix from much later can come before the timer fires.
      if (msLeft() < 0) return;

      if (isGoodEnough(fix, scannedAt)) {
        finish(fix);
      } else if (isBetterFix(fix, best, scannedAt)) {
        best = fix;
        onBetter(fix);
      }
    });

    function finish(fix: Fix | null): void {
      stopTimer();
      stopWatch();
      resolve(fix);
    }
  });
}
