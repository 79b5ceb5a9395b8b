import type { NewScan } from '@tracking/domain/schemas/scan';
import type { Sql, SqlValue } from '../../device/sql.ts';
import type { Owner, QueuedScan } from './queued-scan.ts';

export interface OwnerWithUnsent extends Owner {
  unsentCount: number;
}

/** The scans that the server's records on this phone do not reflect, oldest first. */
export async function listUnsynced(db: Sql, owner: Owner): Promise<QueuedScan[]> {
  return selectScans(
    db,
    `where server_url = ? and member_id = ? and stage in ('locating', 'waiting', 'sent', 'rejected')
     order by scanned_at, id`,
    [owner.serverUrl, owner.memberId],
  );
}

/**
 * Oldest first, but a scan that was never sent goes before any that is only sent again, and one
 * that the server has failed on goes last.
 */
export async function listSendable(db: Sql, owner: Owner, limit: number): Promise<NewScan[]> {
  const queued = await selectScans(
    db,
    `where server_url = ? and member_id = ? and (stage = 'waiting' or send_again)
     order by failures_alone, send_again, scanned_at, id limit ?`,
    [owner.serverUrl, owner.memberId, limit],
  );
  return queued.map(({ scan }) => scan);
}

/** Newest first. */
export async function listByIds(db: Sql, ids: string[]): Promise<QueuedScan[]> {
  const clauses = 'where id in (select value from json_each(?)) order by rowid desc';
  return selectScans(db, clauses, [JSON.stringify(ids)]);
}

export async function listOwnersWithUnsent(db: Sql): Promise<OwnerWithUnsent[]> {
  return db.read(
    `select server_url as serverUrl, member_id as memberId, member_name as memberName,
            count(*) as unsentCount
     from scans where stage in ('locating', 'waiting', 'rejected')
     group by server_url, member_id order by member_name`,
  );
}

export async function selectScans(
  db: Sql,
  clauses: string,
  params: SqlValue[],
): Promise<QueuedScan[]> {
  const rows = await db.read<Omit<QueuedScan, 'scan'> & { scan: string }>(
    `select scan, stage, attempts, rejection from scans ${clauses}`,
    params,
  );
  return rows.map((row) => ({ ...row, scan: JSON.parse(row.scan) as NewScan }));
}
