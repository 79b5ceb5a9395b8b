import { countByAction } from '@tracking/domain/receipts';
import type { Member } from '@tracking/domain/schemas/member';
import type { NewReceipt, NewReceiptLine } from '@tracking/domain/schemas/receipt';
import { earliest } from '@tracking/domain/time';
import { sql } from 'kysely';
import type { Write } from '../../db/write.ts';
import { renewSignedLoans } from '../tracking/signed-loans.ts';
import type { Site } from './sites.ts';

export async function storeReceipt(
  write: Write,
  member: Member,
  { clientId: id, lines, ...receipt }: NewReceipt,
  { mailAddresses, ...place }: Site,
): Promise<void> {
  await write.db
    .insertInto('receipts')
    .values({
      companyId: write.companyId,
      id,
      receivedAt: write.now,
      // As for a scan, a time in the future becomes the time of arrival.
      signedAt: earliest([receipt.signedAt, write.now]),
      signerName: receipt.signerName,
      memberId: member.id,
      memberName: member.name ?? member.email,
      companyName: write.company.name,
      timeZone: write.company.timeZone,
      ...place,
      lat: receipt.lat,
      lng: receipt.lng,
      accuracyM: receipt.accuracyM,
      counts: JSON.stringify(countByAction(lines)),
      terms: receipt.terms,
      signature: JSON.stringify(receipt.signature),
    })
    .execute();
  await insertLines(write, id, lines);
  await renewSignedLoans(write, [id]);
}

/** A line whose asset is gone keeps its words, and points to nothing. */
async function insertLines(
  { db, companyId }: Write,
  receiptId: string,
  lines: NewReceiptLine[],
): Promise<void> {
  const numbered = lines.map((line, position) => ({ ...line, position }));
  await sql`
    insert into receipt_lines (company_id, receipt_id, position, asset_id, action, code, name, serial)
    select ${companyId}, ${receiptId}, position,
      (select id from assets where company_id = ${companyId} and id = line."assetId"),
      action, code, name, serial
    from json_to_recordset(${JSON.stringify(numbered)}) as line (
      position integer, "assetId" uuid, action receipt_action, code text, name text, serial text
    )
  `.execute(db);
}
