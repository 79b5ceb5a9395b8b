import { anyOf } from '../../../db/conditions.ts';
import type { Write } from '../../../db/write.ts';
import { editLocation } from '../../locations/edit-location.ts';
import type { Place } from '../deciding/load-places.ts';
import { storeLocations } from './store-places.ts';

/** Creates the places that a list of assets names and the company lacks. */
export async function storeNamedPlaces(write: Write, named: Place[]): Promise<void> {
  const places = [...new Set(named)];
  const newPlaces = places.filter((place) => place.isNew);
  await storeLocations(
    write,
    newPlaces.map(({ id, account, name, details }) => ({
      id,
      version: null,
      account,
      fields: { name, ...details },
    })),
  );
  await completeLocations(
    write,
    places.filter((place) => !place.isNew && place.details),
  );
}

/** An earlier part of the commit may have created a location from rows that gave no address. */
async function completeLocations(write: Write, places: Place[]): Promise<void> {
  if (places.length === 0) return;
  const detailsById = new Map(places.map(({ id, details }) => [id, details]));
  const locations = await write.db
    .selectFrom('locations')
    .select(['id', 'version', 'address', 'route'])
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf([...detailsById.keys()]))
    .execute();

  for (const { id, version, ...stored } of locations) {
    const address = stored.address ?? detailsById.get(id)?.address ?? null;
    const route = stored.route ?? detailsById.get(id)?.route ?? null;
    if (address === stored.address && route === stored.route) continue;
    await editLocation(write, id, { address, route, version });
  }
}
