import type { NewReceipt } from '@tracking/domain/schemas/receipt';
import type { Instant } from '@tracking/domain/time';
import { sql, type Sql, type Statement } from '../../device/sql.ts';
import type { SendProgress } from './items.ts';
import { ownedBy, type Owner } from './owner.ts';
import { IS_UNSYNCED } from './read-outbox.ts';

interface OutboxReceipt extends SendProgress {
  receipt: NewReceipt;
}

export async function listUnsyncedReceipts(db: Sql, owner: Owner): Promise<OutboxReceipt[]> {
  return selectReceipts(db, sql`${ownedBy(owner)} and ${IS_UNSYNCED}`);
}

/** Oldest first, sent or not. */
export async function listReceiptsSince(
  db: Sql,
  owner: Owner,
  since: Instant,
): Promise<NewReceipt[]> {
  const stored = await selectReceipts(
    db,
    sql`${ownedBy(owner)} and made_at >= ${since} and send_status <> 'rejected'`,
  );
  return stored.map(({ receipt }) => receipt);
}

async function selectReceipts(db: Sql, condition: Statement): Promise<OutboxReceipt[]> {
  const rows = await db.read<SendProgress & { payload: string }>(sql`
    select payload, send_status as sendStatus, attempts, rejection from outbox
    where kind = 'receipt' and ${condition} order by made_at, rowid`);
  return rows.map(({ payload, ...progress }) => ({
    ...progress,
    receipt: JSON.parse(payload) as NewReceipt,
  }));
}
