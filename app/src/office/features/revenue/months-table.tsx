import { Button } from '@mantine/core';
import { formatMonth, monthOf, type Month } from '@tracking/domain/month';
import type { RevenueMonth } from '@tracking/domain/schemas/revenue';
import type { ReactNode } from 'react';
import { useToday } from '../../store/use-today.ts';
import { DataTable, type Column } from '../../ui/data-table.tsx';
import { Money } from '../../ui/money.tsx';
import { Muted } from '../../ui/muted.tsx';

const SOURCES: Record<RevenueMonth['source'], string> = {
  typed: 'Typed',
  imported: 'Imported',
  none: 'Not in the import',
};

interface MonthsTableProps {
  months: RevenueMonth[];
  /** Left out for a member who may not change them. */
  onEdit?: (month: Month) => void;
}

export function MonthsTable({ months, onEdit }: MonthsTableProps): ReactNode {
  const currentMonth = monthOf(useToday());

  function describe({ month, source, isCounted }: RevenueMonth): string {
    if (isCounted) return SOURCES[source];
    const willCount = source === 'typed' && month >= currentMonth;
    return `${SOURCES[source]}, ${willCount ? 'counts once it has ended' : 'not counted'}`;
  }

  const columns: Column<RevenueMonth>[] = [
    {
      header: 'Month',
      cell: (figure) => (
        <>
          <div>{formatMonth(figure.month)}</div>
          <Muted>{describe(figure)}</Muted>
        </>
      ),
    },
    { header: 'Revenue', width: 104, isFigure: true, cell: ({ cents }) => <Money cents={cents} /> },
  ];
  if (onEdit) {
    columns.push({
      header: 'Change',
      width: 60,
      isFigure: true,
      cell: ({ month }) => (
        <Button
          variant="subtle"
          size="compact-xs"
          aria-label={`Edit ${formatMonth(month)}`}
          onClick={() => onEdit(month)}
        >
          Edit
        </Button>
      ),
    });
  }

  const rows = months.map((each) => ({ ...each, id: each.month })).reverse();
  return <DataTable label="Months" columns={columns} narrowColumns={columns} rows={rows} />;
}
