import { STORAGE } from '@tracking/domain/place-name';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import { nameOf } from '../../db/names.ts';
import { TABLE_OF } from '../../db/record-tables.ts';
import type { RemovedType } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';

/**
 * Tells phones to drop these records, and keeps their names for the change log. Call it while they
 * still exist. A record that was merged keeps its first entry's name and survivor.
 */
export async function recordRemovals(
  write: Write,
  recordType: RemovedType,
  ids: string[],
  mergedIntoId: string | null = null,
): Promise<void> {
  const accountName = nameOf('accounts', write.companyId, 'locations.accountId');
  const nameSql = {
    account: sql`name`,
    location: sql`coalesce(${accountName}, ${STORAGE}) || ' · ' || name`,
    asset: sql`name || ' (' || code || ')'`,
  };
  await sql`
    insert into removed_records (company_id, id, change_seq, record_type, name, merged_into_id)
    select company_id, id, ${write.seq}, ${recordType}, ${nameSql[recordType]}, ${mergedIntoId}
    from ${sql.table(TABLE_OF[recordType])}
    where company_id = ${write.companyId} and id = ${anyOf(ids)}
    on conflict (company_id, id) do update set change_seq = excluded.change_seq
  `.execute(write.db);
}
