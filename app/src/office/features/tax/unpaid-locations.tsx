import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import type { TaxLocation } from '@tracking/domain/schemas/use-tax';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { Money } from '../../ui/money.tsx';
import { placeName } from '../../ui/place-name.ts';
import { BulkButtons } from './bulk-buttons.tsx';
import { useJurisdiction } from './jurisdiction-view.tsx';
import { MarkPaidDialog } from './mark-paid-dialog.tsx';
import { ReportList } from './report-list.tsx';
import { LocationFilters } from './tax-filters.tsx';
import { taxViewSchema } from './tax-view.ts';
import { noTaxDueIn, unpaidLocationTable } from './unpaid-location-columns.tsx';
import { idsOf, useBulkChoice } from './use-bulk-choice.ts';

export function UnpaidLocations({ report: { year, useTax } }: { report: TaxReport }): ReactNode {
  const { q } = useUrlState(taxViewSchema).view;
  const place = useJurisdiction();
  const list = usePagedList('/tax/locations', { year, q, ...place.filter });
  const bulk = useBulkChoice<TaxLocation>();
  const { chosen } = bulk;
  const page = list.query.data?.items ?? [];
  const totals = q || place.name ? undefined : useTax;
  const layout = unpaidLocationTable(
    { year, totals, hasUndated: useTax.undatedCents > 0 },
    (location) => bulk.choose([location]),
  );
  const locations = place.name ? `all locations in ${place.name}` : 'all locations';

  return (
    <>
      <ReportList
        title={place.name ? `Use tax in ${place.name}` : 'Use tax per location'}
        description={
          <>
            Cost times the location’s rate on the purchase date, rounded for each asset whose tax is
            unpaid.
            {useTax.stillUnpaidCount < useTax.assetCount && (
              <>
                {' '}
                Of the total as filed, <Money cents={useTax.stillUnpaidCents} /> is still unpaid.
              </>
            )}
          </>
        }
        filters={<LocationFilters />}
        actions={
          useTax.stillUnpaidCount > 0 && (
            <BulkButtons
              bulk={bulk}
              allLabel={q || place.name ? 'Mark all matches paid' : 'Mark all paid'}
              selectedLabel="Mark selected paid"
            />
          )
        }
        list={list}
        layout={useTax.stillUnpaidCount > 0 ? bulk.selectable(layout, page, placeName) : layout}
        empty={noTaxDueIn(year)}
      />
      {chosen === 'all' && (
        <MarkPaidDialog
          {...bulk.dialog}
          subject={q ? `${locations} that match “${q}”` : locations}
          request={{ year, q, ...place.filter, all: true }}
          dueCents={totals?.stillUnpaidCents}
        />
      )}
      {Array.isArray(chosen) && (
        <MarkPaidDialog
          {...bulk.dialog}
          subject={nameOfAll(chosen)}
          request={{ year, locationIds: idsOf(chosen) }}
          dueCents={chosen.reduce((sum, location) => sum + location.stillUnpaidCents, 0)}
        />
      )}
    </>
  );
}

function nameOfAll(locations: TaxLocation[]): string {
  const [first] = locations;
  return first && locations.length === 1 ? placeName(first) : countOf(locations.length, 'location');
}
