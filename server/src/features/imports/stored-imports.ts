import type { ImportKind } from '@tracking/domain/import/fields';
import { id, instant } from '@tracking/domain/schemas/fields';
import type { Import, RowOutcome } from '@tracking/domain/schemas/import';
import { UNDO_DAYS } from '@tracking/domain/schemas/import-undo';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import { addDays } from '@tracking/domain/time';
import { sql, type SelectQueryBuilder, type UpdateQueryBuilder, type UpdateResult } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { errors } from '../../errors.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import type { ListDescription } from './reading/open-list.ts';
import type { RowSummary } from './row-summary.ts';

const FAILURES: Partial<Record<Import['state'], string>> = {
  failed: 'Something went wrong on the server. The rows stored so far are kept.',
  undoFailed: 'Something went wrong on the server. What was undone so far stays undone.',
};

const positionSchema = z.object({ createdAt: instant, id });

export interface ImportKey {
  companyId: string;
  id: string;
}

export type RowCounts = Record<`${RowOutcome}Rows`, number>;

export type Preview = Omit<ListDescription, 'choices' | 'layout'> &
  RowSummary &
  Pick<Import, 'unknownPlaces' | 'unknownPlaceCount' | 'lookAlikes' | 'lookAlikeCount'> &
  Pick<Import, 'choices' | 'extraFields' | 'revenue' | 'looksLikeRevenue'>;

export interface StoredImport extends ImportKey, RowCounts {
  kind: ImportKind;
  fileName: string;
  encoding: string;
  createdAt: string;
  state: Import['state'];
  committedBy: string | null;
  preview: Preview;
  committedRows: number;
  committedPosition: number;
  committedAt: string | null;
  undoneBy: string | null;
  removedRecords: number;
  restoredRecords: number;
}

const firstErrors = sql<Import['errors']>`first_errors`.as('errors');

export function noRows(): RowCounts {
  return {
    newRows: 0,
    updatedRows: 0,
    unchangedRows: 0,
    heldRows: 0,
    skippedRows: 0,
    rejectedRows: 0,
  };
}

function selectImports(
  db: Database,
  companyId: string,
): SelectQueryBuilder<DB, 'imports', StoredImport> {
  return db
    .selectFrom('imports')
    .select(['companyId', 'id', 'kind', 'fileName', 'encoding', 'createdAt', 'state'])
    .select(['newRows', 'updatedRows', 'unchangedRows', 'heldRows', 'skippedRows', 'rejectedRows'])
    .select(['committedBy', 'committedRows', 'committedPosition'])
    .select(['committedAt', 'undoneBy', 'removedRecords', 'restoredRecords'])
    .select(sql<Preview>`preview`.as('preview'))
    .where('companyId', '=', companyId);
}

/** Reads the import. In a transaction, any other preview or commit of it waits until the end. */
export async function lockImport(db: Database, key: ImportKey): Promise<StoredImport> {
  return selectImports(db, key.companyId)
    .where('id', '=', key.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => errors.notFound('import'));
}

export function updateImport(
  db: Database,
  { companyId, id }: ImportKey,
): UpdateQueryBuilder<DB, 'imports', 'imports', UpdateResult> {
  return db.updateTable('imports').where('companyId', '=', companyId).where('id', '=', id);
}

export async function loadFile(db: Database, { companyId, id }: ImportKey): Promise<Buffer> {
  const { file } = await db
    .selectFrom('imports')
    .select('file')
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return file;
}

export async function getImport(db: Database, key: ImportKey): Promise<Import> {
  const stored = await selectImports(db, key.companyId)
    .select(firstErrors)
    .where('id', '=', key.id)
    .executeTakeFirstOrThrow(() => errors.notFound('import'));
  return toImport(stored);
}

export async function listImports(
  db: Database,
  companyId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Import>> {
  let imports = selectImports(db, companyId).select(firstErrors);
  if (cursor) {
    const last = decodeCursor(cursor, positionSchema);
    imports = imports.where(sql<boolean>`(created_at, id) < (${last.createdAt}, ${last.id})`);
  }

  const rows = await imports
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows.map(toImport), limit, ({ createdAt, id }) => ({ createdAt, id }));
}

function toImport(stored: StoredImport & Pick<Import, 'errors'>): Import {
  const { companyId, encoding, committedBy, committedPosition, newRows, preview, ...rest } = stored;
  const { committedAt, undoneBy, ...shown } = rest;
  return {
    ...shown,
    ...preview,
    validRows: newRows + stored.updatedRows + stored.unchangedRows,
    failure: FAILURES[stored.state] ?? null,
    undoableUntil: committedAt && addDays(committedAt, UNDO_DAYS),
  };
}
