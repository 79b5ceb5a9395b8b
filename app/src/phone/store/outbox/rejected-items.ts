import { sql } from '../../device/sql.ts';
import type { Session } from '../session.ts';
import { deleteUnusedFiles } from '../photos/photo-files.ts';
import { PARENT_ID } from './photos.ts';

export async function retryRejected(session: Session, id: string): Promise<void> {
  await session.device.outboxDb.write([
    sql`update outbox set send_status = 'waiting', rejection = null, attempts = 0
        where id = ${id} and send_status = 'rejected'`,
  ]);
  await session.showChanges();
  await session.refresh();
}

/** Its photos go with it. */
export async function discardRejected(session: Session, id: string): Promise<void> {
  const rejectedId = sql`(select id from outbox where id = ${id} and send_status = 'rejected')`;
  await session.device.outboxDb.write([
    sql`delete from outbox where ${PARENT_ID} = ${rejectedId}`,
    sql`delete from outbox where id = ${rejectedId}`,
  ]);
  await session.showChanges();
  await deleteUnusedFiles(session);
}
