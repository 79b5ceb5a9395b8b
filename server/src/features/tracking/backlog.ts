import type { BacklogTask } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';

export const RECORDS_PER_WRITE = 1000;

/**
 * The company's scans wait for a write, so it takes on only so many records. Gives the ids to deal
 * with now, and leaves the rest to `keepClearingBacklog`.
 */
export async function putOffExcess(
  write: Write,
  task: BacklogTask,
  ids: string[],
): Promise<string[]> {
  const chunks = [];
  for (let start = RECORDS_PER_WRITE; start < ids.length; start += RECORDS_PER_WRITE) {
    const recordIds = ids.slice(start, start + RECORDS_PER_WRITE);
    chunks.push({ companyId: write.companyId, task, recordIds });
  }
  if (chunks.length > 0) await write.db.insertInto('backlog').values(chunks).execute();
  return ids.slice(0, RECORDS_PER_WRITE);
}
