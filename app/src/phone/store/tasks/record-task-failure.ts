import { newTaskFailureSchema } from '@tracking/domain/schemas/task';
import { commitToOutbox } from '../commit-to-outbox.ts';
import { addItemStatements } from '../outbox/write-outbox.ts';
import type { Session } from '../session.ts';

/** Commits to the outbox why a task could not be done, online or not. */
export async function recordTaskFailure(
  session: Session,
  taskId: string,
  reason: string,
): Promise<void> {
  const { device, owner } = session;
  const id = device.newId();
  const madeAt = device.clock.now();
  const payload = newTaskFailureSchema.parse({ clientId: id, taskId, failedAt: madeAt, reason });
  await commitToOutbox(
    session,
    addItemStatements(owner, { id, kind: 'taskFailure', payload, madeAt, sendStatus: 'waiting' }),
  );
}
