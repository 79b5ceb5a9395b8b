import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table daily_snapshots (
      company_id uuid not null references companies,
      -- In the company's time zone.
      day date not null,
      asset_count integer not null check (asset_count > 0),
      green_count integer not null,
      working_count integer not null,
      loaned_value_cents bigint not null,
      primary key (company_id, day)
    );
  `.execute(db);
}
