import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter type import_kind add value 'revenue';
    alter type change_action add value 'importedRevenue';

    create index revenue_figures_by_month on revenue_figures (company_id, month);

    -- What a revenue import does to each month. Its undo deletes a row once that is taken back.
    create table import_months (
      company_id uuid not null,
      import_id uuid not null,
      month text collate "C" not null,
      plan json not null,
      -- The number of the write that stored it, and the month as it was before that.
      stored_seq bigint,
      replaced json,
      primary key (company_id, import_id, month),
      foreign key (company_id, import_id) references imports on delete cascade
    );

    -- The names that a revenue import will have remembered once it is committed.
    create table import_names (
      company_id uuid not null,
      import_id uuid not null,
      name_key text collate "C" not null,
      name text not null,
      account_id uuid,
      primary key (company_id, import_id, name_key),
      foreign key (company_id, import_id) references imports on delete cascade
    );

    create table revenue_names (
      company_id uuid not null references companies,
      id uuid not null default gen_random_uuid(),
      name_key text collate "C" not null,
      name text not null,
      -- Null ignores the name. No foreign key: removed_records leads from a merged account on.
      account_id uuid,
      -- The import whose undo forgets it. Null once someone has changed it.
      import_id uuid,
      primary key (company_id, id),
      unique (company_id, name_key)
    );
  `.execute(db);
}
