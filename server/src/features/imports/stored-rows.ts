import { wholeNumber } from '@tracking/domain/schemas/fields';
import {
  MAX_IMPORT_ROWS,
  type ImportRow,
  type ImportRowQuery,
  type RowOutcome,
} from '@tracking/domain/schemas/import';
import type { Page } from '@tracking/domain/schemas/page';
import type { Database } from '../../db/database.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import type { DecidedRow } from './deciding/decision.ts';
import { loadRows, type StoredRow } from './row-blocks.ts';
import { getImport, updateImport, type ImportKey } from './stored-imports.ts';

const MAX_LISTED_ERRORS = 1000;
const ROWS_PER_READ = 500;

/** The rows with an outcome, or all rows, some at a time. */
export async function* readRows(
  db: Database,
  key: ImportKey,
  outcome: RowOutcome | undefined,
  after = 0,
): AsyncGenerator<StoredRow[]> {
  let position = after;
  while (true) {
    const rows = await loadRows(db, key, position, ROWS_PER_READ, outcome);
    const last = rows.at(-1);
    if (last === undefined) return;
    yield rows;
    position = last.position;
  }
}

export async function listRows(
  db: Database,
  key: ImportKey,
  { outcome, cursor, limit }: ImportRowQuery,
): Promise<Page<ImportRow>> {
  // An unknown import is refused, and not shown as an empty one.
  await getImport(db, key);
  const after = cursor ? decodeCursor(cursor, wholeNumber(0, MAX_IMPORT_ROWS)) : 0;
  const rows = await atLeast(limit + 1, readRows(db, key, outcome, after));
  const { items, nextCursor } = toPage(rows, limit, (row) => row.position);
  return { items: items.map((row) => toImportRow(row.content)), nextCursor };
}

/** Copies them to the import, so that asking for its progress reads none of its rows. */
export async function saveFirstErrors(db: Database, key: ImportKey): Promise<void> {
  const rows = await atLeast(MAX_LISTED_ERRORS, readRows(db, key, 'rejected'));
  const errors = rows.flatMap(({ content: { row, errors } }) =>
    Object.entries(errors).map(([field, { message }]) => ({ row, field, message })),
  );
  const firstErrors = JSON.stringify(errors.slice(0, MAX_LISTED_ERRORS));
  await updateImport(db, key).set({ firstErrors }).execute();
}

async function atLeast(count: number, batches: AsyncIterable<StoredRow[]>): Promise<StoredRow[]> {
  const rows: StoredRow[] = [];
  for await (const batch of batches) {
    rows.push(...batch);
    if (rows.length >= count) break;
  }
  return rows;
}

function toImportRow(decided: DecidedRow): ImportRow {
  const { row, outcome, values, mergedValues = values, oldValues = {}, errors } = decided;
  return { row, outcome, values: mergedValues, oldValues, errors };
}
