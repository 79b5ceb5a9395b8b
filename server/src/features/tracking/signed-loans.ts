import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { deferTheRest } from './defer-work.ts';

/** For receipts that were stored, voided or moved. Past a write's worth, it goes on as jobs. */
export async function renewSignedLoans(write: Write, receiptIds: string[]): Promise<void> {
  const assets = await write.db
    .selectFrom('receiptLines')
    .select('assetId as id')
    .distinct()
    .where('companyId', '=', write.companyId)
    .where('receiptId', '=', anyOf(receiptIds))
    .where('assetId', 'is not', null)
    .$narrowType<{ id: string }>()
    .execute();
  await renewSignedFor(write, await deferTheRest(write, 'renewSignedFor', assets));
}

/** The rule is the database function `loan_receipt_id`, since a trigger applies it on each move. */
export async function renewSignedFor(write: Write, assetIds: string[]): Promise<void> {
  await sql`
    select renew_signed_for(${write.companyId}, id) from unnest(${assetIds}::uuid[]) as id
  `.execute(write.db);
}
