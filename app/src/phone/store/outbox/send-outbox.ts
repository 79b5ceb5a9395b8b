import { can } from '@tracking/domain/permissions';
import { scanResultsSchema } from '@tracking/domain/schemas/scan';
import { isAxiosError } from 'axios';
import { releaseOverdueScans } from '../record-scan.ts';
import type { Session } from '../session.ts';
import { IncompleteReplyError } from '../sync-failure.ts';
import { BATCH_ROUTES, type BatchKind, type OutboxItem } from './items.ts';
import { readNextBatch } from './read-outbox.ts';
import {
  countFailure,
  deleteOldSent,
  deleteOldTags,
  moveToBack,
  saveResults,
} from './write-outbox.ts';

// Small enough to go up on a weak signal within the client's timeout.
const BATCH_SIZE = 100;

/** Sends until the member has no sendable item left. Throws at the first batch that fails. */
export async function sendOutbox(session: Session): Promise<void> {
  const { device, owner, state } = session;
  await deleteOldSent(device.outboxDb, device.clock.now());
  if (!can(state.getState().member, 'editAssets')) {
    await deleteOldTags(device.outboxDb, owner, device.clock.now());
  }
  await releaseOverdueScans(session);

  while (!session.isClosed) {
    const batch = await readNextBatch(device.outboxDb, owner, BATCH_SIZE);
    const [first] = batch;
    if (first === undefined) return;
    try {
      const { batchSize = BATCH_SIZE } = BATCH_ROUTES[first.kind];
      await sendOrSplit(session, first.kind, batch.slice(0, batchSize));
    } catch (error) {
      // The phone tries even when it seems to be offline, since it can be wrong about that.
      // Those failures do not count toward the warning that sending is stuck.
      if (state.getState().isOnline) await countFailure(device.outboxDb, owner);
      throw error;
    } finally {
      await session.showChanges();
    }
  }
}

/**
 * One bad item can fail its whole batch, so a failed batch is halved until that item is found and
 * moved to the back. Sending then stops until the next retry. Otherwise a server that fails on
 * everything would get a request for every item.
 */
async function sendOrSplit(
  session: Session,
  kind: BatchKind,
  batch: OutboxItem<BatchKind>[],
): Promise<void> {
  try {
    await sendBatch(session, kind, batch);
  } catch (error) {
    if (!mayBeCausedByOneItem(error)) throw error;
    const [first] = batch;
    if (first && batch.length === 1) {
      await moveToBack(session.device.outboxDb, first.id);
      throw error;
    }
    const half = Math.ceil(batch.length / 2);
    await sendOrSplit(session, kind, batch.slice(0, half));
    await sendOrSplit(session, kind, batch.slice(half));
  }
}

/** The server failed, or found the request too large. */
function mayBeCausedByOneItem(error: unknown): boolean {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return status === 500 || status === 413;
}

async function sendBatch<Kind extends BatchKind>(
  { api, device }: Session,
  kind: Kind,
  batch: OutboxItem<Kind>[],
): Promise<void> {
  const { path, toApi } = BATCH_ROUTES[kind];
  const body = batch.map((item) => toApi(item.payload));
  // The status is 403 when every item is forbidden, and the reply still answers each of them.
  const reply = await api.post<unknown>(path, body, {
    validateStatus: (status) => status === 200 || status === 403,
  });
  const { results } = scanResultsSchema.parse(reply.data);

  const answers = batch.flatMap(({ id }) => results.find(({ clientId }) => clientId === id) ?? []);
  if (answers.length > 0) await saveResults(device.outboxDb, answers, device.clock.now());
  if (answers.length < batch.length) throw new IncompleteReplyError();
}
