import { Text } from '@mantine/core';
import type { ModelFigures } from '@tracking/domain/schemas/model-report';
import { knownServiceCents } from '@tracking/domain/service';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { hrefOf } from '../../store/use-url-state.ts';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { Money } from '../../ui/money.tsx';
import { Muted } from '../../ui/muted.tsx';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { describeRecords } from './service-cost.tsx';

const RATE = figure('Faults per machine', 'faultsPerMachine', rateOf);
const DAYS = figure('Days out of order', 'days', (row) => withDecimals(row.daysOutOfOrder, 1));

export const MODEL_TABLE: TableLayout<ModelFigures> = {
  label: 'Makes and models',
  defaultSort: '-faultsPerMachine',
  columns: [
    { header: 'Make and model', cell: nameOf },
    figure('Machines', 'machines', machinesOf),
    figure('Faults', 'faults', (row) => row.faultCount.toLocaleString()),
    RATE,
    DAYS,
    { ...figure('Service cost', 'cost', costOf), width: '19%' },
  ],
  narrowColumns: [
    { header: 'Make and model', cell: summaryOf },
    { ...RATE, width: '24%' },
    { ...DAYS, width: '22%' },
  ],
};

function figure(
  header: string,
  sort: string,
  cell: (row: ModelFigures) => ReactNode,
): Column<ModelFigures> {
  return { header, sort, cell, isFigure: true, width: '14%' };
}

function nameOf(row: ModelFigures): ReactNode {
  const name = [row.make, row.model].filter(Boolean).join(' ');
  const areAllGone = row.goneCount === row.machineCount;
  return (
    <Text inherit fw={500}>
      <QuietLink href={machinesHref(row, areAllGone)}>{name || 'No make or model'}</QuietLink>
    </Text>
  );
}

function summaryOf(row: ModelFigures): ReactNode {
  return (
    <>
      {nameOf(row)}
      <Muted>
        {countOf(row.machineCount, 'machine')} · <Money cents={knownServiceCents(row)} />
      </Muted>
    </>
  );
}

function machinesOf(row: ModelFigures): ReactNode {
  return (
    <>
      {row.machineCount.toLocaleString()}
      {row.goneCount > 0 && (
        <Note>
          <QuietLink href={machinesHref(row, true)}>
            {row.goneCount.toLocaleString()} disposed of
          </QuietLink>
        </Note>
      )}
    </>
  );
}

function rateOf({ faultsPerMachine }: ModelFigures): string {
  return withDecimals(faultsPerMachine, 2);
}

function costOf(row: ModelFigures): ReactNode {
  return (
    <>
      <Money cents={knownServiceCents(row)} />
      {row.recordCount > 0 && <Note>{describeRecords(row)}</Note>}
    </>
  );
}

function Note({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text size="xs" lh="inherit" c="dimmed">
      {children}
    </Text>
  );
}

function withDecimals(value: number, digits: number): string {
  return value.toLocaleString(undefined, {
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
}

function machinesHref({ make, model }: ModelFigures, areDeleted: boolean): string {
  return hrefOf(ASSET_LIST_PATH, {
    ...(make === null ? { lacksMake: 'true' } : { make }),
    ...(model === null ? { lacksModel: 'true' } : { model }),
    deleted: areDeleted ? 'true' : undefined,
  });
}
