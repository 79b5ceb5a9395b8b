import { can } from '@tracking/domain/permissions';
import { scanResultsSchema, type NewScan } from '@tracking/domain/schemas/scan';
import { isAxiosError } from 'axios';
import { listSendable, listUnsynced } from './queue/read-queue.ts';
import {
  countFailure,
  forgetOldSent,
  forgetOldTags,
  markSendable,
  moveToBack,
  saveResults,
} from './queue/write-queue.ts';
import type { Session } from './session.ts';
import { msLeftToLocate } from './wait-for-fix.ts';

// Small enough to go up on a weak signal within the client's timeout.
const BATCH_SIZE = 100;

/** Sends until the member has no sendable scan left. Throws at the first batch that fails. */
export async function sendScans(session: Session): Promise<void> {
  const { device, owner, state } = session;
  await forgetOldSent(device.queueDb, device.clock.now());
  if (!can(state.getState().member, 'editAssets')) {
    await forgetOldTags(device.queueDb, owner, device.clock.now());
  }
  await releaseOverdue(session);

  while (!session.isClosed) {
    const batch = await listSendable(device.queueDb, owner, BATCH_SIZE);
    if (batch.length === 0) return;
    try {
      await sendOrSplit(session, batch);
    } catch (error) {
      // A phone can be wrong about being offline, so it tries anyway. That is no cause for alarm.
      if (state.getState().isOnline) await countFailure(device.queueDb, owner);
      throw error;
    } finally {
      await session.showChanges();
    }
  }
}

/** A scan is left locating when the write that should have made it sendable has failed. */
async function releaseOverdue({ device: { queueDb, clock }, owner }: Session): Promise<void> {
  for (const { scan, stage } of await listUnsynced(queueDb, owner)) {
    const isOverdue = stage === 'locating' && msLeftToLocate(scan.scannedAt, clock.now()) < 0;
    if (isOverdue) await markSendable(queueDb, scan);
  }
}

/**
 * One scan can fail its whole batch. Halving finds it, and on the next try it holds up no other.
 * This try ends there, or a server that fails on everything would get a request for every scan.
 */
async function sendOrSplit(session: Session, batch: NewScan[]): Promise<void> {
  try {
    await sendBatch(session, batch);
  } catch (error) {
    if (!mayBeCausedByAScan(error)) throw error;
    const [first] = batch;
    if (first && batch.length === 1) {
      await moveToBack(session.device.queueDb, first.clientId);
      throw error;
    }
    const half = Math.ceil(batch.length / 2);
    await sendOrSplit(session, batch.slice(0, half));
    await sendOrSplit(session, batch.slice(half));
  }
}

/** The server failed, or found the request too large. */
function mayBeCausedByAScan(error: unknown): boolean {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return status === 500 || status === 413;
}

async function sendBatch({ api, device }: Session, batch: NewScan[]): Promise<void> {
  // The status is 403 when every scan is forbidden, and the reply still answers each of them.
  const reply = await api.post<unknown>('/scans', batch, {
    validateStatus: (status) => status === 200 || status === 403,
  });
  const { results } = scanResultsSchema.parse(reply.data);

  const answers = batch.flatMap(
    (scan) => results.find((result) => result.clientId === scan.clientId) ?? [],
  );
  if (answers.length > 0) await saveResults(device.queueDb, answers, device.clock.now());
  if (answers.length < batch.length) throw new Error('The reply did not name every scan.');
}
