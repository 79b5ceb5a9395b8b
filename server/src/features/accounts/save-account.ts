import { extraValuesAfter } from '@tracking/domain/extra-values';
import { lookAlikeKey } from '@tracking/domain/look-alike';
import type { AccountEdit, AccountFields, NewAccount } from '@tracking/domain/schemas/account';
import { accountSearchText, contactSearchText, extraSearchTexts } from '@tracking/domain/search';
import { nameOrder } from '@tracking/domain/sort-order';
import { nameKey } from '@tracking/domain/text';
import type { Selectable } from 'kysely';
import { logCreations, logEdit } from '../../db/change-log.ts';
import { changesOf } from '../../db/edits.ts';
import { newRecordId } from '../../db/new-record-id.ts';
import type { Accounts } from '../../db/tables.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { holdsAssets } from '../assets/filter-assets.ts';
import { copyPlaceSearchText } from '../assets/place-search-text.ts';
import { checkExtra } from '../fields/check-extra.ts';
import { setActive, stillHoldsAssets } from '../tracking/active.ts';

export type AccountToInsert = AccountFields & { id: string; active?: boolean };

type AccountKeys = Pick<
  Selectable<Accounts>,
  'nameKey' | 'nameOrder' | 'lookAlikeKey' | 'searchText' | 'contactSearchText' | 'extraSearch'
>;

export async function createAccount(
  write: Write,
  { id: chosenId, version, ...fields }: NewAccount,
): Promise<string> {
  const id = await newRecordId(write, { id: chosenId, version });
  const extra = await checkExtra(write, 'account', fields.extra);
  await insertAccounts(write, [{ id, ...fields, extra }]);
  return id;
}

export async function insertAccounts(write: Write, accounts: AccountToInsert[]): Promise<void> {
  if (accounts.length === 0) return;
  const rows = accounts.map((account) => ({
    companyId: write.companyId,
    changeSeq: write.seq,
    ...account,
    ...keysOf(account),
    extra: extraValuesAfter({}, account.extra),
  }));
  await write.db.insertInto('accounts').values(rows).execute();
  await logCreations(write, 'account', accounts);
}

export async function editAccount(write: Write, id: string, edit: AccountEdit): Promise<void> {
  const before = await write.db
    .selectFrom('accounts')
    .selectAll()
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.notFound('account'));
  const extraChanges = await checkExtra(write, 'account', edit.extra, before.extra);
  const changes = changesOf(before, { ...edit, extra: extraChanges });
  if (Object.keys(changes).length === 0) return;
  if (changes.active === false && (await holdsAssets(write, { accountId: id }))) {
    throw errors.conflict('active', stillHoldsAssets('account'));
  }

  const extra = extraValuesAfter(before.extra, extraChanges);
  const keys = keysOf({ ...before, ...changes, extra });
  await write.db
    .updateTable('accounts')
    .set({ ...changes, ...keys, extra, version: nextVersion, changeSeq: write.seq })
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .execute();
  await logEdit(write, 'account', before, changes);

  if (keys.searchText !== before.searchText) {
    await copyAccountSearchText(write, id, keys.searchText);
  }
  if (changes.active === false) await setActive(write, 'location', { accountId: id }, false);
}

function keysOf(account: AccountFields): AccountKeys {
  return {
    nameKey: nameKey(account.name),
    nameOrder: nameOrder(account.name),
    lookAlikeKey: lookAlikeKey(account.name),
    searchText: accountSearchText(account),
    contactSearchText: contactSearchText(account),
    extraSearch: extraSearchTexts(extraValuesAfter({}, account.extra)),
  };
}

async function copyAccountSearchText(
  write: Write,
  accountId: string,
  accountSearchText: string,
): Promise<void> {
  const locations = await write.db
    .updateTable('locations')
    .set({ accountSearchText })
    .where('companyId', '=', write.companyId)
    .where('accountId', '=', accountId)
    .returning('id')
    .execute();
  await copyPlaceSearchText(
    write,
    locations.map(({ id }) => id),
  );
}
