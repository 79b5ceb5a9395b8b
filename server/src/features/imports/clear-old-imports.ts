import { UNDO_DAYS } from '@tracking/domain/schemas/import-undo';
import { addDays } from '@tracking/domain/time';
import type { Services } from '../../services.ts';

const DAYS_KEPT = 7;

/**
 * An import is removed with its rows after a week, or else when it can no longer be undone. Its
 * file is never kept for longer than the week. The records that it made stay.
 */
export async function clearOldImports({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Promise<void> {
  const weekAgo = addDays(clock.now(), -DAYS_KEPT);
  const undoableSince = addDays(clock.now(), -UNDO_DAYS);
  await db
    .deleteFrom('imports')
    .where('createdAt', '<', weekAgo)
    .where((eb) => eb('committedAt', 'is', null).or('committedAt', '<', undoableSince))
    .where('state', 'not in', ['running', 'undoing'])
    .execute();

  await db
    .updateTable('imports')
    .set({ file: Buffer.alloc(0) })
    .where('createdAt', '<', weekAgo)
    .where((eb) => eb(eb.fn('length', ['file']), '>', 0))
    .execute();
}
