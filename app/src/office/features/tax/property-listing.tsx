import type { Holding } from '@tracking/domain/schemas/property-tax';
import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import { countOf } from '@tracking/domain/text';
import type { CalendarDate } from '@tracking/domain/time';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { useUrlState } from '../../store/use-url-state.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { placeName } from '../../ui/place-name.ts';
import { Problem } from '../../ui/problem.tsx';
import { useJurisdiction } from './jurisdiction-view.tsx';
import { ListingDateField } from './listing-date-field.tsx';
import {
  propertyAssetTable,
  propertyLocationTable,
  propertySubtotalTable,
} from './property-columns.tsx';
import { ReportList } from './report-list.tsx';
import { SubtotalTable } from './subtotal-table.tsx';
import { AllLocationsLink, LocationFilters } from './tax-filters.tsx';
import { taxViewSchema, useListingDate } from './tax-view.ts';

const NOTHING_HELD = {
  title: 'Nothing was held on this date',
  description: 'Choose another date.',
};

export function PropertyListing({ report }: { report: TaxReport }): ReactNode {
  const { locationId, by } = useUrlState(taxViewSchema).view;
  const date = useListingDate(report.year);
  return (
    <>
      <ListingDateField date={date} />
      {locationId && <OneLocation key={locationId} date={date} locationId={locationId} />}
      {!locationId && (by ? <Subtotals date={date} /> : <AllLocations date={date} />)}
    </>
  );
}

function AllLocations({ date }: { date: CalendarDate }): ReactNode {
  const { q } = useUrlState(taxViewSchema).view;
  const place = useJurisdiction();
  const list = usePagedList('/tax/property/locations', { date, q, ...place.filter });
  const { data: totals, error } = useApiQuery('/tax/property', {
    params: { date },
  });

  return (
    <>
      {error && <Problem message={`The totals did not load. ${failureOf(error).message}`} />}
      <ReportList
        title={`Property ${place.name ? `in ${place.name}` : 'at each location'} on ${formatCalendarDate(date)}`}
        description={`What stood there when the day ended, by today’s records, at cost by year of purchase. ${explainAssumed(totals)}`}
        filters={<LocationFilters />}
        list={list}
        layout={propertyLocationTable(q || place.name ? undefined : totals)}
        empty={NOTHING_HELD}
      />
    </>
  );
}

function Subtotals({ date }: { date: CalendarDate }): ReactNode {
  const query = useApiQuery('/tax/property/subtotals', { params: { date } });
  const totals = useApiQuery('/tax/property', { params: { date } }).data;

  return (
    <SubtotalTable
      title={`Property by state, county and city on ${formatCalendarDate(date)}`}
      description={`What stood there when the day ended, by today’s records, at cost. The export has a column for each year of purchase. ${explainAssumed(totals)}`}
      list={{ route: '/tax/property/subtotals', filter: { date } }}
      query={query}
      layout={propertySubtotalTable(totals)}
      empty={NOTHING_HELD}
    />
  );
}

function OneLocation(params: { date: CalendarDate; locationId: string }): ReactNode {
  const list = usePagedList('/tax/property/assets', params);
  const found = useApiQuery('/tax/property/locations', { params });
  const location = found.data?.items[0];

  return (
    <ReportList
      title={`Property at ${location ? placeName(location) : 'this location'} on ${formatCalendarDate(params.date)}`}
      description={[location?.address, explainAssumed(location)].filter(Boolean).join('. ')}
      filters={<AllLocationsLink />}
      list={list}
      layout={propertyAssetTable(location)}
      total={location?.assetCount}
      empty={NOTHING_HELD}
    />
  );
}

function explainAssumed(holding: Holding | undefined): string {
  if (!holding?.assumedCount) return '';
  return `The place of ${countOf(holding.assumedCount, 'asset')} is assumed: one that was entered after this date is taken to have stood at its first location.`;
}
