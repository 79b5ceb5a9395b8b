import type { Instant } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';

/**
 * When the server was last restored from a backup, or -infinity. Phones then send their recent work
 * again, and what was done before that time may have been mailed already.
 */
export function lastRestoredAt(companyId: string): RawBuilder<Instant> {
  return sql`(
    select coalesce(max(changed_at), '-infinity') from changes
    where company_id = ${companyId} and record_id = ${companyId} and action = 'restored'
  )`;
}
