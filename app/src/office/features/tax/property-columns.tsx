import { Text } from '@mantine/core';
import type {
  Holding,
  PropertyAsset,
  PropertyLocation,
  PropertySubtotals,
  PropertyTotals,
} from '@tracking/domain/schemas/property-tax';
import type { ReactNode } from 'react';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { Money } from '../../ui/money.tsx';
import { Muted } from '../../ui/muted.tsx';
import { Tag } from '../../ui/tag.tsx';
import { assetCell, dateCell, WithDetail } from './cells.tsx';
import { PlaceCell } from './place-cell.tsx';
import { moneyColumn, reportLayout } from './report-layout.tsx';
import { SubtotalCell } from './subtotal-table.tsx';
import { describeCoverage } from './sums.tsx';
import classes from './tax.module.css';

export function propertyLocationTable(
  totals: PropertyTotals | undefined,
): TableLayout<PropertyLocation> {
  const place: Column<PropertyLocation> = {
    header: 'Location',
    cell: (row) => <PlaceCell place={row} />,
    total: totals && 'Total',
  };
  const years = {
    header: 'Cost by year of purchase',
    isFigure: true,
    cell: yearsOf,
    total: totals && yearsOf(totals),
  };
  const cost = { header: 'Cost', isFigure: true, cell: costOf, total: totals && costOf(totals) };
  const placeWithYears: Column<PropertyLocation> = {
    header: 'Location',
    cell: (row) => (
      <>
        {place.cell(row)}
        {yearsOf(row)}
      </>
    ),
    total: totals && (
      <>
        {place.total}
        {years.total}
      </>
    ),
  };
  return {
    label: 'Property',
    columns: [place, years, cost],
    narrowColumns: [placeWithYears, cost],
  };
}

export function propertySubtotalTable(
  totals: PropertyTotals | undefined,
): TableLayout<PropertySubtotals['items'][number]> {
  return reportLayout<PropertySubtotals['items'][number]>('Property', {
    first: {
      header: 'State, county and city',
      cell: (subtotal) => <SubtotalCell subtotal={subtotal} />,
      total: totals && 'Total',
    },
    details: [],
    result: { header: 'Cost', isFigure: true, cell: costOf, total: totals && costOf(totals) },
  });
}

export function propertyAssetTable(totals: PropertyTotals | undefined): TableLayout<PropertyAsset> {
  return reportLayout<PropertyAsset>('Assets', {
    first: { header: 'Asset', cell: assetCell, total: totals && 'Total' },
    details: [
      { header: 'Serial number', cell: ({ serial }) => serial },
      { header: 'Purchased', cell: (asset) => dateCell(asset.purchaseDate) },
      { header: 'Place', cell: ({ isAssumed }) => (isAssumed ? <Tag>Assumed</Tag> : 'On record') },
    ],
    result: { ...moneyColumn('Cost', 'costCents'), total: totals && costOf(totals) },
  });
}

function yearsOf({ years }: PropertyTotals): ReactNode {
  return years.map((bought) => (
    <div key={bought.year} className={classes.purchaseYear}>
      <span>{bought.year ?? 'Undated'}</span>
      <Muted>{describeHolding(bought)}</Muted>
      <span>
        <Money cents={bought.costCents} />
      </span>
    </div>
  ));
}

function costOf(holding: Holding): ReactNode {
  const { costCents, assumedCount } = holding;
  return (
    <>
      <WithDetail detail={describeHolding(holding)}>
        <Money cents={costCents} />
      </WithDetail>
      {assumedCount > 0 && (
        <Text size="xs" c="dimmed">
          {assumedCount.toLocaleString()} assumed
        </Text>
      )}
    </>
  );
}

function describeHolding({ assetCount, lackingCostCount }: Holding): string {
  return describeCoverage({ assetCount, lackingCount: lackingCostCount });
}
