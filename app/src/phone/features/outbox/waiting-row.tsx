import { countOf } from '@tracking/domain/text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useSessionState } from '../../hooks/use-session.ts';
import type { OutboxEntry } from '../../store/outbox-entries.ts';
import { Badge } from '../../ui/badge.tsx';
import { EntryRow } from './entry-row.tsx';

export function WaitingRow({ entry }: { entry: OutboxEntry }): ReactNode {
  const isOnline = useSessionState((state) => state.isOnline);
  return (
    <EntryRow entry={entry}>
      <Badge tone="neutral" icon={Hourglass} label={whyWaiting(entry, isOnline)} />
    </EntryRow>
  );
}

function whyWaiting({ sendStatus, attempts }: OutboxEntry, isOnline: boolean): string {
  if (sendStatus === 'locating') return 'Getting its position';
  if (!isOnline) return 'No connection';
  return attempts === 0 ? 'Sending' : `Sending failed ${countOf(attempts, 'time')}`;
}
