import { labelCode } from '@tracking/domain/label-code';
import { sql } from 'kysely';
import { logAction } from '../../db/change-log.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { findUnusedNumbers } from './unused-numbers.ts';

/** Reserves codes that the company has never used or scanned, and gives the id of their run. */
export async function issueRun(write: Write, prefix: string, count: number): Promise<string> {
  const { companyId, memberId, seq: changeSeq, now: issuedAt } = write;
  const { codes, lastNumber } = await findFreeCodes(write, prefix, count);
  const { id } = await write.db
    .insertInto('labelRuns')
    .values({ companyId, changeSeq, memberId, issuedAt, prefix, lastNumber, codes })
    .returning('id')
    .executeTakeFirstOrThrow();

  const issuedCodes = `${codes[0]} to ${codes.at(-1)}`;
  await logAction(write, 'issuedCodes', 'company', { id: companyId }, { issuedCodes });
  return id;
}

async function findFreeCodes(
  write: Write,
  prefix: string,
  count: number,
): Promise<{ codes: string[]; lastNumber: number }> {
  const taken = new Set([...(await knownKeys(write, prefix)), ...(await replacedKeys(write))]);
  const codes: string[] = [];
  const { first, highest } = await findUnusedNumbers(write.db, write.companyId, prefix);
  let number = first - 1;

  while (codes.length < count) {
    number += 1;
    if (number > highest) {
      throw errors.conflict('prefix', 'This prefix has too few codes left. Choose another.');
    }
    const code = labelCode(prefix, number);
    if (!taken.has(code)) codes.push(code);
  }
  return { codes, lastNumber: number };
}

/** The codes of assets, deleted ones too, and of unknown tags. */
async function knownKeys({ db, companyId }: Write, prefix: string): Promise<string[]> {
  const columns = ['companyId', 'codeKey'] as const;
  const known = db
    .selectFrom('assets')
    .select(columns)
    .unionAll(db.selectFrom('scans').select(columns).where('assetId', 'is', null))
    .unionAll(db.selectFrom('dismissedTags').select(columns));
  const { keys } = await db
    .selectFrom(known.as('known'))
    // One value is read far sooner than 100,000 rows, and the company's scans wait meanwhile.
    .select(sql<string[] | null>`json_agg(code_key)`.as('keys'))
    .where('companyId', '=', companyId)
    .where('codeKey', 'like', `${prefix}-%`)
    .executeTakeFirstOrThrow();
  return keys ?? [];
}

async function replacedKeys({ db, companyId }: Write): Promise<string[]> {
  const assets = await db
    .selectFrom('assets')
    .select('formerCodes')
    .where('companyId', '=', companyId)
    .where(sql<boolean>`former_codes <> '[]'`)
    .execute();
  return assets.flatMap((asset) => asset.formerCodes).map((former) => former.codeKey);
}
