import { Button, Group, Text } from '@mantine/core';
import { idleSortSchema } from '@tracking/domain/schemas/kpis';
import Warehouse from 'lucide-react/icons/warehouse';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useUrlState } from '../../store/use-url-state.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { FilterChip } from '../../ui/filter-chip.tsx';
import { Link } from '../../ui/link.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { Empty, NoMatch } from '../../ui/states.tsx';
import { IDLE_LIST_PATH, idleTable } from './idle-columns.tsx';
import { IdleTotal } from './idle-total.tsx';

const idleViewSchema = z.object({
  lacksCost: z.literal('true').optional().catch(undefined),
  sort: idleSortSchema.optional().catch(undefined),
});

export default function IdleAssetsPage(): ReactNode {
  const { view, push } = useUrlState(idleViewSchema);
  const list = usePagedList('/kpis/idle', view);
  const idle = list.query.data;

  return (
    <>
      <PageHeader
        title="Idle assets"
        parent={{ label: 'Dashboard', href: '/dashboard' }}
        description={idle && idle.total > 0 && <IdleTotal idle={idle} />}
      >
        <RefreshButton />
      </PageHeader>
      {view.lacksCost && (
        <Group mb="md">
          <FilterChip label="Cost" isSet onClear={() => push({ lacksCost: undefined })}>
            <Text>Cost unknown</Text>
          </FilterChip>
        </Group>
      )}
      <PagedTable
        {...idleTable({ isSortable: true })}
        list={list}
        total={idle?.total}
        empty={
          view.lacksCost ? (
            <NoMatch things="idle assets" clearHref={IDLE_LIST_PATH} />
          ) : (
            <NothingIdle />
          )
        }
      />
    </>
  );
}

function NothingIdle(): ReactNode {
  return (
    <Empty
      icon={Warehouse}
      title="Nothing is idle"
      description="An asset is idle while it is in storage with a green or yellow light."
    >
      <Button component={Link} href={ASSET_LIST_PATH} variant="default">
        Show all assets
      </Button>
    </Empty>
  );
}
