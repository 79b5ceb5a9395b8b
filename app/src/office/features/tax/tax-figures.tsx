import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import type { ReactNode } from 'react';
import { QuietLink } from '../../ui/record-links.tsx';
import { Tile, Tiles } from '../account-list/tiles.tsx';
import { describeCoverage, Sum, type Coverage } from './sums.tsx';
import { usePartHref, type Part } from './tax-view.ts';

export function TaxFigures({ report }: { report: TaxReport }): ReactNode {
  const hrefOfPart = usePartHref();
  const { year, totals, disposals, useTax, filing } = report;

  function tile(label: string, cents: number, coverage: Coverage, part: Part): ReactNode {
    return (
      <Tile label={label} note={describeCoverage(coverage)}>
        <QuietLink href={hrefOfPart(part)}>
          <Sum cents={cents} of={coverage} />
        </QuietLink>
      </Tile>
    );
  }

  return (
    <div data-screen-only>
      <Tiles>
        {tile(`Depreciation in ${year}`, totals.depreciationCents, totals, 'depreciation')}
        {tile('Closing book value', totals.bookValueCents, totals, 'roll-forward')}
        {tile('Gain or loss on disposals', disposals.gainCents, disposals, 'disposals')}
        {tile(
          filing ? 'Use tax due when filed' : 'Use tax due',
          useTax.useTaxCents,
          useTax,
          'use-tax',
        )}
      </Tiles>
    </div>
  );
}
