import { addDays } from '@tracking/domain/time';
import type { Services } from '../../services.ts';

const DAYS_KEPT = 7;

/** Removes old imports with their files and rows. The records that they made stay. */
export async function clearOldImports({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Promise<void> {
  await db
    .deleteFrom('imports')
    .where('createdAt', '<', addDays(clock.now(), -DAYS_KEPT))
    .where('state', '!=', 'running')
    .execute();
}
