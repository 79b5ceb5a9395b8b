import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';

/**
 * Works out `signedFor` again for the assets on these receipts. The rule is the database function
 * `loan_receipt_id`, since a trigger applies it whenever an asset moves.
 */
export async function renewSignedFor(write: Write, receiptIds: string[]): Promise<void> {
  await sql`
    select renew_signed_for(company_id, asset_id) from receipt_lines
    where company_id = ${write.companyId} and receipt_id = ${anyOf(receiptIds)}
    group by company_id, asset_id
  `.execute(write.db);
}
