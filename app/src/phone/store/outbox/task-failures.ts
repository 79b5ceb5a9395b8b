import type { NewTaskFailure } from '@tracking/domain/schemas/task';
import { sql, type Sql } from '../../device/sql.ts';
import type { SendProgress } from './items.ts';
import { ownedBy, type Owner } from './owner.ts';
import { IS_UNSYNCED } from './read-outbox.ts';

interface OutboxTaskFailure extends SendProgress {
  failure: NewTaskFailure;
}

/** Oldest first. */
export async function listUnsyncedTaskFailures(
  db: Sql,
  owner: Owner,
): Promise<OutboxTaskFailure[]> {
  const rows = await db.read<SendProgress & { payload: string }>(sql`
    select payload, send_status as sendStatus, attempts, rejection from outbox
    where kind = 'taskFailure' and ${ownedBy(owner)} and ${IS_UNSYNCED} order by made_at, id`);
  return rows.map(({ payload, ...progress }) => ({
    ...progress,
    failure: JSON.parse(payload) as NewTaskFailure,
  }));
}
