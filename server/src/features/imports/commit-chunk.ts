import { MAX_ASSETS_PER_BACKDATED_MOVE } from '@tracking/domain/schemas/move';
import type { Database } from '../../db/database.ts';
import type { Write } from '../../db/write.ts';
import { decideAgain, type CommitDecision } from './decide-again.ts';
import { isAccepted, type DecidedRow } from './deciding/decision.ts';
import { listKindOf } from './list-kinds.ts';
import {
  lockImport,
  updateImport,
  type ImportKey,
  type RowCounts,
  type StoredImport,
} from './stored-imports.ts';
import { loadRows, saveRows, type StoredRow } from './stored-rows.ts';

const FILLS_PER_CHUNK = 25;

/** Called before the write begins, so that scans do not wait while long rows are read. */
export async function loadNextChunk(db: Database, key: ImportKey): Promise<StoredRow[]> {
  const { kind, preview, committedPosition } = await lockImport(db, key);
  const rows = await loadRows(db, key, committedPosition, listKindOf(kind).chunkSize);
  const isCorrection = preview.choices.locationChange === 'corrected';

  // Scans wait while a chunk is stored, so it ends early when it has many slow rows.
  let chunk = upToFirstPinChange(rows);
  // A move in the past, or a correction, reassigns the asset's later scans.
  chunk = withAtMost(chunk, MAX_ASSETS_PER_BACKDATED_MOVE, (row) => isPastMove(row, isCorrection));
  // Filling a gap in an account or a location takes several queries.
  return withAtMost(chunk, FILLS_PER_CHUNK, (row) => row.fills !== undefined);
}

/**
 * Stores these rows, and says whether any are left. The progress is read and saved in the same
 * transaction, so no row is ever stored twice.
 */
export async function commitChunk(
  write: Write,
  key: ImportKey,
  rows: StoredRow[],
): Promise<boolean> {
  const stored = await lockImport(write.db, key);
  // Another job may have stored them since they were loaded.
  const unstored = rows.filter(({ position }) => position > stored.committedPosition);
  const chunk = await decideAgain(write, stored, unstored);

  const plans = chunk.map(({ plan }) => plan).filter((plan) => plan !== undefined);
  await listKindOf(stored.kind).store(write, plans);
  await saveProgress(write, stored, chunk);

  const rowCount = Object.values(rowCountsOf(stored)).reduce((sum, count) => sum + count);
  return stored.committedPosition + chunk.length < rowCount;
}

/** Changing a pin recomputes the distance of every asset at that location. */
function upToFirstPinChange(rows: StoredRow[]): StoredRow[] {
  const index = rows.findIndex(({ content: { oldValues = {} } }) =>
    ['lat', 'lng', 'isVehicle'].some((field) => field in oldValues),
  );
  return index === -1 ? rows : rows.slice(0, index + 1);
}

function isPastMove({ isMove, movedOn }: DecidedRow, isCorrection: boolean): boolean {
  return isMove === true && (isCorrection || Boolean(movedOn));
}

/** Ends the chunk just before it would have more than `limit` slow rows. */
function withAtMost(
  rows: StoredRow[],
  limit: number,
  isSlow: (row: DecidedRow) => boolean,
): StoredRow[] {
  const firstOverLimit = rows.filter(({ content }) => isSlow(content))[limit];
  return firstOverLimit ? rows.slice(0, rows.indexOf(firstOverLimit)) : rows;
}

async function saveProgress(
  { db }: Write,
  stored: StoredImport,
  chunk: CommitDecision[],
): Promise<void> {
  const counts = { ...rowCountsOf(stored), committedRows: stored.committedRows };
  const revised: StoredRow[] = [];

  for (const { previewed, row } of chunk) {
    counts[`${previewed.content.outcome}Rows`] -= 1;
    counts[`${row.outcome}Rows`] += 1;
    if (isAccepted(row)) counts.committedRows += 1;

    // An updated record's other values may differ from the preview's, too.
    if (row.outcome !== previewed.content.outcome || row.outcome === 'updated') {
      revised.push({ position: previewed.position, content: row });
    }
  }

  await saveRows(db, stored, revised);
  await updateImport(db, stored)
    .set({ ...counts, committedPosition: stored.committedPosition + chunk.length })
    .execute();
}

function rowCountsOf(stored: StoredImport): RowCounts {
  const { newRows, updatedRows, unchangedRows, heldRows, skippedRows, rejectedRows } = stored;
  return { newRows, updatedRows, unchangedRows, heldRows, skippedRows, rejectedRows };
}
