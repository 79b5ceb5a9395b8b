import type { Database } from '../../db/database.ts';
import type { ImportKey } from './stored-imports.ts';

export const PREVIEWS_KEPT = 10;

/** A preview holds its file and all its rows, so a new one takes the place of the company's oldest. */
export async function dropOldPreviews(db: Database, { companyId, id }: ImportKey): Promise<void> {
  const oldest = db
    .selectFrom('imports')
    .select('id')
    .where('companyId', '=', companyId)
    .where('state', '=', 'preview')
    .where('id', '!=', id)
    .orderBy('createdAt', 'desc')
    .offset(PREVIEWS_KEPT - 1);
  await db
    .deleteFrom('imports')
    .where('companyId', '=', companyId)
    // Checked again here, in case one is being started at this moment.
    .where('state', '=', 'preview')
    .where('id', 'in', oldest)
    .execute();
}
