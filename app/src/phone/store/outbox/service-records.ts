import type { NewServiceRecord } from '@tracking/domain/schemas/service';
import type { Instant } from '@tracking/domain/time';
import { sql, type Sql, type Statement } from '../../device/sql.ts';
import type { SendProgress } from './items.ts';
import { ownedBy, type Owner } from './owner.ts';
import { IS_UNSYNCED } from './read-outbox.ts';

export interface OutboxService extends SendProgress {
  record: NewServiceRecord;
  sentAt: Instant | null;
}

export async function listUnsyncedService(db: Sql, owner: Owner): Promise<OutboxService[]> {
  return selectService(db, sql`${ownedBy(owner)} and ${IS_UNSYNCED}`);
}

/** The member's records of an asset that this phone still holds, sent or not. */
export async function listServiceOfAsset(
  db: Sql,
  owner: Owner,
  assetId: string,
): Promise<OutboxService[]> {
  return selectService(
    db,
    sql`${ownedBy(owner)} and send_status <> 'rejected' and payload ->> 'assetId' = ${assetId}`,
  );
}

async function selectService(db: Sql, condition: Statement): Promise<OutboxService[]> {
  const rows = await db.read<Omit<OutboxService, 'record'> & { payload: string }>(sql`
    select payload, send_status as sendStatus, attempts, rejection, sent_at as sentAt from outbox
    where kind = 'service' and ${condition} order by made_at, id`);
  return rows.map(({ payload, ...progress }) => ({
    ...progress,
    record: JSON.parse(payload) as NewServiceRecord,
  }));
}
