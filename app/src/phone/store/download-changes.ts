import { SYNC_PAGE_SIZE, syncPageSchema, type SyncPage } from '@tracking/domain/schemas/sync';
import { readValue } from './cache/saved-values.ts';
import { savePage, sizeLogFor } from './cache/write-cache.ts';
import { nextPageSize } from './page-size.ts';
import { listUnsynced } from './queue/read-queue.ts';
import { markSentToSendAgain, markSynced } from './queue/write-queue.ts';
import type { Session } from './session.ts';

interface FetchedPage extends SyncPage {
  /** How many records to ask for next. */
  nextSize: number;
}

/** Brings the phone's lists up to date, page by page, from wherever the last download stopped. */
export async function downloadChanges(session: Session): Promise<void> {
  const { cacheDb, queueDb } = session.device;
  // Only a scan that the server had before this download began is sure to be reflected in it.
  const unsynced = await listUnsynced(queueDb, session.owner);
  const sentIds = unsynced.filter(({ stage }) => stage === 'sent').map(({ scan }) => scan.clientId);

  async function takePage(page: SyncPage): Promise<void> {
    // Marked before the page is saved: once its cursor is, the server never says "reset" again.
    if (page.reset) await markSentToSendAgain(queueDb, session.owner);
    await sizeLogFor(cacheDb, page);
    await keepPage(session, page);
    if (!page.hasMore) await markSynced(queueDb, sentIds);
    await session.showChanges();
    if (page.reset) void session.refresh();
  }

  if (session.isClosed) return;
  let page = await fetchPage(session, await readValue(cacheDb, 'cursor'), SYNC_PAGE_SIZE.usual);
  while (page.hasMore && !session.isClosed) {
    // The next page travels while this one is stored. Both end before either's failure counts.
    const storing = takePage(page);
    const fetching = fetchPage(session, page.cursor, page.nextSize);
    await Promise.allSettled([storing, fetching]);
    await storing;
    page = await fetching;
  }
  await takePage(page);
}

async function fetchPage(
  { api, device }: Session,
  cursor: string | null,
  limit: number,
): Promise<FetchedPage> {
  const askedAt = device.clock.now();
  const reply = await api.get<unknown>('/sync', { params: { cursor, limit } });
  const page = syncPageSchema.parse(reply.data);
  const heardAt = device.clock.now();

  device.clock.takeServerTime(page.serverTime, askedAt);
  return { ...page, nextSize: nextPageSize(limit, Date.parse(heardAt) - Date.parse(askedAt)) };
}

async function keepPage(session: Session, page: SyncPage): Promise<void> {
  const { device, state, latestVersions, isClosed } = session;
  // After a sign-out the cache is empty, or someone else's.
  if (isClosed) return;

  let { updatedAt } = state.getState();
  if (page.reset) updatedAt = null;
  if (!page.hasMore) updatedAt = device.clock.now();

  await savePage(device.cacheDb, latestVersions.takePage(page), updatedAt);
  state.setState({ member: page.member, company: page.company, updatedAt });
}
