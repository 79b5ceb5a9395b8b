import type { FieldErrors } from '@tracking/domain/schemas/error';
import { sql, type RawBuilder } from 'kysely';

/** The year whose report holds the payment for a row of `assets`, if there is one. */
export const paymentYear: RawBuilder<number | null> = sql`(
  select year from use_tax_payments where (company_id, asset_id) = (assets.company_id, assets.id)
)`;

/** An edit or an old spreadsheet must not make a tax that was paid due a second time. */
export function checkPaymentNotUndone(
  { useTaxPaid }: { useTaxPaid?: boolean },
  year: number | null,
): FieldErrors {
  if (useTaxPaid !== false || year === null) return {};
  return { useTaxPaid: `A payment is recorded. Undo it in the tax report for ${year}.` };
}
