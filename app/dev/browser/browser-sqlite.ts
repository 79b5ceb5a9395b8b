import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { Sql, Statement } from '../../src/phone/device/sql.ts';

/** SQLite in memory, copied whole to IndexedDB at each commit, so that a reload is a restart. */
export async function openBrowserSqlite(name: string): Promise<Sql> {
  const { Database } = await initSqlJs();
  const db = new Database(await get<Uint8Array>(name));

  return {
    read<Row>({ text, params }: Statement) {
      const statement = db.prepare(text, params);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return Promise.resolve(rows);
    },
    async write(statements) {
      db.run('begin');
      try {
        for (const { text, params } of statements) db.run(text, params);
        db.run('commit');
      } catch (error) {
        db.run('rollback');
        throw error;
      }
      await set(name, db.export());
    },
  };
}
