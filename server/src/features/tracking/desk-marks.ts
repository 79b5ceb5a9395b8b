import type { Instant } from '@tracking/domain/time';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';

/** Keeps what a form or a file said of whether these assets work. No time means "from the start". */
export async function addDeskMarks(
  { db, companyId, memberId }: Write,
  assets: { id: string; working?: boolean }[],
  markedAt: Instant | null,
): Promise<void> {
  const rows = assets.flatMap(({ id: assetId, working }) =>
    working === undefined ? [] : { companyId, memberId, assetId, working, markedAt },
  );
  if (rows.length > 0) await db.insertInto('deskMarks').values(rows).execute();
}

export async function takeBackLastDeskMarks(
  { db, companyId }: Write,
  assetIds: string[],
): Promise<void> {
  await sql`
    delete from desk_marks where company_id = ${companyId} and (asset_id, id) in (
      select asset_id, max(id) from desk_marks
      where company_id = ${companyId} and asset_id = ${anyOf(assetIds)}
      group by asset_id
    )
  `.execute(db);
}
