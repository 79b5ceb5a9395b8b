import { deleteRejected, requeueRejected } from './queue/write-queue.ts';
import type { Session } from './session.ts';

export async function retryRejected(session: Session, scanId: string): Promise<void> {
  await requeueRejected(session.device.queueDb, scanId);
  await session.showChanges();
  await session.refresh();
}

export async function discardRejected(session: Session, scanId: string): Promise<void> {
  await deleteRejected(session.device.queueDb, scanId);
  await session.showChanges();
}
