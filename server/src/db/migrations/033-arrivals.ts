import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- When a move began the asset's present stay.
    alter table assets add arrived_at timestamptz;

    update assets set arrived_at = (
      select placed_at from placements as here
      where here.company_id = assets.company_id and here.asset_id = assets.id
        and here.location_id = assets.location_id
        and not exists (
          select from placements as elsewhere
          where elsewhere.company_id = assets.company_id and elsewhere.asset_id = assets.id
            and elsewhere.location_id <> assets.location_id
            and elsewhere.placed_at > coalesce(here.placed_at, '-infinity')
        )
      order by placed_at nulls first
      limit 1
    )
    where assigned_at is not null;
  `.execute(db);
}
