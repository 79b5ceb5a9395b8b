import type { ReactNode } from 'react';
import { formatExactTime } from '../../../common/format-time.ts';
import type { OutboxEntry } from '../../store/outbox-entries.ts';
import { ListRow } from '../../ui/list-row.tsx';

interface EntryRowProps {
  entry: OutboxEntry;
  /** Why it is still here. */
  children: ReactNode;
}

export function EntryRow({ entry, children }: EntryRowProps): ReactNode {
  const { name, code, noun, madeAt } = entry;
  return (
    <ListRow title={name} detail={code} subtitle={`${noun} · ${formatExactTime(madeAt)}`}>
      {children}
    </ListRow>
  );
}
