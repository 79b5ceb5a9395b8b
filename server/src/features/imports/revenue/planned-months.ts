import type { Month } from '@tracking/domain/month';
import type { MonthAction } from '@tracking/domain/schemas/import-revenue';
import type { SelectQueryBuilder } from 'kysely';
import type { CompanyScope, Database } from '../../../db/database.ts';
import type { DB } from '../../../db/tables.ts';
import { readImportedMonths, type StoredFigure } from '../../revenue/read-figures.ts';
import type { ImportKey } from '../stored-imports.ts';

/** What the preview has decided for one month. */
export interface MonthPlan {
  action: Exclude<MonthAction, 'leaveOut'>;
  figures: [accountId: string, cents: number][];
  /** These accounts have a rejected row, so having no figure in the file does not mean 0. */
  keptIds: string[];
  /** The month is not over. Its figures show, but do not count: later buyers would count as 0. */
  isUnfinished: boolean;
}

/** All that the company has for a month. */
export interface MonthState {
  isImported: boolean;
  figures: StoredFigure[];
}

export async function savePlans(
  db: Database,
  { companyId, id: importId }: ImportKey,
  plans: Map<Month, MonthPlan>,
): Promise<void> {
  await db
    .deleteFrom('importMonths')
    .where('companyId', '=', companyId)
    .where('importId', '=', importId)
    .execute();
  for (const [month, plan] of plans) {
    await db
      .insertInto('importMonths')
      .values({ companyId, importId, month, plan: JSON.stringify(plan) })
      .execute();
  }
}

/** Oldest first. */
export function selectMonths(
  db: Database,
  { companyId, id }: ImportKey,
): SelectQueryBuilder<DB, 'importMonths', { month: Month; storedSeq: number | null }> {
  return db
    .selectFrom('importMonths')
    .select(['month', 'storedSeq'])
    .where('companyId', '=', companyId)
    .where('importId', '=', id)
    .orderBy('month');
}

export async function readMonthState(
  { db, companyId }: CompanyScope,
  month: Month,
): Promise<MonthState> {
  const importedMonths = await readImportedMonths({ db, companyId });
  const figures = await db
    .selectFrom('revenueFigures')
    .select(['accountId', 'month', 'cents', 'isTyped', 'enteredAt'])
    .where('companyId', '=', companyId)
    .where('month', '=', month)
    .execute();
  return { isImported: importedMonths.includes(month), figures };
}
