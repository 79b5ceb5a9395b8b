import ArrowDown from 'lucide-react/icons/arrow-down';
import ArrowUp from 'lucide-react/icons/arrow-up';
import type { ReactNode } from 'react';
import { anyViewSchema, useUrlState } from '../store/use-url-state.ts';
import type { Column } from './data-table.tsx';
import { Link } from './link.tsx';

type ColumnHeaderProps = Omit<Column<never>, 'cell'> & { defaultSort: string | undefined };

/** The URL holds the order as the API takes it: `sort=cost`, or `sort=-cost` for descending. */
export function ColumnHeader({
  header,
  headerContent = header,
  width,
  isFigure = false,
  sort,
  defaultSort,
}: ColumnHeaderProps): ReactNode {
  const { view, hrefWith } = useUrlState(anyViewSchema);
  const cell = { scope: 'col', style: { width }, 'data-figure': isFigure };
  if (sort === undefined) return <th {...cell}>{headerContent}</th>;

  const order = orderOf(sort, view.sort ?? defaultSort);
  const descendsNext = order === undefined ? isFigure : order === 'ascending';
  return (
    <th {...cell} aria-sort={order}>
      <Link href={hrefWith({ sort: descendsNext ? `-${sort}` : sort })}>
        {header}
        {order === 'ascending' && <ArrowUp size={12} />}
        {order === 'descending' && <ArrowDown size={12} />}
      </Link>
    </th>
  );
}

function orderOf(sort: string, current: unknown): 'ascending' | 'descending' | undefined {
  if (current === sort) return 'ascending';
  return current === `-${sort}` ? 'descending' : undefined;
}
