import { codeKey } from '@tracking/domain/code';
import type { Device } from '../device/device.ts';
import { rawSql, sql, type Sql, type Statement } from '../device/sql.ts';
import { accountKeys, assetKeys, locationKeys, type Keys } from './cache/record-keys.ts';
import type { Table } from './cache/write-cache.ts';

const RECORDS_PER_WRITE = 2000;

/**
 * Gives what an earlier version stored the keys that this one finds and sorts by, since the next
 * download may be days away. SQL cannot work them out, so no migration can. It resumes if cut.
 */
export async function rebuildKeys({ cacheDb, outboxDb }: Device): Promise<void> {
  await rekeyUnknownTags(outboxDb);
  const oldAssets = await cacheDb.read(sql`select 1 from assets where name_order is null limit 1`);
  if (oldAssets.length > 0) await rekeyCodes(cacheDb);

  await fillKeys(cacheDb, 'accounts', accountKeys);
  await fillKeys(cacheDb, 'locations', locationKeys);
  await fillKeys(cacheDb, 'assets', assetKeys);
}

async function rekeyUnknownTags(db: Sql): Promise<void> {
  const tags = sql`select unknown_tag as key from outbox where unknown_tag is not null`;
  for (const key of await outdatedKeys(db, tags)) {
    await db.write([
      sql`update outbox set unknown_tag = ${codeKey(key)} where unknown_tag = ${key}`,
    ]);
  }
}

async function rekeyCodes(db: Sql): Promise<void> {
  const codes = sql`select code_key as key from assets union all select code_key from former_codes`;
  const keys = await outdatedKeys(db, codes);
  await db.write(
    keys.flatMap((key) => [
      // As on the server, the asset that already had the plain code keeps it.
      sql`update assets set code_key = ${codeKey(key)} where code_key = ${key}
          and not exists (select 1 from assets where code_key = ${codeKey(key)})`,
      sql`update former_codes set code_key = ${codeKey(key)} where code_key = ${key}`,
    ]),
  );
}

/** Only a key with a character outside ASCII can have changed. */
async function outdatedKeys(db: Sql, stored: Statement): Promise<string[]> {
  const rows = await db.read<{ key: string }>(
    sql`select distinct key from (${stored}) where key glob '*[^ -~]*'`,
  );
  return rows.map(({ key }) => key).filter((key) => codeKey(key) !== key);
}

async function fillKeys<Stored>(
  db: Sql,
  table: Table,
  keysOf: (record: Stored) => Keys,
): Promise<void> {
  for (;;) {
    const rows = await db.read<{ id: string; record: string }>(
      sql`select id, record from ${rawSql(table)} where name_order is null limit ${RECORDS_PER_WRITE}`,
    );
    const updates = rows.map(({ id, record }) => ({
      id,
      keys: keysOf(JSON.parse(record) as Stored),
    }));
    if (updates[0] === undefined) return;

    const columns = Object.keys(updates[0].keys);
    const assignments = columns.map((name) => `${name} = given.value ->> '$.keys.${name}'`);
    await db.write([
      sql`update ${rawSql(table)} set ${rawSql(assignments.join())}
          from json_each(${JSON.stringify(updates)}) as given
          where ${rawSql(table)}.id = given.value ->> 'id'`,
    ]);
  }
}
