import { assetSortSchema } from '@tracking/domain/schemas/asset-sort';
import { expect, test } from 'vitest';
import { spoil } from '../../testing/bad-values.ts';
import { requestFor, sendRequest } from '../../testing/route-requests.ts';
import { ROUTES } from '../../testing/route-table.ts';
import { createFixture } from '../../testing/routes/fixture.ts';
import { encodeCursor } from './cursor.ts';

const fixture = await createFixture();
const { id } = fixture.asset;
const time = '2026-01-15T12:00:00.000Z';

/** What the cursor of each list holds. */
const POSITIONS = [
  1,
  'a',
  [1, 'a'],
  ['a', id],
  [1, 'a', id],
  [time, 'a', id],
  [time, 1, id],
  ['a', 'a', 'a', id],
  [1, 'a', 'a', 'a', id],
  { nameOrder: 'a', id },
  { valueCents: 1, id },
  '2026-01-15',
  { endsOn: '2026-01-15', id },
  { createdAt: time, id },
  { scannedAt: time, id },
  { doneAt: time, id },
  { dueOn: '2026-01-15', createdAt: time, id },
  { signedAt: time, id },
  [1, id, 1, id],
  ['a', id, 'a', id],
  { addedAt: time, id },
  { sortedAt: time, id: 1 },
];

const lists = Object.keys(ROUTES)
  .filter((route) => requestFor(route, fixture).query?.cursor !== undefined)
  .filter((route) => route !== 'GET /sync' && !route.startsWith('GET /exports/'));

// In these, the sort decides what a cursor holds.
const sortedLists = [
  ...assetSortSchema.options.map((sort) => ['GET /assets', { sort }] as const),
  ['GET /locations/counts', { sort: 'account' }] as const,
];

async function positionsAnswered(
  isWanted: (status: number) => boolean,
  positions: unknown[],
  route: string,
  query = {},
) {
  const request = requestFor(route, fixture);
  const found = [];
  for (const position of positions) {
    request.query = { ...request.query, ...query, cursor: encodeCursor(position) };
    const { status } = await sendRequest(request, fixture.admin.token);
    if (isWanted(status)) found.push(position);
  }
  return found;
}

const isAccepted = (status: number) => status === 200;
const isCrash = (status: number) => status >= 500;

test.each([...lists.map((route) => [route, {}] as const), ...sortedLists])(
  "no other list's cursor, and no spoiled one of its own, makes %s %j fail with a 500",
  async (route, query) => {
    const own = await positionsAnswered(isAccepted, POSITIONS, route, query);
    expect(own, "Add this list's position to POSITIONS").not.toEqual([]);

    const wrong = [...POSITIONS, ...spoil(own[0], route)];

    expect(await positionsAnswered(isCrash, wrong, route, query)).toEqual([]);
  },
);

test('no spoiled cursor makes GET /sync fail with a 500', async () => {
  const { cursor } = await fixture.admin.get<{ cursor: string }>('/sync');

  const wrong = spoil(JSON.parse(Buffer.from(cursor, 'base64url').toString()), 'sync');

  expect(await positionsAnswered(isCrash, wrong, 'GET /sync')).toEqual([]);
});
