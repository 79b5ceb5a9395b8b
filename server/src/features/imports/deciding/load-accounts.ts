import { ACCOUNT_FIELDS, fieldNames } from '@tracking/domain/record-fields';
import type { Account } from '@tracking/domain/schemas/account';
import { nameKey } from '@tracking/domain/text';
import { anyOf } from '../../../db/conditions.ts';
import type { ImportContext } from './context.ts';
import type { ListRow } from './decision.ts';
import { findIdsWithAssets } from './ids-with-assets.ts';
import { loadSinceExport, type SinceExport } from './since-export.ts';

export type StoredAccount = Required<Omit<Account, 'revenueMonthCount'>> & {
  /** What its months give. Unless that is null, it overrides the typed `annualRevenueCents`. */
  summedRevenueCents: number | null;
};

/** All that a batch of a list of accounts is decided against. */
export interface AccountRecords {
  byId: Map<string, StoredAccount>;
  /** By `nameKey`. */
  byName: Map<string, StoredAccount>;
  byNumber: Map<string | null, StoredAccount>;
  /** What the user matched to each unknown name, by its key. */
  matches: Map<string, StoredAccount | undefined>;
  idsWithAssets: Set<string | null>;
  /** By row number. */
  sinceExport: Map<number, SinceExport>;
}

export async function loadAccountRecords(
  context: ImportContext,
  rows: ListRow[],
): Promise<AccountRecords> {
  const { placeMatches } = context.choices;
  const nameKeys = rows.flatMap(({ values }) => values.accountName ?? []).map(nameKey);
  const numbers = rows.flatMap(({ values }) => values.customerNumber ?? []);
  const ids = [
    ...rows.flatMap(({ values }) => values.recordId ?? []),
    ...placeMatches.flatMap(({ accountId }) => accountId ?? []),
  ];
  const accounts = await context.db
    .selectFrom('accounts')
    .select(['id', 'version', 'name', 'active', 'extra', ...fieldNames(ACCOUNT_FIELDS)])
    .select('summedRevenueCents')
    .where('companyId', '=', context.companyId)
    .where((eb) =>
      eb('nameKey', '=', anyOf(nameKeys))
        .or('customerNumber', '=', anyOf(numbers))
        .or('id', '=', anyOf(ids)),
    )
    .execute();

  const byId = new Map(accounts.map((account) => [account.id, account]));
  const deactivates = rows.some((row) => row.values.active === false);
  return {
    byId,
    byName: new Map(accounts.map((account) => [nameKey(account.name), account])),
    byNumber: new Map(accounts.map((account) => [account.customerNumber, account])),
    matches: new Map(placeMatches.map(({ key, accountId = '' }) => [key, byId.get(accountId)])),
    idsWithAssets: await findIdsWithAssets(context, 'account', deactivates ? [...byId.keys()] : []),
    sinceExport: await loadSinceExport(context, rows, byId),
  };
}
