import { accountSchema, type Account } from '@tracking/domain/schemas/account';
import { assetSchema, type Asset } from '@tracking/domain/schemas/asset';
import { locationSchema, type Location } from '@tracking/domain/schemas/location';
import { rawSql, sql } from '../device/sql.ts';
import { saveRecords, type Records, type Table } from './cache/write-cache.ts';
import type { Session } from './session.ts';

/** Puts the reply to a save in the phone's lists, so that it shows even if no download follows. */
export type CacheReply<Saved> = (session: Session, reply: Saved) => Promise<void>;

export async function cacheAccount(session: Session, reply: Account): Promise<void> {
  await cacheIfNewer(session, 'accounts', accountSchema.parse(reply)).catch(ignoreFailure);
}

export async function cacheLocation(session: Session, reply: Location): Promise<void> {
  await cacheWithAccount(session, locationSchema.parse(reply)).catch(ignoreFailure);
}

/** A deleted asset leaves the lists. */
export async function cacheAsset(session: Session, reply: Asset): Promise<void> {
  await cacheWithLocation(session, assetSchema.parse(reply)).catch(ignoreFailure);
}

/** The server has the change, so the save must not look failed. The next download brings it. */
function ignoreFailure(): void {}

/** Without its location on the phone, an asset would be in no list and its code would be unknown. */
async function cacheWithLocation(session: Session, asset: Asset): Promise<void> {
  if ((await readVersion(session, 'locations', asset.locationId)) === null) {
    const { data } = await session.api.get<unknown>(`/locations/${asset.locationId}`);
    await cacheWithAccount(session, locationSchema.parse(data));
  }
  await cacheIfNewer(session, 'assets', asset);
}

async function cacheWithAccount(session: Session, location: Location): Promise<void> {
  const { accountId } = location;
  if (accountId !== null && (await readVersion(session, 'accounts', accountId)) === null) {
    const { data } = await session.api.get<unknown>(`/accounts/${accountId}`);
    await cacheIfNewer(session, 'accounts', accountSchema.parse(data));
  }
  await cacheIfNewer(session, 'locations', location);
}

async function cacheIfNewer<Name extends Table>(
  session: Session,
  table: Name,
  record: Records[Name][number],
): Promise<void> {
  const storedVersion = await readVersion(session, table, record.id);
  // A scan leaves the version alone, so a stored record of the same version may be the newer one.
  if (storedVersion !== null && storedVersion >= record.version) return;
  if (session.latestVersions.isOutdated(record)) return;
  // After a sign-out the cache is empty, or someone else's.
  if (session.isClosed) return;

  session.latestVersions.note(record);
  await saveRecords(session.device.cacheDb, { [table]: [record] });
  await session.showChanges();
}

/** Null when the phone does not have the record. */
async function readVersion({ device }: Session, table: Table, id: string): Promise<number | null> {
  const [row] = await device.cacheDb.read<{ version: number }>(
    sql`select record ->> 'version' as version from ${rawSql(table)} where id = ${id}`,
  );
  return row?.version ?? null;
}
