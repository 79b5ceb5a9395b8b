import { countOf } from '@tracking/domain/text';
import type { Instant } from '@tracking/domain/time';
import { useEffect, useState, type ReactNode } from 'react';
import { formatTimeAgo } from '../../../common/format-time.ts';
import { useDevice } from '../../device/device-context.ts';
import { useSessionState } from '../../hooks/use-session.ts';
import type { SessionState } from '../../store/session.ts';
import { needsUpdate } from '../../store/sync-failure.ts';
import { Text } from '../../ui/text.tsx';

const TICK_MS = 30_000;

/** One quiet line, such as "Offline. 3 items waiting. Updated 2 h ago." */
export function DataStatus(): ReactNode {
  const { clock } = useDevice();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => clock.after(TICK_MS, () => setNow(clock.now())), [clock, now]);
  const words = useSessionState((state) => describeData(state, now));

  return (
    <Text variant="small" muted>
      {words}
    </Text>
  );
}

function describeData(
  { isOnline, activity, syncFailure, unsentCount, updatedAt }: SessionState,
  now: Instant,
): string {
  const sentences: string[] = [];
  if (!isOnline) sentences.push('Offline.');
  else if (needsUpdate(syncFailure)) sentences.push("Can't sync.");
  else if (activity === 'failed') sentences.push("Can't sync, retrying.");
  else if (updatedAt === null) sentences.push('Downloading your list…');

  if (unsentCount > 0) sentences.push(`${countOf(unsentCount, 'item')} waiting.`);

  if (updatedAt !== null) sentences.push(`Updated ${formatTimeAgo(updatedAt, now)}.`);
  else if (activity === 'failed') sentences.push('The list is incomplete.');
  return sentences.join(' ');
}
