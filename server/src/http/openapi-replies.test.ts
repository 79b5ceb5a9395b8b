import { beforeAll, describe, expect, test } from 'vitest';
import { attach, PDF } from '../../testing/attachments.ts';
import { addCustomer } from '../../testing/customers.ts';
import { driftOf, operationOf } from '../../testing/openapi.ts';
import { typeMonths } from '../../testing/revenue.ts';
import { requestFor, sendRequest } from '../../testing/route-requests.ts';
import { ROUTES } from '../../testing/route-table.ts';
import { createFixture, FILED_YEAR, type Fixture } from '../../testing/routes/fixture.ts';
import { addTask, failureOf, sendFailures } from '../../testing/tasks.ts';
import { metersNorthOf, PIN, scanOf } from '../../testing/values.ts';

const reads = Object.keys(ROUTES).filter((route) => route.startsWith('GET'));
const writes = Object.keys(ROUTES).filter((route) => !reads.includes(route));
const lists = reads.filter((route) => {
  const json = operationOf(route).responses[200]?.content?.['application/json'];
  return json?.schema.properties?.items !== undefined;
});

/** An empty list would match any schema. */
async function fixtureWithRowInEveryList(): Promise<Fixture> {
  const fixture = await createFixture();
  const { admin, account } = fixture;
  const site = await admin.addLocation({ accountId: account.id, useTaxRate: 6.5, route: 'North' });
  const figures = { costCents: 90_000, purchaseDate: `${FILED_YEAR}-03-01`, usefulLifeYears: 5 };
  const newAsset = () => admin.addAsset(site, figures);

  await newAsset();
  await admin.call('DELETE', `/tax/filings?year=${FILED_YEAR}`);
  await admin.call('POST', '/tax/payments', { year: FILED_YEAR, all: true });
  await newAsset();
  await admin.call('POST', '/tax/filings', { year: FILED_YEAR });

  await admin.scan(await newAsset(), { at: metersNorthOf(PIN, 5000) });
  await admin.scan(await newAsset(), { at: null, working: false });
  await admin.scan(await newAsset(), { kind: 'missing', locationId: site.id });
  await admin.scan({ code: 'STRANGER' }, { kind: 'unknown' });
  await admin.scan(await newAsset(), { scannedAt: `${FILED_YEAR}-12-31T12:00:00Z` });
  await addCustomer(admin, { agreementEndsOn: '2020-12-31', costs: [90_000] });
  await admin.addAsset(await admin.addLocation({ accountId: null }));
  await admin.addLocation({ accountId: account.id, name: 'Harbor Café' });
  await attach(admin, { accountId: account.id }, PDF);
  await addTask(admin, fixture.location, { dueOn: '2020-01-01' });
  await sendFailures(admin, [failureOf(fixture.task)]);
  await admin.edit(`/accounts/${account.id}`, { monthlyMinimumCents: 100 });
  await typeMonths(admin, account, [100, 0, 0]);
  return fixture;
}

test.each(writes)('%s answers as documented', async (route) => {
  const fixture = await createFixture(route);

  const reply = await sendRequest(requestFor(route, fixture), fixture.admin.token);

  expect(reply.status).toBeLessThan(300);
  expect(driftOf(route, reply)).toEqual([]);
});

describe('in a company with a row in every list', () => {
  let fixture: Fixture;
  beforeAll(async () => {
    fixture = await fixtureWithRowInEveryList();
  });

  test.each(reads)('%s answers as documented', async (route) => {
    const reply = await sendRequest(requestFor(route, fixture), fixture.admin.token);

    expect(reply.status).toBe(200);
    expect(driftOf(route, reply)).toEqual([]);
  });

  test.each(lists)('the rows of %s are as documented', async (route) => {
    const query = {
      year: String(FILED_YEAR),
      date: `${FILED_YEAR}-12-31`,
      accountId: fixture.account.id,
      ...(route === 'GET /timeline' && { assetId: fixture.asset.id }),
      by: 'route',
      name: 'Harbor Cafe',
    };

    const reply = await sendRequest({ ...requestFor(route, fixture), query }, fixture.admin.token);

    expect(reply.body).toHaveProperty('items.0');
    expect(driftOf(route, reply)).toEqual([]);
  });

  test.each(reads)('%s answers or refuses a scanner as documented', async (route) => {
    const reply = await sendRequest(requestFor(route, fixture), fixture.scanner.token);

    expect(driftOf(route, reply)).toEqual([]);
  });

  test('a batch of forbidden scans is refused as documented', async () => {
    const move = scanOf(fixture.asset, { kind: 'move', locationId: fixture.location.id });

    const reply = await fixture.scanner.attempt('POST', '/scans', [move]);

    expect(reply.status).toBe(403);
    expect(driftOf('POST /scans', reply)).toEqual([]);
  });

  test('the document allows no field that it does not name', () => {
    const body = { ...fixture.asset, secret: 1 };

    expect(driftOf('GET /assets/:id', { status: 200, body })).toMatchObject([
      { params: { additionalProperty: 'secret' } },
    ]);
  });
});
