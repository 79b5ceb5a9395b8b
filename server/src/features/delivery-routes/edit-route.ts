import type { RouteEdit } from '@tracking/domain/schemas/delivery-route';
import { nameKey } from '@tracking/domain/text';
import { logEdit } from '../../db/change-log.ts';
import { changesOf } from '../../db/edits.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { IS_ROUTE_IN_USE } from '../locations/route-spellings.ts';
import { getRoute } from './read-routes.ts';
import { storeRouteName } from './set-route.ts';

export async function editRoute(write: Write, id: string, edit: RouteEdit): Promise<void> {
  const before = await getRoute(write, id);
  const changes = changesOf(before, edit);
  if (Object.keys(changes).length === 0) return;
  if (changes.driverId) await checkDriver(write, changes.driverId);
  if (changes.name) await freeName(write, id, changes.name);

  await write.db
    .updateTable('routes')
    .set({ ...changes, nameKey: nameKey(changes.name ?? before.name), version: nextVersion })
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .execute();
  await logEdit(write, 'route', before, changes);
  if (changes.name) await renameOnLocations(write, before.name, changes.name);
}

async function checkDriver({ db, companyId }: Write, memberId: string): Promise<void> {
  const { active } = await db
    .selectFrom('members')
    .select('active')
    .where('companyId', '=', companyId)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => errors.unknownReference('driverId', 'member'));
  if (!active) throw errors.invalid({ driverId: 'This person is deactivated.' });
}

/** A route that nothing uses gives up its name. One that is in use makes the update fail. */
async function freeName({ db, companyId }: Write, id: string, name: string): Promise<void> {
  await db
    .deleteFrom('routes')
    .where('companyId', '=', companyId)
    .where('nameKey', '=', nameKey(name))
    .where('id', '!=', id)
    .where((eb) => eb.not(IS_ROUTE_IN_USE))
    .execute();
}

async function renameOnLocations(write: Write, oldName: string, newName: string): Promise<void> {
  const locations = await write.db
    .selectFrom('locations')
    .select(['id', 'route'])
    .where('companyId', '=', write.companyId)
    .where('route', '=', oldName)
    .execute();
  await storeRouteName(write, locations, newName);
}
