import type { Account } from '@tracking/domain/schemas/account';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { writeCompany } from '../../db/write.ts';
import { getAccountRevenue } from './read-revenue.ts';
import { refreshAllCompanies } from './revenue-job.ts';
import { typeMonth } from './type-month.ts';

// So far ahead that the server's own job, on the real clock, finds nothing due.
const MID_JANUARY = '2099-01-15T12:00:00.000Z';
const LAST_MINUTE_IN_TOKYO = '2099-01-31T14:59:00.000Z';
const FEBRUARY_IN_TOKYO = '2099-01-31T15:00:00.000Z';

function servicesAt(now: string) {
  return { db: server.db, clock: { now: () => now } };
}

async function accountWithUnfinishedMonth() {
  const { admin } = await companyWithOneAsset();
  await admin.edit('/settings', { timeZone: 'Asia/Tokyo' });
  const account = await admin.addAccount({ annualRevenueCents: 7 });
  await writeCompany(servicesAt(MID_JANUARY), admin.member, (write) =>
    typeMonth(write, account.id, { month: '2099-01', cents: 100 }),
  );
  return { admin, account };
}

test.each([
  [LAST_MINUTE_IN_TOKYO, 7],
  [FEBRUARY_IN_TOKYO, 1200],
])('a month counts once it ends in the company’s zone: at %s, %i', async (now, cents) => {
  const { admin, account } = await accountWithUnfinishedMonth();

  await refreshAllCompanies(servicesAt(now));

  const { annualRevenueCents } = await admin.get<Account>(`/accounts/${account.id}`);
  expect(annualRevenueCents).toBe(cents);
});

test('a month that was entered before it ended is marked so', async () => {
  const { admin, account } = await accountWithUnfinishedMonth();

  const now = '2099-02-10T12:00:00.000Z';
  const { months } = await getAccountRevenue(server.db, admin.company, now, account.id);

  expect(months).toMatchObject([{ isCounted: true, wasEnteredEarly: true }]);
});
