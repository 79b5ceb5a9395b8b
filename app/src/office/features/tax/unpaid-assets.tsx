import type { TaxAsset } from '@tracking/domain/schemas/tax';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { Money } from '../../ui/money.tsx';
import { placeName } from '../../ui/place-name.ts';
import { BulkButtons } from './bulk-buttons.tsx';
import { assetCell, assetName, dateCell, nameOfAssets, rateCell } from './cells.tsx';
import { MarkPaidDialog } from './mark-paid-dialog.tsx';
import { PayButton } from './pay-button.tsx';
import { moneyColumn, reportLayout } from './report-layout.tsx';
import { ReportList } from './report-list.tsx';
import { SumLabel } from './sums.tsx';
import { AllLocationsLink } from './tax-filters.tsx';
import { idsOf, useBulkChoice } from './use-bulk-choice.ts';

/** The assets behind one location's use tax. */
export function UnpaidAssets({
  year,
  locationId,
}: {
  year: number;
  locationId: string;
}): ReactNode {
  const list = usePagedList('/tax/assets', { year, locationId, only: 'unpaid' });
  const found = useApiQuery('/tax/locations', { params: { year, locationId } });
  const location = found.data?.items[0];
  const name = location ? placeName(location) : 'this location';
  const bulk = useBulkChoice<TaxAsset>();
  const { chosen } = bulk;
  const page = list.query.data?.items ?? [];

  const layout = reportLayout<TaxAsset>('Use tax per asset', {
    first: {
      header: 'Asset',
      cell: assetCell,
      total: location && <SumLabel of={location}>Total</SumLabel>,
    },
    details: [
      { header: 'Purchased', cell: (asset) => dateCell(asset.purchaseDate) },
      {
        ...moneyColumn('Cost', 'costCents'),
        total: location && <Money cents={location.taxableCostCents} />,
      },
      { header: 'Rate', isFigure: true, cell: rateCell },
    ],
    result: moneyColumn('Use tax', 'useTaxCents', location),
    action: (asset) => (
      <PayButton
        name={assetName(asset)}
        isPaid={asset.useTaxPaidByNow}
        onClick={() => bulk.choose([asset])}
      />
    ),
  });

  return (
    <>
      <ReportList
        title={`Use tax at ${name}`}
        description={location?.address}
        filters={<AllLocationsLink />}
        actions={
          location?.stillUnpaidCount !== 0 && (
            <BulkButtons
              bulk={bulk}
              allLabel="Mark location paid"
              selectedLabel="Mark selected paid"
            />
          )
        }
        list={list}
        layout={bulk.selectable(layout, page, assetName)}
        total={location?.assetCount}
        empty={{
          title: 'No use tax is due here',
          description: 'What has been paid is listed under Payments.',
        }}
      />
      {chosen === 'all' && (
        <MarkPaidDialog
          {...bulk.dialog}
          subject={name}
          request={{ year, locationIds: [locationId] }}
          dueCents={location?.stillUnpaidCents}
        />
      )}
      {Array.isArray(chosen) && (
        <MarkPaidDialog
          {...bulk.dialog}
          subject={nameOfAssets(chosen)}
          request={{ year, assetIds: idsOf(chosen) }}
          dueCents={stillDueOn(chosen)}
        />
      )}
    </>
  );
}

function stillDueOn(assets: TaxAsset[]): number {
  const unpaid = assets.filter((asset) => !asset.useTaxPaidByNow);
  return unpaid.reduce((sum, asset) => sum + (asset.useTaxCents ?? 0), 0);
}
