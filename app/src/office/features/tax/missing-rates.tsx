import { Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import type { TaxLocation } from '@tracking/domain/schemas/use-tax';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useUrlState } from '../../store/use-url-state.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { lazyPart } from '../../ui/lazy-part.tsx';
import { Link } from '../../ui/link.tsx';
import { locationPath } from '../../ui/paths.ts';
import { placeName } from '../../ui/place-name.ts';
import { Problem } from '../../ui/problem.tsx';
import { QuietLink } from '../../ui/record-links.tsx';
import { BulkButtons } from './bulk-buttons.tsx';
import { fetchRows } from './fetch-rows.ts';
import { adviceOnGaps, describeGap } from './gaps.ts';
import { moneyColumn, reportLayout } from './report-layout.tsx';
import { ReportList } from './report-list.tsx';
import { TaxSearch } from './tax-filters.tsx';
import { taxViewSchema } from './tax-view.ts';
import { idsOf, useBulkChoice, type Chosen } from './use-bulk-choice.ts';
import { useCanChange } from './use-can-change.ts';

const SetRatesDialog = lazyPart(
  async () => (await import('../shell/record-screens.ts')).SetRatesDialog,
);

const LAYOUT = reportLayout<TaxLocation>('Locations', {
  first: {
    header: 'Location',
    cell: (place) => <QuietLink href={locationPath(place.id)}>{placeName(place)}</QuietLink>,
  },
  details: [
    { header: 'Address', cell: ({ address }) => address },
    {
      header: 'Unpaid assets',
      isFigure: true,
      cell: ({ assetCount }) => assetCount.toLocaleString(),
    },
  ],
  result: moneyColumn('Taxable cost', 'taxableCostCents'),
});

export function MissingRates({ report }: { report: TaxReport }): ReactNode {
  const { q } = useUrlState(taxViewSchema).view;
  const list = usePagedList('/tax/locations', {
    year: report.year,
    lacksRate: true,
    q,
  });
  const canChange = useCanChange();
  const bulk = useBulkChoice<TaxLocation>();
  const { chosen } = bulk;
  const page = list.query.data?.items ?? [];
  const allMatches = useMutation({ mutationFn: () => fetchRows(list) });

  /** Rates are set by id, so "all" has to be looked up first. */
  function choose(locations: Chosen<TaxLocation>): void {
    if (locations !== 'all') bulk.choose(locations);
    else allMatches.mutate(undefined, { onSuccess: ({ items }) => bulk.choose(items) });
  }

  return (
    <>
      {allMatches.error && <Problem message={failureOf(allMatches.error).message} />}
      <ReportList
        title={describeGap(report, 'locationsWithoutRate')}
        description={adviceOnGaps(report, canChange)}
        filters={<TaxSearch placeholder="Location, account or address" />}
        actions={
          report.filing ? (
            canChange && <UnsetRatesLink />
          ) : (
            <BulkButtons
              bulk={{ ...bulk, choose }}
              allLabel={q ? 'Fill in all matches' : 'Fill in all'}
              selectedLabel="Fill in selected"
              isLoading={allMatches.isPending}
            />
          )
        }
        list={list}
        layout={report.filing ? LAYOUT : bulk.selectable(LAYOUT, page, placeName)}
        total={q ? undefined : report.missing.locationsWithoutRate}
        empty={{
          title: 'Nothing to fill in',
          description: 'Every location where use tax is due has a rate.',
        }}
      />
      {Array.isArray(chosen) && (
        <SetRatesDialog {...bulk.dialog} locationIds={idsOf(chosen)} mayReplace={false} />
      )}
    </>
  );
}

/** A filed year also lists locations that have been given a rate since, which must not be replaced. */
function UnsetRatesLink(): ReactNode {
  return (
    <Button component={Link} href="/settings?tab=rates&unset=true" variant="default" size="xs">
      Set rates in Settings
    </Button>
  );
}
