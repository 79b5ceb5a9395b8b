import { sql, type RawBuilder } from 'kysely';
import type { Scans } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';

// Each is written into a dozen indexes, and may have its stray mark renewed.
const SCANS_PER_WRITE = 500;

/** One write's worth of the scans that have this id in any of these columns. */
export async function nextScansNaming(
  write: Write,
  id: string,
  columns: readonly (keyof Scans)[],
): Promise<{ scanIds: string[]; isLastBatch: boolean }> {
  const scanIds = new Set<string>();
  // A query for each column reads only as much of its index as it needs.
  for (const column of columns) {
    const scans = await write.db
      .selectFrom('scans')
      .select('id')
      .where('companyId', '=', write.companyId)
      .where(column, '=', id)
      .limit(SCANS_PER_WRITE)
      .execute();
    for (const scan of scans) scanIds.add(scan.id);
    if (scanIds.size >= SCANS_PER_WRITE) {
      return { scanIds: [...scanIds].slice(0, SCANS_PER_WRITE), isLastBatch: false };
    }
  }
  return { scanIds: [...scanIds], isLastBatch: true };
}

/** The column's value, but the survivor's id where it holds the merged record's. */
export function replacingId(
  column: keyof Scans,
  id: string,
  survivorId: string,
): RawBuilder<string> {
  const value = sql.ref(column);
  return sql`case ${value} when ${id} then ${survivorId}::uuid else ${value} end`;
}
