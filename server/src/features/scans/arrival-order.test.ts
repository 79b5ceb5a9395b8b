import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { addDays } from '@tracking/domain/time';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { newCompanyLink } from '../../../testing/companies.ts';
import { Person } from '../../../testing/person.ts';
import { daysAgo, metersNorthOf, PIN, scanOf } from '../../../testing/values.ts';

const AN_HOUR_AGO = daysAgo(1 / 24);

const anyPlan = fc.record({
  clientId: fc.uuid(),
  code: fc.constantFrom('BR-001', 'BR-002'),
  kind: fc.constantFrom('confirm', 'quick', 'move', 'missing'),
  site: fc.constantFrom('cafe', 'diner', 'depot'),
  // Few different times, so that ties are common.
  scannedAt: fc.constantFrom(0, 1, 2, 40, 70).map((days) => addDays(AN_HOUR_AGO, -days)),
  at: fc.option(fc.constantFrom(0, 100, 1000, 2000).map((meters) => metersNorthOf(PIN, meters))),
  accuracyM: fc.constantFrom(10, 10, 500),
  working: fc.constantFrom(null, null, true, false),
});

type Plan = typeof anyPlan extends fc.Arbitrary<infer Value> ? Value : never;

/** Scans, and the same scans twice over, shuffled and cut into batches. */
const anyDelivery = fc
  .uniqueArray(anyPlan, { selector: (plan) => plan.clientId, minLength: 6, maxLength: 14 })
  .chain((plans) =>
    fc.record({
      plans: fc.constant(plans),
      shuffled: fc.shuffledSubarray([...plans, ...plans], { minLength: plans.length * 2 }),
      batchSize: fc.integer({ min: 1, max: 5 }),
    }),
  )
  .map(({ plans, shuffled, batchSize }) => {
    const batches = Map.groupBy(shuffled, (_plan, index) => Math.floor(index / batchSize));
    return { plans, batches: [...batches.values()] };
  });

async function companyWithThreeSites() {
  const admin = await Person.fromInvite(await newCompanyLink(), 'Ada');
  const sites = {
    cafe: await admin.addLocation({ name: 'Café' }),
    diner: await admin.addLocation({ name: 'Diner', ...metersNorthOf(PIN, 1000) }),
    depot: await admin.addLocation({ name: 'Depot', ...metersNorthOf(PIN, 2000) }),
  };
  await admin.addAsset(sites.cafe, { code: 'BR-001' });
  await admin.addAsset(sites.diner, { code: 'BR-002' });

  async function send(batch: Plan[]) {
    const scans = batch.map(({ code, site, ...fields }) =>
      scanOf({ code }, { ...fields, locationId: sites[site].id }),
    );
    await admin.send(scans);
  }

  /** All that the scans decide, without what differs between two companies anyway. */
  async function outcome() {
    const assets = await admin.list<AssetWithStatus>('/assets');
    const scans = await admin.allScans();
    return {
      assets: assets.map(
        ({ id, version, createdAt, locationId, lastVisitedLocationId, ...asset }) => ({
          ...asset,
          lastVisited: Object.values(sites).find((site) => site.id === lastVisitedLocationId)?.name,
        }),
      ),
      scans: scans.map(({ id, locationName, distanceM }) => ({ id, locationName, distanceM })),
    };
  }
  return { send, outcome };
}

async function outcomeInTimeOrder(plans: Plan[]) {
  const company = await companyWithThreeSites();
  for (const plan of plans.toSorted((a, b) => a.scannedAt.localeCompare(b.scannedAt))) {
    await company.send([plan]);
  }
  return company.outcome();
}

test('shuffled and repeated batches end in the same state as scans sent in order', async () => {
  await fc.assert(
    fc.asyncProperty(anyDelivery, async ({ plans, batches }) => {
      const company = await companyWithThreeSites();

      for (const batch of batches) await company.send(batch);

      expect(await company.outcome()).toEqual(await outcomeInTimeOrder(plans));
    }),
    { seed: 1, numRuns: 20, endOnFailure: true },
  );
});

test('concurrent batches end in the same state as scans sent in order', async () => {
  await fc.assert(
    fc.asyncProperty(anyDelivery, async ({ plans, batches }) => {
      const company = await companyWithThreeSites();

      await Promise.all(batches.map(company.send));

      expect(await company.outcome()).toEqual(await outcomeInTimeOrder(plans));
    }),
    { seed: 2, numRuns: 12, endOnFailure: true },
  );
});
