import type { Instant } from '@tracking/domain/time';
import { formatExactTime } from '../../common/format-time.ts';
import { useSessionState } from './use-session.ts';

/** Writes a time in the company's zone, so that phone and office show the same one. */
export function useExactTime(): (instant: Instant) => string {
  const timeZone = useSessionState(({ company }) => company.timeZone);
  return (instant) => formatExactTime(instant, timeZone);
}
