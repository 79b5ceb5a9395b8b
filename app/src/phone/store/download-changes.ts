import { PROTOCOL } from '@tracking/domain/protocol';
import { SYNC_PAGE_SIZE, syncPageSchema, type SyncPage } from '@tracking/domain/schemas/sync';
import { readValue } from './cache/saved-values.ts';
import { savePage, setCheckpointInterval } from './cache/write-cache.ts';
import { listUnsynced } from './outbox/read-outbox.ts';
import { markSentToSendAgain, markSynced } from './outbox/write-outbox.ts';
import { nextPageSize } from './page-size.ts';
import type { Session } from './session.ts';

interface FetchedPage extends SyncPage {
  /** How many records to ask for next. */
  nextSize: number;
}

/** Brings the phone's lists up to date, page by page, from wherever the last download stopped. */
export async function downloadChanges(session: Session): Promise<void> {
  const { cacheDb, outboxDb } = session.device;
  // Only an item that the server had before this download began is sure to be reflected in it.
  const unsynced = await listUnsynced(outboxDb, session.owner);
  const sentIds = unsynced.filter(({ sendStatus }) => sendStatus === 'sent').map(({ id }) => id);

  async function applyPage(page: SyncPage): Promise<void> {
    // Marked before the page is saved: once its cursor is, the server never says "reset" again.
    if (page.reset) await markSentToSendAgain(outboxDb, session.owner);
    await setCheckpointInterval(cacheDb, page);
    await cachePage(session, page);
    if (!page.hasMore) await markSynced(outboxDb, sentIds);
    await session.showChanges();
    if (page.reset) void session.refresh();
  }

  if (session.isClosed) return;
  let page = await fetchFirstPage(session);
  while (page.hasMore && !session.isClosed) {
    // Fetch the next page while storing this one. Wait for both before throwing either's error.
    const storing = applyPage(page);
    const fetching = fetchPage(session, page.cursor, page.nextSize);
    await Promise.allSettled([storing, fetching]);
    await storing;
    page = await fetching;
  }
  await applyPage(page);
}

/**
 * An updated app downloads everything again, since the old one dropped the fields it did not know.
 * The old lists stay in use until the first page of the new ones has arrived.
 */
async function fetchFirstPage(session: Session): Promise<FetchedPage> {
  const cursor = await readValue(session.device.cacheDb, 'cursor');
  const downloadedBy = await readValue(session.device.cacheDb, 'downloadedBy');
  const wasAppUpdated = cursor !== null && downloadedBy !== versionOfApp(session);
  if (!wasAppUpdated) return fetchPage(session, cursor, SYNC_PAGE_SIZE.usual);

  const page = await fetchPage(session, null, SYNC_PAGE_SIZE.usual);
  return { ...page, reset: true };
}

function versionOfApp({ device }: Session): string {
  return `${device.build.version}, protocol ${PROTOCOL}`;
}

async function fetchPage(
  { api, device }: Session,
  cursor: string | null,
  limit: number,
): Promise<FetchedPage> {
  const askedAt = device.clock.now();
  const reply = await api.get<unknown>('/sync', { params: { cursor, limit } });
  const page = syncPageSchema.parse(reply.data);
  const repliedAt = device.clock.now();

  device.clock.syncWithServer(page.serverTime, askedAt);
  return { ...page, nextSize: nextPageSize(limit, Date.parse(repliedAt) - Date.parse(askedAt)) };
}

async function cachePage(session: Session, page: SyncPage): Promise<void> {
  const { device, state, latestVersions, isClosed } = session;
  // After a sign-out the cache is empty, or someone else's.
  if (isClosed) return;

  let { updatedAt } = state.getState();
  if (page.reset) updatedAt = null;
  if (!page.hasMore) updatedAt = device.clock.now();

  const downloadedBy = versionOfApp(session);
  await savePage(device.cacheDb, latestVersions.filterPage(page), { updatedAt, downloadedBy });
  state.setState({ member: page.member, company: page.company, updatedAt });
}
