import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type backup_failure as enum
      ('dump_failed', 'dump_unreadable', 'no_target', 'copy_failed', 'cleanup_failed');

    -- One row, added by the first backup. Dumps leave it out, and a copy of the database under
    -- another name adds its own, so neither takes the original's dumps for its own.
    create table backup_state (
      database_name text primary key default current_database(),
      -- In the name of each of this database's dumps.
      series text not null default left(gen_random_uuid()::text, 8),
      created_at timestamptz not null,
      local_at timestamptz,
      off_site_at timestamptz,
      -- Whether the latest run failed. The last failure is kept after a good run too.
      is_failing boolean not null default false,
      failure backup_failure,
      -- For the operator alone: it can name paths and hosts.
      failure_details text not null default '',
      failed_at timestamptz,
      alerted_at timestamptz
    );
  `.execute(db);
}
