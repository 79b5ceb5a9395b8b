import { syncPageSchema, type SyncPage } from '@tracking/domain/schemas/sync';
import type { Instant } from '@tracking/domain/time';
import { readValue } from './cache/saved-values.ts';
import { savePage } from './cache/write-cache.ts';
import { listUnsynced } from './queue/read-queue.ts';
import { markSentToSendAgain, markSynced } from './queue/write-queue.ts';
import type { Session } from './session.ts';

const CLOCK_TOLERANCE_MS = 5 * 60_000;

/** Brings the phone's lists up to date, page by page, from wherever the last download stopped. */
export async function downloadChanges(session: Session): Promise<void> {
  const { queueDb } = session.device;
  // Only a scan that the server had before this download began is sure to be reflected in it.
  const unsynced = await listUnsynced(queueDb, session.owner);
  const sentIds = unsynced.filter(({ stage }) => stage === 'sent').map(({ scan }) => scan.clientId);

  let hasMore = true;
  while (hasMore && !session.isClosed) {
    const page = await fetchPage(session);
    hasMore = page.hasMore;

    // Marked before the page is saved: once its cursor is, the server never says "reset" again.
    if (page.reset) await markSentToSendAgain(queueDb, session.owner);
    await keepPage(session, page);
    if (!hasMore) await markSynced(queueDb, sentIds);
    await session.showChanges();
    if (page.reset) void session.refresh();
  }
}

async function fetchPage({ api, device, state }: Session): Promise<SyncPage> {
  const cursor = await readValue(device.cacheDb, 'cursor');
  const askedAt = device.clock.now();
  const reply = await api.get<unknown>('/sync', { params: { cursor } });
  const page = syncPageSchema.parse(reply.data);

  state.setState({ isClockWrong: isClockWrong(page.serverTime, askedAt, device.clock.now()) });
  return page;
}

async function keepPage({ device, state, isClosed }: Session, page: SyncPage): Promise<void> {
  // After a sign-out the cache is empty, or someone else's.
  if (isClosed) return;

  let { updatedAt } = state.getState();
  if (page.reset) updatedAt = null;
  if (!page.hasMore) updatedAt = device.clock.now();

  await savePage(device.cacheDb, page, updatedAt);
  state.setState({ member: page.member, company: page.company, updatedAt });
}

/** The app may have slept between asking and hearing, so any time between the two is right. */
function isClockWrong(serverTime: Instant, askedAt: Instant, heardAt: Instant): boolean {
  const aheadMs = Date.parse(askedAt) - Date.parse(serverTime);
  const behindMs = Date.parse(serverTime) - Date.parse(heardAt);
  return Math.max(aheadMs, behindMs) > CLOCK_TOLERANCE_MS;
}
