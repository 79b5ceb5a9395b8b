import type { Difference, Effect } from '@tracking/domain/schemas/tax-filing';
import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import { describeDifference } from '@tracking/domain/tax-difference-words';
import { countOf } from '@tracking/domain/text';
import Landmark from 'lucide-react/icons/landmark';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import type { Column } from '../../ui/data-table.tsx';
import { Money } from '../../ui/money.tsx';
import { Muted } from '../../ui/muted.tsx';
import { Empty } from '../../ui/states.tsx';
import { assetCell, WithDetail } from './cells.tsx';
import { reportLayout } from './report-layout.tsx';
import { ReportList } from './report-list.tsx';

export function DifferenceList({ report: { year, filing } }: { report: TaxReport }): ReactNode {
  if (filing) return <Differences year={year} />;
  return (
    <Empty
      icon={Landmark}
      title={`${year} is not marked as filed`}
      description="Once it is, every later correction is listed here."
    />
  );
}

function Differences({ year }: { year: number }): ReactNode {
  const list = usePagedList('/tax/differences', { year });
  const all = list.query.data;

  function effectOn(header: string, field: keyof Effect): Column<Difference> {
    return {
      header,
      isFigure: true,
      cell: ({ effect }) => <SignedMoney cents={effect[field]} />,
      total: all && <SignedMoney cents={all.effect[field]} />,
    };
  }

  const layout = reportLayout<Difference>('Differences', {
    first: {
      header: 'Asset',
      cell: (difference) => <WhatChanged difference={difference} />,
      total: all && <WithDetail detail={countOf(all.total, 'asset')}>Total</WithDetail>,
    },
    details: [
      effectOn('Depreciation', 'depreciationCents'),
      effectOn('Gain or loss', 'gainCents'),
      effectOn('Use tax', 'useTaxCents'),
    ],
    result: effectOn('Closing', 'bookValueCents'),
  });

  return (
    <ReportList
      title={`Differences since ${year} was filed`}
      description="Each amount is what today’s records give, less what was filed."
      list={list}
      layout={layout}
      total={all?.total}
      empty={{
        title: 'No differences',
        description: 'Today’s records give the figures that were filed.',
      }}
    />
  );
}

function WhatChanged({ difference }: { difference: Difference }): ReactNode {
  const { company } = useIdentity();
  return (
    <>
      {assetCell(difference)}
      {describeDifference(difference, company).map((line) => (
        <div key={line}>{line}</div>
      ))}
    </>
  );
}

function SignedMoney({ cents }: { cents: number }): ReactNode {
  if (cents === 0) return <Muted>No change</Muted>;
  return (
    <>
      {cents > 0 && '+'}
      <Money cents={cents} />
    </>
  );
}
