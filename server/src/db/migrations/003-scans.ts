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

    create table dismissed_tags (
      company_id uuid not null references companies,
      -- Stands for code_key in the key, because a QR code can be too long for a B-tree.
      code_hash text not null,
      code_key text collate "C" not null,
      primary key (company_id, code_hash)
    );

    -- One update for a whole batch, with no round trip. An index would cost a write for each scan.
    create function note_last_scan_of_members() returns trigger language plpgsql as $$
    begin
      update members set last_scanned_at = latest.scanned_at
      from (
        select company_id, member_id, max(scanned_at) as scanned_at from new_scans group by 1, 2
      ) as latest
      where members.company_id = latest.company_id and members.id = latest.member_id
        and (members.last_scanned_at is null or members.last_scanned_at < latest.scanned_at);
      return null;
    end $$;
    create trigger note_last_scan_of_members after insert on scans
      referencing new table as new_scans
      for each statement execute function note_last_scan_of_members();
  `.execute(db);
}
