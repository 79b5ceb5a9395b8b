import type { SyncPage } from '@tracking/domain/schemas/sync';
import type { Task } from '@tracking/domain/schemas/task';
import { addDays } from '@tracking/domain/time';
import { listOf, sql, type Statement } from '../../device/sql.ts';

// The server never takes a closed task back, so the phone lets go of it by itself.
const KEEP_CLOSED_DAYS = 14;

export function taskStatements({ tasks, removed, serverTime }: SyncPage): Statement[] {
  const removedIds = listOf(removed.map(({ id }) => id));
  return [
    // Without its `where`, SQLite would read the `on` as part of a join.
    sql`insert into tasks (id, server_record)
        select value ->> 'id', value from json_each(${JSON.stringify(tasks)}) where true
        on conflict (id) do update set server_record = excluded.server_record`,
    // The tasks of a merged location come again, with the location that it was merged into.
    sql`delete from tasks where location_id in ${removedIds}`,
    sql`delete from tasks where closed_at < ${addDays(serverTime, -KEEP_CLOSED_DAYS)}`,
  ];
}

/** For the reply to a save. A download that came first may hold a later state of the task. */
export function addTaskStatement(task: Task): Statement {
  return sql`insert or ignore into tasks (id, server_record) values (${task.id}, ${JSON.stringify(task)})`;
}
