import { codeKey } from '@tracking/domain/code';
import type { NewScan, ScanResult } from '@tracking/domain/schemas/scan';
import { addDays, type Instant } from '@tracking/domain/time';
import type { Sql, Statement } from '../../device/sql.ts';
import type { Owner, Stage } from './queued-scan.ts';

const KEEP_SENT_DAYS = 14;

export async function addScan(db: Sql, owner: Owner, scan: NewScan, stage: Stage): Promise<void> {
  const sql = `insert into scans
    (id, server_url, member_id, member_name, scanned_at, scan, stage, open_tag)
    values (?, ?, ?, ?, ?, ?, ?, ?)`;
  const { serverUrl, memberId, memberName } = owner;
  const json = JSON.stringify(scan);
  const openTag = scan.assetId === null ? codeKey(scan.rawCode) : null;
  await db.write([
    [sql, [scan.clientId, serverUrl, memberId, memberName, scan.scannedAt, json, stage, openTag]],
  ]);
}

/** Keeps a locating scan's best position so far, in case the app dies during the wait. */
export async function updateLocating(db: Sql, scan: NewScan): Promise<void> {
  const sql = "update scans set scan = ? where id = ? and stage = 'locating'";
  await db.write([[sql, [JSON.stringify(scan), scan.clientId]]]);
}

/** Stores a locating scan in its final form. */
export async function markSendable(db: Sql, scan: NewScan): Promise<void> {
  const sql = "update scans set stage = 'waiting', scan = ? where id = ? and stage = 'locating'";
  await db.write([[sql, [JSON.stringify(scan), scan.clientId]]]);
}

export async function saveResults(db: Sql, results: ScanResult[], now: Instant): Promise<void> {
  await db.write(results.map((result) => resultStatement(result, now)));
}

/** A failed batch holds up every scan behind it, so the failure counts for them all. */
export async function countFailure(db: Sql, owner: Owner): Promise<void> {
  const sql = `update scans set attempts = attempts + 1
    where server_url = ? and member_id = ? and stage = 'waiting'`;
  await db.write([[sql, [owner.serverUrl, owner.memberId]]]);
}

export async function moveToBack(db: Sql, id: string): Promise<void> {
  await db.write([['update scans set failures_alone = failures_alone + 1 where id = ?', [id]]]);
}

export async function markSynced(db: Sql, ids: string[]): Promise<void> {
  const sql = `update scans set stage = 'synced'
    where stage = 'sent' and id in (select value from json_each(?))`;
  await db.write([[sql, [JSON.stringify(ids)]]]);
}

/** A server that was restored from last night's backup gets today's scans back this way. */
export async function markSentToSendAgain(db: Sql, owner: Owner): Promise<void> {
  const sql = `update scans set send_again = 1
    where server_url = ? and member_id = ? and stage in ('sent', 'synced')`;
  await db.write([[sql, [owner.serverUrl, owner.memberId]]]);
}

/** The scan of an unknown tag stays until the tag is finished or dismissed. */
export async function forgetOldSent(db: Sql, now: Instant): Promise<void> {
  const sql = 'delete from scans where sent_at < ? and open_tag is null';
  await db.write([[sql, [addDays(now, -KEEP_SENT_DAYS)]]]);
}

/** For a member who has no way to finish or dismiss a tag. The office has these scans. */
export async function forgetOldTags(db: Sql, owner: Owner, now: Instant): Promise<void> {
  const sql = `delete from scans
               where server_url = ? and member_id = ? and open_tag is not null and sent_at < ?`;
  await db.write([[sql, [owner.serverUrl, owner.memberId, addDays(now, -KEEP_SENT_DAYS)]]]);
}

export async function requeueRejected(db: Sql, id: string): Promise<void> {
  const sql = `update scans set stage = 'waiting', rejection = null, attempts = 0
    where id = ? and stage = 'rejected'`;
  await db.write([[sql, [id]]]);
}

export async function deleteRejected(db: Sql, id: string): Promise<void> {
  await db.write([["delete from scans where id = ? and stage = 'rejected'", [id]]]);
}

function resultStatement({ clientId, outcome, error }: ScanResult, now: Instant): Statement {
  if (outcome === 'rejected') {
    return [
      `update scans set stage = 'rejected', rejection = ?, sent_at = null, send_again = 0
       where id = ?`,
      [error?.message ?? null, clientId],
    ];
  }
  return [
    `update scans
     set stage = iif(stage = 'waiting', 'sent', stage), sent_at = coalesce(sent_at, ?), send_again = 0
     where id = ?`,
    [now, clientId],
  ];
}
