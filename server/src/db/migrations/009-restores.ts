import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table restores (
      company_id uuid not null references companies,
      change_seq bigint not null,
      -- The backup held everything up to this time.
      restored_to timestamptz not null,
      primary key (company_id, change_seq)
    );

    -- The administrators who have yet to dismiss the notice of the last restore.
    create table restore_notices (
      company_id uuid not null,
      member_id uuid not null,
      mailed boolean not null default false,
      primary key (company_id, member_id),
      foreign key (company_id, member_id) references members
    );
  `.execute(db);
}
