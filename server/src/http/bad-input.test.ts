import { randomInt } from 'node:crypto';
import { expect, test } from 'vitest';
import { badTexts, edgeValues, spoil } from '../../testing/bad-values.ts';
import { serverUrl } from '../../testing/call-api.ts';
import {
  requestFor,
  sendRequest,
  storedRowsOf,
  type RouteRequest,
} from '../../testing/route-requests.ts';
import { ROUTES } from '../../testing/route-table.ts';
import { afterSaving, createFixture, type Fixture } from '../../testing/routes/fixture.ts';
import { server } from '../../testing/server-of-this-file.ts';

const WRONG_HEADERS: Record<string, string>[] = [
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/x-www-form-urlencoded' },
  { 'Content-Type': 'application/json; charset=utf-16' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Type': 'multipart/form-data; boundary=absent' },
  { 'Content-Type': ';' },
  { 'Content-Encoding': 'gzip' },
];

/** For the tests that change nothing. */
const shared = await createFixture();

/** Copies of the route's request, each with one bad part. */
function spoiledRequests(route: string, fixture: Fixture): RouteRequest[] {
  const request = requestFor(route, fixture);
  const { id, query = {}, body } = request;
  const changes: Partial<RouteRequest>[] = [];

  if (id !== undefined) changes.push(...badTexts(id, route).map((bad) => ({ id: bad })));
  for (const [key, good] of Object.entries(query)) {
    const repeated = [good, good].flat();
    for (const bad of [repeated, ...badTexts(good, `${route}?${key}`)]) {
      changes.push({ query: { ...query, [key]: bad } });
    }
  }
  if (body !== undefined) changes.push(...spoil(body, route).map((bad) => ({ body: bad })));
  if (request.method !== 'GET') changes.push(...WRONG_HEADERS.map((headers) => ({ headers })));
  return changes.map((change) => ({ ...request, ...change }));
}

/** So that no throttle refuses the request before its value is looked at. */
function fromNewAddress(request: RouteRequest): RouteRequest {
  const address = `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`;
  return { ...request, headers: { ...request.headers, 'X-Forwarded-For': address } };
}

const routesWithInput = Object.entries(ROUTES)
  .filter(([, { record, query, body }]) => record ?? query ?? body)
  .map(([route]) => route);

test.each(routesWithInput)('no bad value makes %s fail with a 500', async (route) => {
  const isWrite = !route.startsWith('GET');
  let fixture = isWrite ? await createFixture(route) : shared;
  let requests = spoiledRequests(route, fixture);
  const crashes: RouteRequest[] = [];

  for (let index = 0; index < requests.length; index++) {
    const request = requests[index] as RouteRequest;
    const { status, body } = await sendRequest(fromNewAddress(request), fixture.admin.token);
    if (status >= 500) crashes.push(request);

    // The rest are built anew after an accepted write, or they would be refused early as repeats.
    if (status < 300 && isWrite) {
      if (ROUTES[route]?.usesUpFixture) fixture = await createFixture(route);
      else if (request.method === 'PUT') fixture = afterSaving(fixture, body);
      requests = spoiledRequests(route, fixture);
    }
  }

  expect(crashes).toEqual([]);
});

test('records saved with values at the ends of their ranges break no list or report', async () => {
  const fixture = await createFixture();
  for (const route of ['POST /accounts', 'POST /locations', 'POST /assets', 'POST /scans']) {
    const request = requestFor(route, fixture);
    // Each body is built anew, for a name or id of its own.
    const newBodies = () => spoil(requestFor(route, fixture).body, route, edgeValues);
    for (const index of newBodies().keys()) {
      await sendRequest({ ...request, body: newBodies()[index] }, fixture.admin.token);
    }
  }

  for (const route of Object.keys(ROUTES).filter((route) => route.startsWith('GET'))) {
    const { status } = await sendRequest(requestFor(route, fixture), fixture.admin.token);

    expect.soft(status, route).toBe(200);
  }
});

test.each([
  ['POST /assets', 'code', 'ab'],
  ['POST /assets', 'code', 'x'.repeat(65)],
  ['POST /assets', 'name', '   '],
  ['POST /assets', 'costCents', -1],
  ['POST /assets', 'costCents', 12.5],
  ['POST /assets', 'salvageCents', 120_001],
  ['POST /assets', 'usefulLifeYears', 41],
  ['POST /assets', 'purchaseDate', '2024-02-30'],
  ['POST /assets', 'purchaseDate', '2999-01-01'],
  ['PUT /assets/:id', 'salvageCents', 120_001],
  ['DELETE /assets/:id', 'disposedOn', '2999-01-01'],
  ['POST /accounts', 'name', 'Pier\0Diner'],
  ['POST /locations', 'lat', 91],
  ['POST /locations', 'lat', null],
  ['POST /locations', 'useTaxRate', 8.87501],
  ['POST /locations', 'isVehicle', true],
  ['POST /auth/invite', 'email', 'nobody'],
  ['PUT /settings', 'timeZone', 'Mars/Olympus'],
  ['PUT /settings', 'scanIntervalDays', 0],
])(
  '%s with the %s %j is refused by that field, with nothing changed',
  async (route, field, value) => {
    const request = requestFor(route, shared);
    const rowsBefore = await storedRowsOf(server.db, shared.admin.company.id);

    const body = { ...(request.body as object), [field]: value };
    const reply = await sendRequest({ ...request, body }, shared.admin.token);

    expect(reply).toMatchObject({ status: 400, body: { fields: { [field]: expect.any(String) } } });
    expect(await storedRowsOf(server.db, shared.admin.company.id)).toEqual(rowsBefore);
  },
);

test('a broken cursor is refused by name', async () => {
  const reply = await shared.admin.attempt('GET', '/assets?cursor=nonsense');

  expect(reply).toMatchObject({ status: 400, body: { fields: { cursor: expect.any(String) } } });
});

test('a body that is not JSON gets a 400 in the usual shape', async () => {
  const response = await fetch(`${serverUrl()}/api/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: '{"email":',
  });

  expect(response.status).toBe(400);
  expect(await response.json()).toMatchObject({ code: 'bad_request' });
});

test('an address that the API lacks gets a 404, not a page of the back office', async () => {
  expect(await shared.admin.attempt('GET', '/nothing')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});
