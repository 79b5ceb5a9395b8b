import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type backlog_task as enum ('remeasureAssets', 'refileScans');

    create table backlog (
      company_id uuid not null references companies,
      id bigint generated always as identity,
      task backlog_task not null,
      record_ids uuid[] not null,
      primary key (company_id, id)
    );
  `.execute(db);
}
