import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { Asset } from '@tracking/domain/schemas/asset';
import { pageOf, type Page } from '@tracking/domain/schemas/page';
import { scanSchema, type Scan } from '@tracking/domain/schemas/scan';
import type { AxiosInstance } from 'axios';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useSession } from '../../hooks/use-session.ts';
import { amongScans, mergeHistory, type HistoryEntry } from './merge-history.ts';
import { readOwnEntries } from './own-entries.ts';
import {
  fetchService,
  mergeService,
  readOwnService,
  type ServiceEntry,
} from './service-entries.ts';

const PAGE_SIZE = 30;
const scanPageSchema = pageOf(scanSchema);

export interface History {
  /** The scans alone. */
  entries: HistoryEntry[];
  rows: (HistoryEntry | ServiceEntry)[];
  hasServerPage: boolean;
  /** The state of loading what only the server has. */
  rest: 'loading' | 'failed' | 'more' | 'none';
  loadRest: () => void;
}

export function useHistory(asset: Asset): History {
  const session = useSession();
  const isFocused = useIsFocused();
  const own = useLocalQuery(['own-history', asset], () => readOwnEntries(session, asset));
  const server = useInfiniteQuery({
    queryKey: ['history', asset.id],
    queryFn: ({ pageParam }) => fetchPage(session.api, asset.id, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isFocused,
  });
  const ownService = useLocalQuery(['own-service', asset.id], () =>
    readOwnService(session, asset.id),
  );
  const serverService = useQuery({
    queryKey: ['service', asset.id],
    queryFn: () => fetchService(session, asset.id),
    enabled: isFocused,
  });
  const { refetch } = server;
  const { refetch: refetchService } = serverService;

  // A refresh that worked may have sent scans, or shows that the connection is back.
  useEffect(() => {
    if (!isFocused) return;
    return session.state.subscribe((now, before) => {
      if (now.activity !== 'idle' || before.activity === 'idle') return;
      void refetch();
      void refetchService();
    });
  }, [session, isFocused, refetch, refetchService]);

  function restOfHistory(): History['rest'] {
    if (server.isPending || server.isFetching || serverService.isFetching) return 'loading';
    if (server.isError || serverService.isError) return 'failed';
    return server.hasNextPage ? 'more' : 'none';
  }

  function loadRest(): void {
    if (serverService.isError) void refetchService();
    const mustStartOver = server.isError && !server.isFetchNextPageError;
    void (mustStartOver ? refetch() : server.fetchNextPage());
  }

  const loaded = server.data?.pages.flatMap((page) => page.items) ?? [];
  const hasMore = server.hasNextPage;
  const entries = mergeHistory({ entries: loaded, hasMore }, own.data ?? []);
  const service = mergeService(serverService.data, ownService.data ?? []);
  return {
    entries,
    rows: amongScans(service, { entries, hasMore }),
    hasServerPage: server.data !== undefined,
    rest: restOfHistory(),
    loadRest,
  };
}

async function fetchPage(
  api: AxiosInstance,
  assetId: string,
  cursor: string | null,
): Promise<Page<Scan>> {
  const reply = await api.get<unknown>('/scans', { params: { assetId, cursor, limit: PAGE_SIZE } });
  return scanPageSchema.parse(reply.data);
}
