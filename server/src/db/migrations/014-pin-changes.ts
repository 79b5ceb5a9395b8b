import { sql, type Kysely } from 'kysely';

/** Keeps where each pin came from, and which pin it replaced. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type pin_source as enum ('scan', 'entered', 'imported', 'unknown');

    -- A location's newest row describes its present pin. An undo deletes that row.
    create table pin_changes (
      company_id uuid not null,
      location_id uuid not null,
      id bigint generated always as identity,
      source pin_source not null,
      changed_at timestamptz not null,
      member_id uuid,
      scan_id uuid,
      earlier_lat double precision,
      earlier_lng double precision,
      primary key (company_id, location_id, id),
      foreign key (company_id, location_id) references locations,
      foreign key (company_id, member_id) references members,
      -- A scan sets its pin before it is stored itself.
      foreign key (company_id, scan_id) references scans deferrable initially deferred,
      check ((source = 'scan') = (scan_id is not null)),
      check ((earlier_lat is null) = (earlier_lng is null))
    );
  `.execute(db);
  await collectLoggedPins(db);
  await recoverSources(db);
}

/** Each pin in the change log, for the locations whose last logged pin is their present one. */
async function collectLoggedPins(db: Kysely<unknown>): Promise<void> {
  await sql`
    create temporary table logged_pins on commit drop as
    select company_id, id, record_id as location_id, action, changed_at, member_id,
      (fields #>> '{lat,to}')::float8 as lat,
      (fields #>> '{lng,to}')::float8 as lng,
      (fields #>> '{lat,from}')::float8 as earlier_lat,
      (fields #>> '{lng,from}')::float8 as earlier_lng,
      id = max(id) over (partition by company_id, record_id) as is_last,
      count(*) over (partition by company_id, member_id, changed_at) as pins_in_same_write
    from changes
    where record_type = 'location' and fields ? 'lat';

    delete from logged_pins
    using logged_pins as last
      join locations on (locations.company_id, locations.id) = (last.company_id, last.location_id)
    where (logged_pins.company_id, logged_pins.location_id) = (last.company_id, last.location_id)
      and last.is_last and (last.lat, last.lng) is distinct from (locations.lat, locations.lng);

    update logged_pins set earlier_lat = null, earlier_lng = null
    where earlier_lat = 0 and earlier_lng = 0;

    analyze logged_pins;
  `.execute(db);
}

/**
 * A scan set a first pin if it has the same coordinates, and the same write stored it or gave it
 * its asset. Only an import saves several other pins in one write. A single one was entered, unless
 * its member has ever been an administrator, and so could have imported it.
 */
async function recoverSources(db: Kysely<unknown>): Promise<void> {
  await sql`
    with administrators as (
      select id from members where role = 'admin'
      union
      select record_id from changes where record_type = 'member' and fields #>> '{role,from}' = 'admin'
    ),
    pinning_scans as (
      select distinct on (pin.id) pin.id as change_id, scans.id as scan_id, scans.scanned_at,
        scans.member_id
      from logged_pins as pin
        join scans on (scans.company_id, scans.lat, scans.lng) = (pin.company_id, pin.lat, pin.lng)
      where pin.action = 'edited' and pin.earlier_lat is null and scans.kind <> 'missing'
        and scans.asset_id is not null
        and (
          scans.received_at = pin.changed_at
          or exists (
            select from changes
            where (changes.company_id, changes.record_id) = (scans.company_id, scans.asset_id)
              and changes.changed_at = pin.changed_at
          )
        )
      order by pin.id, scans.location_id = pin.location_id desc, scans.scanned_at, scans.id
    )
    insert into pin_changes (
      company_id, location_id, source, changed_at, member_id, scan_id, earlier_lat, earlier_lng
    )
    select pin.company_id, pin.location_id,
      case
        when scan.scan_id is not null then 'scan'
        when pins_in_same_write > 1 then 'imported'
        when pin.member_id in (select id from administrators) then 'unknown'
        else 'entered'
      end::pin_source,
      coalesce(scan.scanned_at, pin.changed_at), coalesce(scan.member_id, pin.member_id),
      scan.scan_id, earlier_lat, earlier_lng
    from logged_pins as pin left join pinning_scans as scan on scan.change_id = pin.id
    order by pin.id;

    -- Checks that are still deferred would keep a later migration from altering these tables.
    set constraints all immediate;
  `.execute(db);
}
