import type { CapturedScan } from '@tracking/domain/captured-scan';
import { codeKey } from '@tracking/domain/code';
import { assetMatcher } from '@tracking/domain/scan-attribution';
import type { Asset } from '@tracking/domain/schemas/asset';
import { listOf, sql, type Sql, type Statement } from '../../device/sql.ts';
import type { SendProgress } from './items.ts';
import { ownedBy, type Owner } from './owner.ts';
import { IS_UNSYNCED } from './read-outbox.ts';
import { SWAP_MOVES } from './swaps.ts';
import { addItemStatements, type NewItem } from './write-outbox.ts';

export interface OutboxScan extends SendProgress {
  scan: CapturedScan;
}

export function scanItem(scan: CapturedScan, sendStatus: NewItem['sendStatus']): NewItem {
  return { id: scan.id, kind: 'scan', payload: scan, madeAt: scan.scannedAt, sendStatus };
}

/** `alongside` is stored with the scan or not at all. */
export async function addScan(
  db: Sql,
  owner: Owner,
  scan: CapturedScan,
  sendStatus: NewItem['sendStatus'],
  alongside: Statement[] = [],
): Promise<void> {
  const statements = [...addItemStatements(owner, scanItem(scan, sendStatus)), ...alongside];
  if (scan.assetId === null) {
    const tag = codeKey(scan.rawCode);
    statements.push(sql`update outbox set unknown_tag = ${tag} where id = ${scan.id}`);
  }
  await db.write(statements);
}

/** Stores a better position for a scan that is still locating. `waiting` makes it final. */
export async function updateLocatingScan(
  db: Sql,
  scan: CapturedScan,
  sendStatus: NewItem['sendStatus'],
): Promise<void> {
  const json = JSON.stringify(scan);
  await db.write([
    sql`update outbox
        set payload = iif(kind = 'swap', json_set(payload, '$.putIn', json(${json})), ${json}),
            send_status = ${sendStatus}
        where id = ${scan.id} and send_status = 'locating'`,
  ]);
}

/** Oldest first. */
export async function listUnsyncedScans(db: Sql, owner: Owner): Promise<OutboxScan[]> {
  return selectScans(db, sql`${ownedBy(owner)} and ${IS_UNSYNCED}`);
}

export async function listLocatingScans(db: Sql, owner: Owner): Promise<OutboxScan[]> {
  return selectScans(db, sql`${ownedBy(owner)} and send_status = 'locating'`);
}

/** The last one stored comes first. */
export async function listScansById(db: Sql, ids: string[]): Promise<OutboxScan[]> {
  return selectScans(db, sql`id in ${listOf(ids)}`, sql`rowid desc`);
}

/** The member's scans of an asset that this phone still holds, sent or not. */
export async function listScansOfAsset(db: Sql, owner: Owner, asset: Asset): Promise<OutboxScan[]> {
  // Once a scan that named no asset is synced, only the server can say which asset took it.
  const candidates = await selectScans(
    db,
    sql`${ownedBy(owner)} and send_status <> 'rejected' and (
      payload ->> 'assetId' = ${asset.id}
      or (payload ->> 'assetId' is null and send_status <> 'synced')
    )`,
  );
  const assetOf = assetMatcher([asset]);
  return candidates.filter(({ scan }) => assetOf(scan) !== null);
}

/** The rows of the scans that meet the condition. The two moves of a swap count as scans too. */
export function scansWhere(condition: Statement): Statement {
  const columns = sql`rowid as rowid, id, payload, made_at, send_status, attempts, rejection`;
  return sql`(
    select ${columns} from outbox where kind = 'scan' and (${condition})
    union all
    select ${columns} from ${SWAP_MOVES} where ${condition}
  )`;
}

export async function selectScans(
  db: Sql,
  condition: Statement,
  order: Statement = sql`made_at, id`,
): Promise<OutboxScan[]> {
  const rows = await db.read<SendProgress & { payload: string }>(sql`
    select payload, send_status as sendStatus, attempts, rejection
    from ${scansWhere(condition)} order by ${order}`);
  return rows.map(({ payload, ...row }) => ({ ...row, scan: JSON.parse(payload) as CapturedScan }));
}
