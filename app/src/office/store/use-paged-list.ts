import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import type { ListRoute, ReplyOf, RowOf } from '@tracking/domain/schemas/replies';
import { useEffect, useEffectEvent } from 'react';
import { useSignedIn } from './signed-in.tsx';
import { anyViewSchema, useUrlState } from './use-url-state.ts';
import { useApiQuery } from './use-api-query.ts';

const PAGE_SIZE = 50;

export interface PagedList<Row, Reply = Page<Row>> {
  route: ListRoute;
  /** The filters and sort that were sent with the request. */
  filter: object;
  query: UseQueryResult<Reply>;
  /** Any page of the same list, without the cache. */
  fetchPage: (page: PageQuery) => Promise<Reply>;
  /** The server has answered, and the whole list has no rows. */
  isEmpty: boolean;
  /** How many rows come before this page. */
  offset: number;
  firstHref: string;
  previousHref: string | null;
  nextHref: string | null;
}

/** The page of a list that the URL names. The last page shown stays until the next is in. */
export function usePagedList<Route extends ListRoute>(
  route: Route,
  filter: object,
  id?: string,
): PagedList<RowOf<Route>, ReplyOf<Route>> {
  const { api } = useSignedIn();
  const { view, hrefWith, replace } = useUrlState(anyViewSchema);
  // The API pages only forwards. To go back, the URL keeps the cursor of each page passed.
  const cursors = [view.after ?? []].flat();
  const query = useApiQuery(route, {
    id,
    params: { ...filter, limit: PAGE_SIZE, cursor: cursors.at(-1) },
    placeholderData: keepPreviousData,
  });

  // Moving or deleting all the rows of the last page leaves nothing on it.
  const isPastTheEnd =
    cursors.length > 0 && query.isSuccess && !query.isFetching && query.data.items.length === 0;
  const stepBack = useEffectEvent(() => {
    replace({ after: cursors.length > 1 ? cursors.slice(0, -1) : undefined });
  });
  useEffect(() => {
    if (isPastTheEnd) stepBack();
  }, [isPastTheEnd, cursors.length]);

  function nextHref(): string | null {
    if (!query.data?.nextCursor) return null;
    // The previous page is still on screen, and its cursor has been followed already.
    if (query.isPlaceholderData) return hrefWith({ after: cursors });
    return hrefWith({ after: [...cursors, query.data.nextCursor] });
  }

  return {
    route,
    filter,
    query,
    fetchPage: (page) => api.get(route, { id, params: { ...filter, ...page } }),
    isEmpty: cursors.length === 0 && !query.isPlaceholderData && query.data?.items.length === 0,
    offset: cursors.length * PAGE_SIZE,
    firstHref: hrefWith({ after: [] }),
    previousHref: cursors.length === 0 ? null : hrefWith({ after: cursors.slice(0, -1) }),
    nextHref: nextHref(),
  };
}
