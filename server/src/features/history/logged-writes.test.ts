import { describeRates } from '@tracking/domain/dated-rates';
import type { LoggedChange } from '@tracking/domain/schemas/history';
import type { DatedRate } from '@tracking/domain/schemas/location';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { callApi } from '../../../testing/call-api.ts';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import { resetTokenOf } from '../../../testing/reset-token.ts';
import { requestFor, sendRequest } from '../../../testing/route-requests.ts';
import { ROUTES } from '../../../testing/route-table.ts';
import { createFixture } from '../../../testing/routes/fixture.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { metersNorthOf, NEW_PASSWORD, PASSWORD, PIN } from '../../../testing/values.ts';
import { ratesOf, type StoredRates } from '../locations/stored-rates.ts';
import { listChanges } from './list-changes.ts';

/** Columns that follow from others, or from scans, which are a history of their own. */
const DERIVED =
  /^(id|companyId|authUserId|version|changeSeq|createdAt|formerCodes|categoryId|pictureId|signedFor|extraSearch|summedRevenueCents|revenueMonthCount)$|(Key|Order)$|[sS]earchText$|^(last|distance|notFound|assigned|arrived|workingSet|deskWorking)/;

type Values = Map<string, unknown>;

/** Each stored value of the company's records, under "<record id> <field>". */
async function storedValues(companyId: string): Promise<Values> {
  const values: Values = new Map();
  for (const table of ['companies', 'members', 'accounts', 'locations', 'assets']) {
    const owner = sql.ref(table === 'companies' ? 'id' : 'companyId');
    const query = sql<{
      id: string;
      extra?: object;
    }>`select * from ${sql.table(table)} where ${owner} = ${companyId}`;
    for (const { extra = {}, ...record } of (await query.execute(server.db)).rows) {
      for (const [id, value] of Object.entries(extra))
        values.set(`${record.id} extra.${id}`, value);
      const fields = Object.entries(withRatesAsLogged(record)).filter(
        ([field]) => !DERIVED.test(field),
      );
      for (const [field, value] of fields) values.set(`${record.id} ${field}`, value);
    }
  }
  return values;
}

/** A location's three columns of rates are logged as one list. */
function withRatesAsLogged(record: object): object {
  if (!('rateDates' in record)) return record;
  const { useTaxRate, rateDates, datedRates, ...others } = record as StoredRates;
  return { ...others, useTaxRates: describeRates(ratesOf({ useTaxRate, rateDates, datedRates })) };
}

/** Where no rate has a date, the log has only the one rate. */
function loggedRates(
  { useTaxRates, useTaxRate }: LoggedChange['fields'],
  side: 'from' | 'to',
): string {
  if (useTaxRates) return describeRates(useTaxRates[side] as DatedRate[]);
  const rate = useTaxRate?.[side];
  return describeRates(typeof rate === 'number' ? [{ from: null, useTaxRate: rate }] : []);
}

/** Runs the write, and gives what it stored that the log does not tell. */
async function unloggedBy(admin: Person, write: () => Promise<unknown>): Promise<string[]> {
  const before = await storedValues(admin.company.id);
  await write();
  const after = await storedValues(admin.company.id);
  // Not over HTTP, since the write may have signed the administrator out.
  const { items: log } = await listChanges(server.db, admin.company, { limit: 200 });

  function isLogged(key: string): boolean {
    const [recordId, field = ''] = key.split(' ');
    const changes = log.filter((change) => change.recordId === recordId);
    if (!before.has(key)) return changes.some(({ action }) => action === 'created');
    return changes.some(({ fields }) => {
      const logged =
        field === 'useTaxRates'
          ? { from: loggedRates(fields, 'from'), to: loggedRates(fields, 'to') }
          : fields[field];
      return logged?.from === before.get(key) && logged?.to === after.get(key);
    });
  }
  return [...after.keys()].filter((key) => after.get(key) !== before.get(key) && !isLogged(key));
}

async function lastChangeOf(admin: Person, record: { id: string }) {
  const [change] = await admin.list<LoggedChange>(`/changes?recordId=${record.id}`);
  return change;
}

async function resetPasswordOf(person: Person) {
  const body = { token: await resetTokenOf(person), password: NEW_PASSWORD };
  expect(await callApi('POST', '/auth/reset', { body })).toMatchObject({ status: 204 });
}

