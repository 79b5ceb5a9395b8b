import type { Account, NewAccount } from '@tracking/domain/schemas/account';
import type { Person } from './person.ts';

/** An account with one location, which holds an asset for each of `costs`. Null is unknown. */
export async function addCustomer(
  admin: Person,
  { costs, ...fields }: Partial<NewAccount> & { costs: (number | null)[] },
): Promise<Account> {
  const account = await admin.addAccount(fields);
  const location = await admin.addLocation({ accountId: account.id });
  for (const costCents of costs) await admin.addAsset(location, { costCents });
  return account;
}
