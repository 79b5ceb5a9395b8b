import { Tooltip, VisuallyHidden } from '@mantine/core';
import { useInterval } from '@mantine/hooks';
import { MINUTE_MS, type Instant } from '@tracking/domain/time';
import { useState, type ReactNode } from 'react';
import { formatExactTime, formatTimeAgo } from '../../common/format-time.ts';

/** "3 days ago", with the exact time on hover or touch, and read out by screen readers. */
export function TimeAgo({ instant }: { instant: Instant }): ReactNode {
  const [now, setNow] = useState(() => new Date());
  useInterval(() => setNow(new Date()), MINUTE_MS, { autoInvoke: true });
  const exactTime = formatExactTime(instant);

  return (
    <Tooltip label={exactTime} events={{ hover: true, focus: false, touch: true }}>
      <time dateTime={instant}>
        {formatTimeAgo(instant, now.toISOString())}
        <VisuallyHidden>, {exactTime}</VisuallyHidden>
      </time>
    </Tooltip>
  );
}
