import { shownReturnPercent } from '@tracking/domain/account-return';
import { AGREEMENT_FIELDS } from '@tracking/domain/agreement';
import { describeRates, hasDates } from '@tracking/domain/dated-rates';
import { FIELD_LABELS } from '@tracking/domain/import/fields';
import { describeMonthCount } from '@tracking/domain/monthly-revenue';
import { ACCOUNT_FIELDS, fieldNames, LOCATION_FIELDS } from '@tracking/domain/record-fields';
import type { StatusCounts } from '@tracking/domain/schemas/asset';
import type { ExtraValues } from '@tracking/domain/schemas/extra-field';
import type { AccountKpis, AccountKpisQuery } from '@tracking/domain/schemas/kpis';
import type { CountedLocation, CountedLocationQuery } from '@tracking/domain/schemas/location';
import type { LocationRate, RateQuery } from '@tracking/domain/schemas/use-tax-rates';
import { knownServiceCents, startOfLastTwelveMonths } from '@tracking/domain/service';
import { STATUS_NAMES } from '@tracking/domain/status-names';
import { dateIn } from '@tracking/domain/time';
import { anyOf } from '../../../db/conditions.ts';
import { visibleExtra } from '../../fields/read-fields.ts';
import { listCountedLocations } from '../../locations/list-counted-locations.ts';
import { listAccountIds } from '../../reports/account-kpis.ts';
import { readAccountKpis } from '../../reports/read-account-kpis.ts';
import { addUpCostByAccount } from '../../service/add-up-cost.ts';
import { listRates } from '../../settings/read-rates.ts';
import { money, number, text, type Column } from '../columns.ts';
import { knownSum } from '../known-sum.ts';
import { rowsAtOnce, rowsByIds } from '../rows.ts';
import type { ExportContext, Table } from '../table.ts';
import { extraColumns, stampColumns } from './record-columns.ts';
import { fieldColumn, JURISDICTION, NAME_AND_ADDRESS } from './shared-columns.ts';

type Account = Required<AccountKpis> & {
  version: number;
  extra: ExtraValues;
  serviceCostCents: number | null;
};

const AGREEMENT = new Set<string>(AGREEMENT_FIELDS);

const ACCOUNT: Column<Account>[] = [
  text(FIELD_LABELS.accountName, (account) => account.name),
  ...fieldNames(ACCOUNT_FIELDS)
    .filter((field) => !AGREEMENT.has(field))
    .map(fieldColumn),
  fieldColumn('active'),
];

const LOCATION: Column<CountedLocation>[] = [
  fieldColumn('accountName'),
  text(FIELD_LABELS.locationName, (location) => location.name),
  ...fieldNames(LOCATION_FIELDS).map(fieldColumn),
  fieldColumn('active'),
  ...lightCounts((location: CountedLocation) => location.counts),
];

const RATE: Column<LocationRate>[] = [
  ...NAME_AND_ADDRESS,
  fieldColumn('useTaxRate'),
  fieldColumn('active'),
  ...JURISDICTION,
  text('Rates by date', ({ rates }) => (hasDates(rates) ? describeRates(rates, 'en-US') : null)),
];

export async function accountTable(
  context: ExportContext,
  query: AccountKpisQuery,
): Promise<Table<Account>> {
  const { db, member, company, now } = context;
  const allIds = await listAccountIds(db, { member, company }, now, query);
  const columns: Column<Account>[] = [
    ...ACCOUNT,
    ...(await extraColumns(context, 'account')),
    // An older extra field may have one of these names. An import gives it the first such column.
    ...AGREEMENT_FIELDS.map(fieldColumn),
    ...figureColumns(company.targetReturnPercent),
    ...(await stampColumns(context, () => [])),
  ];
  return { columns, rows: rowsByIds(allIds, (ids) => readExportedAccounts(context, ids)) };
}

async function readExportedAccounts(
  { db, member, company, now }: ExportContext,
  ids: string[],
): Promise<Account[]> {
  const accounts = await readAccountKpis(db, company, now, ids);
  const stored = await db
    .selectFrom('accounts')
    .select(['id', 'version', visibleExtra(member).as('extra')])
    .where('companyId', '=', company.id)
    .where('id', '=', anyOf(ids))
    .execute();
  const storedById = new Map(stored.map((account) => [account.id, account]));
  const from = startOfLastTwelveMonths(dateIn(company.timeZone, now));
  const costs = await addUpCostByAccount(db, company, ids, { from });
  return accounts.flatMap((account) => {
    const rest = storedById.get(account.id);
    const cost = costs.get(account.id);
    const serviceCostCents = cost ? knownServiceCents(cost) : 0;
    return rest ? { ...account, ...rest, serviceCostCents } : [];
  });
}

export async function locationTable(
  context: ExportContext,
  query: CountedLocationQuery,
): Promise<Table<CountedLocation>> {
  const { db, member, company, now, limits } = context;
  const rows = await rowsAtOnce((page) =>
    listCountedLocations(db, member, limits, { ...query, ...page }, dateIn(company.timeZone, now)),
  );
  const stamp = await stampColumns(context, (row: CountedLocation) => [row.accountName]);
  return { columns: [...LOCATION, ...stamp], rows };
}

export async function rateTable(
  { db, company, now }: ExportContext,
  query: RateQuery,
): Promise<Table<LocationRate>> {
  const rows = await rowsAtOnce((page) =>
    listRates(db, company.id, { ...query, ...page }, dateIn(company.timeZone, now)),
  );
  return { columns: RATE, rows };
}

function figureColumns(targetPercent: number): Column<Account>[] {
  return [
    ...lightCounts((account: Account) => account.lights),
    money('Loaned value', knownValueOf),
    number('Assets without a cost', (account) => account.lackingCostCount),
    number('Return (%)', (account) => shownReturnPercent(account, targetPercent)),
    money('Short of target', (account) => account.shortfallCents),
    text('Revenue basis', revenueBasisOf),
    money('Service cost, last 12 months', (account) => account.serviceCostCents),
  ];
}

function revenueBasisOf({ revenueMonthCount }: Account): string | null {
  return revenueMonthCount === null ? null : describeMonthCount(revenueMonthCount);
}

function knownValueOf({ assetCount, lackingCostCount, loanedValueCents }: Account): number | null {
  return knownSum(loanedValueCents, { assetCount, lackingCount: lackingCostCount });
}

function lightCounts<Row>(countsOf: (row: Row) => StatusCounts): Column<Row>[] {
  return [
    number('Assets', (row) => {
      const { green, yellow, red } = countsOf(row);
      return green + yellow + red;
    }),
    number(STATUS_NAMES.green, (row) => countsOf(row).green),
    number(STATUS_NAMES.yellow, (row) => countsOf(row).yellow),
    number(STATUS_NAMES.red, (row) => countsOf(row).red),
  ];
}
