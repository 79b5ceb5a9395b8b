import { dateIn } from '@tracking/domain/time';
import type { Write } from '../../db/write.ts';
import { getCompany } from '../settings/read-company.ts';
import { noEarlierRows, type DecidedRow, type Decision } from './deciding/decision.ts';
import type { PlaceCache } from './deciding/place-cache.ts';
import { LIST_KINDS } from './list-kinds.ts';
import { loadRows, reviseRows, type StoredRow } from './row-blocks.ts';
import { lockImport, updateImport, type ImportKey, type StoredImport } from './stored-imports.ts';

const CHANGED_SINCE =
  'This record has changed since the preview. Check the row and import it again.';

/** A row of the preview, and what has been decided for it now. */
type Redecision = Decision<unknown> & { previewed: StoredRow };

/**
 * Stores the next rows, as many as `effort` allows, and gives how many it has dealt with.
 * The progress is read and saved in the same transaction, so no row is ever stored twice.
 */
export async function commitChunk(
  write: Write,
  key: ImportKey,
  effort: number,
  placeCache: PlaceCache,
): Promise<number> {
  const stored = await lockImport(write.db, key);
  const rows = await loadRows(write.db, key, stored.committedPosition, effort);
  const chunk = withinEffort(stored, await decideAgain(write, stored, rows, placeCache), effort);

  const plans = chunk.map(({ plan }) => plan).filter((plan) => plan !== undefined);
  await LIST_KINDS[stored.kind].store(write, plans);
  await saveProgress(write, stored, chunk);
  return chunk.length;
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
  placeCache: PlaceCache,
): Promise<Redecision[]> {
  const toStore = rows
    .filter(({ content }) => content.outcome === 'new' || content.outcome === 'updated')
    .map(({ content: { outcome, oldValues, mergedValues, ...row } }) => row);

  const { choices, columns } = preview;
  const today = dateIn((await getCompany(db, companyId)).timeZone, now);
  const deciding = { db, companyId, today, choices, columns, placeCache, ...noEarlierRows() };
  const decisions = await LIST_KINDS[kind].decide(deciding, toStore);

  const byRowNumber = new Map(decisions.map((decision) => [decision.row.row, decision]));
  return rows.map((previewed) => {
    const decision = byRowNumber.get(previewed.content.row);
    if (!decision) return { previewed, row: previewed.content };
    if (decision.plan !== undefined && goesBeyond(previewed.content, decision.row)) {
      return { previewed, row: rejectAsChanged(previewed.content) };
    }
    return { previewed, ...decision };
  });
}

/** Whether it adds a record, or overwrites a value, that the preview did not show. */
function goesBeyond(previewed: DecidedRow, decided: DecidedRow): boolean {
  if (decided.outcome !== previewed.outcome) return true;
  const shown = new Map(Object.entries(previewed.oldValues ?? {}));
  const lost = Object.entries(decided.oldValues ?? {});
  return lost.some(([field, value]) => shown.get(field) !== value);
}

function rejectAsChanged({ row, cells, values }: DecidedRow): DecidedRow {
  const errors = { row: { cell: '', message: CHANGED_SINCE } };
  return { row, cells, values, outcome: 'rejected', errors };
}

function withinEffort({ kind }: StoredImport, rows: Redecision[], effort: number): Redecision[] {
  let spent = 0;
  for (const [index, { plan }] of rows.entries()) {
    if (spent >= effort) return rows.slice(0, index);
    if (plan !== undefined) spent += LIST_KINDS[kind].effortOf(plan);
  }
  return rows;
}

async function saveProgress(
  { db }: Write,
  stored: StoredImport,
  chunk: Redecision[],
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

  await reviseRows(db, stored, revised);
  await updateImport(db, stored)
    .set({ ...counts, committedPosition: stored.committedPosition + chunk.length })
    .execute();
}
