import { shownReturnPercent } from '@tracking/domain/account-return';
import { FIELD_LABELS } from '@tracking/domain/import/fields';
import { ACCOUNT_FIELDS, fieldNames, LOCATION_FIELDS } from '@tracking/domain/record-fields';
import type { StatusCounts } from '@tracking/domain/schemas/asset';
import type { AccountKpis, AccountKpisQuery } from '@tracking/domain/schemas/kpis';
import type { CountedLocation, CountedLocationQuery } from '@tracking/domain/schemas/location';
import type { LocationRate, RateQuery } from '@tracking/domain/schemas/use-tax-rates';
import { STATUS_NAMES } from '@tracking/domain/status-names';
import { listCountedLocations } from '../../locations/list-counted-locations.ts';
import { listAccountIds } from '../../reports/account-kpis.ts';
import { readAccountKpis } from '../../reports/account-totals.ts';
import { listRates } from '../../settings/read-rates.ts';
import { money, number, text, type Column } from '../columns.ts';
import { knownSum } from '../known-sum.ts';
import { rowsAtOnce, rowsByIds } from '../rows.ts';
import type { ExportContext, Table } from '../table.ts';
import { fieldColumn, NAME_AND_ADDRESS } from './shared-columns.ts';

type Account = Required<AccountKpis>;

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
];

export async function accountTable(
  { db, member, company, now }: ExportContext,
  query: AccountKpisQuery,
): Promise<Table<Account>> {
  const allIds = await listAccountIds(db, { member, company }, now, query);
  return {
    columns: accountColumns(company.targetReturnPercent),
    rows: rowsByIds(allIds, (ids) => readAccountKpis(db, company, now, ids)),
  };
}

export async function locationTable(
  { db, member, limits }: ExportContext,
  query: CountedLocationQuery,
): Promise<Table<CountedLocation>> {
  const rows = await rowsAtOnce((page) =>
    listCountedLocations(db, member, limits, { ...query, ...page }),
  );
  return { columns: LOCATION, rows };
}

export async function rateTable(
  { db, company }: ExportContext,
  query: RateQuery,
): Promise<Table<LocationRate>> {
  const rows = await rowsAtOnce((page) => listRates(db, company.id, { ...query, ...page }));
  return { columns: RATE, rows };
}

function accountColumns(targetPercent: number): Column<Account>[] {
  return [
    text(FIELD_LABELS.accountName, (account) => account.name),
    ...fieldNames(ACCOUNT_FIELDS).map(fieldColumn),
    fieldColumn('active'),
    ...lightCounts((account: Account) => account.lights),
    money('Loaned value', knownValueOf),
    number('Assets without a cost', (account) => account.lackingCostCount),
    number('Return (%)', (account) => shownReturnPercent(account, targetPercent)),
    money('Revenue lacking', (account) => account.shortfallCents),
  ];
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
