import { sql, type Kysely } from 'kysely';

/** Adds strays and the day of a backdated move. Migration 016 has the stored scans corrected. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await addDaysOfMoves(db);
  await addStrays(db);
}

async function addDaysOfMoves(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Set for a backdated move, of which only the day is known. Its scans decide placed_at.
    alter table placements
      add column day_start timestamptz,
      add column day_end timestamptz,
      add check ((day_start is null) = (day_end is null)),
      add check (placed_at >= day_start and placed_at < day_end);
    create index placements_desk_moves on placements (company_id, id)
      where placed_at is not null and scan_id is null;

    -- Until now, such a move was put at the first instant of its day.
    update placements set
      day_start = placed_at,
      day_end = ((placed_at at time zone time_zone)::date + 1)::timestamp at time zone time_zone
    from companies
    where companies.id = company_id and scan_id is null
      and (placed_at at time zone time_zone)::date
        > ((placed_at - interval '1 millisecond') at time zone time_zone)::date;
  `.execute(db);
}

async function addStrays(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table scans
      -- Where the scan was made, if not at its asset's location. Stored for the indexes below.
      add column stray_location_id uuid,
      add column stray_account_id uuid,
      -- Its position is not at its own location, so a new pin nearby can make it a stray.
      add column may_be_stray boolean not null default false,
      add foreign key (company_id, stray_location_id) references locations,
      add foreign key (company_id, stray_account_id) references accounts;

    create index scans_strays_by_location on scans (company_id, stray_location_id, scanned_at, id)
      where stray_location_id is not null;
    create index scans_strays_by_account on scans (company_id, stray_account_id, scanned_at, id)
      where stray_account_id is not null;
    create index scans_possible_strays on scans (company_id, lat) where may_be_stray;
    create index scans_on_visits_elsewhere on scans (company_id, visited_location_id)
      where visited_location_id <> location_id;
  `.execute(db);
}
