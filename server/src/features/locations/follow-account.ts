import { logChanges } from '../../db/change-log.ts';
import { nextVersion, type Write } from '../../db/write.ts';

export async function copyAccountSearchText(
  write: Write,
  accountId: string,
  accountSearchText: string,
): Promise<void> {
  await write.db
    .updateTable('locations')
    .set({ accountSearchText })
    .where('companyId', '=', write.companyId)
    .where('accountId', '=', accountId)
    .execute();
}

/** An account's locations are deactivated and reactivated with it. */
export async function setLocationsActive(
  write: Write,
  accountId: string,
  active: boolean,
): Promise<void> {
  const locations = await write.db
    .updateTable('locations')
    .set({ active, version: nextVersion, changeSeq: write.seq })
    .where('companyId', '=', write.companyId)
    .where('accountId', '=', accountId)
    .where('active', '!=', active)
    .returning('id')
    .execute();

  await logChanges(
    write,
    locations.map(({ id }) => ({
      recordType: 'location',
      recordId: id,
      action: 'edited',
      before: { active: !active },
      after: { active },
    })),
  );
}
