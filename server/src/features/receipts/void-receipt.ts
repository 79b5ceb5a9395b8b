import { receiptNumber } from '@tracking/domain/receipts';
import type { Member } from '@tracking/domain/schemas/member';
import { logAction } from '../../db/change-log.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { renewSignedLoans } from '../tracking/signed-loans.ts';
import { getListedReceipt } from './read-receipts.ts';

export async function voidReceipt(
  write: Write,
  member: Member,
  id: string,
  voidReason: string,
): Promise<void> {
  const { voidedAt, locationId } = await getListedReceipt(write.db, write.companyId, id);
  if (voidedAt !== null) throw errors.conflict('id', 'This receipt is void already.');

  await write.db
    .updateTable('receipts')
    .set({ voidedAt: write.now, voidedByName: member.name ?? member.email, voidReason })
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .execute();
  await renewSignedLoans(write, [id]);

  const details = { receiptNumber: receiptNumber(id), voidReason };
  const recordType = locationId === null ? 'company' : 'location';
  await logAction(
    write,
    'voidedReceipt',
    recordType,
    { id: locationId ?? write.companyId },
    details,
  );
}
