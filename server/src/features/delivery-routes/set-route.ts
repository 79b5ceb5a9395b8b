import type { RouteChange } from '@tracking/domain/schemas/delivery-route';
import { nameOrder } from '@tracking/domain/sort-order';
import { logChanges, type Change } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { withRouteSpellings } from '../locations/route-spellings.ts';

/** One statement takes only so many parameters. */
const CHANGES_PER_STATEMENT = 2000;

/** Puts the locations on a route, or on none, and says how many that changed. */
export async function setRoute(write: Write, given: RouteChange): Promise<number> {
  const locations = await write.db
    .selectFrom('locations')
    .select(['id', 'route'])
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(given.locationIds))
    .execute();
  if (locations.length < new Set(given.locationIds).size) {
    throw errors.unknownReference('locationIds', 'location');
  }

  const [spelt] = await withRouteSpellings(write, [given]);
  const { route } = spelt ?? given;
  const changing = locations.filter((location) => location.route !== route);
  await storeRouteName(write, changing, route);
  return changing.length;
}

/** Each location's change is logged, so that importing an older export does not undo it. */
export async function storeRouteName(
  write: Write,
  locations: { id: string; route: string | null }[],
  route: string | null,
): Promise<void> {
  const routeOrder = route && nameOrder(route);
  await write.db
    .updateTable('locations')
    .set({ route, routeOrder, version: nextVersion, changeSeq: write.seq })
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(locations.map(({ id }) => id)))
    .execute();

  const changes = locations.map((before): Change => ({
    recordType: 'location',
    recordId: before.id,
    action: 'edited',
    before,
    after: { route },
  }));
  for (let start = 0; start < changes.length; start += CHANGES_PER_STATEMENT) {
    await logChanges(write, changes.slice(start, start + CHANGES_PER_STATEMENT));
  }
}
