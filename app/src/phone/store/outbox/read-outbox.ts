import { listOf, sql, type Sql } from '../../device/sql.ts';
import {
  PHOTO_KINDS,
  type BatchKind,
  type ItemKind,
  type OutboxItem,
  type SendProgress,
} from './items.ts';
import { ownedBy, type Owner } from './owner.ts';

export interface OwnerWithUnsent extends Owner {
  unsentCount: number;
}

/** The items whose effect is not in the server's records on this phone. */
export const IS_UNSYNCED = sql`send_status in ('locating', 'waiting', 'sent', 'rejected')`;

export const IS_ABOUT_A_PHOTO = sql`kind in ${listOf([...PHOTO_KINDS])}`;

export async function listUnsynced(
  db: Sql,
  owner: Owner,
): Promise<(SendProgress & { id: string; kind: ItemKind })[]> {
  return db.read(sql`
    select id, kind, send_status as sendStatus, attempts, rejection from outbox
    where ${ownedBy(owner)} and ${IS_UNSYNCED}`);
}

/**
 * The next items to send, all of one kind. The oldest go first, but an item that was never sent
 * goes before any that is being resent, and one that the server has failed on goes last.
 */
export async function readNextBatch(
  db: Sql,
  owner: Owner,
  limit: number,
): Promise<OutboxItem<BatchKind>[]> {
  const isSendable = sql`
    ${ownedBy(owner)} and (send_status = 'waiting' or send_again) and not ${IS_ABOUT_A_PHOTO}`;
  const sendingOrder = sql`failures_alone, send_again, made_at, id`;
  const rows = await db.read<{ id: string; kind: BatchKind; payload: string }>(sql`
    select id, kind, payload from outbox
    where ${isSendable}
      and kind = (select kind from outbox where ${isSendable} order by ${sendingOrder} limit 1)
    order by ${sendingOrder} limit ${limit}`);
  return rows.map((row) => ({
    ...row,
    payload: JSON.parse(row.payload) as OutboxItem<BatchKind>['payload'],
  }));
}

export async function listOwnersWithUnsent(db: Sql): Promise<OwnerWithUnsent[]> {
  return db.read(sql`
    select company_id as companyId, member_id as memberId, member_name as memberName,
           count(*) as unsentCount
    from outbox where send_status in ('locating', 'waiting', 'rejected')
    group by company_id, member_id order by member_name`);
}
