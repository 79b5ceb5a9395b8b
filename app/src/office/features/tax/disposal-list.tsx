import { describeDeletion } from '@tracking/domain/delete-reasons';
import type { TaxAsset } from '@tracking/domain/schemas/tax';
import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import type { TableLayout } from '../../ui/data-table.tsx';
import { assetCell, dateCell } from './cells.tsx';
import { moneyColumn, reportLayout } from './report-layout.tsx';
import { ReportList } from './report-list.tsx';
import { SumLabel } from './sums.tsx';
import { taxViewSchema } from './tax-view.ts';

export function DisposalList({ report }: { report: TaxReport }): ReactNode {
  const { year, disposals } = report;
  const { sort = 'disposed' } = useUrlState(taxViewSchema).view;
  const list = usePagedList('/tax/assets', { year, only: 'disposed', sort });

  return (
    <ReportList
      title={`Disposals in ${year}`}
      description="The gain or loss is the proceeds less the book value on the day of the disposal. Where either is unknown, the asset is not in the total gain or loss."
      list={list}
      layout={{ ...layoutOf(report), defaultSort: 'disposed' }}
      total={disposals.assetCount}
      empty={{
        title: 'No disposals',
        description: 'An asset is listed here when it is deleted for any reason but a mistake.',
      }}
    />
  );
}

function layoutOf({ disposals, totals, missing }: TaxReport): TableLayout<TaxAsset> {
  const { disposalsCents } = totals;
  return reportLayout<TaxAsset>('Disposals', {
    first: { header: 'Asset', cell: assetCell, total: <SumLabel of={disposals}>Total</SumLabel> },
    details: [
      { header: 'Date', sort: 'disposed', cell: (asset) => dateCell(asset.disposedOn) },
      {
        header: 'Reason',
        cell: ({ deleteReason }) => deleteReason && describeDeletion(deleteReason),
      },
      { header: 'Purchased', sort: 'purchased', cell: (asset) => dateCell(asset.purchaseDate) },
      { ...moneyColumn('Cost', 'costCents', disposals), sort: 'cost' },
      moneyColumn('Book value', 'disposalsCents', { ...disposals, disposalsCents }),
      moneyColumn('Proceeds', 'proceedsCents', {
        ...disposals,
        lackingCount: missing.lacksProceeds,
      }),
    ],
    result: moneyColumn('Gain or loss', 'gainCents', disposals),
  });
}
