import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { usePagedList } from '../../store/use-paged-list.ts';
import type { Column } from '../../ui/data-table.tsx';
import { Fact, Facts } from '../../ui/facts.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { AllClear } from './all-clear.tsx';
import classes from './attention.module.css';

interface GroupTableProps<Row> {
  label: string;
  path: string;
  total?: number;
  /** The first says what the row is. */
  columns: Column<Row>[];
  cures: (row: Row) => ReactNode;
  curesWidth: number | string;
  whenEmpty: string;
}

/** A group's rows, each with its cures beside it or, in a small window, under it. */
export function GroupTable<Row extends { id: string }>({
  label,
  path,
  total,
  columns,
  cures,
  curesWidth,
  whenEmpty,
}: GroupTableProps<Row>): ReactNode {
  const list = usePagedList<Row>(path, {});

  function curesCell(row: Row): ReactNode {
    return <div className={classes.cures}>{cures(row)}</div>;
  }

  function stackedCell(row: Row): ReactNode {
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
        {curesCell(row)}
      </Stack>
    );
  }

  return (
    <div className={classes.rows}>
      <PagedTable
        label={label}
        columns={[...columns, { header: 'What to do', width: curesWidth, cell: curesCell }]}
        narrowColumns={[{ header: label, cell: stackedCell }]}
        list={list}
        total={total}
        empty={<AllClear description={whenEmpty} />}
      />
    </div>
  );
}
