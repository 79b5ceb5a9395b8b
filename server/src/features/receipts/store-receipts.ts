import type { Member } from '@tracking/domain/schemas/member';
import type { ListedReceipt, NewReceipt, NewReceiptLine } from '@tracking/domain/schemas/receipt';
import { sql } from 'kysely';
import type { Write } from '../../db/write.ts';
import { correctedTimes } from '../tracking/corrected-times.ts';
import type { Site } from './sites.ts';

export type PlacedReceipt = NewReceipt & { place: Site };

export async function storeReceipts(
  write: Write,
  member: Member,
  receipts: PlacedReceipt[],
): Promise<void> {
  if (receipts.length === 0) return;
  const times = receipts.map((receipt) => receipt.signedAt);
  const corrected = correctedTimes(times, write.now);

  const rows = receipts.map(({ place: { mailAddresses, ...place }, ...receipt }) => ({
    companyId: write.companyId,
    id: receipt.clientId,
    receivedAt: write.now,
    signedAt: corrected.get(receipt.signedAt) ?? receipt.signedAt,
    signerName: receipt.signerName,
    memberId: member.id,
    memberName: member.name ?? member.email,
    companyName: write.company.name,
    timeZone: write.company.timeZone,
    ...place,
    lat: receipt.lat,
    lng: receipt.lng,
    accuracyM: receipt.accuracyM,
    counts: JSON.stringify(countByAction(receipt.lines)),
    terms: receipt.terms,
    signature: JSON.stringify(receipt.signature),
  }));
  await write.db.insertInto('receipts').values(rows).execute();
  await insertLines(write, receipts);
}

function countByAction(lines: NewReceiptLine[]): ListedReceipt['counts'] {
  const counts = { delivered: 0, pickedUp: 0, held: 0 };
  for (const { action } of lines) counts[action] += 1;
  return counts;
}

/** A line whose asset is gone keeps its words, and points to nothing. */
async function insertLines({ db, companyId }: Write, receipts: NewReceipt[]): Promise<void> {
  const lines = receipts.flatMap(({ clientId, lines }) =>
    lines.map((line, position) => ({ ...line, receiptId: clientId, position })),
  );
  await sql`
    insert into receipt_lines (company_id, receipt_id, position, asset_id, action, code, name, serial)
    select ${companyId}, "receiptId", position,
      (select id from assets where company_id = ${companyId} and id = line."assetId"),
      action, code, name, serial
    from json_to_recordset(${JSON.stringify(lines)}) as line (
      "receiptId" uuid, position integer, "assetId" uuid, action receipt_action,
      code text, name text, serial text
    )
  `.execute(db);
}
