import { Text } from '@mantine/core';
import { scheduleOf, type BookFigures, type Depreciable } from '@tracking/domain/depreciation';
import { yearOf } from '@tracking/domain/time';
import type { ReactNode } from 'react';
import { useToday } from '../../store/use-today.ts';
import { DataTable, type Column } from '../../ui/data-table.tsx';
import { Money } from '../../ui/money.tsx';
import { Muted } from '../../ui/muted.tsx';

interface Row extends BookFigures {
  id: string;
  year: number;
  isThisYear: boolean;
}

function amount(header: string, figure: keyof BookFigures): Column<Row> {
  return { header, isFigure: true, cell: (row) => <Money cents={row[figure]} /> };
}

const YEAR: Column<Row> = {
  header: 'Year',
  cell: ({ year, isThisYear }) => (
    <>
      {year}
      {isThisYear && <Muted> · this year</Muted>}
    </>
  ),
};
const DEPRECIATION = amount('Depreciation', 'depreciationCents');
const CLOSING = amount('Closing value', 'bookValueCents');

const COLUMNS = [
  YEAR,
  amount('Opening value', 'openingCents'),
  amount('Addition', 'additionsCents'),
  DEPRECIATION,
  amount('Disposal', 'disposalsCents'),
  CLOSING,
  amount('Accumulated', 'accumulatedCents'),
];

export function DepreciationSchedule({ asset }: { asset: Depreciable }): ReactNode {
  const thisYear = yearOf(useToday());
  const rows = scheduleOf(asset).map((row) => ({
    ...row,
    id: String(row.year),
    isThisYear: row.year === thisYear,
  }));

  return (
    <>
      <Text size="sm" c="dimmed">
        Straight line by calendar year, from the asset's figures as they are now.
      </Text>
      <DataTable
        label="Depreciation schedule"
        columns={COLUMNS}
        narrowColumns={[YEAR, DEPRECIATION, CLOSING]}
        rows={rows}
      />
    </>
  );
}
