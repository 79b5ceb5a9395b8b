import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- use_tax_rate is now the rate that has no date. The others are two arrays in order of date,
    -- so that width_bucket finds each asset's rate without a join.
    alter table locations
      add rate_dates date[],
      add dated_rates numeric(7, 4)[],
      add check (cardinality(rate_dates) is not distinct from cardinality(dated_rates));

    alter table filed_locations
      add rate_dates date[],
      add dated_rates numeric(7, 4)[],
      add state text,
      add county text,
      add city text;

    -- Earlier filings kept only the whole address. Where that is still the same, so are its parts.
    update filed_locations as filed
    set state = locations.state, county = locations.county, city = locations.city
    from locations
    where (locations.company_id, locations.id) = (filed.company_id, filed.id)
      and coalesce(filed.address, '') = concat_ws(', ',
        locations.address, locations.city, nullif(concat_ws(' ', locations.state, postal_code), '')
      );
  `.execute(db);
}
