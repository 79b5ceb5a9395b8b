import type { NewLocation } from '@tracking/domain/schemas/location';
import { locationSearchText } from '@tracking/domain/search';
import { nameKey } from '@tracking/domain/text';
import { logCreation } from '../../db/change-log.ts';
import type { Write } from '../../db/write.ts';
import { requireActive } from './active.ts';
import { addPinChanges } from './pin-changes.ts';

/** Every company starts with one storage location, which has only this name. */
export const FIRST_STORAGE_NAME = 'Storage';

export async function createLocation(write: Write, location: NewLocation): Promise<string> {
  if (location.accountId) await requireActive(write, 'account', location.accountId);

  const { id } = await write.db
    .insertInto('locations')
    .values({
      ...location,
      ...locationKeys(location),
      accountSearchText: write.db
        .selectFrom('accounts')
        .select('searchText')
        .where('companyId', '=', write.companyId)
        .where('id', '=', location.accountId ?? null),
      companyId: write.companyId,
      changeSeq: write.seq,
      createdAt: write.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await logCreation(write, 'location', id, location);
  if (typeof location.lat === 'number') {
    await addPinChanges(write, [{ locationId: id, source: 'entered' }]);
  }
  return id;
}

export function locationKeys(location: NewLocation): { nameKey: string; ownSearchText: string } {
  return { nameKey: nameKey(location.name), ownSearchText: locationSearchText(location) };
}
