import type { AccountKpis, AccountKpisPage } from '@tracking/domain/schemas/kpis';
import { beforeAll, describe, expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { addCustomer } from '../../../testing/customers.ts';
import type { Person } from '../../../testing/person.ts';
import { keepAccount, typeMonths } from '../../../testing/revenue.ts';
import { addTask } from '../../../testing/tasks.ts';
import { metersNorthOf } from '../../../testing/values.ts';

async function namesListed(person: Person, query: string) {
  const accounts = await person.listAllPages<AccountKpis>(`/kpis/accounts?limit=2&${query}`);
  return accounts.map((account) => account.name).join(' ');
}

describe('the accounts table, read two rows a page', () => {
  let admin: Person;

  beforeAll(async () => {
    ({ admin } = await emptyCompany());
    await addCustomer(admin, { name: 'Alder', annualRevenueCents: 100, costs: [100, 200] });
    await addCustomer(admin, { name: 'birch', annualRevenueCents: 900, costs: [300] });
    await addCustomer(admin, { name: 'Cedar', annualRevenueCents: null, costs: [500] });
    await addCustomer(admin, { name: 'Dune', annualRevenueCents: 50, costs: [null, null, null] });
    const elm = await admin.addAccount({ name: 'Elm', customerNumber: 'C-77' });
    await admin.edit(`/accounts/${elm.id}`, { active: false });
  });

  test.each([
    ['name', 'Alder birch Cedar Dune Elm'],
    ['-name', 'Elm Dune Cedar birch Alder'],
    ['-assets', 'Dune Alder birch Cedar Elm'],
    ['yellow', 'Elm birch Cedar Alder Dune'],
    ['value', 'Elm Alder birch Cedar Dune'],
    ['-value', 'Cedar Alder birch Elm Dune'],
    ['-revenue', 'birch Alder Dune Cedar Elm'],
    ['return', 'Alder birch Cedar Dune Elm'],
    ['-return', 'birch Alder Cedar Dune Elm'],
    ['shortfall', 'birch Alder Cedar Dune Elm'],
  ])('sorts by %s, with ties by name and unknown figures last', async (sort, names) => {
    expect(await namesListed(admin, `sort=${sort}`)).toBe(names);
  });

  test.each([
    ['only=underPerforming', 'Alder'],
    ['only=lacksRevenue', 'Cedar'],
    ['only=deactivated', 'Elm'],
    ['q=BIR', 'birch'],
    ['q=c-77', 'Elm'],
  ])('with %s holds only %s', async (query, names) => {
    expect(await namesListed(admin, query)).toBe(names);
  });

  test('gives the total of all pages on a later page too', async () => {
    const { nextCursor } = await admin.get<AccountKpisPage>('/kpis/accounts?limit=2');

    expect(await admin.get(`/kpis/accounts?limit=2&cursor=${nextCursor}`)).toMatchObject({
      total: 5,
    });
  });
});

test("an account's figures add up all its locations, and no other account's", async () => {
  const { admin, account, asset } = await companyWithOneAsset({ asset: { costCents: 100 } });
  const kitchen = await admin.addLocation({ accountId: account.id });
  const grinder = await admin.addAsset(kitchen, { costCents: 20 });
  await addCustomer(admin, { costs: [5000] });
  await admin.scan(asset);
  await admin.scan(grinder, { at: metersNorthOf(kitchen, 1000) });

  expect(await admin.get(`/kpis/accounts/${account.id}`)).toMatchObject({
    assetCount: 2,
    loanedValueCents: 120,
    lights: { green: 1, yellow: 0, red: 1 },
  });
});

const CONTACT = ['contactName', 'phone', 'email', 'notes'];
const AGREEMENT = ['agreementNumber', 'agreementStartsOn', 'agreementEndsOn'];
const OPEN_TO_ALL = [
  'id',
  'name',
  'customerNumber',
  'active',
  'assetCount',
  'lights',
  'hasUnfinishedPickup',
  ...CONTACT,
  ...AGREEMENT,
];
const COST = ['loanedValueCents', 'lackingCostCount'];
const REVENUE = [
  'annualRevenueCents',
  'revenueMonthCount',
  'returnPercent',
  'shortfallCents',
  'monthlyMinimumCents',
  'monthlyAverageCents',
  'stoppedBuying',
  'belowMinimum',
  'keptUntil',
  'keptNote',
];

test.each([
  [{}, OPEN_TO_ALL],
  [{ canModifyAssets: true }, [...OPEN_TO_ALL, ...COST]],
  [{ canEdit: true }, [...OPEN_TO_ALL, ...COST, ...REVENUE]],
])(
  'a member with the grants %j gets only the figures that they may see',
  async (grants, fields) => {
    const { admin, account } = await companyWithOneAsset();
    const member = await admin.addMember(grants);

    const figures = await member.get<AccountKpis>(`/kpis/accounts/${account.id}`);

    expect(Object.keys(figures).toSorted()).toEqual(fields.toSorted());
    expect(await member.list('/kpis/accounts')).toEqual([figures]);
  },
);

test.each([
  ['sort=-value', {}],
  ['sort=revenue', { canModifyAssets: true }],
  ['sort=-return', { canModifyAssets: true }],
  ['sort=shortfall', { canModifyAssets: true }],
  ['only=underPerforming', { canModifyAssets: true }],
  ['only=lacksRevenue', { canModifyAssets: true }],
])('%s is refused to a member who may not see that figure', async (query, grants) => {
  const { admin } = await emptyCompany();
  const member = await admin.addMember(grants);

  expect(await member.attempt('GET', `/kpis/accounts?${query}`)).toMatchObject({ status: 403 });
});

test.each([
  ['true', 'Alder'],
  ['false', 'Birch'],
])('kept=%s narrows a group to %s', async (kept, names) => {
  const { admin } = await emptyCompany();
  const behind = { annualRevenueCents: 1, costs: [100] };
  await keepAccount(admin, await addCustomer(admin, { name: 'Alder', ...behind }));
  await addCustomer(admin, { name: 'Birch', ...behind });
  await keepAccount(admin, await addCustomer(admin, { name: 'Cedar', costs: [] }));

  expect(await namesListed(admin, `only=underPerforming&kept=${kept}`)).toBe(names);
});

test('only a member who sees revenue may ask which accounts are kept', async () => {
  const { scanner } = await companyWithOneAsset();

  expect(await scanner.attempt('GET', '/kpis/accounts?kept=true')).toMatchObject({ status: 403 });
});

test('an account says that a pickup has been asked for', async () => {
  const { admin, location } = await companyWithOneAsset();
  await admin.addAccount({ name: 'Pier' });

  await addTask(admin, location);

  expect(await admin.list('/kpis/accounts')).toMatchObject([
    { name: 'Harbor Café', hasUnfinishedPickup: true },
    { name: 'Pier', hasUnfinishedPickup: false },
  ]);
});

describe('the groups in use', () => {
  const NONE = { stoppedBuying: false, belowMinimum: false, kept: false };

  test('monthly sales bring in the accounts that stopped buying', async () => {
    const { admin, account } = await companyWithOneAsset();

    await typeMonths(admin, account, [100]);

    expect(await admin.get('/kpis/account-groups')).toEqual({ ...NONE, stoppedBuying: true });
  });

  test('a minimum brings in those below it', async () => {
    const { admin, account } = await companyWithOneAsset();

    await admin.edit(`/accounts/${account.id}`, { monthlyMinimumCents: 100 });

    expect(await admin.get('/kpis/account-groups')).toEqual({ ...NONE, belowMinimum: true });
  });

  test('keeping an account brings in the kept ones', async () => {
    const { admin, account } = await companyWithOneAsset();

    await keepAccount(admin, account);

    expect(await admin.get('/kpis/account-groups')).toEqual({ ...NONE, kept: true });
  });
});
