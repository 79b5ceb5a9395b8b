import { Button, Group, Stack } from '@mantine/core';
import { isReversed, REVERSED_DATES } from '@tracking/domain/schemas/history';
import type { RowOf } from '@tracking/domain/schemas/replies';
import CalendarOff from 'lucide-react/icons/calendar-off';
import type { ReactNode } from 'react';
import { anyViewSchema, useUrlState } from '../../store/use-url-state.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import type { TableLayout } from '../../ui/data-table.tsx';
import { Link } from '../../ui/link.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Problem } from '../../ui/problem.tsx';
import { Empty } from '../../ui/states.tsx';
import { DateFilter } from './date-filter.tsx';
import { useDates } from './history-view.ts';

/** The lists that take `from` and `to`. */
type DatedRoute =
  '/changes' | '/days' | '/kpis/models' | '/scans' | '/service-records' | '/stays' | '/timeline';

interface DatedTableProps<Route extends DatedRoute> extends TableLayout<RowOf<Route>> {
  route: Route;
  filter: object;
  /** Shown in place of a list that has no rows at any date. */
  empty: ReactNode;
  /** Other filters, shown before the dates. */
  children?: ReactNode;
  /** Shown between the filters and the list. */
  notice?: ReactNode;
}

/** A list under a range of dates. */
export function DatedTable<Route extends DatedRoute>({
  route,
  filter,
  empty,
  children,
  notice,
  ...layout
}: DatedTableProps<Route>): ReactNode {
  const dates = useDates();
  const list = usePagedList(route, { ...filter, ...dates });
  const hasDates = dates.from !== undefined || dates.to !== undefined;

  return (
    <Stack gap="md">
      <Group gap="sm">
        {children}
        <DateFilter />
      </Group>
      {notice}
      {isReversed(dates) ? (
        <Problem message={REVERSED_DATES} />
      ) : (
        <PagedTable {...layout} list={list} empty={hasDates ? <NothingOnTheseDates /> : empty} />
      )}
    </Stack>
  );
}

function NothingOnTheseDates(): ReactNode {
  const { hrefWith } = useUrlState(anyViewSchema);
  return (
    <Empty icon={CalendarOff} title="Nothing on these dates" description="Try a longer range.">
      <Button
        component={Link}
        href={hrefWith({ from: undefined, to: undefined })}
        variant="default"
      >
        Show all dates
      </Button>
    </Empty>
  );
}
