import { sql, type Kysely } from 'kysely';

/** Adds strays and the day of a backdated move. The backlog then corrects what is stored already. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await addBacklogTasks(db);
  await addDaysOfMoves(db);
  await addStrays(db);
  await followChangesOfPins(db);
}

/** The type is made anew, because a value added to it could not be used in this transaction. */
async function addBacklogTasks(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table backlog alter column task type text;
    drop type backlog_task;
    create type backlog_task as enum (
      'remeasureAssets', 'refileScans', 'retrackBackdatedMoves', 'markStrays', 'markStraysAround'
    );
    alter table backlog alter column task type backlog_task using task::backlog_task;
  `.execute(db);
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

    insert into backlog (company_id, task, record_ids)
    select company_id, 'retrackBackdatedMoves', ids[start : start + 49]
    from (
      select company_id, array_agg(distinct asset_id) as ids
      from placements where day_start is not null
      group by company_id
    ) as moved, generate_series(1, cardinality(ids), 50) as start;
  `.execute(db);
}

async function addStrays(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table scans
      -- Where the scan was made, if that is not where it is filed. They only serve the indexes.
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

/** Forms, scans and imports all change pins. With triggers, none of them can forget the strays. */
async function followChangesOfPins(db: Kysely<unknown>): Promise<void> {
  await sql`
    create function queue_strays_around(company uuid, location_ids uuid[]) returns void
    language sql as $$
      insert into backlog (company_id, task, record_ids)
      select company, 'markStraysAround', location_ids[start : start + 49]
      from generate_series(1, cardinality(location_ids), 50) as start
      where exists (select from scans where company_id = company)
    $$;

    create function note_new_pins() returns trigger language plpgsql as $$
    begin
      perform queue_strays_around(company_id, array_agg(id))
      from new_rows where lat is not null
      group by company_id;
      return null;
    end $$;
    create trigger note_new_pins after insert on locations
      referencing new table as new_rows
      for each statement execute function note_new_pins();

    create function note_changed_pins() returns trigger language plpgsql as $$
    begin
      perform queue_strays_around(company_id, array_agg(id))
      from (
        select company_id, id, lat, lng, is_vehicle, active from new_rows
        except
        select company_id, id, lat, lng, is_vehicle, active from old_rows
      ) as changed
      group by company_id;
      return null;
    end $$;
    create trigger note_changed_pins after update on locations
      referencing old table as old_rows new table as new_rows
      for each statement execute function note_changed_pins();

    create function note_changed_radius() returns trigger language plpgsql as $$
    begin
      perform queue_strays_around(new.id, array(select id from locations where company_id = new.id));
      return null;
    end $$;
    create trigger note_changed_radius after update on companies
      for each row when (old.radius_meters <> new.radius_meters)
      execute function note_changed_radius();

    select queue_strays_around(company_id, array_agg(id)) from locations group by company_id;
  `.execute(db);
}
