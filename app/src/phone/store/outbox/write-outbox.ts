import type { ScanResult } from '@tracking/domain/schemas/scan';
import { addDays, type Instant } from '@tracking/domain/time';
import { listOf, sql, type Sql, type Statement } from '../../device/sql.ts';
import { advanceSavedTime } from '../clock/saved-correction.ts';
import type { OutboxItem } from './items.ts';
import { ownedBy, type Owner } from './owner.ts';

const KEEP_SENT_DAYS = 14;

export interface NewItem extends OutboxItem {
  madeAt: Instant;
  sendStatus: 'locating' | 'waiting';
}

/** The caller commits these, so several items can be stored together or not at all. */
export function addItemStatements(
  { companyId, memberId, memberName }: Owner,
  { id, kind, payload, madeAt, sendStatus }: NewItem,
  onlyIf: Statement = sql`true`,
): Statement[] {
  const insert = sql`
    insert into outbox (id, kind, company_id, member_id, member_name, made_at, payload, send_status)
    select ${id}, ${kind}, ${companyId}, ${memberId}, ${memberName}, ${madeAt},
           ${JSON.stringify(payload)}, ${sendStatus}
    where ${onlyIf}`;
  return [insert, advanceSavedTime(madeAt)];
}

export async function saveResults(db: Sql, results: ScanResult[], now: Instant): Promise<void> {
  await db.write(results.map((result) => resultStatement(result, now)));
}

/** A failed batch holds up every item behind it, so the failure counts for them all. */
export async function countFailure(db: Sql, owner: Owner): Promise<void> {
  await db.write([
    sql`update outbox set attempts = attempts + 1
        where ${ownedBy(owner)} and send_status = 'waiting'`,
  ]);
}

/** Items are sent in order of `failures_alone`, so this one then goes after the others. */
export async function moveToBack(db: Sql, id: string): Promise<void> {
  await db.write([sql`update outbox set failures_alone = failures_alone + 1 where id = ${id}`]);
}

export async function markSynced(db: Sql, ids: string[]): Promise<void> {
  await db.write([
    sql`update outbox set send_status = 'synced'
        where send_status = 'sent' and id in ${listOf(ids)}`,
  ]);
}

/** A server that was restored from last night's backup gets today's work back this way. */
export async function markSentToSendAgain(db: Sql, owner: Owner): Promise<void> {
  await db.write([
    sql`update outbox set send_again = 1
        where ${ownedBy(owner)} and send_status in ('sent', 'synced')`,
  ]);
}

/** The scan of an unknown tag stays until the tag gets an asset or is dismissed. */
export async function deleteOldSent(db: Sql, now: Instant): Promise<void> {
  await db.write([sql`delete from outbox where ${wasSentLongAgo(now)} and unknown_tag is null`]);
}

/** For a member who may not edit assets, and so can never close a tag. The server has the scans. */
export async function deleteOldTags(db: Sql, owner: Owner, now: Instant): Promise<void> {
  await db.write([
    sql`delete from outbox
        where ${ownedBy(owner)} and unknown_tag is not null and ${wasSentLongAgo(now)}`,
  ]);
}

function wasSentLongAgo(now: Instant): Statement {
  return sql`sent_at < ${addDays(now, -KEEP_SENT_DAYS)}`;
}

function resultStatement({ clientId, outcome, error }: ScanResult, now: Instant): Statement {
  if (outcome === 'rejected') {
    return sql`
      update outbox
      set send_status = 'rejected', rejection = ${error?.message ?? null},
          sent_at = null, send_again = 0
      where id = ${clientId}`;
  }
  return sql`
    update outbox
    set send_status = iif(send_status = 'waiting', 'sent', send_status),
        sent_at = coalesce(sent_at, ${now}), send_again = 0
    where id = ${clientId}`;
}
