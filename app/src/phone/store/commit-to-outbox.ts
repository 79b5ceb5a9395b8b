import type { Statement } from '../device/sql.ts';
import type { Session } from './session.ts';

/** Stores work in the outbox, online or not. It shows at once, and is sent when it can be. */
export async function commitToOutbox(session: Session, statements: Statement[]): Promise<void> {
  await session.device.outboxDb.write(statements);
  // The work is safe now. A cache error must not make it look lost.
  await session.showChanges().catch(console.error);
  void session.refresh();
}
