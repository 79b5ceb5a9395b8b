import { RECEIPT_ACTIONS } from '@tracking/domain/receipts';
import type { Account } from '@tracking/domain/schemas/account';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Session } from '@tracking/domain/schemas/auth';
import type { ModelFigures } from '@tracking/domain/schemas/model-report';
import type { ListedReceipt } from '@tracking/domain/schemas/receipt';
import type { TaxAsset } from '@tracking/domain/schemas/tax';
import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import { lightSchema } from '@tracking/domain/schemas/tracking';
import { dateIn, yearOf } from '@tracking/domain/time';
import { beforeAll, expect, test } from 'vitest';
import { callApi } from '../../testing/call-api.ts';
import { Person } from '../../testing/person.ts';
import { server } from '../../testing/server-of-this-file.ts';
import { seedDemoCompany } from './seed-demo-company.ts';

const SEED_TIMEOUT_MS = 300_000;

let admin: Person;
let assets: AssetWithStatus[];
let lastYear: number;

beforeAll(async () => {
  await seed();
  admin = await signIn('admin@demo.example');
  assets = await admin.listAllPages('/assets?limit=200');
  lastYear = yearOf(dateIn(admin.company.timeZone, server.clock.now())) - 1;
}, SEED_TIMEOUT_MS);

async function seed() {
  await seedDemoCompany(server.db, server.config, server.clock.now());
}

async function signIn(email: string) {
  const body = { email, password: 'demo-coffee-rounds' };
  const reply = await callApi<Session>('POST', '/auth/login', { body });
  return new Person(reply.body);
}

function loanedCents(account: Account) {
  const held = assets.filter((asset) => asset.accountId === account.id);
  return held.reduce((sum, asset) => sum + (asset.costCents ?? 0), 0);
}

test.each([
  ['admin@demo.example', { role: 'admin' }],
  [
    'editor@demo.example',
    { role: 'member', canEdit: true, canAddLocations: true, canModifyAssets: true },
  ],
  ['technician@demo.example', { canMove: true, canService: true, canModifyAssets: false }],
  ['bookkeeper@demo.example', { role: 'member', canViewReports: true, canEdit: false }],
  ['driver@demo.example', { canMove: true, canService: false, canModifyAssets: false }],
  [
    'scanner@demo.example',
    { role: 'member', canEdit: false, canAddLocations: false, canModifyAssets: false },
  ],
])('%s signs in with the permissions of that role', async (email, grants) => {
  const { member } = await signIn(email);

  expect(member).toMatchObject(grants);
});

test.each(lightSchema.shape.reason.options)('some light has the reason %s', (reason) => {
  expect(assets.map((asset) => asset.reason)).toContain(reason);
});

test('most lights are green', () => {
  const green = assets.filter((asset) => asset.status === 'green');

  expect(green.length / assets.length).toBeGreaterThan(0.8);
});

test('some assets stand idle in storage', () => {
  expect(assets).toContainEqual(expect.objectContaining({ accountId: null, status: 'green' }));
});

test('some assets are broken', () => {
  expect(assets).toContainEqual(expect.objectContaining({ working: false }));
});

test.each(['broken', 'due'])('a few machines are %s', async (only) => {
  const waiting = await admin.list(`/service-list?only=${only}`);

  expect(waiting.length).toBeGreaterThan(1);
  expect(waiting.length).toBeLessThan(20);
});

test('the worst model has had several faults, and they cost something', async () => {
  const [worst] = await admin.list<ModelFigures>('/kpis/models');

  expect(worst?.faultCount).toBeGreaterThan(3);
  expect(worst?.costCents).toBeGreaterThan(0);
});

test.each(['state=open', 'late=true', 'state=failed', 'state=done'])(
  'a task has %s',
  async (filter) => {
    expect(await admin.list(`/tasks?${filter}`)).not.toEqual([]);
  },
);

test('some assets have a picture', () => {
  expect(assets.filter((asset) => asset.pictureId !== null)).not.toEqual([]);
});

