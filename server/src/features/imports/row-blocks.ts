import type { RowOutcome } from '@tracking/domain/schemas/import';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DecidedRow } from './deciding/decision.ts';
import type { ImportKey } from './stored-imports.ts';

const ROWS_PER_BLOCK = 100;

export interface StoredRow {
  /** Counts from 1 with no gaps, unlike the spreadsheet's row number. */
  position: number;
  content: DecidedRow;
}

/** Adds the rows, which are in order, or replaces those that are at their positions. */
export async function saveRows(db: Database, key: ImportKey, rows: StoredRow[]): Promise<void> {
  if (rows.length === 0) return;
  const byBlock = Map.groupBy(rows, (row) => blockOf(row.position));
  const stored = await loadBlocks(
    db,
    key,
    Math.min(...byBlock.keys()),
    Math.max(...byBlock.keys()),
  );

  const blocks = [...byBlock].map(([number, newRows]) => {
    const blockRows = lastAtEachPosition([...(stored.get(number) ?? []), ...newRows]);
    return {
      companyId: key.companyId,
      importId: key.id,
      number,
      outcomes: [...new Set(blockRows.map((row) => row.content.outcome))],
      rows: JSON.stringify(blockRows),
    };
  });

  await db
    .insertInto('importBlocks')
    .values(blocks)
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'importId', 'number']).doUpdateSet((eb) => ({
        outcomes: eb.ref('excluded.outcomes'),
        rows: eb.ref('excluded.rows'),
      })),
    )
    .execute();
}

/** The `count` rows that follow a position, or those of them that have an outcome. */
export async function loadRows(
  db: Database,
  key: ImportKey,
  after: number,
  count: number,
  outcome?: RowOutcome,
): Promise<StoredRow[]> {
  const blocks = await loadBlocks(db, key, blockOf(after + 1), blockOf(after + count), outcome);
  return [...blocks.values()]
    .flat()
    .filter(({ position }) => position > after && position <= after + count)
    .filter(({ content }) => outcome === undefined || content.outcome === outcome);
}

export async function deleteRows(db: Database, key: ImportKey): Promise<void> {
  await db
    .deleteFrom('importBlocks')
    .where('companyId', '=', key.companyId)
    .where('importId', '=', key.id)
    .execute();
}

async function loadBlocks(
  db: Database,
  key: ImportKey,
  first: number,
  last: number,
  outcome?: RowOutcome,
): Promise<Map<number, StoredRow[]>> {
  const blocks = await db
    .selectFrom('importBlocks')
    .select(['number', 'rows'])
    .where('companyId', '=', key.companyId)
    .where('importId', '=', key.id)
    .where((eb) => eb.between('number', first, last))
    .$if(outcome !== undefined, (query) => query.where(sql<boolean>`${outcome} = any(outcomes)`))
    .orderBy('number')
    .execute();
  return new Map(blocks.map(({ number, rows }) => [number, JSON.parse(rows) as StoredRow[]]));
}

function blockOf(position: number): number {
  return Math.ceil(position / ROWS_PER_BLOCK);
}

function lastAtEachPosition(rows: StoredRow[]): StoredRow[] {
  const byPosition = new Map(rows.map((row) => [row.position, row]));
  return [...byPosition.values()];
}
