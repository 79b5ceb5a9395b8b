import { id, instant } from '@tracking/domain/schemas/fields';
import type { Page } from '@tracking/domain/schemas/page';
import type { ListedReceipt, Receipt, ReceiptQuery } from '@tracking/domain/schemas/receipt';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { errors } from '../../errors.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';

const positionSchema = z.object({ signedAt: instant, id });

export function selectReceipts(
  db: Database,
  companyId: string,
): SelectQueryBuilder<DB, 'receipts', ListedReceipt> {
  return db
    .selectFrom('receipts')
    .select(['id', 'id as clientId', 'signedAt', 'signerName', 'memberId', 'memberName', 'counts'])
    .select(['accountId', 'accountName', 'locationId', 'locationName'])
    .select(['voidedAt', 'voidedByName', 'voidReason', 'mailStatus', 'mailTo', 'mailProblem'])
    .where('companyId', '=', companyId);
}

/** The latest first. */
export async function listReceipts(
  db: Database,
  companyId: string,
  { accountId, locationId, assetId, cursor, limit }: ReceiptQuery,
): Promise<Page<ListedReceipt>> {
  let receipts = selectReceipts(db, companyId);
  if (accountId) receipts = receipts.where('accountId', '=', accountId);
  if (locationId) receipts = receipts.where('locationId', '=', locationId);
  if (assetId) {
    const naming = db
      .selectFrom('receiptLines')
      .select('receiptId')
      .where('receiptLines.companyId', '=', companyId)
      .where('assetId', '=', assetId);
    receipts = receipts.where('id', '=', sql<string>`any(array(${naming}))`);
  }
  if (cursor) {
    const last = decodeCursor(cursor, positionSchema);
    receipts = receipts.where(sql<boolean>`(signed_at, id) < (${last.signedAt}, ${last.id})`);
  }

  const rows = await receipts
    .orderBy('signedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => ({ signedAt: row.signedAt, id: row.id }));
}

export function getListedReceipt(
  db: Database,
  companyId: string,
  receiptId: string,
): Promise<ListedReceipt> {
  return selectReceipts(db, companyId)
    .where('id', '=', receiptId)
    .executeTakeFirstOrThrow(() => errors.notFound('receipt'));
}

export async function getReceipt(
  db: Database,
  companyId: string,
  receiptId: string,
): Promise<Receipt> {
  const receipt = await selectReceipts(db, companyId)
    .select(['companyName', 'timeZone', 'address', 'agreementNumber', 'terms', 'signature'])
    .select(['lat', 'lng', 'accuracyM'])
    .where('id', '=', receiptId)
    .executeTakeFirstOrThrow(() => errors.notFound('receipt'));
  const lines = await db
    .selectFrom('receiptLines')
    .select(['assetId', 'code', 'name', 'serial', 'action'])
    .where('companyId', '=', companyId)
    .where('receiptId', '=', receiptId)
    .orderBy('position')
    .execute();
  return { ...receipt, lines };
}
