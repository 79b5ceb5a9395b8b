import { countOf } from '@tracking/domain/text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useSessionState } from '../../hooks/use-session.ts';
import type { ScanOutcome } from '../../store/scan-outcomes.ts';
import { Badge } from '../../ui/badge.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { rowWordsOf } from './scan-words.ts';

export function WaitingRow({ outcome }: { outcome: ScanOutcome }): ReactNode {
  const isOnline = useSessionState((state) => state.isOnline);
  return (
    <ListRow {...rowWordsOf(outcome)}>
      <Badge tone="neutral" icon={Hourglass} label={whyWaiting(outcome, isOnline)} />
    </ListRow>
  );
}

function whyWaiting({ sendStatus, attempts }: ScanOutcome, isOnline: boolean): string {
  if (sendStatus === 'locating') return 'Getting its position';
  if (!isOnline) return 'No connection';
  return attempts === 0 ? 'Sending' : `Sending failed ${countOf(attempts, 'time')}`;
}
