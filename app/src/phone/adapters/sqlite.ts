import { open } from '@op-engineering/op-sqlite';
import { SQL_SETTINGS } from '../device/sql-settings.ts';
import type { Sql, Statement } from '../device/sql.ts';
import { isDamagedFile } from './readings.ts';

/** A damaged copy of the lists is thrown away, or it would keep the outbox from ever being sent. */
export function openReplaceableSqlite(name: string): Sql {
  try {
    return openSqlite(name);
  } catch (error) {
    if (!isDamagedFile(error)) throw error;
    open({ name }).delete();
    return openSqlite(name);
  }
}

/**
 * In op-sqlite a plain `execute` joins any open transaction. `executeBatch` begins and commits
 * within one task of the database's thread, so none is ever open when a read runs.
 */
export function openSqlite(name: string): Sql {
  const db = open({ name });
  for (const setting of SQL_SETTINGS) db.executeSync(setting);

  return {
    async read<Row>({ text, params }: Statement) {
      const { rows } = await db.execute(text, params);
      return rows as Row[];
    },
    async write(statements) {
      await db.executeBatch(statements.map(({ text, params }) => [text, params]));
    },
  };
}
