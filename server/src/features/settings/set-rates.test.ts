import { randomUUID } from 'node:crypto';
import type { Location } from '@tracking/domain/schemas/location';
import { MOST_RATES_AT_ONCE } from '@tracking/domain/schemas/use-tax-rates';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';

async function companyWithTwoSites() {
  const { admin } = await emptyCompany();
  const dock = await admin.addLocation({ name: 'Dock', address: 'Tacoma', useTaxRate: 6.5 });
  const mill = await admin.addLocation({ name: 'Mill', address: 'Tacoma' });
  return { admin, dock, mill };
}

function setRates(admin: Person, locations: { id: string }[], useTaxRate: number | null) {
  const locationIds = locations.map(({ id }) => id);
  return admin.attempt('PUT', '/use-tax-rates', { locationIds, useTaxRate });
}

async function ratesOf(admin: Person) {
  const locations = await admin.listAllPages<Location>('/use-tax-rates?q=tacoma&limit=1');
  return locations.map(({ useTaxRate }) => useTaxRate);
}

test.each([7.3125, 0, null])('many locations take the rate %s at once', async (rate) => {
  const { admin, dock, mill } = await companyWithTwoSites();

  await setRates(admin, [dock, mill], rate);

  expect(await ratesOf(admin)).toEqual([rate, rate]);
});

test('a rate of 0 does not count as unset', async () => {
  const { admin, dock, mill } = await companyWithTwoSites();

  await setRates(admin, [dock], 0);

  expect(await admin.list('/use-tax-rates?q=tacoma&unset=true')).toMatchObject([{ id: mill.id }]);
  expect(await admin.get('/use-tax-rates/counts?q=tacoma')).toEqual({ all: 2, unset: 1 });
  expect(await admin.get('/use-tax-rates/ids?q=tacoma&unset=true')).toEqual({
    locationIds: [mill.id],
  });
});

test('only the rates that change are logged', async () => {
  const { admin, dock, mill } = await companyWithTwoSites();

  await setRates(admin, [dock, mill], 6.5);

  const edits = await server.db
    .selectFrom('changes')
    .select(['recordId', 'memberId', 'fields'])
    .where('recordId', 'in', [dock.id, mill.id])
    .where('action', '=', 'edited')
    .execute();
  expect(edits).toEqual([
    {
      recordId: mill.id,
      memberId: admin.member.id,
      fields: { useTaxRate: { from: null, to: 6.5 } },
    },
  ]);
});

test('a new rate is in the next sync', async () => {
  const { admin, mill } = await companyWithTwoSites();
  const { cursor } = await admin.get<{ cursor: string }>('/sync');

  await setRates(admin, [mill], 8);

  expect(await admin.get(`/sync?cursor=${cursor}`)).toMatchObject({
    locations: [{ id: mill.id, useTaxRate: 8 }],
  });
});

test('an edit made from before the new rate cannot undo it', async () => {
  const { admin, dock } = await companyWithTwoSites();
  await setRates(admin, [dock], 8);

  const { status } = await admin.attempt('PUT', `/locations/${dock.id}`, dock);

  expect(status).toBe(409);
});

test('one unknown location leaves every rate as it was', async () => {
  const { admin, dock } = await companyWithTwoSites();

  const { body } = await setRates(admin, [dock, { id: randomUUID() }], 8);

  expect(body.fields).toHaveProperty('locationIds');
  expect(await ratesOf(admin)).toEqual([6.5, null]);
});

test('a fifth decimal is refused, not rounded', async () => {
  const { admin, dock } = await companyWithTwoSites();

  const { body } = await setRates(admin, [dock], 7.31255);

  expect(body.fields).toEqual({ useTaxRate: 'Use at most four decimals.' });
});

test('a call with too many locations is told the limit', async () => {
  const { admin, dock } = await companyWithTwoSites();
  const tooMany = Array.from({ length: MOST_RATES_AT_ONCE + 1 }, () => dock);

  const { body } = await setRates(admin, tooMany, 8);

  expect(body.fields).toEqual({ locationIds: 'Choose from 1 to 250 locations.' });
});
