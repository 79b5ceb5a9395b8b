import { sql } from '../../device/sql.ts';
import type { Session } from '../session.ts';

export async function retryRejected(session: Session, id: string): Promise<void> {
  await session.device.outboxDb.write([
    sql`update outbox set send_status = 'waiting', rejection = null, attempts = 0
        where id = ${id} and send_status = 'rejected'`,
  ]);
  await session.showChanges();
  await session.refresh();
}

export async function discardRejected(session: Session, id: string): Promise<void> {
  await session.device.outboxDb.write([
    sql`delete from outbox where id = ${id} and send_status = 'rejected'`,
  ]);
  await session.showChanges();
}
