import { logEdit } from '../../db/change-log.ts';
import { TABLE_OF } from '../../db/record-tables.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { cancelTasksAt } from '../task-progress/follow-records.ts';
import { queueStrayUpdate } from './mark-strays.ts';

/** Refuses an account or a location that does not exist or is deactivated. */
export async function requireActive(
  write: Write,
  kind: 'account' | 'location',
  id: string,
): Promise<void> {
  const record = await write.db
    .selectFrom(TABLE_OF[kind])
    .select('active')
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.unknownReference(`${kind}Id`, kind));
  if (!record.active) throw errors.conflict(`${kind}Id`, `This ${kind} is deactivated.`);
}

/** The message that refuses to deactivate an account or a location. */
export function stillHoldsAssets(kind: 'account' | 'location'): string {
  return `This ${kind} still holds assets. Move them first.`;
}

export async function setActive(
  write: Write,
  kind: 'account' | 'location',
  which: { id: string } | { accountId: string },
  active: boolean,
): Promise<void> {
  const changed = await write.db
    .updateTable(TABLE_OF[kind])
    .set({ active, version: nextVersion, changeSeq: write.seq })
    .where((eb) => eb.and({ ...which, companyId: write.companyId, active: !active }))
    .returning('id')
    .execute();
  for (const { id } of changed) {
    const before = { id, active: !active };
    await logEdit(write, kind, before, { active });
  }
  const changedIds = changed.map(({ id }) => id);
  if (kind === 'location') await queueStrayUpdate(write, changedIds);
  if (kind === 'location' && !active) await cancelTasksAt(write, changedIds);
}
