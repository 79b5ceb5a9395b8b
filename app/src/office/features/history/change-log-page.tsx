import { Text } from '@mantine/core';
import { id } from '@tracking/domain/schemas/fields';
import { recordTypeSchema, type RecordType } from '@tracking/domain/schemas/history';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { ChoiceFilter } from '../../ui/choice-filter.tsx';
import { FilterChip } from '../../ui/filter-chip.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { NoMatch } from '../../ui/states.tsx';
import { changeTable } from './change-columns.tsx';
import { DatedTable } from './dated-table.tsx';
import { dateViewSchema } from './history-view.ts';

const viewSchema = dateViewSchema.extend({
  recordType: recordTypeSchema.optional().catch(undefined),
  recordId: id.optional().catch(undefined),
  memberId: id.optional().catch(undefined),
});

const KINDS: { value: RecordType; label: string }[] = [
  { value: 'asset', label: 'Assets' },
  { value: 'account', label: 'Accounts' },
  { value: 'location', label: 'Locations' },
  { value: 'route', label: 'Routes' },
  { value: 'member', label: 'Users' },
  { value: 'company', label: 'Settings' },
];

export default function ChangeLogPage(): ReactNode {
  const { view, push } = useUrlState(viewSchema);
  const members = useApiQuery('/members', { params: { limit: 200 } });
  // A member with no name has not accepted the invite, and so has changed nothing.
  const authors = members.data?.items.flatMap(({ id, name }) =>
    name ? { value: id, label: name } : [],
  );

  return (
    <>
      <PageHeader title="Change log">
        <RefreshButton />
      </PageHeader>
      <DatedTable
        {...changeTable({ showsRecord: true })}
        route="/changes"
        filter={view}
        empty={<NoMatch things="changes" clearHref="/changes" />}
      >
        <ChoiceFilter
          label="Kind"
          choices={KINDS}
          value={view.recordType}
          onChange={(recordType) => push({ recordType })}
        />
        <ChoiceFilter
          label="Who"
          choices={authors ?? []}
          value={view.memberId}
          onChange={(memberId) => push({ memberId })}
        />
        {view.recordId && (
          <FilterChip label="Record" isSet onClear={() => push({ recordId: undefined })}>
            <RecordName recordId={view.recordId} />
          </FilterChip>
        )}
      </DatedTable>
    </>
  );
}

/** The URL has only the record's id, so its name comes from one of its changes. */
function RecordName({ recordId }: { recordId: string }): ReactNode {
  const { data } = useApiQuery('/changes', { params: { recordId, limit: 1 } });
  const name = data?.items[0]?.names[recordId];
  return (
    <div>
      <Text span inherit truncate>
        {name ? `Record: ${name}` : 'One record'}
      </Text>
    </div>
  );
}
