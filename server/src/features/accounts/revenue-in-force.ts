import type { AccountEdit } from '@tracking/domain/schemas/account';
import { sql } from 'kysely';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';

/** The column `annual_revenue_cents` is the typed figure, which monthly figures override. */
export const revenueInForce = sql<number | null>`
  coalesce(summed_revenue_cents, annual_revenue_cents)
`;

/**
 * Where annual revenue comes from months, an edit may only repeat it, as a copy of the account
 * does. That is dropped, so that it never replaces the typed figure.
 */
export async function checkTypedRevenue(
  write: Write,
  id: string,
  edit: AccountEdit,
): Promise<AccountEdit> {
  const { annualRevenueCents: given, ...otherFields } = edit;
  if (given === undefined) return edit;

  const { summedRevenueCents, version } = await write.db
    .selectFrom('accounts')
    .select(['summedRevenueCents', 'version'])
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.notFound('account'));
  if (version !== edit.version) throw errors.staleEdit();
  if (summedRevenueCents !== null) {
    if (given === summedRevenueCents) return otherFields;
    throw errors.conflict(
      'annualRevenueCents',
      'This account’s annual revenue comes from its months. Change a month instead.',
    );
  }
  if (given !== null && given < 0) {
    throw errors.invalid({ annualRevenueCents: 'The amount cannot be negative.' });
  }
  return edit;
}
