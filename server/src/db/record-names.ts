import { STORAGE } from '@tracking/domain/place-name';
import { sql } from 'kysely';
import type { CompanyScope, Database } from './database.ts';
import { nameOf } from './names.ts';

/** By id, a name that tells each of these records from all others, whichever kind it is. */
export async function findRecordNames(
  db: Database,
  companyId: string,
  ids: string[],
): Promise<Map<string, string>> {
  const isWanted = sql`company_id = ${companyId} and id = wanted.id`;
  const accountName = nameOf('accounts', companyId, 'locations.accountId');
  const ownerName = sql`coalesce(${accountName}, nullif(${sql.lit(STORAGE)}, name))`;

  const { rows } = await sql<{ id: string; name: string | null }>`
    select wanted.id, coalesce(
      (select name || ' (' || code || ')' from assets where ${isWanted}),
      (select concat_ws(' · ', ${ownerName}, name) from locations where ${isWanted}),
      (select name from accounts where ${isWanted}),
      (select name from categories where ${isWanted}),
      (select name from routes where ${isWanted}),
      (select name from extra_fields where ${isWanted}),
      (select coalesce(name, email) from members where ${isWanted}),
      (select name from companies where id = ${companyId} and id = wanted.id),
      (select name from removed_records where ${isWanted})
    ) as name
    from unnest(${[...new Set(ids)]}::uuid[]) as wanted (id)
  `.execute(db);

  const names = new Map<string, string>();
  for (const { id, name } of rows) {
    if (name !== null) names.set(id, name);
  }
  return names;
}

export async function findRecordName(
  { db, companyId }: CompanyScope,
  id: string,
): Promise<string | undefined> {
  const names = await findRecordNames(db, companyId, [id]);
  return names.get(id);
}
