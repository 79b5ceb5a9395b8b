import type { BookTotals, TaxReport } from '@tracking/domain/schemas/tax-report';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { ChoiceFilter } from '../../ui/choice-filter.tsx';
import { categoryName } from './cells.tsx';
import { depreciationTable } from './depreciation-columns.tsx';
import { ReportList } from './report-list.tsx';
import { TaxSearch } from './tax-filters.tsx';
import { taxViewSchema } from './tax-view.ts';

export function DepreciationList({ report }: { report: TaxReport }): ReactNode {
  const { view, push } = useUrlState(taxViewSchema);
  const { q, category, sort } = view;
  const list = usePagedList('/tax/assets', { year: report.year, q, category, sort });
  const totals = q ? undefined : totalsOf(report, category);
  const choices = report.categories.map((row) => ({
    value: row.category ?? '',
    label: categoryName(row.category),
  }));

  return (
    <ReportList
      title={
        category === undefined
          ? 'Depreciation per asset'
          : `Depreciation per asset: ${categoryName(category)}`
      }
      description="Straight line, with the months of purchase and disposal counted in full. Opening and closing are book values."
      filters={
        <>
          <TaxSearch placeholder="Name, code or account" />
          <ChoiceFilter
            label="Category"
            choices={choices}
            value={category}
            onChange={(chosen) => push({ category: chosen })}
          />
        </>
      }
      list={list}
      layout={{ ...depreciationTable(totals), defaultSort: 'code' }}
      total={totals?.assetCount}
      empty={{
        title: 'Nothing to depreciate',
        description: `No such asset was held in ${report.year}.`,
      }}
    />
  );
}

function totalsOf(report: TaxReport, category: string | undefined): BookTotals | undefined {
  if (category === undefined) return report.totals;
  return report.categories.find((row) => (row.category ?? '') === category);
}
