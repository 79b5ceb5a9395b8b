import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import { knownSum, partlyKnownSum } from '../../exports/known-sum.ts';
import { cellsOf, headerCells } from '../../exports/xlsx-cells.ts';
import { CATEGORY_TOTALS } from './roll-forward.ts';
import { heading, inBold, line, type Line } from './summary-lines.ts';

export function rollForwardLines({ totals }: TaxReport): Line[] {
  return [
    heading('Roll-forward'),
    line('Opening book value', 'money', knownSum(totals.openingCents, totals)),
    line('Plus additions', 'money', knownSum(totals.additionsCents, totals)),
    line('Less depreciation', 'money', knownSum(totals.depreciationCents, totals)),
    line('Less disposals', 'money', knownSum(totals.disposalsCents, totals)),
    inBold(line('Closing book value', 'money', knownSum(totals.bookValueCents, totals))),
    line('Assets left out for a missing figure', 'number', totals.lackingCount),
  ];
}

/** Shown only when the closing value filed for the year before differs from this year's opening. */
export function openingGapLines({ totals, filingOfYearBefore: before }: TaxReport): Line[] {
  if (before === null || before.bookValueCents === totals.openingCents) return [];
  return [
    heading(`Gap to ${before.year} as filed`),
    line(`Closing book value filed for ${before.year}`, 'money', before.bookValueCents),
    line('Corrections between the two', 'money', totals.openingCents - before.bookValueCents),
    inBold(line(`Opening book value of ${before.year + 1}`, 'money', totals.openingCents)),
  ];
}

export function categoryLines({ categories, totals }: TaxReport): Line[] {
  return [
    headerCells(CATEGORY_TOTALS),
    ...categories.map((category) => cellsOf(CATEGORY_TOTALS, category)),
    inBold(cellsOf(CATEGORY_TOTALS, { ...totals, category: 'All categories' })),
  ];
}

export function disposalLines({ disposals, totals }: TaxReport): Line[] {
  const { assetCount, lackingCount, costCents, proceedsCents, gainCents } = disposals;
  // A disposal with only its proceeds or only its book value known is in that sum, but not the gain.
  const unmatchedCents = gainCents - (proceedsCents - totals.disposalsCents);
  const unmatched = line('Adjustment to leave out the unknown ones', 'money', unmatchedCents);
  return [
    heading('Disposals'),
    line('Assets disposed of', 'number', assetCount),
    line('Of them, with an unknown gain or loss', 'number', lackingCount),
    line('Cost of all assets disposed of', 'money', partlyKnownSum(costCents, disposals)),
    line('Proceeds', 'money', partlyKnownSum(proceedsCents, disposals)),
    line('Less book value at disposal', 'money', partlyKnownSum(totals.disposalsCents, disposals)),
    ...(unmatchedCents === 0 ? [] : [unmatched]),
    inBold(line('Gain or loss', 'money', knownSum(gainCents, disposals))),
  ];
}
