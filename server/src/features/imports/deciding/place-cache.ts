import { sql } from 'kysely';
import { anyOf } from '../../../db/conditions.ts';
import type { Database } from '../../../db/database.ts';

/** Bounds the memory. */
const MOST_ACCOUNTS = 25_000;

interface Source {
  db: Database;
  companyId: string;
}

interface StoredPlace {
  id: string;
  name: string;
  active: boolean;
}

type StoredLocation = StoredPlace & { accountId: string | null };

/** Every batch of a long list may name the same accounts, so they are read only once. */
export class PlaceCache {
  private readonly accountsByNameKey = new Map<string, StoredPlace>();
  private readonly locationsByAccountId = new Map<string | null, StoredLocation[]>();
  private lastChange: number | undefined;

  /** Before each batch: forgets everything if any account or location has changed. */
  async dropIfStale({ db, companyId }: Source): Promise<void> {
    const { rows } = await sql<{ lastChange: number }>`
      select greatest(
        (select max(change_seq) from accounts where company_id = ${companyId}),
        (select max(change_seq) from locations where company_id = ${companyId})
      ) as last_change
    `.execute(db);
    const lastChange = rows[0]?.lastChange;
    if (lastChange === this.lastChange && this.accountsByNameKey.size < MOST_ACCOUNTS) return;

    this.lastChange = lastChange;
    this.accountsByNameKey.clear();
    this.locationsByAccountId.clear();
  }

  /** Those that have one of these names or ids. */
  async accounts(
    { db, companyId }: Source,
    nameKeys: string[],
    ids: string[],
  ): Promise<StoredPlace[]> {
    const unreadKeys = nameKeys.filter((key) => !this.accountsByNameKey.has(key));
    const accounts = await db
      .selectFrom('accounts')
      .select(['id', 'name', 'nameKey', 'active'])
      .where('companyId', '=', companyId)
      .where((eb) => eb('nameKey', '=', anyOf(unreadKeys)).or('id', '=', anyOf(ids)))
      .execute();
    for (const account of accounts) this.accountsByNameKey.set(account.nameKey, account);

    const allKeys = new Set([...nameKeys, ...accounts.map((account) => account.nameKey)]);
    return [...allKeys].flatMap((key) => this.accountsByNameKey.get(key) ?? []);
  }

  /** Those of company storage and of these accounts: of each the oldest first, and vehicles last. */
  async locations({ db, companyId }: Source, accountIds: string[]): Promise<StoredLocation[]> {
    const unreadIds = accountIds.filter((id) => !this.locationsByAccountId.has(id));
    const locations = await db
      .selectFrom('locations')
      .select(['id', 'accountId', 'name', 'active'])
      .where('companyId', '=', companyId)
      .where((eb) => eb('accountId', 'is', null).or('accountId', '=', anyOf(unreadIds)))
      .orderBy('isVehicle')
      .orderBy('createdAt')
      .orderBy('id')
      .execute();
    for (const [accountId, group] of Map.groupBy(locations, (location) => location.accountId)) {
      this.locationsByAccountId.set(accountId, group);
    }

    return [null, ...accountIds].flatMap((id) => this.locationsByAccountId.get(id) ?? []);
  }
}
