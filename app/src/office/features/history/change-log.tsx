import ScrollText from 'lucide-react/icons/scroll-text';
import type { ReactNode } from 'react';
import { Empty } from '../../ui/states.tsx';
import { changeTable } from './change-columns.tsx';
import { DatedTable } from './dated-table.tsx';

/** One record's changes. Only administrators may read them. */
export function ChangeLog({ recordId }: { recordId: string }): ReactNode {
  return (
    <DatedTable
      {...changeTable({ showsRecord: false })}
      route="/changes"
      filter={{ recordId }}
      empty={
        <Empty
          icon={ScrollText}
          title="No changes yet"
          description="Each change to this record shows here, with who made it."
        />
      }
    />
  );
}
