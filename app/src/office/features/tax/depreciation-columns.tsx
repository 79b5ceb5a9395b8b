import type { TaxAsset } from '@tracking/domain/schemas/tax';
import type { BookTotals } from '@tracking/domain/schemas/tax-report';
import type { ReactNode } from 'react';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { AmountNote, assetCell, dateCell, WithDetail, lifeCell } from './cells.tsx';
import { moneyColumn, reportLayout } from './report-layout.tsx';
import { SumLabel } from './sums.tsx';

/** Additions and disposals are noted under the book values, so that every row adds up across. */
export function depreciationTable(totals: BookTotals | undefined): TableLayout<TaxAsset> {
  return reportLayout<TaxAsset>('Depreciation', {
    first: {
      header: 'Asset',
      cell: assetCell,
      total: totals && <SumLabel of={totals}>Total</SumLabel>,
    },
    details: [
      { header: 'Purchased', sort: 'purchased', cell: (asset) => dateCell(asset.purchaseDate) },
      { header: 'Life', isFigure: true, cell: lifeCell },
      { ...moneyColumn('Cost', 'costCents', totals), sort: 'cost' },
      moneyColumn('Salvage', 'salvageCents', totals),
      openingColumn(totals),
      moneyColumn('Depreciation', 'depreciationCents', totals),
      moneyColumn('Accumulated', 'accumulatedCents', totals),
    ],
    result: closingColumn(totals),
  });
}

function openingColumn(totals: BookTotals | undefined): Column<TaxAsset> {
  const opening = moneyColumn('Opening', 'openingCents', totals);
  return {
    ...opening,
    cell: (asset) => (
      <WithDetail detail={<AmountNote cents={asset.additionsCents} words="added" />}>
        {opening.cell(asset)}
      </WithDetail>
    ),
    total: totals && (
      <WithDetail detail={<AmountNote cents={totals.additionsCents} words="added" />}>
        {opening.total}
      </WithDetail>
    ),
  };
}

function closingColumn(totals: BookTotals | undefined): Column<TaxAsset> {
  const closing = moneyColumn('Closing', 'bookValueCents', totals);
  return {
    ...closing,
    cell: (asset) => <WithDetail detail={disposalOf(asset)}>{closing.cell(asset)}</WithDetail>,
    total: totals && (
      <WithDetail detail={<AmountNote cents={totals.disposalsCents} words="disposed" />}>
        {closing.total}
      </WithDetail>
    ),
  };
}

function disposalOf({ disposedOn, disposalsCents }: TaxAsset): ReactNode {
  if (disposedOn === null) return null;
  return disposalsCents ? <AmountNote cents={disposalsCents} words="disposed" /> : 'Disposed of';
}
