import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import type { ComponentType, ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { lazyPart } from '../../ui/lazy-part.tsx';
import { LinkTabs } from '../../ui/link-tabs.tsx';
import { Notices } from '../../ui/notice.tsx';
import { Loading } from '../../ui/states.tsx';
import { BalanceStatement } from './balance-statement.tsx';
import { DepreciationList } from './depreciation-list.tsx';
import { DifferenceList } from './difference-list.tsx';
import { DifferencesNotice } from './differences-notice.tsx';
import { DisposalList } from './disposal-list.tsx';
import { gapsOf } from './gaps.ts';
import { MissingFigures } from './missing-figures.tsx';
import { MissingNotice } from './missing-notice.tsx';
import { MissingRates } from './missing-rates.tsx';
import { PaymentList } from './payment-list.tsx';
import { PropertyListing } from './property-listing.tsx';
import { RollForward } from './roll-forward.tsx';
import { TaxFigures } from './tax-figures.tsx';
import { PART_NAMES, taxViewSchema, usePartHref, type Part } from './tax-view.ts';
import { UnpaidAssets } from './unpaid-assets.tsx';
import { UnpaidLocations } from './unpaid-locations.tsx';
import { UnpaidSubtotals } from './unpaid-subtotals.tsx';
import { UnsettledNotice } from './unsettled-notice.tsx';

const RateList = lazyPart(
  async () => (await import('../shell/record-screens.ts')).RateList,
  <Loading />,
);

const PARTS: Record<Part, ComponentType<{ report: TaxReport }>> = {
  'roll-forward': RollForward,
  depreciation: DepreciationList,
  disposals: DisposalList,
  'use-tax': UseTaxPart,
  payments: PaymentsPart,
  property: PropertyListing,
  rates: RatesPart,
  differences: DifferenceList,
  missing: MissingPart,
};

export function YearReport({ report }: { report: TaxReport }): ReactNode {
  const { view } = useUrlState(taxViewSchema);
  const hrefOfPart = usePartHref();
  const CurrentPart = PARTS[view.part];
  const tabs = (Object.keys(PARTS) as Part[])
    .filter((part) => part === view.part || hasPart(report, part))
    .map((part) => ({
      label: PART_NAMES[part],
      href: hrefOfPart(part),
      isCurrent: part === view.part,
    }));

  return (
    <>
      {report.totals.assetCount > 0 && <TaxFigures report={report} />}
      <Notices>
        {report.filing && <DifferencesNotice year={report.year} />}
        <UnsettledNotice year={report.year} />
        <MissingNotice report={report} />
      </Notices>
      <div data-screen-only>
        <LinkTabs label="Parts of the report" tabs={tabs} />
      </div>
      <CurrentPart report={report} />
    </>
  );
}

function hasPart(report: TaxReport, part: Part): boolean {
  if (part === 'differences') return report.filing !== null;
  if (part === 'missing') return gapsOf(report).length > 0;
  return true;
}

function UseTaxPart({ report }: { report: TaxReport }): ReactNode {
  const { locationId, by } = useUrlState(taxViewSchema).view;
  if (locationId)
    return <UnpaidAssets key={locationId} year={report.year} locationId={locationId} />;
  return by ? <UnpaidSubtotals report={report} /> : <UnpaidLocations report={report} />;
}

function PaymentsPart({ report }: { report: TaxReport }): ReactNode {
  return (
    <>
      <BalanceStatement report={report} />
      <PaymentList year={report.year} />
    </>
  );
}

function RatesPart(): ReactNode {
  return <RateList />;
}

function MissingPart({ report }: { report: TaxReport }): ReactNode {
  const { view } = useUrlState(taxViewSchema);
  const gap = view.gap ?? gapsOf(report)[0] ?? 'lacksCost';
  if (gap === 'locationsWithoutRate') return <MissingRates report={report} />;
  return <MissingFigures key={gap} report={report} gap={gap} />;
}
