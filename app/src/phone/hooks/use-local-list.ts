import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Session } from '../store/session.ts';
import { useLocalQuery } from './use-local-query.ts';

const PAGE_SIZE = 50;

/** A `useLocalQuery` that grows by a page on `showMore`, and starts over when its key changes. */
export function useLocalList<Item>(
  key: unknown[],
  read: (session: Session, limit: number) => Promise<Item[]>,
): { query: UseQueryResult<Item[]>; showMore: () => void } {
  const listName = JSON.stringify(key);
  const [grown, setGrown] = useState({ listName, limit: PAGE_SIZE });
  const limit = grown.listName === listName ? grown.limit : PAGE_SIZE;
  const query = useLocalQuery([...key, limit], (session) => read(session, limit));

  function showMore(): void {
    if (query.data?.length === limit) setGrown({ listName, limit: limit + PAGE_SIZE });
  }

  return { query, showMore };
}
