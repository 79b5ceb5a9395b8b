import { useEffect, useRef } from 'react';
import { useDevice } from '../device/device-context.ts';

export const DOUBLE_TAP_MS = 400;

/**
 * For a button that appears where another has just been tapped. The function that it gives tells
 * whether a tap comes so soon that it is the second half of a double tap.
 */
export function useDoubleTapGuard(): () => boolean {
  const { clock } = useDevice();
  const isTooSoon = useRef(true);
  useEffect(() => {
    return clock.after(DOUBLE_TAP_MS, () => {
      isTooSoon.current = false;
    });
  }, [clock]);
  return () => isTooSoon.current;
}
