import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import type { TaxLocation } from '@tracking/domain/schemas/use-tax';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { Money } from '../../ui/money.tsx';
import { placeName } from '../../ui/place-name.ts';
import { withCheckboxes } from '../../ui/with-checkboxes.tsx';
import { BulkButtons } from './bulk-buttons.tsx';
import { MarkPaidDialog } from './mark-paid-dialog.tsx';
import { ReportList } from './report-list.tsx';
import { TaxSearch } from './tax-filters.tsx';
import { taxViewSchema } from './tax-view.ts';
import { unpaidLocationTable } from './unpaid-location-columns.tsx';
import { idsOf, useBulkChoice } from './use-bulk-choice.ts';

export function UnpaidLocations({ report: { year, useTax } }: { report: TaxReport }): ReactNode {
  const { q } = useUrlState(taxViewSchema).view;
  const list = usePagedList('/tax/locations', { year, q });
  const bulk = useBulkChoice<TaxLocation>();
  const { selection, chosen } = bulk;
  const page = list.query.data?.items ?? [];
  const totals = q ? undefined : useTax;
  const layout = unpaidLocationTable({
    year,
    totals,
    hasUndated: useTax.undatedCents > 0,
    onPay: (location) => bulk.choose([location]),
  });

  return (
    <>
      <ReportList
        title="Use tax per location"
        description={
          <>
            Cost times the location’s rate, rounded for each asset whose tax is unpaid.
            {useTax.stillUnpaidCount < useTax.assetCount && (
              <>
                {' '}
                Of the total as filed, <Money cents={useTax.stillUnpaidCents} /> is still unpaid.
              </>
            )}
          </>
        }
        filters={<TaxSearch placeholder="Location, account or address" />}
        actions={
          useTax.stillUnpaidCount > 0 && (
            <BulkButtons
              bulk={bulk}
              allLabel={q ? 'Mark all matches paid' : 'Mark all paid'}
              selectedLabel="Mark selected paid"
            />
          )
        }
        list={list}
        layout={
          useTax.stillUnpaidCount > 0
            ? withCheckboxes(layout, { page, selection, nameOf: placeName })
            : layout
        }
        empty={{
          title: 'No use tax is due',
          description: `No asset that was held in ${year} has unpaid use tax.`,
        }}
      />
      {chosen === 'all' && (
        <MarkPaidDialog
          {...bulk.dialog}
          subject={q ? `all locations that match “${q}”` : 'all locations'}
          request={{ year, q, all: true }}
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
