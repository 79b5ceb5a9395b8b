import { sql, type Kysely, type RawBuilder } from 'kysely';

/** Adds the mark for a mocked position, and takes back what was stored as evidence but is none. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table scans add column mocked boolean not null default false`.execute(db);
  await measureAssetsMadeAtADesk(db);
  await dropZeroPoints(db);
  await dropBaselessDistances(db);
  // Every phone downloads the corrected records.
  await sql`update company_counters set sync_epoch = gen_random_uuid()`.execute(db);
}

/**
 * An asset that one member made from another's scan was made at a desk. That scan does not place
 * the asset, and a pin that it set goes too, unless a later scan has been made in reach of it.
 */
async function measureAssetsMadeAtADesk(db: Kysely<unknown>): Promise<void> {
  await sql`
    create temporary table desk_tags on commit drop as
    select scans.company_id, scans.id as scan_id, scans.asset_id, scans.location_id,
      scans.lat, scans.lng, creation.changed_at as asset_created_at
    from placements
      join scans on (scans.company_id, scans.id) = (placements.company_id, placements.scan_id)
      join changes as creation
        on (creation.company_id, creation.record_id) = (placements.company_id, placements.asset_id)
    where placements.placed_at is null and scans.asset_id = placements.asset_id
      and creation.action = 'created' and creation.member_id <> scans.member_id;

    update placements set scan_id = null
    from desk_tags as tag
    where (placements.company_id, placements.asset_id) = (tag.company_id, tag.asset_id)
      and placed_at is null;

    update locations set lat = null, lng = null, version = locations.version + 1
    from desk_tags as tag join companies on companies.id = tag.company_id
    where (locations.company_id, locations.id) = (tag.company_id, tag.location_id)
      and (locations.lat, locations.lng) = (tag.lat, tag.lng)
      and exists (
        select from changes
        where (changes.company_id, changes.record_id) = (tag.company_id, tag.location_id)
          and changed_at = tag.asset_created_at and action = 'edited'
      )
      and not exists (
        select from scans
        where (scans.company_id, scans.location_id) = (tag.company_id, tag.location_id)
          and received_at > tag.asset_created_at
          and kind in ('confirm', 'quick') and distance_m <= companies.radius_meters
          and scans.id not in (select scan_id from desk_tags)
      );

    update scans set distance_m = ${metersFromPin('scans.lat', 'scans.lng')}
    from desk_tags as tag
      join locations on (locations.company_id, locations.id) = (tag.company_id, tag.location_id)
    where (scans.company_id, scans.id) = (tag.company_id, tag.scan_id) and not is_vehicle;

    update assets set
      assigned_by_scan_id = null,
      distance_m = case when last_scan_id = scans.id then scans.distance_m else assets.distance_m end
    from desk_tags as tag
      join scans on (scans.company_id, scans.id) = (tag.company_id, tag.scan_id)
    where (assets.company_id, assets.id) = (tag.company_id, tag.asset_id) and assigned_at is null;
  `.execute(db);
}

async function dropZeroPoints(db: Kysely<unknown>): Promise<void> {
  await sql`
    update scans set distance_m = null
    from locations
    where (locations.company_id, locations.id) = (scans.company_id, scans.location_id)
      and locations.lat = 0 and locations.lng = 0 and kind <> 'move';
    update locations set lat = null, lng = null, version = version + 1 where lat = 0 and lng = 0;

    update scans set lat = null, lng = null, distance_m = case when kind = 'move' then 0 end
    where lat = 0 and lng = 0;
    update assets
    set last_lat = null, last_lng = null, last_accuracy_m = null, distance_is_reliable = false
    where last_lat = 0 and last_lng = 0;
  `.execute(db);
}

/** A distance needs a position and a pin or, for a vehicle, a scan since the asset was put in it. */
async function dropBaselessDistances(db: Kysely<unknown>): Promise<void> {
  await sql`
    update assets set distance_m = null
    from locations
    where (locations.company_id, locations.id) = (assets.company_id, assets.location_id)
      and distance_m is not null and last_scan_id is distinct from assigned_by_scan_id
      and (
        last_lat is null
        or case when is_vehicle then assigned_at > last_scanned_at else locations.lat is null end
      )
  `.execute(db);
}

/** The haversine distance from the pin of `locations`. Null when either point is missing. */
function metersFromPin(latColumn: string, lngColumn: string): RawBuilder<number | null> {
  const lat = sql.ref(latColumn);
  const lng = sql.ref(lngColumn);
  return sql`case when ${lat} is not null and locations.lat is not null then
    2 * 6371008.8 * asin(sqrt(least(1,
      sind((${lat} - locations.lat) / 2) ^ 2
      + cosd(${lat}) * cosd(locations.lat) * sind((${lng} - locations.lng) / 2) ^ 2
    )))
  end`;
}
