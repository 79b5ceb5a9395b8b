import { Box, Group } from '@mantine/core';
import Landmark from 'lucide-react/icons/landmark';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import type { PagedList } from '../../store/use-paged-list.ts';
import { DataTable, type TableLayout } from '../../ui/data-table.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Problem } from '../../ui/problem.tsx';
import { Empty, NoMatch } from '../../ui/states.tsx';
import { Notice } from '../../ui/notice.tsx';
import { PartHeader } from './part-header.tsx';
import { PrintButton } from './print-button.tsx';
import { taxViewSchema } from './tax-view.ts';
import { usePrintout } from './use-printout.ts';

const NO_FILTER = {
  q: undefined,
  state: undefined,
  county: undefined,
  city: undefined,
  only: undefined,
};

interface ReportListProps<Row> {
  title: string;
  description: ReactNode;
  filters?: ReactNode;
  /** Shown while the list has rows. */
  actions?: ReactNode;
  list: PagedList<Row>;
  layout: TableLayout<Row>;
  /** The number of rows on all pages, where it is known. */
  total?: number;
  /** Shown in place of a list that has no rows even without a search. */
  empty: { title: string; description: string };
}

/** A part of the report that is a paged list. */
export function ReportList<Row extends { id: string }>({
  title,
  description,
  filters,
  actions,
  list,
  layout,
  total,
  empty,
}: ReportListProps<Row>): ReactNode {
  const { view, hrefWith } = useUrlState(taxViewSchema);
  const printout = usePrintout(list);
  const hasRows = Boolean(list.query.data?.items.length);
  const isPartial = printout.rows
    ? printout.rows.nextCursor !== null
    : list.previousHref !== null || list.nextHref !== null;
  const isFiltered = Boolean(view.q) || view.state !== undefined || view.only !== undefined;
  const noRows = isFiltered ? (
    <NoMatch things="rows" clearHref={hrefWith(NO_FILTER)} />
  ) : (
    <Empty icon={Landmark} {...empty} />
  );

  return (
    <section aria-label={title}>
      <PartHeader title={title} description={description}>
        {hasRows && <PrintButton isLoading={printout.isLoading} onClick={printout.print} />}
        {hasRows && actions}
      </PartHeader>
      <Problem message={printout.problem} />
      {filters && (
        <Group gap="sm" mb="sm" data-screen-only>
          {filters}
        </Group>
      )}
      {isPartial && (
        <Box mb="sm" data-print-only>
          <Notice>
            This printout is not the whole list, though any total is that of all rows. The workbook
            has every row.
          </Notice>
        </Box>
      )}
      {printout.rows ? (
        <DataTable {...layout} rows={printout.rows.items} />
      ) : (
        <PagedTable {...layout} list={list} total={total} empty={noRows} />
      )}
    </section>
  );
}
