import { endsBeforeStart } from '@tracking/domain/agreement';
import { nameKey } from '@tracking/domain/text';
import { sql } from 'kysely';
import { leave, type EditDecision } from './edit-decision.ts';
import type { AccountValues, LocationValues } from './record-values.ts';
import { isNotRemoved, type UndoContext } from './undo-context.ts';

interface Query {
  limit(count: number): { executeTakeFirst(): Promise<unknown> };
}

export async function checkAccounts(
  context: UndoContext,
  decisions: EditDecision<AccountValues>[],
): Promise<void> {
  const { db, companyId, simulated } = context;
  for (const decision of decisions) {
    const { name, customerNumber, active } = decision.restored;
    const others = db
      .selectFrom('accounts')
      .select('id')
      .where('companyId', '=', companyId)
      .where('id', '!=', decision.recordId)
      .where(isNotRemoved(simulated));

    if (name && (await findsAny(others.where('nameKey', '=', nameKey(name))))) {
      leave(decision, ['name'], 'taken');
    }
    if (customerNumber && (await findsAny(others.where('customerNumber', '=', customerNumber)))) {
      leave(decision, ['customerNumber'], 'taken');
    }
    if (endsBeforeStart({ ...decision.current, ...decision.restored })) {
      leave(decision, ['agreementStartsOn', 'agreementEndsOn'], 'conflict');
    }
    if (active === false && (await willHoldAssets(context, 'accountId', decision.recordId))) {
      leave(decision, ['active'], 'holdsAssets');
    }
  }
}

export async function checkLocations(
  context: UndoContext,
  decisions: EditDecision<LocationValues>[],
): Promise<void> {
  for (const decision of decisions) {
    const { recordId } = decision;
    const { name, active } = decision.restored;
    if (name && (await isLocationNameTaken(context, recordId, name))) {
      leave(decision, ['name'], 'taken');
    }
    if (active === false && (await willHoldAssets(context, 'id', recordId))) {
      leave(decision, ['active'], 'holdsAssets');
    }
    if (active === true && (await staysInDeactivatedAccount(context, recordId))) {
      leave(decision, ['active'], 'accountDeactivated');
    }
  }
}

function isLocationNameTaken(
  { db, companyId, simulated }: UndoContext,
  id: string,
  name: string,
): Promise<boolean> {
  const accountId = sql`(select account_id from locations where (company_id, id) = (${companyId}, ${id}))`;
  return findsAny(
    db
      .selectFrom('locations')
      .select('id')
      .where('companyId', '=', companyId)
      .where('nameKey', '=', nameKey(name))
      .where(sql<boolean>`account_id is not distinct from ${accountId}`)
      .where('id', '!=', id)
      .where(isNotRemoved(simulated)),
  );
}

function willHoldAssets(
  { db, companyId, simulated }: UndoContext,
  column: 'id' | 'accountId',
  id: string,
): Promise<boolean> {
  const locationIds = db
    .selectFrom('locations')
    .select('id')
    .where('companyId', '=', companyId)
    .where(column, '=', id);
  return findsAny(
    db
      .selectFrom('assets')
      .select('id')
      .where('companyId', '=', companyId)
      .where('locationId', 'in', locationIds)
      .where('deletedAt', 'is', null)
      .where(isNotRemoved(simulated)),
  );
}

async function staysInDeactivatedAccount(
  { db, companyId, simulated }: UndoContext,
  locationId: string,
): Promise<boolean> {
  const account = await db
    .selectFrom('locations')
    .innerJoin('accounts', 'accounts.id', 'locations.accountId')
    .select('accounts.id')
    .where('locations.companyId', '=', companyId)
    .where('accounts.companyId', '=', companyId)
    .where('locations.id', '=', locationId)
    .where('accounts.active', '=', false)
    .executeTakeFirst();
  return account !== undefined && !simulated.reactivatedIds.includes(account.id);
}

async function findsAny(query: Query): Promise<boolean> {
  return (await query.limit(1).executeTakeFirst()) !== undefined;
}
