import { Stack } from '@mantine/core';
import type { ListRoute, RowOf } from '@tracking/domain/schemas/replies';
import type { ReactNode } from 'react';
import { usePagedList } from '../../store/use-paged-list.ts';
import type { Column } from '../../ui/data-table.tsx';
import { Fact, Facts } from '../../ui/facts.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { AllClear } from './all-clear.tsx';
import classes from './attention.module.css';

type GroupRoute = Extract<ListRoute, `/attention/${string}`>;

interface GroupTableProps<Route extends GroupRoute> {
  label: string;
  route: Route;
  total?: number;
  /** The first column names the row. */
  columns: Column<RowOf<Route>>[];
  fixes: (row: RowOf<Route>) => ReactNode;
  fixesWidth: number | string;
  whenEmpty: string;
}

/** A group's rows, each with its fixes beside it or, in a small window, under it. */
export function GroupTable<Route extends GroupRoute>({
  label,
  route,
  total,
  columns,
  fixes,
  fixesWidth,
  whenEmpty,
}: GroupTableProps<Route>): ReactNode {
  const list = usePagedList(route, {});

  function fixesCell(row: RowOf<Route>): ReactNode {
    return <div className={classes.fixes}>{fixes(row)}</div>;
  }

  function stackedCell(row: RowOf<Route>): ReactNode {
    const [subject, ...facts] = columns;
    return (
      <Stack gap="sm" py="xs">
        <div>{subject?.cell(row)}</div>
        <Facts>
          {facts.map(({ header, cell }) => (
            <Fact key={header} label={header}>
              {cell(row)}
            </Fact>
          ))}
        </Facts>
        {fixesCell(row)}
      </Stack>
    );
  }

  return (
    <div className={classes.rows}>
      <PagedTable
        label={label}
        columns={[...columns, { header: 'What to do', width: fixesWidth, cell: fixesCell }]}
        narrowColumns={[{ header: label, cell: stackedCell }]}
        list={list}
        total={total}
        empty={<AllClear description={whenEmpty} />}
      />
    </div>
  );
}
