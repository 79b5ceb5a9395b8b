import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table use_tax_payments (
      company_id uuid not null,
      asset_id uuid not null,
      -- The year whose report it was recorded in. It is often paid early in the next.
      year integer not null,
      location_id uuid not null,
      cost_cents bigint,
      -- These three are null for tax that was paid to the vendor.
      paid_on date,
      use_tax_rate numeric(7, 4),
      amount_cents bigint,
      primary key (company_id, asset_id),
      foreign key (company_id, asset_id) references assets,
      foreign key (company_id, location_id) references locations,
      check (num_nulls(paid_on, use_tax_rate, amount_cents) in (0, 3))
    );

    create table filed_years (
      company_id uuid not null,
      year integer not null,
      member_id uuid not null,
      filed_at timestamptz not null,
      book_value_cents bigint not null default 0,
      primary key (company_id, year),
      foreign key (company_id, member_id) references members
    );

    -- Copies of what the year's figures are worked out from. They have no foreign key to their
    -- originals, which are never erased: checking one would lock every asset.
    create table filed_assets (
      company_id uuid not null,
      year integer not null,
      id uuid not null,
      location_id uuid not null,
      cost_cents bigint,
      salvage_cents bigint not null,
      useful_life_years integer,
      purchase_date date,
      disposed_on date,
      delete_reason delete_reason,
      proceeds_cents bigint,
      use_tax_paid boolean not null,
      owed_use_tax boolean not null,
      category text,
      code text not null,
      code_key text collate "C" not null,
      name text not null,
      search_text text collate "C" not null,
      primary key (company_id, year, id),
      foreign key (company_id, year) references filed_years on delete cascade
    );

    create table filed_locations (
      company_id uuid not null,
      year integer not null,
      id uuid not null,
      use_tax_rate numeric(7, 4),
      name text not null,
      name_key text collate "C" not null,
      account_id uuid,
      account_name text,
      account_key text collate "C" not null,
      address text,
      search_text text collate "C" not null,
      primary key (company_id, year, id),
      foreign key (company_id, year) references filed_years on delete cascade
    );
  `.execute(db);
}
