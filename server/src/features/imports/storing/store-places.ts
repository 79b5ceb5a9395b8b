import { SITE_FIELDS } from '@tracking/domain/import/fields';
import { anyOf } from '../../../db/conditions.ts';
import type { Write } from '../../../db/write.ts';
import { editAccount, insertAccounts } from '../../accounts/save-account.ts';
import { insertLocations } from '../../locations/create-location.ts';
import { editLocation } from '../../locations/edit-location.ts';
import type { AccountPlan } from '../deciding/decide-accounts.ts';
import type { LocationPlan, NewLocationPlan } from '../deciding/decide-locations.ts';
import type { MatchedLocation } from '../deciding/load-places.ts';
import type { SiteDetails } from '../deciding/site-details.ts';

export async function storeAccounts(write: Write, plans: AccountPlan[]): Promise<void> {
  const newAccounts = plans.flatMap((plan) => (plan.action === 'create' ? plan.account : []));
  await insertAccounts(write, newAccounts);

  for (const plan of plans) {
    if (plan.action === 'update') await editAccount(write, plan.id, plan.edit);
  }
}

/** Also creates the accounts that they need. */
export async function storeLocations(write: Write, plans: LocationPlan[]): Promise<void> {
  const creations = plans.filter((plan) => plan.action === 'create');
  const accounts = new Set(creations.flatMap(({ account }) => (account?.isNew ? account : [])));
  const newAccounts = [...accounts].map(({ id, name, customerNumber, agreement }) => ({
    id,
    name,
    customerNumber,
    ...agreement,
  }));
  await insertAccounts(write, newAccounts);

  const newLocations = creations.map(({ id, account, fields }) => ({
    id,
    accountId: account?.id,
    ...fields,
  }));
  await insertLocations(write, newLocations, 'imported');

  for (const plan of plans) {
    if (plan.action === 'update') await editLocation(write, plan.id, plan.edit, 'imported');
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
    .map(({ id, account, name, details }): NewLocationPlan => {
      return { action: 'create', id, account, fields: { name, ...details } };
    });
  await storeLocations(write, plans);

  const createdEarlier = locations.filter(({ isNew, details }) => !isNew && details);
  await fillInDetails(write, createdEarlier);
}

/** An earlier chunk may have created a location from rows that gave fewer details. */
async function fillInDetails(write: Write, locations: MatchedLocation[]): Promise<void> {
  if (locations.length === 0) return;
  const detailsById = new Map(locations.map(({ id, details }) => [id, details]));
  const storedLocations = await write.db
    .selectFrom('locations')
    .select(['id', 'version', ...SITE_FIELDS])
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf([...detailsById.keys()]))
    .execute();

  for (const { id, version, ...stored } of storedLocations) {
    const missing: SiteDetails = {};
    for (const field of SITE_FIELDS) {
      const given = detailsById.get(id)?.[field];
      if (stored[field] === null && given !== undefined) missing[field] = given;
    }
    if (Object.keys(missing).length > 0) await editLocation(write, id, { ...missing, version });
  }
}
