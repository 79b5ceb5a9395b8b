import { valuesByColumn } from '@tracking/domain/import/column-fields';
import { wholeNumber } from '@tracking/domain/schemas/fields';
import type { ImportRow, ImportRowQuery } from '@tracking/domain/schemas/import';
import { MAX_IMPORT_ROWS } from '@tracking/domain/schemas/import-upload';
import type { Page } from '@tracking/domain/schemas/page';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import type { DecidedRow } from './deciding/decision.ts';
import { getImport, updateImport, type ImportKey } from './stored-imports.ts';

const MAX_LISTED_ERRORS = 1000;

export interface StoredRow {
  /** Counts from 1 with no gaps, unlike the spreadsheet's row number. */
  position: number;
  content: DecidedRow;
}

/** Replaces any rows that are already at their positions. */
export async function saveRows(db: Database, key: ImportKey, rows: StoredRow[]): Promise<void> {
  if (rows.length === 0) return;
  const values = rows.map(({ position, content }) => ({
    companyId: key.companyId,
    importId: key.id,
    position,
    outcome: content.outcome,
    content: JSON.stringify(content),
  }));
  await db
    .insertInto('importRows')
    .values(values)
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'importId', 'position']).doUpdateSet((eb) => ({
        outcome: eb.ref('excluded.outcome'),
        content: eb.ref('excluded.content'),
      })),
    )
    .execute();
}

export async function deleteRows(db: Database, key: ImportKey): Promise<void> {
  await db
    .deleteFrom('importRows')
    .where('companyId', '=', key.companyId)
    .where('importId', '=', key.id)
    .execute();
}

export function loadRows(
  db: Database,
  key: ImportKey,
  after: number,
  count: number,
): Promise<StoredRow[]> {
  return selectRowsAfter(db, key, after)
    .where('position', '<=', after + count)
    .execute();
}

export function loadRejectedRows(
  db: Database,
  key: ImportKey,
  after: number,
  count: number,
): Promise<StoredRow[]> {
  return selectRowsAfter(db, key, after).where('outcome', '=', 'rejected').limit(count).execute();
}

export async function listRows(
  db: Database,
  key: ImportKey,
  { outcome, cursor, limit }: ImportRowQuery,
): Promise<Page<ImportRow>> {
  // An unknown import is refused, and not shown as an empty one.
  await getImport(db, key);
  const after = cursor ? decodeCursor(cursor, wholeNumber(0, MAX_IMPORT_ROWS)) : 0;
  let query = selectRowsAfter(db, key, after);
  if (outcome) query = query.where('outcome', '=', outcome);

  const rows = await query.limit(limit + 1).execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => row.position);
  return { items: items.map((row) => toImportRow(row.content)), nextCursor };
}

/**
 * Copies the first errors to the import, so that asking for its progress reads none of its rows.
 */
export async function saveFirstErrors(db: Database, key: ImportKey): Promise<void> {
  const rows = await loadRejectedRows(db, key, 0, MAX_LISTED_ERRORS);
  const errors = rows.flatMap(({ content: { row, errors } }) =>
    Object.entries(errors).map(([field, { message }]) => ({ row, field, message })),
  );
  const firstErrors = JSON.stringify(errors.slice(0, MAX_LISTED_ERRORS));
  await updateImport(db, key).set({ firstErrors }).execute();
}

function selectRowsAfter(
  db: Database,
  key: ImportKey,
  position: number,
): SelectQueryBuilder<DB, 'importRows', StoredRow> {
  return db
    .selectFrom('importRows')
    .select(['position', sql<DecidedRow>`content`.as('content')])
    .where('companyId', '=', key.companyId)
    .where('importId', '=', key.id)
    .where('position', '>', position)
    .orderBy('position');
}

function toImportRow(decided: DecidedRow): ImportRow {
  return {
    row: decided.row,
    outcome: decided.outcome,
    values: decided.mergedValues ?? valuesByColumn(decided.values),
    oldValues: decided.oldValues ?? {},
    errors: decided.errors,
    warnings: decided.warnings ?? {},
    holds: decided.holds ?? [],
    note: decided.note ?? null,
    movedOn: decided.movedOn ?? null,
    placeKey: decided.placeKey ?? null,
  };
}
