import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table companies add column ios_install_url text, add column android_install_url text;

    -- Null where the link was not mailed, or was mailed before this was recorded.
    alter table invites
      add column mail_status text check (mail_status in ('waiting', 'sent', 'refused')),
      add column mail_problem text;
  `.execute(db);
}
