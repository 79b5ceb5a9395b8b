import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The finished months that were imported for the whole company. A month is written 2026-10.
    create table imported_months (
      company_id uuid not null references companies,
      month text collate "C" not null,
      primary key (company_id, month)
    );

    create table revenue_figures (
      company_id uuid not null,
      account_id uuid not null,
      month text collate "C" not null,
      cents bigint not null,
      is_typed boolean not null,
      entered_at timestamptz not null,
      primary key (company_id, account_id, month),
      foreign key (company_id, account_id) references accounts on delete cascade
    );

    -- The accounts whose summary must be worked out again, and from which day.
    create table revenue_refreshes (
      company_id uuid not null,
      account_id uuid not null,
      due_on date not null,
      primary key (company_id, account_id),
      foreign key (company_id, account_id) references accounts on delete cascade
    );

    -- The summary of an account's months. annual_revenue_cents stays the typed figure.
    alter table accounts
      add summed_revenue_cents bigint,
      add revenue_month_count integer,
      add latest_three_cents bigint,
      add has_stopped_buying boolean not null default false;

    alter table accounts
      add kept_until date,
      add kept_note text;
  `.execute(db);
}
