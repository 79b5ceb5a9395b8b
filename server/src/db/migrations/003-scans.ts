import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type scan_kind as enum ('confirm', 'quick', 'move', 'unknown', 'missing');

    create table scans (
      company_id uuid not null,
      -- The clientId that the phone gave it, so the primary key keeps out duplicates.
      id uuid not null,
      member_id uuid not null,
      kind scan_kind not null,
      scanned_at timestamptz not null,
      received_at timestamptz not null,
      raw_code text not null,
      code_key text collate "C" not null,
      typed boolean not null,
      lat double precision,
      lng double precision,
      accuracy_m double precision,
      working boolean,
      note text,
      visited_location_id uuid,
      moved_to_location_id uuid,

      -- Null for an unknown tag. Its kind is kept as sent, for the asset that may take it over.
      asset_id uuid,
      -- Where the asset was assigned at scanned_at, and how far from there it was seen.
      location_id uuid,
      account_id uuid,
      distance_m double precision,

      primary key (company_id, id),
      foreign key (company_id, member_id) references members,
      foreign key (company_id, asset_id) references assets,
      foreign key (company_id, location_id) references locations,
      foreign key (company_id, account_id) references accounts,
      foreign key (company_id, visited_location_id) references locations,
      foreign key (company_id, moved_to_location_id) references locations,
      check ((kind = 'move') = (moved_to_location_id is not null)),
      check ((lat is null) = (lng is null))
    );
    create index scans_by_time on scans (company_id, scanned_at, id);
    create index scans_by_asset on scans (company_id, asset_id, scanned_at, id);
    create index scans_by_location on scans (company_id, location_id, scanned_at, id);
    create index scans_by_account on scans (company_id, account_id, scanned_at, id);
    -- A hash index, because an unknown QR code can be too long for a B-tree.
    create index scans_unknown_codes on scans using hash (code_key) where asset_id is null;
  `.execute(db);
}
