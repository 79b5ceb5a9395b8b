import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table members add can_view_reports boolean not null default false`.execute(db);
}
