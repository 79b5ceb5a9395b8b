import { nameKey } from '@tracking/domain/text';
import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';

/** For a row of `routes`. One with neither a driver nor a location is as good as gone. */
export const IS_ROUTE_IN_USE: RawBuilder<boolean> = sql`(
  routes.driver_id is not null or exists (
    select from locations where (company_id, route) = (routes.company_id, routes.name)
  )
)`;

/** The same records, each with its route spelt as that route is. A new name makes the route. */
export async function withRouteSpellings<Located extends { route?: string | null }>(
  write: Write,
  records: Located[],
): Promise<Located[]> {
  const names = records.flatMap(({ route }) => route ?? []);
  if (names.length === 0) return records;

  const spellings = await findOrAddRoutes(write, names);
  return records.map((record) =>
    record.route ? { ...record, route: spellings.get(nameKey(record.route)) } : record,
  );
}

/** Each route's name, by its key. */
async function findOrAddRoutes(
  { db, companyId }: Write,
  names: string[],
): Promise<Map<string, string>> {
  const inUse = await db
    .selectFrom('routes')
    .select(['name', 'nameKey'])
    .where('companyId', '=', companyId)
    .where('nameKey', '=', anyOf([...new Set(names.map(nameKey))]))
    .where(IS_ROUTE_IN_USE)
    .execute();
  const spellings = new Map(inUse.map((route) => [route.nameKey, route.name]));

  const added = [];
  for (const name of names) {
    if (spellings.has(nameKey(name))) continue;
    spellings.set(nameKey(name), name);
    added.push({ companyId, name, nameKey: nameKey(name) });
  }
  if (added.length > 0) {
    await db
      .insertInto('routes')
      .values(added)
      .onConflict((unused) =>
        unused.constraint('routes_unique_name').doUpdateSet((eb) => ({
          name: eb.ref('excluded.name'),
        })),
      )
      .execute();
  }
  return spellings;
}
