import type { Month } from '@tracking/domain/month';
import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../../db/conditions.ts';
import type { CompanyScope } from '../../../db/database.ts';
import { readImportedMonths } from '../../revenue/read-figures.ts';

/** What the company has for a month before the import. */
export interface StoredMonth {
  isImported: boolean;
  importedCents: number;
  /** The accounts with an imported figure other than 0. */
  buyerIds: string[];
  typedIds: string[];
}

export const NOTHING_STORED: StoredMonth = {
  isImported: false,
  importedCents: 0,
  buyerIds: [],
  typedIds: [],
};

export async function loadStoredMonths(
  scope: CompanyScope,
  months: Month[],
): Promise<Map<Month, StoredMonth>> {
  const idsWhere = (condition: string): RawBuilder<string[]> =>
    sql<string[]>`coalesce(json_agg(account_id) filter (where ${sql.raw(condition)}), '[]')`;
  const rows = await scope.db
    .selectFrom('revenueFigures')
    .select([
      'month',
      sql<number>`coalesce(sum(cents) filter (where not is_typed), 0)::float8`.as('importedCents'),
      idsWhere('not is_typed and cents <> 0').as('buyerIds'),
      idsWhere('is_typed').as('typedIds'),
    ])
    .where('companyId', '=', scope.companyId)
    .where('month', '=', anyOf(months))
    .groupBy('month')
    .execute();

  const stored = new Map(rows.map(({ month, ...row }) => [month, { ...row, isImported: false }]));
  for (const month of await readImportedMonths(scope)) {
    stored.set(month, { ...NOTHING_STORED, ...stored.get(month), isImported: true });
  }
  return stored;
}
