import { wholeAddress } from '@tracking/domain/address';
import { receiptAddresses } from '@tracking/domain/receipts';
import type { NewReceipt, ShownPlace } from '@tracking/domain/schemas/receipt';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';

/** What a receipt takes from its location and that location's account. */
export interface Site extends ShownPlace {
  locationId: string | null;
  accountId: string | null;
  agreementNumber: string | null;
  mailAddresses: string[];
}

const NO_SITE = {
  locationId: null,
  accountId: null,
  accountName: null,
  address: null,
  agreementNumber: null,
  mailAddresses: [],
};

/** By the ids given. A merged location stands for its survivor, and an erased one has only a name. */
export async function loadSites(write: Write, ids: string[]): Promise<Map<string, Site>> {
  const removed = await write.db
    .selectFrom('removedRecords')
    .select(['id', 'name', 'mergedIntoId'])
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(ids))
    .where('recordType', '=', 'location')
    .execute();
  const survivorIds = removed.flatMap((location) => location.mergedIntoId ?? []);
  const sites = await loadExistingSites(write, [...ids, ...survivorIds]);

  for (const { id, name, mergedIntoId } of removed) {
    const survivor = mergedIntoId === null ? undefined : sites.get(mergedIntoId);
    sites.set(id, survivor ?? { ...NO_SITE, locationName: name });
  }
  return sites;
}

async function loadExistingSites(write: Write, ids: string[]): Promise<Map<string, Site>> {
  const locations = await write.db
    .selectFrom('locations')
    .leftJoin('accounts', (join) =>
      join.on('accounts.companyId', '=', write.companyId).onRef('accounts.id', '=', 'accountId'),
    )
    .select(['locations.id', 'locations.name', 'locations.email'])
    .select(['address', 'city', 'state', 'postalCode', 'agreementNumber'])
    .select(['accountId', 'accounts.name as accountName', 'accounts.email as accountEmail'])
    .where('locations.companyId', '=', write.companyId)
    .where('locations.id', '=', anyOf(ids))
    .execute();

  const sites = new Map<string, Site>();
  for (const location of locations) {
    sites.set(location.id, {
      locationId: location.id,
      locationName: location.name,
      address: wholeAddress(location),
      accountId: location.accountId,
      accountName: location.accountName,
      agreementNumber: location.agreementNumber,
      mailAddresses: receiptAddresses(location, { email: location.accountEmail }),
    });
  }
  return sites;
}

/**
 * With the names that the signer saw, if the receipt gives them. They are enough by themselves,
 * since a restore can lose a location without a trace. Undefined if nothing is known of the place.
 */
export function placeOf(receipt: NewReceipt, sites: Map<string, Site>): Site | undefined {
  const site = sites.get(receipt.locationId);
  return receipt.shownPlace ? { ...(site ?? NO_SITE), ...receipt.shownPlace } : site;
}
