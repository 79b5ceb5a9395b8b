import { accountSearchText } from '@tracking/domain/search';
import { nameKey } from '@tracking/domain/text';
import { sql } from 'kysely';
import { logChanges } from '../../../db/change-log.ts';
import type { Write } from '../../../db/write.ts';
import { editAccount } from '../../accounts/save-account.ts';
import { locationKeys } from '../../locations/create-location.ts';
import { editLocation } from '../../locations/edit-location.ts';
import { addPinChanges } from '../../locations/pin-changes.ts';
import type { AccountPlan } from '../deciding/decide-accounts.ts';
import type { LocationPlan } from '../deciding/decide-locations.ts';

export async function storeAccounts(write: Write, plans: AccountPlan[]): Promise<void> {
  await insertAccounts(
    write,
    plans.filter((plan) => plan.version === null),
  );
  for (const { id, version, fields } of plans) {
    if (version !== null) await editAccount(write, id, { ...fields, version });
  }
}

/** Also creates the accounts that they need. */
export async function storeLocations(write: Write, plans: LocationPlan[]): Promise<void> {
  const newAccounts = new Set(plans.flatMap(({ account }) => (account?.isNew ? account : [])));
  await insertAccounts(
    write,
    [...newAccounts].map(({ id, name }) => ({ id, version: null, fields: { name } })),
  );
  await insertLocations(
    write,
    plans.filter((plan) => plan.version === null),
  );
  for (const { id, version, fields } of plans) {
    if (version !== null) await editLocation(write, id, { ...fields, version }, 'imported');
  }
}

async function insertAccounts(write: Write, plans: AccountPlan[]): Promise<void> {
  if (plans.length === 0) return;
  const rows = plans.map(({ id, fields }) => ({
    id,
    ...fields,
    active: fields.active ?? true,
    nameKey: nameKey(fields.name),
    searchText: accountSearchText(fields),
  }));

  await sql`
    insert into accounts (
      company_id, change_seq,
      id, name, name_key, search_text, customer_number, annual_revenue_cents, active
    )
    select ${write.companyId}, ${write.seq}, new.*
    from json_to_recordset(${JSON.stringify(rows)}) as new (
      id uuid, name text, "nameKey" text, "searchText" text,
      "customerNumber" text, "annualRevenueCents" bigint, active boolean
    )
  `.execute(write.db);

  await logChanges(
    write,
    plans.map(({ id, fields }) => ({
      recordType: 'account',
      recordId: id,
      action: 'created',
      after: fields,
    })),
  );
}

async function insertLocations(write: Write, plans: LocationPlan[]): Promise<void> {
  if (plans.length === 0) return;
  const rows = plans.map(({ id, account, fields }) => ({
    id,
    accountId: account?.id,
    ...fields,
    ...locationKeys(fields),
  }));

  await sql`
    insert into locations (
      company_id, change_seq, created_at, id, account_id, name, name_key, own_search_text,
      account_search_text,
      address, route, notes, lat, lng, is_vehicle, use_tax_rate, active
    )
    select
      ${write.companyId}, ${write.seq}, ${write.now}, id, "accountId", name, "nameKey", "ownSearchText",
      (select search_text from accounts where company_id = ${write.companyId} and id = "accountId"),
      address, route, notes, lat, lng, coalesce("isVehicle", false), "useTaxRate",
      coalesce(active, true)
    from json_to_recordset(${JSON.stringify(rows)}) as new (
      id uuid, "accountId" uuid, name text, "nameKey" text, "ownSearchText" text,
      address text, route text, notes text, lat float8, lng float8,
      "isVehicle" boolean, "useTaxRate" numeric, active boolean
    )
  `.execute(write.db);

  await logChanges(
    write,
    plans.map(({ id, account, fields }) => ({
      recordType: 'location',
      recordId: id,
      action: 'created',
      after: { accountId: account?.id, ...fields },
    })),
  );

  const pinned = plans.filter(({ fields }) => typeof fields.lat === 'number');
  await addPinChanges(
    write,
    pinned.map(({ id }) => ({ locationId: id, source: 'imported' })),
  );
}
