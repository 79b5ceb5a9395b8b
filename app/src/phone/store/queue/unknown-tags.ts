import { codeKey } from '@tracking/domain/code';
import type { NewScan } from '@tracking/domain/schemas/scan';
import type { Device } from '../../device/device.ts';
import type { Sql } from '../../device/sql.ts';
import { isListWhole, type Session } from '../session.ts';
import type { Owner } from './queued-scan.ts';

// A scan that named no asset holds its code's key in `open_tag` until the tag is dealt with.
const OPEN = 'server_url = ? and member_id = ? and open_tag is not null';

/** The latest scan of each code that no asset has, newest first. */
export async function listUnknownTags({ device, owner, state }: Session): Promise<NewScan[]> {
  const hasWholeList = isListWhole(state.getState());
  if (!hasWholeList) return [];

  // SQLite takes `scan` from the row that gave the maximum.
  const rows = await device.queueDb.read<{ scan: string }>(
    `select scan, max(scanned_at) as latest from scans
     where ${OPEN} group by open_tag order by latest desc`,
    [owner.serverUrl, owner.memberId],
  );
  return rows.map((row) => JSON.parse(row.scan) as NewScan);
}

/** Takes a tag off this phone's list. Its scans still go to the server. */
export async function closeTag(session: Session, code: string): Promise<void> {
  await closeKeys(session.device.queueDb, session.owner, [codeKey(code)]);
  await session.showChanges();
}

/** Closes a tag whose code was corrected. Its scans then name the asset, as they do on the server. */
export async function giveTagTo(session: Session, code: string, assetId: string): Promise<void> {
  const { device, owner } = session;
  const sql = `update scans set open_tag = null, scan = json_set(scan, '$.assetId', ?)
    where ${OPEN} and open_tag = ?`;
  await device.queueDb.write([[sql, [assetId, owner.serverUrl, owner.memberId, codeKey(code)]]]);
  await session.showChanges();
}

/** For good, so that a tag does not come back when its asset is deleted or gets a new sticker. */
export async function closeTakenTags({ queueDb, cacheDb }: Device, owner: Owner): Promise<void> {
  const open = await queueDb.read<{ key: string }>(
    `select distinct open_tag as key from scans where ${OPEN}`,
    [owner.serverUrl, owner.memberId],
  );
  if (open.length === 0) return;

  const taken = await cacheDb.read<{ key: string }>(
    'select code_key as key from assets where code_key in (select value from json_each(?))',
    [JSON.stringify(open.map(({ key }) => key))],
  );
  const takenKeys = taken.map(({ key }) => key);
  if (takenKeys.length > 0) await closeKeys(queueDb, owner, takenKeys);
}

async function closeKeys(db: Sql, owner: Owner, keys: string[]): Promise<void> {
  const sql = `update scans set open_tag = null
    where ${OPEN} and open_tag in (select value from json_each(?))`;
  await db.write([[sql, [owner.serverUrl, owner.memberId, JSON.stringify(keys)]]]);
}
