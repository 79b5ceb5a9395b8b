import { isInJurisdiction, JURISDICTION_LEVELS } from '@tracking/domain/jurisdictions';
import type { Jurisdiction, JurisdictionFilter } from '@tracking/domain/schemas/jurisdiction';
import { sql, type Expression, type SqlBool } from 'kysely';
import { allOf, anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';

/** Each spelling of a state, county and city among these locations. */
export async function listJurisdictions(
  db: Database,
  locations: Expression<unknown>,
): Promise<Jurisdiction[]> {
  const query = sql<Jurisdiction>`select distinct state, county, city from ${locations} as location`;
  const { rows } = await query.execute(db);
  return rows;
}

/**
 * A condition on the columns `state`, `county` and `city`. The domain says which spellings are
 * one place, because PostgreSQL's `lower` depends on how the database was set up.
 */
export async function matchesJurisdiction(
  db: Database,
  locations: Expression<unknown>,
  filter: JurisdictionFilter,
): Promise<Expression<SqlBool>> {
  const levels = JURISDICTION_LEVELS.filter((level) => filter[level] !== undefined);
  const all = levels.length > 0 ? await listJurisdictions(db, locations) : [];
  const matching = all.filter((place) => isInJurisdiction(place, filter));
  return allOf(
    levels.map((level) => {
      const spellings = new Set(matching.map((place) => place[level] ?? ''));
      return sql`coalesce(${sql.ref(level)}, '') = ${anyOf([...spellings])}`;
    }),
  );
}
