import { logEdit } from '../../db/change-log.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { queueStrayUpdate } from '../tracking/mark-strays.ts';
import { remeasureAssetsAt } from '../tracking/remeasure.ts';

/** Brings back the pin that was last moved or removed, and with it the record of its source. */
export async function undoPinChange(write: Write, id: string, version: number): Promise<void> {
  const before = await write.db
    .selectFrom('locations')
    .select(['id', 'version', 'lat', 'lng'])
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.notFound('location'));
  if (version !== before.version) throw errors.staleEdit();

  const change = await write.db
    .selectFrom('pinChanges')
    .select(['id', 'earlierLat', 'earlierLng'])
    .where('companyId', '=', write.companyId)
    .where('locationId', '=', id)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (change === undefined || change.earlierLat === null) {
    throw errors.conflict('lat', 'This location has no earlier pin to go back to.');
  }

  const pin = { lat: change.earlierLat, lng: change.earlierLng };
  await write.db
    .updateTable('locations')
    .set({ ...pin, version: nextVersion, changeSeq: write.seq })
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .execute();
  await write.db
    .deleteFrom('pinChanges')
    .where('companyId', '=', write.companyId)
    .where('locationId', '=', id)
    .where('id', '=', change.id)
    .execute();
  await logEdit(write, 'location', before, pin);
  await remeasureAssetsAt(write, id);
  await queueStrayUpdate(write, [id]);
}
