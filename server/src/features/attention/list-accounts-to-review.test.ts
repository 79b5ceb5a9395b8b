import { formatMoney } from '@tracking/domain/money';
import { formatMonth } from '@tracking/domain/month';
import type { NewAccount } from '@tracking/domain/schemas/account';
import type { AccountKpis, Kpis } from '@tracking/domain/schemas/kpis';
import type { AccountToReview } from '@tracking/domain/schemas/revenue';
import { addDays, dateIn } from '@tracking/domain/time';
import { beforeAll, describe, expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { addCustomer } from '../../../testing/customers.ts';
import { digestsQueuedFor } from '../../../testing/digests.ts';
import type { Person } from '../../../testing/person.ts';
import { typeMonths } from '../../../testing/revenue.ts';
import { server } from '../../../testing/server-of-this-file.ts';

type Customer = Partial<NewAccount> & { costs: (number | null)[] };

async function addBuyer(admin: Person, customer: Customer, amounts: number[]) {
  const account = await addCustomer(admin, customer);
  await typeMonths(admin, account, amounts);
  return account;
}

async function namesAt(admin: Person, path: string) {
  const rows = await admin.listAllPages<{ name: string }>(path);
  return rows.map(({ name }) => name).join(' ');
}

describe('among customers who buy, fade and stop', () => {
  let admin: Person;

  beforeAll(async () => {
    ({ admin } = await emptyCompany());
    const monthlyMinimumCents = 100;
    await addBuyer(admin, { name: 'Alder', costs: [500, null] }, [100, 0, 0]);
    await addBuyer(admin, { name: 'Birch', costs: [900], monthlyMinimumCents }, [50, 70, 0, 0]);
    await addBuyer(admin, { name: 'Collected', costs: [] }, [100, 0, 0]);
    await addBuyer(admin, { name: 'Dune', costs: [300], monthlyMinimumCents }, [100, 100, 99]);
    await addBuyer(admin, { name: 'Exact', costs: [300], monthlyMinimumCents }, [1, 150, 149]);
    await addBuyer(admin, { name: 'New', costs: [300], monthlyMinimumCents }, [1, 1]);
  });

  test.each([
    ['/kpis/accounts?limit=1&only=stoppedBuying', 'Alder Birch'],
    ['/kpis/accounts?limit=1&only=belowMinimum', 'Birch Dune'],
    ['/attention/stopped-buying?limit=1', 'Birch Alder'],
    ['/attention/below-minimum?limit=1', 'Birch Dune'],
  ])('%s lists %s', async (path, names) => {
    expect(await namesAt(admin, path)).toBe(names);
  });

  test('Attention counts each group, with the value to recover', async () => {
    expect(await admin.get('/attention')).toMatchObject({
      stoppedBuying: { count: 2, assetCount: 3, valueCents: 1400, unknownCostCount: 1 },
      belowMinimum: { count: 2, assetCount: 2, valueCents: 1200, unknownCostCount: 0 },
    });
  });

  test('an average just under the minimum is not rounded up to it', async () => {
    const rows = await admin.list<AccountToReview>('/attention/below-minimum');

    expect(rows.at(-1)).toMatchObject({ monthlyAverageCents: 99, monthlyMinimumCents: 100 });
  });

  test('the digest says when each last bought, and what it holds', async () => {
    server.clock.daysAhead += 7;

    const [mail] = await digestsQueuedFor(admin);

    expect(mail?.text).toContain(`- Birch
  Last bought in ${formatMonth('2024-02')}
  Has 1 asset to recover, worth ${formatMoney(900, 'USD')} at cost`);
  });
});

test.each(['stopped-buying', 'ending-agreements'])(
  'a row of %s says whether a pickup has been asked for',
  async (group) => {
    const { admin } = await emptyCompany();
    const lapsed = { costs: [100], agreementEndsOn: '2024-01-31' };
    const asked = await addBuyer(admin, { ...lapsed, name: 'Asked' }, [100, 0, 0]);
    await addBuyer(admin, { ...lapsed, name: 'Waiting' }, [100, 0, 0]);

    await admin.call('POST', `/accounts/${asked.id}/pickup`, {});

    const rows = await admin.list<AccountToReview>(`/attention/${group}`);
    expect(rows.filter((row) => row.hasUnfinishedPickup)).toMatchObject([{ name: 'Asked' }]);
  },
);

describe('an account that is kept', () => {
  async function keptAccount() {
    const { admin } = await emptyCompany();
    const account = await addBuyer(admin, { name: 'Alder', costs: [90_000] }, [100, 0, 0]);
    const until = dateIn(admin.company.timeZone, addDays(server.clock.now(), 3));
    const path = `/accounts/${account.id}/keep`;
    await admin.call('PUT', path, { until, note: 'Closed for the winter' });
    return { admin, until, path };
  }

  test('leaves Attention', async () => {
    const { admin } = await keptAccount();

    expect(await admin.list('/attention/stopped-buying')).toEqual([]);
    expect(await admin.get('/attention')).toMatchObject({
      stoppedBuying: { count: 0, valueCents: 0, keptCount: 1 },
    });
  });

  test('leaves the dashboard’s under-performers', async () => {
    const { admin } = await keptAccount();

    const { underPerforming } = await admin.get<Kpis>('/kpis');

    expect(underPerforming).toMatchObject({ total: 0, shortfallCents: 0, keptCount: 1, items: [] });
  });

  test.each(['stoppedBuying', 'kept'])('stays in the filter %s, with its note', async (only) => {
    const { admin, until } = await keptAccount();

    expect(await admin.list<AccountKpis>(`/kpis/accounts?only=${only}`)).toMatchObject([
      { keptUntil: until, keptNote: 'Closed for the winter' },
    ]);
  });

  test('comes back when its day has come', async () => {
    const { admin } = await keptAccount();

    server.clock.daysAhead += 4;

    expect(await namesAt(admin, '/attention/stopped-buying?limit=1')).toBe('Alder');
  });

  test('comes back when it is no longer kept', async () => {
    const { admin, path } = await keptAccount();

    await admin.call('DELETE', path);

    expect(await namesAt(admin, '/attention/stopped-buying?limit=1')).toBe('Alder');
  });

  test('cannot be kept until a day that is past', async () => {
    const { admin, path } = await keptAccount();

    await expect(admin.call('PUT', path, { until: '2024-01-01' })).rejects.toThrow('after today');
  });
});
