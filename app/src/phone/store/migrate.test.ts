import { openNodeSqlite } from '../../../testing/node-sqlite.ts';
import { sql } from '../device/sql.ts';
import { migrate } from './migrate.ts';

const first = ['create table notes (words text)', "insert into notes values ('kept')"];
const second = ["alter table notes add column author text default 'nobody'"];

test('an update runs only the new migrations, and keeps the data', async () => {
  const db = openNodeSqlite();
  await migrate(db, [first]);

  await migrate(db, [first, second]);

  expect(await db.read(sql`select * from notes`)).toEqual([{ words: 'kept', author: 'nobody' }]);
});

test('a migration that fails halfway leaves nothing behind', async () => {
  const db = openNodeSqlite();
  await migrate(db, [first]);

  await expect(migrate(db, [first, [...second, 'not sql']])).rejects.toThrow('syntax error');

  expect(await db.read(sql`select * from notes`)).toEqual([{ words: 'kept' }]);
});
