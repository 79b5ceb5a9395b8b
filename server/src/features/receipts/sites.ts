import { wholeAddress } from '@tracking/domain/address';
import { receiptAddresses } from '@tracking/domain/receipts';
import type { NewReceipt, ShownPlace } from '@tracking/domain/schemas/receipt';
import { sql } from 'kysely';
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

/**
 * With the names that the signer saw, if the receipt gives them. They are enough by themselves,
 * since a restore can lose a location without a trace. Null if nothing is known of the place.
 */
export async function findPlaceOf(write: Write, receipt: NewReceipt): Promise<Site | null> {
  const { locationId, shownPlace } = receipt;
  const site = (await findSite(write, locationId)) ?? (await findErasedSite(write, locationId));
  return shownPlace ? { ...(site ?? NO_SITE), ...shownPlace } : site;
}

/** A merged location stands for its survivor. */
export async function findSite({ db, companyId }: Write, id: string): Promise<Site | null> {
  const survivorId = db
    .selectFrom('removedRecords')
    .select('mergedIntoId')
    .where('removedRecords.companyId', '=', companyId)
    .where('removedRecords.id', '=', id);
  const location = await db
    .selectFrom('locations')
    .leftJoin('accounts', (join) =>
      join.on('accounts.companyId', '=', companyId).onRef('accounts.id', '=', 'accountId'),
    )
    .select(['locations.id', 'locations.name', 'locations.email'])
    .select(['address', 'city', 'state', 'postalCode', 'agreementNumber'])
    .select(['accountId', 'accounts.name as accountName', 'accounts.email as accountEmail'])
    .where('locations.companyId', '=', companyId)
    .where('locations.id', '=', sql<string>`coalesce(${survivorId}, ${id})`)
    .executeTakeFirst();
  if (location === undefined) return null;

  return {
    locationId: location.id,
    locationName: location.name,
    address: wholeAddress(location),
    accountId: location.accountId,
    accountName: location.accountName,
    agreementNumber: location.agreementNumber,
    mailAddresses: receiptAddresses(location, { email: location.accountEmail }),
  };
}

/** Only its name is left, which has its account's in it. */
async function findErasedSite({ db, companyId }: Write, id: string): Promise<Site | null> {
  const erased = await db
    .selectFrom('removedRecords')
    .select('name')
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .where('recordType', '=', 'location')
    .executeTakeFirst();
  return erased ? { ...NO_SITE, locationName: erased.name } : null;
}
