import type { Company } from '@tracking/domain/schemas/company';
import {
  MAX_ASSETS_PER_BATCH,
  type NewPayments,
  type PaymentBatchResult,
} from '@tracking/domain/schemas/tax-actions';
import { sql, type SqlBool } from 'kysely';
import type { Write } from '../../db/write.ts';
import { hasNoRate } from '../locations/stored-rates.ts';
import { findSurvivors } from '../tracking/follow-merges.ts';
import {
  heldWithLocations,
  onlyJurisdiction,
  openBooks,
  type HeldWithLocationsQuery,
} from './books.ts';
import { refuseWhileFiling } from './filing-lock.ts';
import { IS_IN_GROUP } from './filter-held.ts';
import { matchesTaxLocationFilter } from './list-locations.ts';
import { dateOfPayment } from './payment-date.ts';
import { readTaxAssets } from './read-tax-assets.ts';
import { matchesSelection, HELD_COLUMNS } from './selection.ts';
import { setPaid, type StoredPayment } from './set-paid.ts';

const hasAmount = sql<SqlBool>`(held.cost_cents is not null and not ${hasNoRate('location')})`;
/** A filed year also lists the assets that an undone import has removed since. */
const stillExists = sql<SqlBool>`exists (
  select from assets where (company_id, id) = (held.company_id, held.id)
)`;
const TO_VENDOR = { paidOn: null, useTaxRate: null, amountCents: null };

/** Records for each asset the rate, amount and location that the year's report shows. */
export async function recordPayments(
  write: Write,
  company: Company,
  request: NewPayments,
): Promise<PaymentBatchResult> {
  const { year, q, toVendor = false } = request;
  const paidOn = dateOfPayment(write, request);

  await refuseWhileFiling(write);
  const books = await openBooks(write.db, company, year);
  const unpaid = heldWithLocations(await onlyJurisdiction(books, request))
    .where(await matchesSelection(write, request, HELD_COLUMNS))
    .where(matchesTaxLocationFilter({ q }))
    .where(IS_IN_GROUP.unpaid)
    .where('useTaxPaidByNow', '=', false);
  const payable = await (toVendor ? unpaid : unpaid.where(hasAmount))
    .where(stillExists)
    .select('held.id')
    .limit(MAX_ASSETS_PER_BATCH + 1)
    .execute();

  const ids = payable.slice(0, MAX_ASSETS_PER_BATCH).map(({ id }) => id);
  const assets = await readTaxAssets(books, ids);
  // A filed year may name a location that has been merged since.
  const survivors = await findSurvivors(
    write,
    assets.map((asset) => asset.locationId),
  );
  const payments = assets.map((asset): StoredPayment => {
    const { id: assetId, costCents, useTaxRate, useTaxCents: amountCents } = asset;
    const locationId = survivors.get(asset.locationId) ?? asset.locationId;
    const how = toVendor ? TO_VENDOR : { paidOn, useTaxRate, amountCents };
    return { companyId: company.id, assetId, year, locationId, costCents, ...how };
  });
  if (payments.length > 0) await write.db.insertInto('useTaxPayments').values(payments).execute();
  await setPaid(write, payments, true);

  const hasMore = payable.length > MAX_ASSETS_PER_BATCH;
  return {
    changedCount: payments.length,
    amountCents: payments.reduce((sum, { amountCents }) => sum + (amountCents ?? 0), 0),
    // What is still unpaid after the last batch could not be paid.
    skippedCount: hasMore ? 0 : await countRows(unpaid),
    hasMore,
  };
}

async function countRows(query: HeldWithLocationsQuery): Promise<number> {
  const { count } = await query
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
