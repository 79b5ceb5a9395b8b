import { Text } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { importRowSchema, type Import, type ImportRow } from '@tracking/domain/schemas/import';
import { useRef, type ReactNode } from 'react';
import { z } from 'zod';
import { useUrlState } from '../../store/use-url-state.ts';
import { usePagedList, type PagedList } from '../../store/use-paged-list.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { LinkTabs } from '../../ui/link-tabs.tsx';
import { Pager } from '../../ui/pager.tsx';
import { Failed } from '../../ui/states.tsx';
import { rowTableFor } from './row-columns.tsx';
import classes from './row-table.module.css';
import { countsOf, OUTCOME_NAMES } from './upload-facts.ts';
import type { Draft } from './use-draft.ts';

const outcomeSchema = importRowSchema.shape.outcome;
const viewSchema = z.object({ outcome: outcomeSchema.optional().catch(undefined) });

/** The page of the file's rows that the URL names. */
export function useRows(upload: Import): PagedList<ImportRow> {
  const { view } = useUrlState(viewSchema);
  return usePagedList('/import/:id/rows', view, upload.id);
}

interface RowTableProps {
  upload: Import;
  rows: PagedList<ImportRow>;
  /** Until the import is started. */
  draft?: Draft;
}

export function RowTable(props: RowTableProps): ReactNode {
  const { view, hrefWith } = useUrlState(viewSchema);
  const counts = countsOf(props.upload);
  const outcomes = outcomeSchema.options.filter(
    (outcome) => counts[outcome] > 0 || outcome === view.outcome,
  );
  const tabs = [undefined, ...outcomes].map((outcome) => ({
    label: `${outcome ? OUTCOME_NAMES[outcome] : 'All'} ${counts[outcome ?? 'all'].toLocaleString()}`,
    href: hrefWith({ outcome }),
    isCurrent: outcome === view.outcome,
  }));

  // Paging scrolls to the top of the page by default, which is far above this table.
  const top = useRef<HTMLDivElement>(null);
  useDidUpdate(() => {
    top.current?.scrollIntoView();
  }, [props.rows.offset]);

  return (
    <div ref={top} className={classes.rows}>
      <LinkTabs label="Filter by outcome" tabs={tabs} />
      <Rows {...props} total={counts[view.outcome ?? 'all']} />
    </div>
  );
}

function Rows({ upload, rows, draft, total }: RowTableProps & { total: number }): ReactNode {
  const { data, error, isFetching } = rows.query;
  // After a failed refetch, the cached rows may belong to an earlier preview, so hide them.
  if (error) return <Failed title="The rows did not load" error={error} />;
  if (data?.items.length === 0) {
    return (
      <Text size="sm" c="dimmed" ta="center" py="xxl">
        There are no such rows.
      </Text>
    );
  }

  return (
    <>
      <div role="group" aria-label="Rows of the file" tabIndex={0} className={classes.scroller}>
        <DataTable
          {...rowTableFor(upload, data?.items ?? [], draft)}
          rows={data?.items.map((row) => ({ ...row, id: String(row.row) }))}
          isOutdated={isFetching || draft?.isChanging}
        />
      </div>
      {/* The wrapper keeps the sticky pager from overlapping the commit bar. */}
      <div>{data && <Pager list={rows} rowCount={data.items.length} total={total} />}</div>
    </>
  );
}
