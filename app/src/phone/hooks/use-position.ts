import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDevice } from '../device/device-context.ts';
import type { Fix, LocationAccess } from '../device/device.ts';
import { msUntilStale, watchFixes } from '../store/fixes.ts';
import { useAccess } from './use-access.ts';

export interface Position {
  access: LocationAccess | null;
  /** Never a stale or a mocked one. */
  fix: Fix | null;
  /** Set in place of `fix` while an app fakes the position. Only a scan keeps it, for the record. */
  mockedFix: Fix | null;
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
    return watchFixes({ gps, clock }, setFix);
  }, [gps, clock, hasAccess, isFocused]);

  useEffect(() => {
    if (fix === null) return;
    return clock.after(msUntilStale(fix, clock.now()), () => setFix(null));
  }, [clock, fix]);

  if (!hasAccess) return { access, fix: null, mockedFix: null, isSearching: access === null };
  return { access, ...separateMocked(fix), isSearching: fix === null };
}

export function separateMocked(fix: Fix | null): Pick<Position, 'fix' | 'mockedFix'> {
  return fix?.mocked ? { fix: null, mockedFix: fix } : { fix, mockedFix: null };
}
