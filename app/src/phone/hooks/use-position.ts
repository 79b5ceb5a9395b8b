import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDevice } from '../device/device-context.ts';
import type { Fix, LocationAccess } from '../device/device.ts';
import { isFresh, msUntilStale } from '../store/fixes.ts';
import { useAccess } from './use-access.ts';

export interface Position {
  access: LocationAccess | null;
  /** Never a stale one. */
  fix: Fix | null;
  /** There is no fix, but one may come. */
  isSearching: boolean;
}

/** Runs GPS while the screen is in view. */
export function usePosition({ enabled = true } = {}): Position {
  const { gps, clock } = useDevice();
  const access = useAccess(gps, { enabled });
  const isFocused = useIsFocused();
  const [fix, setFix] = useState<Fix | null>(null);
  const hasAccess = access === 'precise' || access === 'approximate';

  useEffect(() => {
    if (!hasAccess || !isFocused) return;
    return gps.watch((next) => {
      if (isFresh(next, clock.now())) setFix(next);
    });
  }, [gps, clock, hasAccess, isFocused]);

  useEffect(() => {
    if (fix === null) return;
    return clock.after(msUntilStale(fix, clock.now()), () => setFix(null));
  }, [clock, fix]);

  if (!hasAccess) return { access, fix: null, isSearching: access === null };
  return { access, fix, isSearching: fix === null };
}
