import { Stack } from '@mantine/core';
import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import Landmark from 'lucide-react/icons/landmark';
import type { ReactNode } from 'react';
import { hrefOf } from '../../store/use-url-state.ts';
import { ExportMenu } from '../../ui/export-menu.tsx';
import { Link } from '../../ui/link.tsx';
import { Money } from '../../ui/money.tsx';
import { Empty } from '../../ui/states.tsx';
import { UploadListButton } from '../import/upload-list-button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { CategoryTable, type Term } from './category-table.tsx';
import { PartHeader } from './part-header.tsx';
import { PrintButton } from './print-button.tsx';

const FROM_OPENING: Term[] = [
  { header: 'Opening', field: 'openingCents' },
  { header: '+ Additions', field: 'additionsCents' },
  { header: '− Depreciation', field: 'depreciationCents' },
  { header: '− Disposals', field: 'disposalsCents' },
];

const FROM_COST: Term[] = [
  { header: 'Cost', field: 'costCents' },
  { header: '− Without date or life', field: 'lackingCostCents' },
  { header: '− Accumulated', field: 'accumulatedCents' },
  { header: '− Disposals', field: 'disposalsCents' },
];

export function RollForward({ report }: { report: TaxReport }): ReactNode {
  const { year, totals } = report;
  if (totals.assetCount === 0) return <NothingHeld year={year} />;
  const fromCost = FROM_COST.filter(
    ({ field }) => field !== 'lackingCostCents' || totals.lackingCostCents > 0,
  );

  return (
    <Stack gap="xl" pb="xl">
      <OpeningGap report={report} />
      <div>
        <PartHeader
          title="Book value by category"
          description={`From the start of ${year} to its end. A disposal leaves at its book value on that day.`}
        >
          <PrintButton onClick={() => window.print()} />
          <ExportMenu list={{ route: '/tax', filter: { year } }} />
        </PartHeader>
        <CategoryTable label="Roll-forward" report={report} terms={FROM_OPENING} />
      </div>
      <div style={{ breakInside: 'avoid' }}>
        <PartHeader
          title="Cost and accumulated depreciation"
          description="The same closing figures, reached from the cost of all that was held in the year."
        />
        <CategoryTable label="Cost and accumulated depreciation" report={report} terms={fromCost} />
      </div>
    </Stack>
  );
}

function OpeningGap({ report }: { report: TaxReport }): ReactNode {
  const { totals, filingOfYearBefore: filed } = report;
  if (!filed || filed.bookValueCents === totals.openingCents) return null;
  const gapCents = totals.openingCents - filed.bookValueCents;

  return (
    <Notice isQuiet>
      {filed.year} was filed with a closing book value of <Money cents={filed.bookValueCents} />.
      Corrections make this year open <Money cents={Math.abs(gapCents)} />{' '}
      {gapCents > 0 ? 'higher' : 'lower'}, at <Money cents={totals.openingCents} />.{' '}
      <Link
        href={hrefOf('/tax', { year: String(filed.year), part: 'differences' })}
        data-screen-only
      >
        See the differences
      </Link>
    </Notice>
  );
}

function NothingHeld({ year }: { year: number }): ReactNode {
  return (
    <Empty
      icon={Landmark}
      title={`No assets in ${year}`}
      description="Pick another year, or upload your equipment with its cost, purchase date and useful life."
    >
      <UploadListButton kind="assets" variant="default" />
    </Empty>
  );
}
