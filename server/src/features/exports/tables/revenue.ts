import { FIELD_LABELS } from '@tracking/domain/import/fields';
import { formatMonth, type Month } from '@tracking/domain/month';
import type { AccountKpisQuery } from '@tracking/domain/schemas/kpis';
import { anyOf } from '../../../db/conditions.ts';
import { listAccountIds } from '../../reports/account-kpis.ts';
import { readFigures } from '../../revenue/read-figures.ts';
import { money, text, type Column } from '../columns.ts';
import { rowsByIds } from '../rows.ts';
import type { ExportContext, Table } from '../table.ts';

interface Account {
  id: string;
  name: string;
  customerNumber: string | null;
  centsByMonth: Map<Month, number>;
}

/** A row for each account and a column for each month, as the revenue import reads them. */
export async function revenueTable(
  context: ExportContext,
  query: AccountKpisQuery,
): Promise<Table<Account>> {
  const { db, member, company, now } = context;
  const allIds = await listAccountIds(db, { member, company }, now, query);
  const months = await db
    .selectFrom('revenueFigures')
    .select('month')
    .where('companyId', '=', company.id)
    .union(db.selectFrom('importedMonths').select('month').where('companyId', '=', company.id))
    .orderBy('month')
    .execute();

  const columns: Column<Account>[] = [
    text(FIELD_LABELS.accountName, (account) => account.name),
    text(FIELD_LABELS.customerNumber, (account) => account.customerNumber),
    ...months.map(({ month }) =>
      money(formatMonth(month, 'en-US'), (account: Account) => account.centsByMonth.get(month)),
    ),
  ];
  return { columns, rows: rowsByIds(allIds, (ids) => readAccounts(context, ids)) };
}

async function readAccounts({ db, company }: ExportContext, ids: string[]): Promise<Account[]> {
  const accounts = await db
    .selectFrom('accounts')
    .select(['id', 'name', 'customerNumber'])
    .where('companyId', '=', company.id)
    .where('id', '=', anyOf(ids))
    .execute();
  const figures = await readFigures({ db, companyId: company.id }, ids);
  const byAccount = Map.groupBy(figures, ({ accountId }) => accountId);

  return accounts.map((account) => {
    const own = byAccount.get(account.id) ?? [];
    return { ...account, centsByMonth: new Map(own.map(({ month, cents }) => [month, cents])) };
  });
}
