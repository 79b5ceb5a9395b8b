import { addMonths } from '@tracking/domain/month';
import type { Person } from './person.ts';

const FIRST_MONTH = '2024-01';

/** Types one amount for each month from January 2024 on. Null clears a month. */
export async function typeMonths(
  person: Person,
  account: { id: string },
  amounts: (number | null)[],
): Promise<void> {
  for (const [index, cents] of amounts.entries()) {
    const month = addMonths(FIRST_MONTH, index);
    await person.call('PUT', `/accounts/${account.id}/revenue`, { month, cents });
  }
}

export async function keepAccount(person: Person, account: { id: string }): Promise<void> {
  await person.call('PUT', `/accounts/${account.id}/keep`, { until: '2999-01-01' });
}
