import { sql, type Sql, type Statement } from '../../device/sql.ts';
import type { SendProgress, Swap } from './items.ts';
import { ownedBy, type Owner } from './owner.ts';
import { IS_UNSYNCED } from './read-outbox.ts';

export interface OutboxSwap extends SendProgress {
  swap: Swap;
}

/** Each swap as the two rows that its moves would have had as scans. */
export const SWAP_MOVES = sql`(
  select outbox.rowid as rowid, move.value ->> 'id' as id, move.value as payload,
         company_id, member_id, made_at, send_status, attempts, rejection
  from outbox, json_each(outbox.payload) as move
  where kind = 'swap'
)`;

export async function listUnsyncedSwaps(db: Sql, owner: Owner): Promise<OutboxSwap[]> {
  return selectSwaps(db, sql`${ownedBy(owner)} and ${IS_UNSYNCED}`);
}

export async function findSwapOfScan(db: Sql, scanId: string): Promise<Swap | null> {
  const [found] = await selectSwaps(db, sql`${scanId} in (id, payload ->> '$.takenOut.id')`);
  return found?.swap ?? null;
}

async function selectSwaps(db: Sql, condition: Statement): Promise<OutboxSwap[]> {
  const rows = await db.read<SendProgress & { payload: string }>(sql`
    select payload, send_status as sendStatus, attempts, rejection from outbox
    where kind = 'swap' and (${condition})`);
  return rows.map(({ payload, ...row }) => ({ ...row, swap: JSON.parse(payload) as Swap }));
}
