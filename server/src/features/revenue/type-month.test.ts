import type { LoggedChange } from '@tracking/domain/schemas/history';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { typeMonths } from '../../../testing/revenue.ts';

test('typed months are read back, with the annual revenue that they give', async () => {
  const { admin, account } = await companyWithOneAsset();

  await typeMonths(admin, account, [30_000, -5000]);

  const flags = { source: 'typed', isCounted: true, wasEnteredEarly: false };
  expect(await admin.get(`/accounts/${account.id}/revenue`)).toEqual({
    annualRevenueCents: 150_000,
    revenueMonthCount: 2,
    isEstimate: true,
    months: [
      { month: '2024-01', cents: 30_000, ...flags },
      { month: '2024-02', cents: -5000, ...flags },
    ],
  });
});

test('a correction is logged with its month and the amount before', async () => {
  const { admin, account } = await companyWithOneAsset();
  await typeMonths(admin, account, [100]);

  await typeMonths(admin, account, [250]);

  const [change] = await admin.list<LoggedChange>(`/changes?recordId=${account.id}`);
  expect(change).toMatchObject({
    action: 'typedRevenue',
    fields: { revenueMonth: { to: '2024-01' }, monthRevenueCents: { from: 100, to: 250 } },
  });
});

test('a month that has not begun is refused', async () => {
  const { admin, account } = await companyWithOneAsset();

  const typed = { month: '2999-01', cents: 100 };
  const reply = await admin.attempt('PUT', `/accounts/${account.id}/revenue`, typed);

  expect(reply).toMatchObject({
    status: 400,
    body: { fields: { month: 'This month has not begun yet.' } },
  });
});
