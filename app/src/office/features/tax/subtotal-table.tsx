import { Group } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  filterOfSubtotal,
  JURISDICTION_LEVELS,
  nameOfSubtotal,
} from '@tracking/domain/jurisdictions';
import type { SubtotalName } from '@tracking/domain/schemas/jurisdiction';
import type { GetRoute } from '@tracking/domain/schemas/replies';
import Landmark from 'lucide-react/icons/landmark';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { DataTable, type TableLayout } from '../../ui/data-table.tsx';
import { ExportMenu } from '../../ui/export-menu.tsx';
import { Muted } from '../../ui/muted.tsx';
import { Empty, Failed } from '../../ui/states.tsx';
import { RowsLink } from './cells.tsx';
import { SubtotalsLink } from './jurisdiction-view.tsx';
import { PartHeader } from './part-header.tsx';
import { PrintButton } from './print-button.tsx';
import { taxViewSchema, usePartHref } from './tax-view.ts';
import classes from './tax.module.css';

interface SubtotalTableProps<Row> {
  title: string;
  description: string;
  list: { route: GetRoute; filter: object };
  query: UseQueryResult<{ items: Row[] }>;
  layout: TableLayout<Row>;
  empty: { title: string; description: string };
}

/** Each state, with its counties under it and their cities under them. */
export function SubtotalTable<Row extends SubtotalName>({
  title,
  description,
  list,
  query: { data, error },
  layout,
  empty,
}: SubtotalTableProps<Row>): ReactNode {
  const rows = data?.items.map((row, index) => ({ ...row, id: String(index) }));

  function body(): ReactNode {
    if (!rows && error) return <Failed title="The subtotals did not load" error={error} />;
    if (rows?.length === 0) return <Empty icon={Landmark} {...empty} />;
    return <DataTable<Row & { id: string }> {...layout} rows={rows} />;
  }

  return (
    <section aria-label={title} className={classes.subtotals}>
      <PartHeader title={title} description={description}>
        <PrintButton onClick={() => window.print()} />
        <ExportMenu list={list} />
      </PartHeader>
      <Group mb="sm" data-screen-only>
        <SubtotalsLink />
      </Group>
      {body()}
    </section>
  );
}

/** Its name, which opens to its locations. */
export function SubtotalCell({ subtotal }: { subtotal: SubtotalName }): ReactNode {
  const { part } = useUrlState(taxViewSchema).view;
  const hrefOfPart = usePartHref();
  const { level } = subtotal;
  return (
    <div data-level={level} style={{ paddingInlineStart: JURISDICTION_LEVELS.indexOf(level) * 16 }}>
      <RowsLink href={hrefOfPart(part, filterOfSubtotal(subtotal))}>
        {nameOfSubtotal(subtotal)}
      </RowsLink>{' '}
      {subtotal[level] !== null && <Muted>({level})</Muted>}
    </div>
  );
}