const WRITES = Object.keys(ROUTES).filter((route) => !route.startsWith('GET'));

test.each(WRITES)('%s logs all that it changes', async (route) => {
  const fixture = await createFixture(route);

  const unlogged = await unloggedBy(fixture.admin, async () => {
    const { status } = await sendRequest(requestFor(route, fixture), fixture.admin.token);
    expect(status).toBeLessThan(300);
  });

  expect(unlogged).toEqual([]);
});

test('a pin set by a scan is logged under whoever scanned', async () => {
  const { admin, scanner, asset, location } = await companyWithOneAsset({
    location: { lat: null, lng: null },
  });

  await scanner.scan(asset);

  expect(await lastChangeOf(admin, location)).toMatchObject({
    memberName: 'Sam Scanner',
    fields: { lat: { from: null, to: PIN.lat }, lng: { from: null, to: PIN.lng } },
  });
});

test('a pin moved due north is logged with its longitude too', async () => {
  const { admin, location } = await companyWithOneAsset();

  await admin.edit(`/locations/${location.id}`, metersNorthOf(location, 100));

  expect(await lastChangeOf(admin, location)).toMatchObject({
    fields: { lng: { from: PIN.lng, to: PIN.lng } },
  });
});

test('a move made with the phone is logged', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  const depot = await admin.addLocation();

  await admin.scan(asset, { kind: 'move', locationId: depot.id });

  expect(await lastChangeOf(admin, asset)).toMatchObject({
    fields: { locationId: { from: location.id, to: depot.id } },
  });
});

test('a location that is deactivated with its account has that in its own log', async () => {
  const { admin } = await companyWithOneAsset();
  const account = await admin.addAccount();
  const location = await admin.addLocation({ accountId: account.id });

  await admin.edit(`/accounts/${account.id}`, { active: false });

  expect(await lastChangeOf(admin, location)).toMatchObject({
    fields: { active: { from: true, to: false } },
  });
});

test('a plain scan adds nothing to the log', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();

  await scanner.scan(asset);

  expect(await lastChangeOf(admin, asset)).toMatchObject({ action: 'created' });
});

test('an edit that is refused half-way leaves nothing in the log', async () => {
  const { admin, asset } = await companyWithOneAsset();

  const edit = admin.edit(`/assets/${asset.id}`, { name: 'Urn', locationId: crypto.randomUUID() });

  await expect(edit).rejects.toThrow('no such location');
  expect(await lastChangeOf(admin, asset)).toMatchObject({ action: 'created' });
});

test('a renewed invite is logged, without its link', async () => {
  const { admin } = await emptyCompany();
  const { member } = await admin.invite();

  await admin.call('POST', `/members/${member.id}/invite`, { mail: false });

  const change = await lastChangeOf(admin, member);
  expect(change?.fields).toEqual({ inviteLink: { from: null, to: 'renewed' } });
});

test('a change of password is logged, without the password', async () => {
  const { admin, scanner } = await emptyCompany();

  const passwords = { currentPassword: PASSWORD, password: NEW_PASSWORD };
  await scanner.call('POST', '/auth/password', passwords);

  const change = await lastChangeOf(admin, scanner.member);
  expect(change?.fields).toEqual({ password: { from: null, to: 'changed' } });
});

test('a reset of a password is logged under its member', async () => {
  const { admin, scanner } = await emptyCompany();

  await resetPasswordOf(scanner);

  expect(await lastChangeOf(admin, scanner.member)).toMatchObject({
    memberName: 'Sam Scanner',
    fields: { password: { from: null, to: 'reset' } },
  });
});

test('a company is not told of a reset by someone who has left it', async () => {
  const { admin, scanner } = await emptyCompany();
  await admin.editMember(scanner.member, { active: false });

  await resetPasswordOf(scanner);

  expect(await lastChangeOf(admin, scanner.member)).not.toHaveProperty('fields.password');
});

test('filing a tax year is logged as that, and not as an edit of the company', async () => {
  const { admin } = await emptyCompany();

  await admin.call('POST', '/tax/filings', { year: 2024 });

  expect(await lastChangeOf(admin, admin.company)).toMatchObject({
    action: 'filedYear',
    fields: { filedYear: { to: 2024 } },
  });
});
