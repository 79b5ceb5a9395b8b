import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';

/** With fewer new rows than this, even a bad plan is quick. Its time can grow with their cube. */
const FEW_ROWS = 25;

/** The tables that an import grows, with the columns that it and scans look records up by. */
const KEY_COLUMNS = new Map([
  ['accounts', sql`company_id, id, name_key, customer_number`],
  ['locations', sql`company_id, id, account_id`],
  ['assets', sql`company_id, id, code_key, location_id, deleted_at`],
  ['placements', sql`company_id, asset_id, location_id`],
]);

interface TableGrowth {
  /** After each chunk. */
  add(rowCount: number): void;
  finish(): Promise<void>;
}

/**
 * While PostgreSQL believes that a company has next to no rows, it finds one of them by reading
 * them all. So, at ever longer intervals, each table in which they have doubled is analysed.
 */
export async function watchTableGrowth(db: Database, companyId: string): Promise<TableGrowth> {
  const knownCounts = new Map<string, number>();
  for (const table of KEY_COLUMNS.keys()) {
    knownCounts.set(table, await countRows(db, companyId, table));
  }
  let added = 0;
  let nextCheck = FEW_ROWS;
  let analysing = Promise.resolve();

  async function analyseDoubledTables(): Promise<void> {
    for (const [table, columns] of KEY_COLUMNS) {
      const count = await countRows(db, companyId, table);
      if (count <= 2 * (knownCounts.get(table) ?? 0)) continue;
      await sql`analyze ${sql.table(table)} (${columns})`.execute(db);
      knownCounts.set(table, count);
    }
  }

  return {
    add(rowCount) {
      added += rowCount;
      if (added < nextCheck) return;
      nextCheck = 3 * added;
      // The next chunks are stored meanwhile, and a failure costs only speed.
      analysing = analysing.then(analyseDoubledTables).catch(() => {});
    },

    async finish() {
      if (added < FEW_ROWS) return;
      await analysing;
      await sql`analyze accounts, locations, assets, placements, changes`.execute(db);
    },
  };
}

async function countRows(db: Database, companyId: string, table: string): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from ${sql.table(table)} where company_id = ${companyId}
  `.execute(db);
  return rows[0]?.count ?? 0;
}
