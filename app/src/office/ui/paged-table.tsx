import { Button } from '@mantine/core';
import ListEnd from 'lucide-react/icons/list-end';
import type { ReactNode } from 'react';
import { failureOf } from '../../common/api-failure.ts';
import type { PagedList } from '../store/use-paged-list.ts';
import { DataTable, type TableLayout } from './data-table.tsx';
import { ExportMenu } from './export-menu.tsx';
import { Link } from './link.tsx';
import classes from './pager.module.css';
import { Pager } from './pager.tsx';
import { Empty, Failed } from './states.tsx';

interface PagedTableProps<Row> extends TableLayout<Row> {
  list: PagedList<Row>;
  /** The number of rows on all pages, where it is known. */
  total?: number;
  /** Shown in place of a list with no rows: an `Empty` or a `NoMatch`. */
  empty: ReactNode;
}

/** A list that the server pages, in whichever state it is. */
export function PagedTable<Row extends { id: string }>({
  list,
  total,
  empty,
  ...layout
}: PagedTableProps<Row>): ReactNode {
  const { data, error, isPlaceholderData } = list.query;
  const hasNoRows = data?.items.length === 0;

  // After a failure, a cached empty list would wrongly say that there is nothing to show.
  if (error && (!data || hasNoRows)) {
    if (failureOf(error).fields?.cursor) return <NoSuchPage firstHref={list.firstHref} />;
    return <Failed title={`${layout.label} did not load`} error={error} />;
  }
  if (list.isEmpty) return empty;

  const rows = hasNoRows ? undefined : data?.items;
  return (
    <div>
      <DataTable {...layout} rows={rows} isOutdated={isPlaceholderData} />
      {rows && (
        <div className={classes.footer} data-sticky>
          <Pager list={list} rowCount={rows.length} total={total} />
          <ExportMenu list={list} />
        </div>
      )}
    </div>
  );
}

function NoSuchPage({ firstHref }: { firstHref: string }): ReactNode {
  return (
    <Empty
      icon={ListEnd}
      title="Nothing on this page"
      description="The link is out of date, or was cut short."
    >
      <Button component={Link} href={firstHref} variant="default">
        Go to the first page
      </Button>
    </Empty>
  );
}
