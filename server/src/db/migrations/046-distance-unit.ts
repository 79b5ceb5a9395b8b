import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table companies
      add distance_unit text not null default 'km' check (distance_unit in ('km', 'mi'))
  `.execute(db);
}
