import { dateIn } from '@tracking/domain/time';
import type { Database } from '../../db/database.ts';
import { getCompany } from '../../db/read-company.ts';
import type { Write } from '../../db/write.ts';
import { noEarlierRows, type DecidedRow, type Decision } from './deciding/decision.ts';
import { LIST_KINDS } from './list-kinds.ts';
import { lockImport, updateImport, type ImportKey, type StoredImport } from './stored-imports.ts';
import { loadRows, saveRows, type StoredRow } from './stored-rows.ts';

const CHANGED_SINCE =
  'This record has changed since the preview. Check the row and import it again.';

/** A row of the preview, and what has been decided for it now. */
type CommitDecision = Decision<unknown> & { previewed: StoredRow };

/** Called before the write begins, so that scans do not wait while long rows are read. */
export async function loadNextChunk(db: Database, key: ImportKey): Promise<StoredRow[]> {
  const { kind, committedPosition } = await lockImport(db, key);
  const rows = await loadRows(db, key, committedPosition, LIST_KINDS[kind].chunkSize);
  return upToFirstPinChange(rows);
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
  await LIST_KINDS[stored.kind].store(write, plans);
  await saveProgress(write, stored, chunk);

  const rowCount = stored.newRows + stored.updatedRows + stored.unchangedRows + stored.rejectedRows;
  return stored.committedPosition + chunk.length < rowCount;
}

/**
 * Changing a pin recomputes the distance of every asset at that location. Scans wait while a chunk
 * is stored, so a chunk ends at its first such row.
 */
function upToFirstPinChange(rows: StoredRow[]): StoredRow[] {
  const index = rows.findIndex(({ content: { oldValues = {} } }) =>
    ['lat', 'lng', 'isVehicle'].some((field) => field in oldValues),
  );
  return index === -1 ? rows : rows.slice(0, index + 1);
}

/**
 * Records may have changed since the preview. Rows that it showed as rejected or unchanged stay
 * so, and one that would now do more than it showed is rejected: the commit writes nothing that
 * the user did not expect it to.
 */
async function decideAgain(
  { db, companyId, now }: Write,
  { kind, preview }: StoredImport,
  rows: StoredRow[],
): Promise<CommitDecision[]> {
  const toStore = rows
    .filter(({ content }) => content.outcome === 'new' || content.outcome === 'updated')
    .map(({ content: { outcome, oldValues, mergedValues, ...row } }) => row);

  const { choices, columns } = preview;
  const today = dateIn((await getCompany(db, companyId)).timeZone, now);
  const context = { db, companyId, today, choices, columns, ...noEarlierRows() };
  const decisions = await LIST_KINDS[kind].decide(context, toStore);

  const byRowNumber = new Map(decisions.map((decision) => [decision.row.row, decision]));
  return rows.map((previewed) => {
    const decision = byRowNumber.get(previewed.content.row);
    if (!decision) return { previewed, row: previewed.content };
    if (decision.plan !== undefined && exceedsPreview(previewed.content, decision.row)) {
      return { previewed, row: rejectAsChanged(previewed.content) };
    }
    return { previewed, ...decision };
  });
}

/** Whether it adds a record, or overwrites a value, that the preview did not show. */
function exceedsPreview(previewed: DecidedRow, decided: DecidedRow): boolean {
  if (decided.outcome !== previewed.outcome) return true;
  const shown = new Map(Object.entries(previewed.oldValues ?? {}));
  const replaced = Object.entries(decided.oldValues ?? {});
  return replaced.some(([field, value]) => shown.get(field) !== value);
}

function rejectAsChanged({ row, cells, values }: DecidedRow): DecidedRow {
  const errors = { row: { cell: '', message: CHANGED_SINCE } };
  return { row, cells, values, outcome: 'rejected', errors };
}

async function saveProgress(
  { db }: Write,
  stored: StoredImport,
  chunk: CommitDecision[],
): Promise<void> {
  const { newRows, updatedRows, unchangedRows, rejectedRows, committedRows } = stored;
  const counts = { newRows, updatedRows, unchangedRows, rejectedRows, committedRows };
  const revised: StoredRow[] = [];

  for (const { previewed, row } of chunk) {
    counts[`${previewed.content.outcome}Rows`] -= 1;
    counts[`${row.outcome}Rows`] += 1;
    if (row.outcome !== 'rejected') counts.committedRows += 1;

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
