import { rawSql, sql, type Sql } from '../device/sql.ts';

/** The statements that take a database one version on. A released migration never changes. */
export type Migration = string[];

export async function migrate(db: Sql, migrations: Migration[]): Promise<void> {
  const [row] = await db.read<{ user_version: number }>(sql`pragma user_version`);
  const pending = migrations.slice(row?.user_version ?? 0).flat();
  if (pending.length === 0) return;

  await db.write([...pending, `pragma user_version = ${migrations.length}`].map(rawSql));
}
