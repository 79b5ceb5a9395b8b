import { DatabaseSync } from 'node:sqlite';
import type { Sql, Statement } from '../src/phone/device/sql.ts';

export interface NodeSql extends Sql {
  /** While true, every write fails, as on a phone with no space left. */
  isFull: boolean;
}

/** Real SQLite. Like the phone's, it does its work after the call has returned. */
export function openNodeSqlite(path = ':memory:'): NodeSql {
  const db = new DatabaseSync(path);

  function commit(statements: Statement[]): void {
    db.exec('begin');
    try {
      for (const { text, params } of statements) db.prepare(text).run(...params);
      db.exec('commit');
    } catch (error) {
      db.exec('rollback');
      throw error;
    }
  }

  return {
    isFull: false,
    async read<Row>({ text, params }: Statement) {
      await Promise.resolve();
      return db.prepare(text).all(...params) as Row[];
    },
    async write(statements) {
      await Promise.resolve();
      if (this.isFull) throw new Error('database or disk is full');
      commit(statements);
    },
  };
}
