import { MINUTE_MS, type Instant } from '@tracking/domain/time';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { formatExactTime, formatTimeAgo } from '../../common/format-time.ts';
import { useIdentity } from '../store/use-identity.ts';
import { Spoken } from './spoken.tsx';

// One timer for all the times on a page.
const useNow = create(() => new Date().toISOString());
setInterval(() => useNow.setState(new Date().toISOString()), MINUTE_MS);

/** "3 days ago", with the exact time on hover, and read out by screen readers. */
export function TimeAgo({ instant }: { instant: Instant }): ReactNode {
  const now = useNow();
  const exactTime = formatExactTime(instant, useIdentity().company.timeZone);

  return (
    <time dateTime={instant} title={exactTime}>
      {formatTimeAgo(instant, now)}
      <Spoken>, {exactTime}</Spoken>
    </time>
  );
}
