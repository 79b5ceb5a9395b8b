import type { Write } from '../../db/write.ts';

export async function readVersion(
  { db, companyId }: Write,
  table: 'accounts' | 'locations',
  id: string,
): Promise<number> {
  const { version } = await db
    .selectFrom(table)
    .select('version')
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return version;
}
