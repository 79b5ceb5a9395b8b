import { codeKey } from '@tracking/domain/code';
import type { LabelRun } from '@tracking/domain/schemas/label';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { nameOf } from '../../db/names.ts';
import type { DB } from '../../db/tables.ts';
import { errors } from '../../errors.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import type { Label } from './pdf/print-job.ts';

/** The last run first. */
export async function listRuns(
  db: Database,
  companyId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<LabelRun>> {
  let runs = selectRuns(db, companyId).select('changeSeq');
  if (cursor) runs = runs.where('changeSeq', '<', decodeCursor(cursor, z.int()));
  const rows = await runs
    .orderBy('changeSeq', 'desc')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, (run) => run.changeSeq);
  return { ...page, items: page.items.map(({ changeSeq, ...run }) => run) };
}

export async function getRun(db: Database, companyId: string, id: string): Promise<LabelRun> {
  return selectRuns(db, companyId).where('id', '=', id).executeTakeFirstOrThrow();
}

export async function readRunLabels(
  db: Database,
  companyId: string,
  id: string,
  fromCode: string | undefined,
): Promise<Label[]> {
  const { codes } = await db
    .selectFrom('labelRuns')
    .select('codes')
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.notFound('run of labels'));

  const start = fromCode ? codes.indexOf(codeKey(fromCode)) : 0;
  if (start === -1) throw errors.invalid({ fromCode: 'This code is not in the run.' });
  return codes.slice(start).map((code) => ({ code }));
}

function selectRuns(
  db: Database,
  companyId: string,
): SelectQueryBuilder<DB, 'labelRuns', LabelRun> {
  return db
    .selectFrom('labelRuns')
    .select(['id', 'prefix', 'issuedAt'])
    .select([
      sql<number>`cardinality(codes)`.as('count'),
      sql<string>`codes[1]`.as('firstCode'),
      sql<string>`codes[cardinality(codes)]`.as('lastCode'),
      nameOf('members', companyId, 'labelRuns.memberId').as('memberName'),
    ])
    .where('companyId', '=', companyId);
}
