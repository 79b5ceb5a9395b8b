import { sql, type Kysely } from 'kysely';

// The columns name_key, code_key and search_text hold what the domain's functions of those names
// return. They sort bytewise, so that no result depends on the database's locale.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;
    create extension if not exists cube;

    create table accounts (
      company_id uuid not null references companies,
      id uuid not null default gen_random_uuid(),
      version integer not null default 1,
      change_seq bigint not null,
      name text not null,
      name_key text collate "C" not null,
      search_text text collate "C" not null,
      customer_number text,
      annual_revenue_cents bigint check (annual_revenue_cents >= 0),
      active boolean not null default true,
      primary key (company_id, id)
    );
    create unique index accounts_unique_name on accounts (company_id, name_key);
    create unique index accounts_unique_number on accounts (company_id, customer_number);
    create index accounts_by_change on accounts (company_id, change_seq, id);
    create index accounts_search on accounts using gin (search_text gin_trgm_ops)
      with (gin_pending_list_limit = 64);

    create table locations (
      company_id uuid not null references companies,
      id uuid not null default gen_random_uuid(),
      version integer not null default 1,
      change_seq bigint not null,
      account_id uuid,
      name text not null,
      name_key text collate "C" not null,
      -- A location is also found by its account's name. With a copy of it, one index serves both.
      own_search_text text not null,
      account_search_text text,
      search_text text collate "C" not null
        generated always as (own_search_text || chr(10) || coalesce(account_search_text, '')) stored,
      address text,
      route text,
      notes text,
      is_vehicle boolean not null default false,
      lat double precision check (lat between -90 and 90),
      lng double precision check (lng between -180 and 180),
      use_tax_rate numeric(7, 4) check (use_tax_rate between 0 and 100),
      active boolean not null default true,
      created_at timestamptz not null,
      primary key (company_id, id),
      foreign key (company_id, account_id) references accounts,
      check ((lat is null) = (lng is null)),
      constraint locations_vehicle_is_storage check (not is_vehicle or account_id is null),
      constraint locations_vehicle_has_no_pin check (not is_vehicle or lat is null)
    );
    create unique index locations_unique_name on locations (company_id, account_id, name_key);
    create unique index locations_unique_storage_name on locations (company_id, name_key)
      where account_id is null;
    create index locations_by_name on locations (company_id, name_key, id);
    create index locations_by_change on locations (company_id, change_seq, id);
    create index locations_search on locations using gin (search_text gin_trgm_ops)
      with (gin_pending_list_limit = 64);
    -- Each pin as a point in space, so that the nearest are found anywhere on the globe.
    create index locations_by_pin on locations
      using gist (cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]))
      where lat is not null;

    create type delete_reason as enum ('mistake', 'sold', 'scrapped', 'lost', 'other');

    create table assets (
      company_id uuid not null,
      id uuid not null default gen_random_uuid(),
      location_id uuid not null,
      change_seq bigint not null,
      created_at timestamptz not null,
      version integer not null default 1,

      -- What lights and totals read comes before the text, where a full pass reaches it sooner.
      working boolean not null default true,
      use_tax_paid boolean not null default false,
      distance_is_reliable boolean not null default false,
      deleted_at timestamptz,
      cost_cents bigint check (cost_cents >= 0),
      not_found_at timestamptz,
      last_scanned_at timestamptz,
      distance_m double precision,
      last_lat double precision,
      last_lng double precision,
      last_accuracy_m double precision,

      code text not null,
      code_key text collate "C" not null,
      name text not null,
      category text,
      serial text,
      search_text text collate "C" not null,

      purchase_date date,
      useful_life_years integer check (useful_life_years between 1 and 40),
      salvage_cents bigint not null default 0 check (salvage_cents between 0 and cost_cents),
      delete_reason delete_reason,
      disposed_on date,
      proceeds_cents bigint check (proceeds_cents >= 0),

      last_scan_id uuid,
      not_found_scan_id uuid,
      assigned_at timestamptz,
      assigned_by_scan_id uuid,
      working_set_at timestamptz,
      working_set_by_scan_id uuid,
      -- A copy from the last scan, whose foreign key has already checked it.
      last_visited_location_id uuid,

      primary key (company_id, id),
      foreign key (company_id, location_id) references locations,
      check ((deleted_at is null) = (delete_reason is null))
    );
    create unique index assets_unique_code on assets (company_id, code_key)
      where deleted_at is null;
    create index assets_by_location on assets (company_id, location_id);
    create index assets_by_change on assets (company_id, change_seq, id);
    -- Each search reads the whole pending list, and each scan adds to it, so it is kept short.
    create index assets_search on assets using gin (search_text gin_trgm_ops)
      with (gin_pending_list_limit = 512);

    create table placements (
      company_id uuid not null,
      asset_id uuid not null,
      id bigint generated always as identity,
      location_id uuid not null,
      -- Null for an asset's first placement, which stands for all earlier time too.
      placed_at timestamptz,
      -- The move, or the scan that the asset was created from, which may not have arrived yet.
      scan_id uuid,
      primary key (company_id, asset_id, id),
      foreign key (company_id, asset_id) references assets,
      foreign key (company_id, location_id) references locations
    );
    create index placements_by_location on placements (company_id, location_id);
  `.execute(db);
}
