import { isGoodFix, metersBetween, type Point } from '@tracking/domain/distance';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useDevice } from '../../device/device-context.ts';
import type { Fix, Stop } from '../../device/device.ts';
import { isFresh, msUntilStale, watchFixes } from '../../store/fixes.ts';

// Fixes come a second apart, so two that are further apart than this are from a moving van.
const DRIVING_M = 8;
// Anything less is drift, or a walk around the same room.
const NEW_POSITION_M = 25;

interface RestingPosition {
  /** Where the phone last stood still, however long ago and however poor the fix. */
  near: Point | null;
  /** The same point, while a good, fresh fix confirms it. */
  here: Point | null;
}

/**
 * Runs GPS while the screen is in front. Its points change only when the phone comes to rest
 * somewhere new, so a query can depend on them.
 */
export function useRestingPosition(): RestingPosition {
  const { gps, clock, onForeground } = useDevice();
  const isFocused = useIsFocused();
  const isAllowed = useIsLocationAllowed(isFocused);
  const [near, setNear] = useState<Point | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const cancelExpiry = useRef<Stop>(undefined);

  useEffect(() => {
    if (!isFocused || !isAllowed) return;
    let previous: Fix | null = null;

    // Timers sleep with the app, which may wake at the next site.
    const stopWaking = onForeground(() => {
      if (previous === null || !isFresh(previous, clock.now())) setIsConfirmed(false);
    });
    const stopWatch = watchFixes({ gps, clock }, (fix) => {
      if (fix.mocked) return;
      const isDriving = previous !== null && isBeyond(DRIVING_M, previous, fix);
      previous = fix;
      if (isDriving) return;

      const point = { lat: fix.lat, lng: fix.lng };
      setNear((last) => (last === null || isBeyond(NEW_POSITION_M, last, fix) ? point : last));
      if (!isGoodFix(fix.accuracyM)) return;

      setIsConfirmed(true);
      cancelExpiry.current?.();
      cancelExpiry.current = clock.after(msUntilStale(fix, clock.now()), () =>
        setIsConfirmed(false),
      );
    });
    return () => {
      stopWaking();
      stopWatch();
    };
  }, [gps, clock, onForeground, isFocused, isAllowed]);

  return { near, here: isConfirmed ? near : null };
}

/** Never prompts. The camera's screens do, where the reason for it is plain. */
function useIsLocationAllowed(isFocused: boolean): boolean {
  const { gps, onFocus } = useDevice();
  const [isAllowed, setIsAllowed] = useState(false);

  useEffect(() => {
    function read(): void {
      void gps
        .readAccess()
        .then((access) => setIsAllowed(access === 'precise' || access === 'approximate'));
    }

    if (!isFocused) return;
    read();
    return onFocus(read);
  }, [gps, onFocus, isFocused]);

  return isAllowed;
}

/** A difference within the fix's own accuracy is no movement. */
function isBeyond(meters: number, from: Point, fix: Fix): boolean {
  return metersBetween(from, fix) > Math.max(meters, fix.accuracyM ?? 0);
}
