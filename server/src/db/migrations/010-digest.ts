import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table members add column wants_digest boolean not null default true;

    create table last_digests (
      company_id uuid primary key references companies,
      -- The Monday of the last week that was dealt with, even if there was nothing to mail.
      week date not null,
      -- What was red when a digest was last mailed. Lights are stored nowhere else.
      red_asset_ids uuid[] not null default '{}'
    );
  `.execute(db);
}
