import { vi } from 'vitest';
import type { Database } from '../src/db/database.ts';

/** Waits until the server has done the work that the company's writes put off. */
export async function backlogCleared(db: Database, companyId: string): Promise<void> {
  const backlog = db.selectFrom('backlog').select('id').where('companyId', '=', companyId);
  await vi.waitUntil(async () => (await backlog.execute()).length === 0, { timeout: 60_000 });
}
