import { useMediaQuery } from '@mantine/hooks';
import { useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { ColumnHeader } from './column-header.tsx';
import classes from './data-table.module.css';
import { useIsPrinting } from './use-is-printing.ts';

const SKELETON_ROWS = 8;
const ROWS_IN_A_WINDOW = 20;

export interface Column<Row> {
  header: string;
  cell: (row: Row) => ReactNode;
  /** Columns without one share what is left. */
  width?: number | string;
  /** Figures are right-aligned. */
  isFigure?: boolean;
  /** The API's name for sorting by this column. Figures start in descending order. */
  sort?: string;
  /** Shown in place of the header's words, such as a box that selects all rows. */
  headerContent?: ReactNode;
  /** Its cell in a last row of totals. */
  total?: ReactNode;
}

export interface TableLayout<Row> {
  /** What the rows are, such as "Assets". */
  label: string;
  columns: Column<Row>[];
  /** The same facts stacked into two or so columns, for a small window. */
  narrowColumns: Column<Row>[];
  /** How the API sorts when the URL has no `sort`. */
  defaultSort?: string;
  /** For more wide columns than a window may hold. Below this width, the table scrolls sideways. */
  minWidth?: number;
  /** For rows that come sorted into groups, each of which gets a heading. */
  groups?: { idOf: (row: Row) => string; headingOf: (row: Row) => ReactNode };
}

interface DataTableProps<Row> extends TableLayout<Row> {
  /** Undefined until the first rows are in. */
  rows: Row[] | undefined;
  /** These rows are shown while their replacements load. */
  isOutdated?: boolean;
}

export function DataTable<Row extends { id: string }>({
  label,
  columns: wideColumns,
  narrowColumns,
  defaultSort,
  minWidth,
  groups,
  rows,
  isOutdated = false,
}: DataTableProps<Row>): ReactNode {
  const isWide = useMediaQuery('(min-width: 75em)', undefined, { getInitialValueInEffect: false });
  const isPrinting = useIsPrinting();
  const columns = isWide || isPrinting ? wideColumns : narrowColumns;

  // When the first rows come in, those in view are painted before the rest are drawn.
  const hasPaintedRows = useDeferredValue(rows !== undefined);
  const drawnRows = hasPaintedRows ? rows : rows?.slice(0, ROWS_IN_A_WINDOW);

  const scroller = useRef<HTMLDivElement>(null);
  const firstId = rows?.[0]?.id;
  useEffect(() => {
    scroller.current?.scrollTo({ top: 0 });
  }, [firstId]);

  const table = (
    <table className={classes.table} aria-label={label} aria-busy={isOutdated || !rows}>
      <thead>
        <tr>
          {columns.map((column, index) => (
            <ColumnHeader key={index} {...column} defaultSort={defaultSort} />
          ))}
        </tr>
      </thead>
      {rows === undefined && (
        <tbody>
          <SkeletonRows columnCount={columns.length} />
        </tbody>
      )}
      {[...Map.groupBy(drawnRows ?? [], (row) => groups?.idOf(row) ?? 'all')].map(([id, group]) => (
        <tbody key={id}>
          {groups && group[0] && (
            <tr className={classes.groupHeading}>
              <th scope="rowgroup" colSpan={columns.length}>
                {groups.headingOf(group[0])}
              </th>
            </tr>
          )}
          {group.map((row) => (
            <tr key={row.id}>
              {columns.map(({ cell, isFigure }, index) => (
                <td key={index} data-figure={isFigure}>
                  {cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      ))}
      {rows && columns.some(({ total }) => Boolean(total)) && <TotalsRow columns={columns} />}
    </table>
  );
  if (minWidth === undefined || !isWide || isPrinting) return table;
  return (
    <div ref={scroller} className={classes.scroller}>
      <div style={{ minWidth }}>{table}</div>
    </div>
  );
}

function TotalsRow({ columns }: { columns: Column<never>[] }): ReactNode {
  return (
    <tfoot>
      <tr>
        {columns.map(({ header, total, isFigure }) => (
          <td key={header} data-figure={isFigure}>
            {total}
          </td>
        ))}
      </tr>
    </tfoot>
  );
}

function SkeletonRows({ columnCount }: { columnCount: number }): ReactNode {
  return Array.from({ length: SKELETON_ROWS }, (_, index) => (
    <tr key={index} aria-hidden>
      {Array.from({ length: columnCount }, (_, column) => (
        <td key={column}>
          <div className={classes.placeholder} />
        </td>
      ))}
    </tr>
  ));
}
