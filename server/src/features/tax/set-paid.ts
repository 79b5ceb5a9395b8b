import type { Selectable } from 'kysely';
import { logChanges } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import type { UseTaxPayments } from '../../db/tables.ts';
import { nextVersion, type Write } from '../../db/write.ts';

export type StoredPayment = Selectable<UseTaxPayments>;

/** Sets the flag on the payments' assets, and logs each payment as made or undone. */
export async function setPaid(
  write: Write,
  payments: StoredPayment[],
  isPaid: boolean,
): Promise<void> {
  await write.db
    .updateTable('assets')
    .set({ useTaxPaid: isPaid, version: nextVersion, changeSeq: write.seq })
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(payments.map(({ assetId }) => assetId)))
    .execute();

  const unpaid = { useTaxPaid: false, useTaxPaidOn: null, useTaxCents: null };
  const changes = payments.map(({ assetId, paidOn, amountCents }) => {
    const paid = { useTaxPaid: true, useTaxPaidOn: paidOn, useTaxCents: amountCents };
    const [before, after] = isPaid ? [unpaid, paid] : [paid, unpaid];
    return { recordType: 'asset', recordId: assetId, action: 'edited', before, after } as const;
  });
  await logChanges(write, changes);
}
