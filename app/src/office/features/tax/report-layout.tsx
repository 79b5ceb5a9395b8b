import { Stack, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { Fact } from '../../ui/facts.tsx';
import { Money } from '../../ui/money.tsx';
import { Sum, type Coverage } from './sums.tsx';
import classes from './tax.module.css';

interface ReportColumns<Row> {
  /** Names the row. */
  first: Column<Row>;
  /** A small window stacks these under the name. */
  details: Column<Row>[];
  /** The row's main figure. */
  result: Column<Row>;
  /** A button for the row. */
  action?: (row: Row) => ReactNode;
}

export function reportLayout<Row>(
  label: string,
  { first, details, result, action }: ReportColumns<Row>,
): TableLayout<Row> {
  const columns = [first, ...details, result];
  if (action) {
    const headerContent = <VisuallyHidden>Action</VisuallyHidden>;
    columns.push({ header: 'Action', headerContent, isFigure: true, cell: action });
  }

  const stacked: Column<Row> = {
    ...first,
    cell: (row) =>
      stack(
        first.cell(row),
        details.map(({ header, cell }) => ({ header, value: cell(row) })),
      ),
    total:
      first.total &&
      stack(
        first.total,
        details.map(({ header, total }) => ({ header, value: total })),
      ),
  };
  const resultWithAction: Column<Row> = {
    ...result,
    cell: (row) => (
      <Stack gap="sm" align="flex-end">
        <div>{result.cell(row)}</div>
        {action?.(row)}
      </Stack>
    ),
  };
  return { label, columns, narrowColumns: [stacked, resultWithAction] };
}

function stack(name: ReactNode, facts: { header: string; value: ReactNode }[]): ReactNode {
  const given = facts.filter(({ value }) => Boolean(value));
  return (
    <>
      {name}
      <dl className={classes.stacked}>
        {given.map(({ header, value }) => (
          <Fact key={header} label={header}>
            {value}
          </Fact>
        ))}
      </dl>
    </>
  );
}

/** With `totals`, the column also shows that field in the totals row. */
export function moneyColumn<Field extends string>(
  header: string,
  field: Field,
  totals?: Coverage & Record<NoInfer<Field>, number | null>,
): Column<Record<NoInfer<Field>, number | null>> {
  return {
    header,
    isFigure: true,
    cell: (row) => <Money cents={row[field]} />,
    total: totals && <Sum cents={totals[field]} of={totals} />,
  };
}
