import { countOf } from '@tracking/domain/text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useSessionState } from '../../hooks/use-session.ts';
import type { OutboxEntry } from '../../store/outbox-entries.ts';
import type { SessionState } from '../../store/session.ts';
import { Badge } from '../../ui/badge.tsx';
import { EntryRow } from './entry-row.tsx';

export function WaitingRow({ entry }: { entry: OutboxEntry }): ReactNode {
  const reason = useSessionState((state) => whyWaiting(entry, state));
  return (
    <EntryRow entry={entry}>
      <Badge tone="neutral" icon={Hourglass} label={reason} />
    </EntryRow>
  );
}

function whyWaiting(
  { sendStatus, attempts, photo }: OutboxEntry,
  { isOnline, rejected, syncFailure }: SessionState,
): string {
  if (sendStatus === 'locating') return 'Getting its position';
  if (rejected.some(({ id }) => id === photo?.parentId)) return 'Its report was refused';
  if (!isOnline) return 'No connection';
  if (photo && attempts === 0 && syncFailure !== null) return 'Goes after the next sync';
  return attempts === 0 ? 'Sending' : `Sending failed ${countOf(attempts, 'time')}`;
}
