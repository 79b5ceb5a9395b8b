import { sql, type Sql } from '../../device/sql.ts';
import { readValue } from './saved-values.ts';

/**
 * SQLite leaves deleted rows readable in its file and its log, and the lists can hold costs. This
 * rewrites the file without them. If it fails or is cut short, the next call does the work.
 */
export async function eraseDeletedLists(db: Sql): Promise<void> {
  try {
    if (!(await readValue(db, 'hasListsToErase'))) return;
    // Neither can run in a transaction, which `write` would open.
    await db.read(sql`vacuum`);
    await db.read(sql`pragma wal_checkpoint(truncate)`);
    await db.write([sql`delete from saved_values where name = 'hasListsToErase'`]);
  } catch {
    // A phone that is too full for this must still sign out and download.
  }
}
