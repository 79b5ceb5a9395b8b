import type { CapturedScan } from '@tracking/domain/captured-scan';
import { codeKey } from '@tracking/domain/code';
import type { Device } from '../../device/device.ts';
import { listOf, sql, type Sql, type Statement } from '../../device/sql.ts';
import { hasFinishedDownload, type Session } from '../session.ts';
import { ownedBy, type Owner } from './owner.ts';

/** The latest scan of each code that no asset has, newest first. */
export async function listUnknownTags({ device, owner, state }: Session): Promise<CapturedScan[]> {
  if (!hasFinishedDownload(state.getState())) return [];

  // SQLite takes `payload` from the row that gave the maximum.
  const rows = await device.outboxDb.read<{ payload: string }>(sql`
    select payload, max(made_at) as latest from outbox
    where ${isOpenTagOf(owner)} group by unknown_tag order by latest desc`);
  return rows.map((row) => JSON.parse(row.payload) as CapturedScan);
}

/** Takes a tag off this phone's list. Its scans still go to the server. */
export async function closeTag(session: Session, code: string): Promise<void> {
  await closeKeys(session.device.outboxDb, session.owner, [codeKey(code)]);
  await session.showChanges();
}

/** Closes a tag whose code was corrected. Its scans then name the asset, as they do on the server. */
export async function assignTagToAsset(
  session: Session,
  code: string,
  assetId: string,
): Promise<void> {
  await session.device.outboxDb.write([
    sql`update outbox set unknown_tag = null, payload = json_set(payload, '$.assetId', ${assetId})
        where ${isOpenTagOf(session.owner)} and unknown_tag = ${codeKey(code)}`,
  ]);
  await session.showChanges();
}

/**
 * Closes the tags whose code an asset now has. That is stored, so that a tag does not come back
 * when its asset is deleted or gets a new sticker.
 */
export async function closeMatchedTags({ outboxDb, cacheDb }: Device, owner: Owner): Promise<void> {
  const open = await outboxDb.read<{ key: string }>(
    sql`select distinct unknown_tag as key from outbox where ${isOpenTagOf(owner)}`,
  );
  if (open.length === 0) return;

  const openKeys = open.map(({ key }) => key);
  const taken = await cacheDb.read<{ key: string }>(
    sql`select code_key as key from assets where code_key in ${listOf(openKeys)}`,
  );
  const takenKeys = taken.map(({ key }) => key);
  if (takenKeys.length > 0) await closeKeys(outboxDb, owner, takenKeys);
}

async function closeKeys(db: Sql, owner: Owner, keys: string[]): Promise<void> {
  await db.write([
    sql`update outbox set unknown_tag = null
        where ${isOpenTagOf(owner)} and unknown_tag in ${listOf(keys)}`,
  ]);
}

/** A scan that named no asset holds its code's key in `unknown_tag` until the tag is dealt with. */
function isOpenTagOf(owner: Owner): Statement {
  return sql`${ownedBy(owner)} and unknown_tag is not null`;
}