test('an unknown tag is among the latest scans', async () => {
  const scans = await admin.allScans();

  expect(scans).toContainEqual(expect.objectContaining({ kind: 'unknown', assetId: null }));
});

test.each([
  ['a pin to correct', 'wrong-place', { pinCorrection: expect.anything() }],
  ['an asset seen on a visit next door', 'wrong-place', { reason: 'seenElsewhere' }],
  ['a customer with unscanned assets', 'never-scanned', { accountId: expect.anything() }],
  ['a customer who stopped buying', 'stopped-buying', { name: 'Tidewrack Oyster House' }],
  ['a customer below the minimum', 'below-minimum', { name: 'Evergreen Pin Palace' }],
  ['a written-off asset to restore', 'unknown-tags', { deletedAsset: expect.anything() }],
  ['an agreement to renew', 'ending-agreements', { agreementNumber: expect.anything() }],
])('the inbox has %s', async (_, group, row) => {
  expect(await admin.list(`/attention/${group}`)).toContainEqual(expect.objectContaining(row));
});

test('an asset has been sold', async () => {
  const deleted = await admin.list('/assets?deleted=true');

  expect(deleted).toContainEqual(expect.objectContaining({ deleteReason: 'sold' }));
});

test('some account earns less than the target return', async () => {
  const accounts = await admin.list<Account>('/accounts?limit=200');

  const returns = accounts.map(
    (account) => (100 * (account.annualRevenueCents ?? Infinity)) / loanedCents(account),
  );

  expect(Math.min(...returns)).toBeLessThan(admin.company.targetReturnPercent);
});

test('last year has a sale at a gain and a scrapping at a loss', async () => {
  const disposals = await admin.list<TaxAsset>(`/tax/assets?year=${lastYear}&only=disposed`);

  const results = disposals.map((asset) => [asset.deleteReason, Math.sign(asset.gainCents ?? 0)]);

  expect(results).toContainEqual(['sold', 1]);
  expect(results).toContainEqual(['scrapped', -1]);
});

test.each<[string, (report: TaxReport) => number]>([
  ['additions', ({ totals }) => totals.additionsCents],
  ['use tax due on its own purchases', ({ useTax }) => useTax.thisYearCents],
  ['use tax due from earlier', ({ useTax }) => useTax.earlierCents],
  ['payments', ({ payments }) => payments.amountCents],
  ['every kind of missing figure', ({ missing }) => Math.min(...Object.values(missing))],
])("last year's tax report has %s", async (_, figureOf) => {
  const report = await admin.get<TaxReport>(`/tax?year=${lastYear}`);

  expect(figureOf(report)).toBeGreaterThan(0);
});

test('a rate changed in the middle of last year', async () => {
  const [location] = await admin.list('/use-tax-rates?city=Seattle');

  expect(location).toMatchObject({ rates: [{ from: null }, { from: `${lastYear}-07-01` }] });
});

test('one payment of last year has fallen short', async () => {
  expect(await admin.list(`/tax/paid-assets?year=${lastYear}&only=shortfall`)).toHaveLength(1);
});

test('the year before last is filed, with one correction since', async () => {
  expect(await admin.list(`/tax/differences?year=${lastYear - 1}`)).toHaveLength(1);
});

test('the change log knows the company by one name', async () => {
  const changes = await admin.listAllPages('/changes?limit=200');

  expect(JSON.stringify(changes)).not.toContain('unfinished');
});

test('seeding again adds nothing', async () => {
  const counters = server.db.selectFrom('companyCounters').selectAll();
  const before = await counters.execute();

  await seed();

  expect(await counters.execute()).toEqual(before);
});

test('customers have signed for deliveries, pickups and what they hold, and one receipt is void', async () => {
  const receipts = await admin.listAllPages<ListedReceipt>('/receipts?limit=200');

  const actions = RECEIPT_ACTIONS.filter(({ action }) =>
    receipts.some(({ counts }) => counts[action] > 0),
  );
  expect(actions).toEqual(RECEIPT_ACTIONS);
  expect(receipts.filter(({ voidedAt }) => voidedAt !== null)).toHaveLength(1);
});
