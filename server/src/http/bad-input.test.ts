import { expect, test } from 'vitest';
import { serverUrl } from '../../testing/call-api.ts';
import { emptyCompany } from '../../testing/companies.ts';
import {
  requestFor,
  sendRequest,
  storedRowsOf,
  type RouteRequest,
} from '../../testing/route-requests.ts';
import { ROUTES } from '../../testing/route-table.ts';
import { createFixture, rereadFixture } from '../../testing/routes/fixture.ts';
import { server } from '../../testing/server-of-this-file.ts';
import { encodeCursor } from './cursor.ts';

const BAD_TEXTS = ['a\0b', 'half \ud800', 'x'.repeat(3000), '0000-01-01', '-1', encodeCursor('\0')];
const BAD_VALUES = [...BAD_TEXTS, '', null, -1, 0.5, 1e300, {}];

/** Copies of the request, each with one part replaced by a bad value. */
function spoil(request: RouteRequest): RouteRequest[] {
  const { id, query = {}, body } = request;
  const spoiled: RouteRequest[] = [];

  for (const text of BAD_TEXTS) {
    if (id !== undefined) spoiled.push({ ...request, id: text });
    for (const field of Object.keys(query)) {
      spoiled.push({ ...request, query: { ...query, [field]: text } });
    }
  }
  if (body !== undefined)
    spoiled.push(...spoilValue(body).map((bad) => ({ ...request, body: bad })));
  return spoiled;
}

function spoilValue(value: unknown): unknown[] {
  if (Array.isArray(value)) return [...BAD_VALUES, ...spoilValue(value[0]).map((bad) => [bad])];
  if (value === null || typeof value !== 'object') return BAD_VALUES;

  const withOneBadField = Object.entries(value).flatMap(([field, good]) =>
    spoilValue(good).map((bad) => ({ ...value, [field]: bad })),
  );
  return [...BAD_VALUES, ...withOneBadField];
}

const routesWithInput = Object.entries(ROUTES)
  .filter(([, { record, query, body }]) => record ?? query ?? body)
  .map(([route]) => route);

test.each(routesWithInput)('no bad value makes %s fail with a 500', async (route) => {
  let fixture = await createFixture();
  const crashes: RouteRequest[] = [];

  // Each request is built anew, or all after an accepted one would be refused early as repeats.
  for (const index of spoil(requestFor(route, fixture)).keys()) {
    const request = spoil(requestFor(route, fixture))[index] as RouteRequest;
    const { status } = await sendRequest(request, fixture.admin.token);

    if (status >= 500) crashes.push(request);
    if (status < 300 && request.method === 'PUT') fixture = await rereadFixture(fixture);
    if (status < 300 && ROUTES[route]?.usesUpFixture) fixture = await createFixture();
  }

  expect(crashes).toEqual([]);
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
    const fixture = await createFixture();
    const request = requestFor(route, fixture);
    const rowsBefore = await storedRowsOf(server.db, fixture.admin.company.id);

    const body = { ...(request.body as object), [field]: value };
    const reply = await sendRequest({ ...request, body }, fixture.admin.token);

    expect(reply).toMatchObject({ status: 400, body: { fields: { [field]: expect.any(String) } } });
    expect(await storedRowsOf(server.db, fixture.admin.company.id)).toEqual(rowsBefore);
  },
);

test('a broken cursor is refused by name', async () => {
  const { admin } = await emptyCompany();

  const reply = await admin.attempt('GET', '/assets?cursor=nonsense');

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
  const { admin } = await emptyCompany();

  expect(await admin.attempt('GET', '/nothing')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});
