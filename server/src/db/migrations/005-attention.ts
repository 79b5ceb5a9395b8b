import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A copy from the last scan, whose foreign key has already checked it.
    alter table assets add column last_visited_location_id uuid;
    update assets set last_visited_location_id = scans.visited_location_id
    from scans
    where scans.company_id = assets.company_id and scans.id = assets.last_scan_id
      and scans.visited_location_id is not null;

    create table dismissed_tags (
      company_id uuid not null references companies,
      -- Stands for code_key in the key, because a QR code can be too long for a B-tree.
      code_hash text not null,
      code_key text collate "C" not null,
      primary key (company_id, code_hash)
    );

    -- Each pin as a point in space, so that the nearest are found anywhere on the globe.
    create extension if not exists cube;
    create index locations_by_pin on locations
      using gist (cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]))
      where lat is not null;
  `.execute(db);
}
