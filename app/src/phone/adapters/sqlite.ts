import { open } from '@op-engineering/op-sqlite';
import type { Sql, SqlValue } from '../device/sql.ts';

/**
 * In op-sqlite a plain `execute` joins any open transaction. `executeBatch` begins and commits
 * within one task of the database's thread, so none is ever open when a read runs.
 */
export function openSqlite(name: string): Sql {
  const db = open({ name });
  db.executeSync('pragma journal_mode = wal');
  // With anything less, a commit in WAL mode can be lost when the battery dies.
  db.executeSync('pragma synchronous = full');

  return {
    async read<Row>(sql: string, params?: SqlValue[]) {
      const { rows } = await db.execute(sql, params);
      return rows as Row[];
    },
    async write(statements) {
      await db.executeBatch(statements);
    },
  };
}
