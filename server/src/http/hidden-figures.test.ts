import type { Grants } from '@tracking/domain/schemas/member';
import { describe, expect, test } from 'vitest';
import { addField } from '../../testing/definitions.ts';
import type { Person } from '../../testing/person.ts';
import { requestFor, sendRequest } from '../../testing/route-requests.ts';
import { ROUTES } from '../../testing/route-table.ts';
import { createFixture, type Fixture } from '../../testing/routes/fixture.ts';
import { logService } from '../../testing/service.ts';

const COST = 1_357_911;
const SALVAGE = 246_813;
const REVENUE = 97_531_864;
const PROCEEDS = 864_297;
const HIDDEN_WORD = 'zanzibar';
const HIDDEN_FIELD = 'Lease margin';

/** A company whose one live asset and account have figures that occur nowhere else. */
async function companyWithFigures() {
  const fixture = await createFixture();
  const { admin, account, asset, deletedAsset } = fixture;
  const field = await addField(admin, { name: HIDDEN_FIELD, forEveryone: false });
  const accountField = await addField(admin, { recordType: 'account', forEveryone: false });
  await admin.edit(`/assets/${asset.id}`, {
    costCents: COST,
    salvageCents: SALVAGE,
    working: false,
    extra: { [field.id]: HIDDEN_WORD },
  });
  await admin.edit(`/accounts/${account.id}`, {
    annualRevenueCents: REVENUE,
    extra: { [accountField.id]: HIDDEN_WORD },
  });
  const { version } = await admin.read(deletedAsset);
  await admin.call('PUT', `/assets/${deletedAsset.id}/disposal`, {
    version,
    deleteReason: 'sold',
    proceedsCents: PROCEEDS,
    deleteNote: HIDDEN_WORD,
  });
  return { ...fixture, hiddenField: field };
}

const SECRET_FIGURES = new RegExp(
  `(?<![\\w.-])(${[COST, SALVAGE, REVENUE, PROCEEDS].join('|')})\\b`,
);

function secretsIn(body: unknown): string[] {
  const text = JSON.stringify(body);
  const words = [HIDDEN_WORD, HIDDEN_FIELD].filter((word) => text.includes(word));
  return [...words, ...(SECRET_FIGURES.exec(text)?.slice(1) ?? [])];
}

/** The table's request and, since its filters may match nothing, the same with only its page. */
async function repliesTo(route: string, fixture: Fixture, person: Person): Promise<unknown[]> {
  const request = requestFor(route, { ...fixture, asset: await person.read(fixture.asset) });
  const requests = [request];
  if (request.method === 'GET' && request.query) requests.push({ ...request, query: {} });

  const bodies = [];
  for (const each of requests) bodies.push((await sendRequest(each, person.token)).body);
  return bodies;
}

async function leaksTo(person: Person, fixture: Fixture): Promise<string[]> {
  // The others sign in or out, and would end the member's session.
  const routes = Object.keys(ROUTES).filter((route) => !route.includes(' /auth/'));
  const leaks: string[] = [];
  for (const route of routes) {
    const secrets = secretsIn(await repliesTo(route, fixture, person));
    leaks.push(...secrets.map((secret) => `${route}: ${secret}`));
  }
  return leaks;
}

const PRESETS: [string, Partial<Grants>][] = [
  ['a driver', { canMove: true }],
  ['a technician', { canMove: true, canService: true }],
];

test('an administrator’s replies hold the figures that the tests below look for', async () => {
  const company = await companyWithFigures();

  const replies = await repliesTo('GET /sync', company, company.admin);

  expect(secretsIn(replies)).toEqual([HIDDEN_WORD, HIDDEN_FIELD, expect.any(String)]);
});

describe.each(PRESETS)('%s', async (_, grants) => {
  const company = await companyWithFigures();
  const member = await company.admin.addMember(grants);
  const { asset, deletedAsset, hiddenField } = company;

  async function statusOfEdit(changes: object): Promise<number> {
    const { version } = await member.read(asset);
    const { status } = await member.attempt('PUT', `/assets/${asset.id}`, { version, ...changes });
    return status;
  }

  test('is shown no cost, revenue or hidden field by any route', async () => {
    expect(await leaksTo(member, company)).toEqual([]);
  });

  test('is not shown what a deleted asset was sold for', async () => {
    expect(secretsIn(await member.read(deletedAsset))).toEqual([]);
  });

  test.each([
    ['cost', { costCents: COST }],
    ['salvage value', { salvageCents: SALVAGE }],
    ['hidden field', { extra: { [hiddenField.id]: HIDDEN_WORD } }],
  ])('cannot confirm a guessed %s by an edit that changes nothing', async (_, guess) => {
    expect(await statusOfEdit(guess)).toBe(403);
  });

  test('is not told a hidden field’s name or rule by a bad value', async () => {
    expect(await statusOfEdit({ extra: { [hiddenField.id]: 5 } })).toBe(403);
  });

  test.each([
    '/assets?sort=-cost',
    '/assets?lacksCost=true',
    '/assets/counts?lacksCost=true',
    '/assets/matching?lacksCost=true',
    '/assets/value-counts?by=route&lacksCost=true',
    '/kpis/accounts?sort=value',
    '/kpis/accounts?sort=revenue',
  ])('may not sort or filter by a hidden figure with %s', async (path) => {
    expect(await member.attempt('GET', path)).toMatchObject({ status: 403 });
  });

  test.each(['/assets', '/assets/matching', '/accounts', '/kpis/accounts'])(
    'finds nothing in %s by a word in a hidden field',
    async (path) => {
      expect(await member.list(`${path}?q=${HIDDEN_WORD}`)).toEqual([]);
    },
  );

  test('moves an asset by saving it as it was shown, with a new location', async () => {
    const locationId = company.unusedLocation.id;

    await member.edit(`/assets/${company.spareAsset.id}`, { locationId });

    expect(await member.read(company.spareAsset)).toMatchObject({ locationId });
  });
});

test('a driver is shown no service cost by any route', async () => {
  const fixture = await createFixture();
  const serviceRecord = await logService(fixture.admin, fixture.asset, { costCents: COST });
  const driver = await fixture.admin.addMember({ canMove: true });

  expect(await leaksTo(driver, { ...fixture, serviceRecord })).toEqual([]);
});
