import type { Account } from '@tracking/domain/schemas/account';
import type { DatedRate, NamedLocation } from '@tracking/domain/schemas/location';
import type { Member } from '@tracking/domain/schemas/member';
import type { CalendarDate } from '@tracking/domain/time';
import type { Database } from '../../db/database.ts';
import { errors } from '../../errors.ts';
import { getAccount, selectAccounts } from '../accounts/read-accounts.ts';
import { getRateHistory } from '../locations/rate-history.ts';
import { getLocation, selectNamedLocations } from '../locations/read-locations.ts';
import { getAccountRow } from '../revenue/account-row.ts';
import { findSurvivors } from '../tracking/follow-merges.ts';

export interface MergePair<Record> {
  merged: Record;
  survivor: Record;
}

export type LocationWithRates = NamedLocation & { useTaxRates: DatedRate[] };

/** Two accounts that may be merged, each with its typed annual revenue. Refuses any others. */
export async function getAccountPair(
  db: Database,
  member: Member,
  id: string,
  intoId: string,
): Promise<MergePair<Account>> {
  const merged = await getAccount(db, member, id);
  const survivor = await selectAccounts(db, member)
    .where('id', '=', intoId)
    .executeTakeFirstOrThrow(() => errors.unknownReference('intoId', 'account'));
  await checkPair(db, member, 'account', { merged, survivor });

  async function withTypedRevenue(account: Account): Promise<Account> {
    const { annualRevenueCents } = await getAccountRow(
      { db, companyId: member.companyId },
      account.id,
    );
    return { ...account, annualRevenueCents };
  }
  return { merged: await withTypedRevenue(merged), survivor: await withTypedRevenue(survivor) };
}

/** Two locations that may be merged. Refuses any others. */
export async function getLocationPair(
  db: Database,
  member: Member,
  id: string,
  intoId: string,
  today: CalendarDate,
): Promise<MergePair<LocationWithRates>> {
  const merged = await getLocation(db, member, id, today);
  const survivor = await selectNamedLocations(db, member, today)
    .where('id', '=', intoId)
    .executeTakeFirstOrThrow(() => errors.unknownReference('intoId', 'location'));
  if (merged.accountId !== survivor.accountId) {
    const intoId =
      merged.accountId === null
        ? 'Storage can be merged only into other storage.'
        : 'Choose a location of the same account, or merge the two accounts first.';
    throw errors.invalid({ intoId });
  }
  await checkPair(db, member, 'location', { merged, survivor });

  async function withRates(location: NamedLocation): Promise<LocationWithRates> {
    const { rates } = await getRateHistory(db, member.companyId, location.id);
    return { ...location, useTaxRates: rates };
  }
  return { merged: await withRates(merged), survivor: await withRates(survivor) };
}

async function checkPair(
  db: Database,
  { companyId }: Member,
  noun: 'account' | 'location',
  { merged, survivor }: MergePair<Account | NamedLocation>,
): Promise<void> {
  if (merged.id === survivor.id) throw errors.invalid({ intoId: `Choose another ${noun}.` });

  const running = await findSurvivors({ db, companyId }, [merged.id, survivor.id]);
  if (running.size > 0) {
    throw errors.conflict('intoId', 'One of the two is already being merged into another.');
  }
  if (merged.active && !survivor.active) {
    throw errors.conflict('intoId', `This ${noun} is deactivated. Reactivate it first.`);
  }
}
