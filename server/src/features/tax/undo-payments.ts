import {
  MAX_ASSETS_PER_BATCH,
  type PaymentUndo,
  type BatchResult,
} from '@tracking/domain/schemas/tax-actions';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { refuseWhileFiling } from './filing-lock.ts';
import { matchingPayments } from './list-payments.ts';
import { matchesSelection, PAYMENT_COLUMNS } from './selection.ts';
import { setPaid } from './set-paid.ts';
import { removeSettlements } from './settlements.ts';

export async function undoPayments(write: Write, request: PaymentUndo): Promise<BatchResult> {
  await refuseWhileFiling(write);
  const chosen = await matchingPayments(write.db, write.companyId, request)
    .selectAll('payment')
    .where('year', '=', request.year)
    .where(await matchesSelection(write, request, PAYMENT_COLUMNS))
    .limit(MAX_ASSETS_PER_BATCH + 1)
    .execute();

  const payments = chosen.slice(0, MAX_ASSETS_PER_BATCH);
  const assetIds = payments.map(({ assetId }) => assetId);
  await refuseIfFiledAsPaid(write, request.year, assetIds);

  await removeSettlements(write, sql`asset_id = ${anyOf(assetIds)}`);
  await write.db
    .deleteFrom('useTaxPayments')
    .where('companyId', '=', write.companyId)
    .where('assetId', '=', anyOf(assetIds))
    .execute();
  await setPaid(write, payments, false);
  return { changedCount: payments.length, hasMore: chosen.length > MAX_ASSETS_PER_BATCH };
}

/** The filed year would go on showing the tax as paid, with no way to record it again. */
async function refuseIfFiledAsPaid(write: Write, year: number, assetIds: string[]): Promise<void> {
  const filedAsPaid = await write.db
    .selectFrom('filedAssets')
    .select('code')
    .where('companyId', '=', write.companyId)
    .where('year', '=', year)
    .where('id', '=', anyOf(assetIds))
    .where('useTaxPaid', '=', true)
    .executeTakeFirst();
  if (filedAsPaid) {
    const message = `${year} was filed with the payment for ${filedAsPaid.code}. Reopen the year first.`;
    throw errors.conflict('year', message);
  }
}
