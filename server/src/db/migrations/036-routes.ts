import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter type record_type add value 'route';

    -- From here on, locations.route is a copy of a route's name.
    create table routes (
      company_id uuid not null references companies,
      id uuid not null default gen_random_uuid(),
      version integer not null default 1,
      name text not null,
      name_key text collate "C" not null,
      driver_id uuid,
      primary key (company_id, id),
      constraint routes_unique_name unique (company_id, name_key),
      foreign key (company_id, driver_id) references members
    );

    create index routes_by_name on routes (company_id, name);
    create index scans_by_member on scans (company_id, member_id, scanned_at, id);
    create index locations_by_route on locations (company_id, route) where route is not null;
  `.execute(db);
  await joinSpellings(db);
}

/** Spellings that differ only in case or spacing become one route, named by the commonest. */
async function joinSpellings(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ companyId: string; route: string; routeOrder: string }>`
    select company_id, route, min(route_order) as route_order from locations
    where route is not null
    group by company_id, route
    order by count(*) desc, min(created_at), route collate "C"
  `.execute(db);

  await sql`
    create temporary table route_spellings on commit drop as
    select * from unnest(
      ${rows.map(({ companyId }) => companyId)}::uuid[],
      ${rows.map(({ route }) => route)}::text[],
      ${rows.map(({ routeOrder }) => routeOrder)}::text[],
      ${rows.map(({ route }) => keyOf(route))}::text[]
    ) with ordinality as given (company_id, spelling, route_order, name_key, rank)
  `.execute(db);

  await sql`
    create temporary table route_names on commit drop as
    select distinct on (company_id, name_key) company_id, name_key, spelling as name, route_order
    from route_spellings order by company_id, name_key, rank;

    insert into routes (company_id, name, name_key) select company_id, name, name_key from route_names;

    update locations set route = route_names.name, route_order = route_names.route_order,
      version = locations.version + 1, change_seq = company_counters.change_seq + 1
    from route_spellings join route_names using (company_id, name_key)
      join company_counters using (company_id)
    where (locations.company_id, locations.route) = (route_spellings.company_id, spelling)
      and spelling <> route_names.name;

    update company_counters set change_seq = change_seq + 1
    where change_seq < (
      select max(change_seq) from locations where company_id = company_counters.company_id
    );
  `.execute(db);
}

/** The domain's `nameKey`, as it was when this migration was written. */
function keyOf(name: string): string {
  return name
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\p{Dash}/gu, '-')
    .normalize('NFC')
    .toLowerCase();
}
