import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { writeCompany } from '../../db/write.ts';
import type { Services } from '../../services.ts';
import { commitChunk, loadNextChunk } from './commit-chunk.ts';
import { commitRevenue } from './revenue/commit-revenue.ts';
import { lockImport, updateImport, type ImportKey } from './stored-imports.ts';
import { saveFirstErrors, type StoredRow } from './stored-rows.ts';
import { recordChunk } from './undoing/record-chunk.ts';

/** With fewer new rows than this, even a bad query plan is quick. */
const MANY_NEW_ROWS = 25;
const CHUNKS_PER_ANALYZE = 100;

/**
 * Stores the rows that are left, and says whether it got to the end. It may be run again after
 * any failure, and any number of times at once.
 */
export async function commitImport(
  services: Pick<Services, 'db' | 'clock' | 'jobs'>,
  key: ImportKey,
  pause: AbortSignal,
): Promise<boolean> {
  const { db } = services;
  const stored = await lockImport(db, key);
  const { state, kind, committedBy, newRows } = stored;
  if (state !== 'running') return true;
  if (kind === 'revenue') return commitRevenue(services, stored, pause);
  const author = { companyId: key.companyId, id: committedBy };

  for (let chunk = 0; !pause.aborted; chunk++) {
    const rows = await loadNextChunk(db, key);
    const hasMore = await storeChunk(services, author, key, rows);
    const isAnalyzeDue = chunk % CHUNKS_PER_ANALYZE === 0 || !hasMore;
    if (isAnalyzeDue && newRows >= MANY_NEW_ROWS) await analyzeTables(db);

    if (!hasMore) {
      await saveFirstErrors(db, key);
      await updateImport(db, key).set({ state: 'done' }).where('state', '=', 'running').execute();
      return true;
    }
  }
  return false;
}

/** Says whether any rows are left to store. */
function storeChunk(
  services: Pick<Services, 'db' | 'clock' | 'jobs'>,
  author: { companyId: string; id: string | null },
  key: ImportKey,
  rows: StoredRow[],
): Promise<boolean> {
  // The second connection is taken first, so that scans never wait while the write waits for it.
  return services.db.connection().execute((outside) =>
    writeCompany(services, author, async (write) => {
      const { state } = await lockImport(write.db, key);
      // Another job may have given up on this import, and it may be being undone by now.
      if (state !== 'running') return false;
      return recordChunk({ write, importId: key.id, outside }, () => commitChunk(write, key, rows));
    }),
  );
}

/**
 * While PostgreSQL's statistics say that a company has almost no rows, it finds one of them by
 * reading them all. The job that renews them each minute would be too late for the next chunk.
 */
async function analyzeTables(db: Database): Promise<void> {
  await sql`analyze accounts, locations, assets, placements, changes, import_creations`.execute(db);
}
