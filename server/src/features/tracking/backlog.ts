import { sql, type Expression } from 'kysely';
import type { BacklogTask } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';

export const RECORDS_PER_WRITE = 1000;

/**
 * The company's scans wait for a write, so it takes on only so many records. Gives the first of the
 * ids that the query finds, and leaves the rest to `keepClearingBacklog`.
 */
export async function putOffExcess(
  write: Write,
  task: BacklogTask,
  idsQuery: Expression<{ id: string }>,
): Promise<string[]> {
  const size = sql.lit(RECORDS_PER_WRITE);
  const { rows } = await sql<{ id: string }>`
    with found as (select array ${idsQuery} as ids),
    put_off as (
      insert into backlog (company_id, task, record_ids)
      select ${write.companyId}, ${task}, ids[skipped + 1 : skipped + ${size}]
      from found, generate_series(${size}, cardinality(ids) - 1, ${size}) as skipped
    )
    select unnest(ids[1 : ${size}]) as id from found
  `.execute(write.db);
  return rows.map(({ id }) => id);
}
