import type { RowOutcome } from '@tracking/domain/schemas/import';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import type { DecidedRow } from './deciding/decision.ts';
import { inBatches } from './in-batches.ts';
import type { ImportKey } from './stored-imports.ts';

const BLOCK = { rows: 100, characters: 30_000 };

export interface StoredRow {
  /** Counts from 1 with no gaps, unlike the spreadsheet's row number. */
  position: number;
  content: DecidedRow;
}

interface Block {
  firstPosition: number;
  rows: DecidedRow[];
}

interface StoredBlock {
  firstPosition: number;
  rows: string;
}

export async function addRows(
  db: Database,
  key: ImportKey,
  after: number,
  rows: DecidedRow[],
): Promise<void> {
  const blocks: Block[] = [];
  let firstPosition = after + 1;
  for (const batch of inBatches(rows, BLOCK)) {
    blocks.push({ firstPosition, rows: batch });
    firstPosition += batch.length;
  }
  await saveBlocks(db, key, blocks);
}

/** Replaces the rows that are at their positions. */
export async function reviseRows(db: Database, key: ImportKey, rows: StoredRow[]): Promise<void> {
  if (rows.length === 0) return;
  const revised = new Map(rows.map(({ position, content }) => [position, content]));
  const stored = await selectBlocks(db, key)
    .where('lastPosition', '>=', Math.min(...revised.keys()))
    .where('firstPosition', '<=', Math.max(...revised.keys()))
    .execute();

  const blocks = stored.map((block) => ({
    firstPosition: block.firstPosition,
    rows: rowsIn(block).map(({ position, content }) => revised.get(position) ?? content),
  }));
  await saveBlocks(db, key, blocks);
}

/** Up to `count` of the rows that follow a position: fewer if they are long, and none only at the end. */
export async function loadRows(
  db: Database,
  key: ImportKey,
  after: number,
  count: number,
  outcome?: RowOutcome,
): Promise<StoredRow[]> {
  const blocks = await selectBlocks(db, key)
    .where('lastPosition', '>', after)
    .$if(outcome !== undefined, (query) => query.where(sql<boolean>`${outcome} = any(outcomes)`))
    // One more, because the first may be all but used up.
    .limit(Math.ceil(count / BLOCK.rows) + 1)
    .execute();

  return blocks
    .flatMap(rowsIn)
    .filter(({ position }) => position > after)
    .filter(({ content }) => outcome === undefined || content.outcome === outcome)
    .slice(0, count);
}

export async function deleteRows(db: Database, key: ImportKey): Promise<void> {
  await db
    .deleteFrom('importBlocks')
    .where('companyId', '=', key.companyId)
    .where('importId', '=', key.id)
    .execute();
}

function selectBlocks(
  db: Database,
  key: ImportKey,
): SelectQueryBuilder<DB, 'importBlocks', StoredBlock> {
  return db
    .selectFrom('importBlocks')
    .select(['firstPosition', 'rows'])
    .where('companyId', '=', key.companyId)
    .where('importId', '=', key.id)
    .orderBy('lastPosition');
}

function rowsIn({ firstPosition, rows }: StoredBlock): StoredRow[] {
  const contents = JSON.parse(rows) as DecidedRow[];
  return contents.map((content, index) => ({ position: firstPosition + index, content }));
}

async function saveBlocks(db: Database, key: ImportKey, blocks: Block[]): Promise<void> {
  const values = blocks.map(({ firstPosition, rows }) => ({
    companyId: key.companyId,
    importId: key.id,
    firstPosition,
    lastPosition: firstPosition + rows.length - 1,
    outcomes: [...new Set(rows.map((row) => row.outcome))],
    rows: JSON.stringify(rows),
  }));

  await db
    .insertInto('importBlocks')
    .values(values)
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'importId', 'lastPosition']).doUpdateSet((eb) => ({
        outcomes: eb.ref('excluded.outcomes'),
        rows: eb.ref('excluded.rows'),
      })),
    )
    .execute();
}
