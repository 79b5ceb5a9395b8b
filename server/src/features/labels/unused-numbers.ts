import { randomInt } from 'node:crypto';
import { HIGHEST_LABEL_NUMBER } from '@tracking/domain/label-code';
import type { Database } from '../../db/database.ts';

const HIGHEST_AFTER_RESTORE = 999_999_999;

/** The numbers that a prefix's next run may take. */
export async function findUnusedNumbers(
  db: Database,
  companyId: string,
  prefix: string,
): Promise<{ first: number; highest: number }> {
  const lastRun = await db
    .selectFrom('labelRuns')
    .select(['lastNumber', 'changeSeq'])
    .where('companyId', '=', companyId)
    .where('prefix', '=', prefix)
    .orderBy('changeSeq', 'desc')
    .limit(1)
    .executeTakeFirst();
  const restoreSince = await db
    .selectFrom('restores')
    .select('changeSeq')
    .where('companyId', '=', companyId)
    .where('changeSeq', '>', lastRun?.changeSeq ?? 0)
    .executeTakeFirst();

  const last = restoreSince ? randomStart() : (lastRun?.lastNumber ?? 0);
  const highest = last > HIGHEST_LABEL_NUMBER ? HIGHEST_AFTER_RESTORE : HIGHEST_LABEL_NUMBER;
  return { first: last + 1, highest };
}

/**
 * A restored server has forgotten the codes issued since its backup, which may be on stickers. Any
 * start worked out from the dump would be the same each time that it is restored, so it is drawn
 * at random, among numbers of nine digits.
 */
function randomStart(): number {
  return randomInt(100_000, 999_000) * 1000;
}
