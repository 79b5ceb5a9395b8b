import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table label_runs (
      company_id uuid not null,
      id uuid not null default gen_random_uuid(),
      -- Orders the company's runs, even two of the same instant.
      change_seq bigint not null,
      member_id uuid,
      issued_at timestamptz not null,
      prefix text not null,
      -- The next run with this prefix starts above it.
      last_number integer not null,
      -- Not a range, because a run passes over codes that are taken.
      codes text[] not null,
      primary key (company_id, id),
      foreign key (company_id, member_id) references members,
      unique (company_id, prefix, last_number)
    );
    create index label_runs_by_change on label_runs (company_id, change_seq);
  `.execute(db);
}
