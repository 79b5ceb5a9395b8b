import {
  MAX_ASSETS_PER_BATCH,
  type BatchResult,
  type NewSettlements,
  type SettlementBatchResult,
  type SettlementUndo,
} from '@tracking/domain/schemas/tax-actions';
import { sql, type Expression, type Selectable, type SqlBool } from 'kysely';
import { logChanges } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import type { UseTaxSettlements } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';
import { paidRows } from './balance-rows.ts';
import { openBooks } from './books.ts';
import { isInPaidGroup } from './list-paid-assets.ts';
import { matchingPayments } from './list-payments.ts';
import { dateOfPayment } from './payment-date.ts';
import { matchesSelection, PAYMENT_COLUMNS } from './selection.ts';

type Settlement = Pick<Selectable<UseTaxSettlements>, 'assetId' | 'paidOn' | 'amountCents'>;

/** Records each chosen shortfall as paid, and each chosen overpayment as refunded. */
export async function recordSettlements(
  write: Write,
  request: NewSettlements,
): Promise<SettlementBatchResult> {
  const { db, companyId } = write;
  const { year, q, only, assetIds } = request;
  const paidOn = dateOfPayment(write, request);

  const chosen = matchingPayments(db, companyId, { q })
    .select('payment.assetId')
    .where(await matchesSelection(write, request, PAYMENT_COLUMNS));
  const books = await openBooks(db, write.company, year);
  const unsettled = await db
    .selectFrom(paidRows(books, assetIds).as('balance'))
    .select(['id as assetId', sql<number>`owed_cents - paid_cents`.as('amountCents')])
    .where(isInPaidGroup(only))
    .whereRef('owedCents', '<>', 'paidCents')
    .where('id', 'in', chosen)
    .limit(MAX_ASSETS_PER_BATCH + 1)
    .execute();

  const settlements = unsettled.slice(0, MAX_ASSETS_PER_BATCH).map((row) => ({ ...row, paidOn }));
  await sql`
    insert into use_tax_settlements (company_id, year, asset_id, paid_on, amount_cents)
    select ${companyId}, ${year}, batch.* from json_to_recordset(${JSON.stringify(settlements)})
      as batch ("assetId" uuid, "paidOn" date, "amountCents" bigint)
  `.execute(db);
  await logSettlements(write, settlements, 'made');
  return {
    changedCount: settlements.length,
    amountCents: settlements.reduce((sum, { amountCents }) => sum + amountCents, 0),
    hasMore: unsettled.length > MAX_ASSETS_PER_BATCH,
  };
}

/** Takes back the chosen assets' settlements that were recorded in that year's report. */
export async function undoSettlements(write: Write, request: SettlementUndo): Promise<BatchResult> {
  const { db, companyId } = write;
  const chosen = matchingPayments(db, companyId, {})
    .select('payment.assetId')
    .where(await matchesSelection(write, request, PAYMENT_COLUMNS));
  let matching = db
    .selectFrom('useTaxSettlements')
    .select('id')
    .where('companyId', '=', companyId)
    .where('year', '=', request.year)
    .where('assetId', 'in', chosen);
  if (request.settlementId) matching = matching.where('id', '=', request.settlementId);
  const found = await matching.limit(MAX_ASSETS_PER_BATCH + 1).execute();

  const ids = found.slice(0, MAX_ASSETS_PER_BATCH).map(({ id }) => id);
  await removeSettlements(write, sql`id = ${anyOf(ids)}`);
  return { changedCount: ids.length, hasMore: found.length > MAX_ASSETS_PER_BATCH };
}

export async function removeSettlements(write: Write, which: Expression<SqlBool>): Promise<void> {
  const removed = await write.db
    .deleteFrom('useTaxSettlements')
    .where('companyId', '=', write.companyId)
    .where(which)
    .returning(['assetId', 'paidOn', 'amountCents'])
    .execute();
  await logSettlements(write, removed, 'undone');
}

async function logSettlements(
  write: Write,
  settlements: Settlement[],
  how: 'made' | 'undone',
): Promise<void> {
  const none = { useTaxSettledOn: null, useTaxSettledCents: null };
  const changes = settlements.map(({ assetId, paidOn, amountCents }) => {
    const settled = { useTaxSettledOn: paidOn, useTaxSettledCents: amountCents };
    const [before, after] = how === 'made' ? [none, settled] : [settled, none];
    return { recordType: 'asset', recordId: assetId, action: 'edited', before, after } as const;
  });
  await logChanges(write, changes);
}
