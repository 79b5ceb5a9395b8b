import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { writeCompany } from '../../db/write.ts';
import type { Services } from '../../services.ts';
import { commitChunk, loadNextChunk } from './commit-chunk.ts';
import { lockImport, updateImport, type ImportKey } from './stored-imports.ts';
import { saveFirstErrors } from './stored-rows.ts';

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
  const { state, committedBy, newRows } = await lockImport(db, key);
  if (state !== 'running') return true;
  const author = { companyId: key.companyId, id: committedBy };

  for (let chunk = 0; !pause.aborted; chunk++) {
    const rows = await loadNextChunk(db, key);
    const hasMore = await writeCompany(services, author, (write) => commitChunk(write, key, rows));
    const isAnalyzeDue = chunk % CHUNKS_PER_ANALYZE === 0 || !hasMore;
    if (isAnalyzeDue && newRows >= MANY_NEW_ROWS) await analyzeTables(db);

    if (!hasMore) {
      await saveFirstErrors(db, key);
      await updateImport(db, key).set({ state: 'done' }).execute();
      return true;
    }
  }
  return false;
}

/**
 * While PostgreSQL's statistics say that a company has almost no rows, it finds one of them by
 * reading them all. The job that renews them each minute would be too late for the next chunk.
 */
async function analyzeTables(db: Database): Promise<void> {
  await sql`analyze accounts, locations, assets, placements, changes`.execute(db);
}
