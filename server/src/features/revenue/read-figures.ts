import type { Month } from '@tracking/domain/month';
import type { RevenueFigure } from '@tracking/domain/monthly-revenue';
import type { Instant } from '@tracking/domain/time';
import { anyOf } from '../../db/conditions.ts';
import type { CompanyScope } from '../../db/database.ts';

export interface StoredFigure extends RevenueFigure {
  accountId: string;
  enteredAt: Instant;
}

export function readFigures(
  { db, companyId }: CompanyScope,
  accountIds: string[],
): Promise<StoredFigure[]> {
  return db
    .selectFrom('revenueFigures')
    .select(['accountId', 'month', 'cents', 'isTyped', 'enteredAt'])
    .where('companyId', '=', companyId)
    .where('accountId', '=', anyOf(accountIds))
    .execute();
}

export async function readImportedMonths({ db, companyId }: CompanyScope): Promise<Month[]> {
  const rows = await db
    .selectFrom('importedMonths')
    .select('month')
    .where('companyId', '=', companyId)
    .orderBy('month')
    .execute();
  return rows.map(({ month }) => month);
}
