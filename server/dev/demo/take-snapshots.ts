import { addDays, type Instant } from '@tracking/domain/time';
import type { Database } from '../../src/db/database.ts';
import { takeDailySnapshot } from '../../src/features/reports/daily-snapshots.ts';

/** Does what the server's job would have done on each morning after `since`, up to `until`. */
export async function takeSnapshots(db: Database, since: Instant, until: Instant): Promise<void> {
  const company = await db.selectFrom('companies').selectAll().executeTakeFirstOrThrow();
  for (let morning = until; morning > since; morning = addDays(morning, -1)) {
    await takeDailySnapshot(db, company, morning);
  }
}
