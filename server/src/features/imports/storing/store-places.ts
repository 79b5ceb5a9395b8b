import { anyOf } from '../../../db/conditions.ts';
import type { Write } from '../../../db/write.ts';
import { editAccount, insertAccounts } from '../../accounts/save-account.ts';
import { insertLocations } from '../../locations/create-location.ts';
import { editLocation } from '../../locations/edit-location.ts';
import type { AccountPlan } from '../deciding/decide-accounts.ts';
import type { LocationPlan } from '../deciding/decide-locations.ts';
import type { MatchedLocation } from '../deciding/load-places.ts';

export async function storeAccounts(write: Write, plans: AccountPlan[]): Promise<void> {
  const newAccounts = plans
    .filter(({ version }) => version === null)
    .map(({ id, fields }) => ({ id, ...fields }));
  await insertAccounts(write, newAccounts);

  for (const { id, version, fields } of plans) {
    if (version !== null) await editAccount(write, id, { ...fields, version });
  }
}

/** Also creates the accounts that they need. */
export async function storeLocations(write: Write, plans: LocationPlan[]): Promise<void> {
  const accounts = new Set(plans.flatMap(({ account }) => (account?.isNew ? account : [])));
  const newAccounts = [...accounts].map(({ id, name }) => ({ id, name }));
  await insertAccounts(write, newAccounts);

  const newLocations = plans
    .filter(({ version }) => version === null)
    .map(({ id, account, fields }) => ({ id, accountId: account?.id, ...fields }));
  await insertLocations(write, newLocations, 'imported');

  for (const { id, version, fields } of plans) {
    if (version !== null) await editLocation(write, id, { ...fields, version }, 'imported');
  }
}

/** Creates the missing locations that a list of assets names. */
export async function storeMatchedLocations(
  write: Write,
  matched: MatchedLocation[],
): Promise<void> {
  const locations = [...new Set(matched)];
  const plans = locations
    .filter(({ isNew }) => isNew)
    .map(({ id, account, name, details }) => ({
      id,
      version: null,
      account,
      fields: { name, ...details },
    }));
  await storeLocations(write, plans);

  const createdEarlier = locations.filter(({ isNew, details }) => !isNew && details);
  await fillInAddresses(write, createdEarlier);
}

/** An earlier chunk may have created a location from rows that gave no address or route. */
async function fillInAddresses(write: Write, locations: MatchedLocation[]): Promise<void> {
  if (locations.length === 0) return;
  const detailsById = new Map(locations.map(({ id, details }) => [id, details]));
  const storedLocations = await write.db
    .selectFrom('locations')
    .select(['id', 'version', 'address', 'route'])
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf([...detailsById.keys()]))
    .execute();

  for (const { id, version, ...stored } of storedLocations) {
    const address = stored.address ?? detailsById.get(id)?.address ?? null;
    const route = stored.route ?? detailsById.get(id)?.route ?? null;
    if (address === stored.address && route === stored.route) continue;
    await editLocation(write, id, { address, route, version });
  }
}
