import type { TaxAsset } from '@tracking/domain/schemas/tax';
import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { PlaceLinks } from '../../ui/record-links.tsx';
import { BulkButtons } from './bulk-buttons.tsx';
import { assetCell, assetName, dateCell, lifeCell, nameOfAssets } from './cells.tsx';
import { FillGapDialog } from './fill-gap-dialog.tsx';
import { adviceOnGaps, describeGap } from './gaps.ts';
import { moneyColumn, reportLayout } from './report-layout.tsx';
import { ReportList } from './report-list.tsx';
import { TaxSearch } from './tax-filters.tsx';
import { taxViewSchema, type AssetGap } from './tax-view.ts';
import { idsOf, useBulkChoice } from './use-bulk-choice.ts';
import { useCanChange } from './use-can-change.ts';

const PURCHASE_LAYOUT = reportLayout<TaxAsset>('Assets', {
  first: { header: 'Asset', cell: assetCell },
  details: [
    { header: 'Location', cell: (asset) => <PlaceLinks place={asset} /> },
    { header: 'Purchased', sort: 'purchased', cell: (asset) => dateCell(asset.purchaseDate) },
    { header: 'Life', isFigure: true, cell: lifeCell },
  ],
  result: { ...moneyColumn('Cost', 'costCents'), sort: 'cost' },
});

const SALES_LAYOUT = reportLayout<TaxAsset>('Sales', {
  first: { header: 'Asset', cell: assetCell },
  details: [
    { header: 'Sold', sort: 'disposed', cell: (asset) => dateCell(asset.disposedOn) },
    moneyColumn('Book value', 'disposalsCents'),
  ],
  result: moneyColumn('Proceeds', 'proceedsCents'),
});

export function MissingFigures({ report, gap }: { report: TaxReport; gap: AssetGap }): ReactNode {
  const { q, sort } = useUrlState(taxViewSchema).view;
  const { year } = report;
  const list = usePagedList('/tax/assets', { year, only: gap, q, sort });
  const canChange = useCanChange();
  const bulk = useBulkChoice<TaxAsset>();
  const { chosen } = bulk;
  const page = list.query.data?.items ?? [];
  const layout = gap === 'lacksProceeds' ? SALES_LAYOUT : PURCHASE_LAYOUT;

  return (
    <>
      <ReportList
        title={describeGap(report, gap)}
        description={adviceOnGaps(report, canChange)}
        filters={<TaxSearch placeholder="Name, code or account" />}
        actions={
          <BulkButtons
            bulk={bulk}
            allLabel={q ? 'Fill in all matches' : 'Fill in all'}
            selectedLabel="Fill in selected"
          />
        }
        list={list}
        layout={bulk.selectable(layout, page, assetName)}
        total={q ? undefined : report.missing[gap]}
        empty={{
          title: 'Nothing to fill in',
          description: `No asset of ${year} is missing this figure.`,
        }}
      />
      {chosen === 'all' && (
        <FillGapDialog
          {...bulk.dialog}
          gap={gap}
          subject={q ? `all that match “${q}”` : describeGap(report, gap)}
          request={{ year, q, all: true }}
        />
      )}
      {Array.isArray(chosen) && (
        <FillGapDialog
          {...bulk.dialog}
          gap={gap}
          subject={nameOfAssets(chosen)}
          request={{ year, assetIds: idsOf(chosen) }}
        />
      )}
    </>
  );
}
