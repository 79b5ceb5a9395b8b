import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@tracking/domain/schemas/page';
import { anyViewSchema, useAddress } from './use-address.ts';
import { useApiQuery } from './use-api-query.ts';

const PAGE_SIZE = 50;

export interface PagedList<Row, Reply extends Page<Row> = Page<Row>> {
  /** The list's address in the API, and the filter and sort that it was asked for with. */
  path: string;
  filter: object;
  query: UseQueryResult<Reply>;
  /** The server has answered, and the whole list has no rows. */
  isEmpty: boolean;
  /** How many rows come before this page. */
  offset: number;
  firstHref: string;
  previousHref: string | null;
  nextHref: string | null;
}

/** The page of a list that the address names. The last page shown stays until the next is in. */
export function usePagedList<Row, Reply extends Page<Row> = Page<Row>>(
  path: string,
  filter: object,
): PagedList<Row, Reply> {
  const { view, hrefWith } = useAddress(anyViewSchema);
  // The API pages only forwards. To go back, the address keeps the cursor of each page passed.
  const cursors = [view.after ?? []].flat();
  const query = useApiQuery<Reply>(path, {
    params: { ...filter, limit: PAGE_SIZE, cursor: cursors.at(-1) },
    placeholderData: keepPreviousData,
  });

  function nextHref(): string | null {
    if (!query.data?.nextCursor) return null;
    // The cursor of the outgoing page must not be followed a second time.
    if (query.isPlaceholderData) return hrefWith({ after: cursors });
    return hrefWith({ after: [...cursors, query.data.nextCursor] });
  }

  return {
    path,
    filter,
    query,
    isEmpty: cursors.length === 0 && !query.isPlaceholderData && query.data?.items.length === 0,
    offset: cursors.length * PAGE_SIZE,
    firstHref: hrefWith({ after: [] }),
    previousHref: cursors.length === 0 ? null : hrefWith({ after: cursors.slice(0, -1) }),
    nextHref: nextHref(),
  };
}
