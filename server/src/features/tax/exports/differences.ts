import type { Company } from '@tracking/domain/schemas/company';
import type { YearQuery } from '@tracking/domain/schemas/tax';
import type { Difference, Effect } from '@tracking/domain/schemas/tax-filing';
import { describeDifference } from '@tracking/domain/tax-difference-words';
import { money, text, type Column } from '../../exports/columns.ts';
import { rowsByIds } from '../../exports/rows.ts';
import type { ExportContext, Listing } from '../../exports/table.ts';
import { CODE_AND_NAME } from '../../exports/tables/shared-columns.ts';
import { findDifferingAssets } from '../find-differing.ts';
import { openComparison, readDifferences } from '../list-differences.ts';
import { IDS_PER_READ } from './assets.ts';
import { allGaps, describeGaps } from './missing-figures.ts';

export const EFFECTS: [label: string, figure: keyof Effect][] = [
  ['Depreciation', 'depreciationCents'],
  ['Closing book value', 'bookValueCents'],
  ['Gain or loss', 'gainCents'],
  ['Use tax', 'useTaxCents'],
];

export async function differenceListing(
  { db, company }: ExportContext,
  { year }: YearQuery,
): Promise<Listing<Difference>> {
  const comparison = await openComparison(db, company, year);
  const differing = await findDifferingAssets(comparison);
  const allIds = differing.map(({ id }) => id);
  return {
    columns: differenceColumns(company),
    rows: rowsByIds(allIds, (ids) => readDifferences(comparison, ids), IDS_PER_READ),
  };
}

function differenceColumns(company: Company): Column<Difference>[] {
  const reader = { ...company, locale: 'en-US' };
  return [
    ...CODE_AND_NAME,
    text('What changed', (difference) => describeDifference(difference, reader).join('; ')),
    ...EFFECTS.flatMap(([label, figure]): Column<Difference>[] => [
      money(`${label} as filed`, ({ filed }) => filed?.[figure]),
      money(`${label} now`, ({ now }) => now?.[figure]),
      money(`${label} difference`, ({ effect }) => effect[figure]),
    ]),
    text('Missing as filed', ({ filed }) => filed && describeGaps(allGaps(filed))),
    text('Missing now', ({ now }) => now && describeGaps(allGaps(now))),
  ];
}
