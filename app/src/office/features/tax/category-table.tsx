import type { BookTotals, TaxReport } from '@tracking/domain/schemas/tax-report';
import type { ReactNode } from 'react';
import { DataTable, type Column } from '../../ui/data-table.tsx';
import { categoryName, RowsLink } from './cells.tsx';
import { moneyColumn, reportLayout } from './report-layout.tsx';
import { Sum, SumLabel } from './sums.tsx';
import { usePartHref } from './tax-view.ts';

type CategoryRow = TaxReport['categories'][number] & { id: string };

export interface Term {
  header: string;
  field: keyof BookTotals;
}

interface CategoryTableProps {
  label: string;
  report: TaxReport;
  /** The figures that add up to the closing book value. */
  terms: Term[];
}

export function CategoryTable({
  label,
  report: { totals, categories },
  terms,
}: CategoryTableProps): ReactNode {
  const hrefOfPart = usePartHref();

  function columnOf({ header, field }: Term): Column<CategoryRow> {
    return {
      ...moneyColumn(header, field, totals),
      cell: (row) => <Sum cents={row[field]} of={row} />,
    };
  }

  const layout = reportLayout<CategoryRow>(label, {
    first: {
      header: 'Category',
      cell: (row) => (
        <SumLabel of={row}>
          <RowsLink href={hrefOfPart('depreciation', { category: row.id })}>
            {categoryName(row.category)}
          </RowsLink>
        </SumLabel>
      ),
      total: <SumLabel of={totals}>Total</SumLabel>,
    },
    details: terms.map(columnOf),
    result: columnOf({ header: '= Closing', field: 'bookValueCents' }),
  });
  const rows = categories.map((row) => ({ ...row, id: row.category ?? '' }));
  return <DataTable {...layout} rows={rows} />;
}
