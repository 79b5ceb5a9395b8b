import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useExactTime } from '../../hooks/use-exact-time.ts';
import type { OutboxEntry } from '../../store/outbox-entries.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { Thumbnail } from '../photos/thumbnail.tsx';

interface EntryRowProps {
  entry: OutboxEntry;
  /** Why it is still here. */
  children: ReactNode;
}

export function EntryRow({ entry, children }: EntryRowProps): ReactNode {
  const exactTime = useExactTime();
  const { id, name, code, noun, madeAt, photo } = entry;
  const picture = photo && <Thumbnail photo={{ id, isOnPhone: true }} icon={ImageIcon} size={48} />;
  return (
    <ListRow
      title={name}
      detail={code}
      picture={picture}
      subtitle={`${noun} · ${exactTime(madeAt)}`}
    >
      {children}
    </ListRow>
  );
}
