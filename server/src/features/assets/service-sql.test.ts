import { serviceDueOn } from '@tracking/domain/service';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { server } from '../../../testing/server-of-this-file.ts';

// Around midnight in the zones below, and around a change of the clocks.
const anyInstant = fc.constantFrom(
  '2025-03-09T07:59:59.999Z',
  '2025-03-09T08:00:00.000Z',
  '2025-10-31T11:00:00.000Z',
  '2025-12-31T23:59:59.000Z',
);

const anyCase = fc.record({
  facts: fc.record({
    lastMaintainedAt: fc.option(anyInstant, { freq: 2 }),
    arrivedAt: fc.option(anyInstant, { freq: 2 }),
    installedOn: fc.constantFrom(null, '2024-02-29'),
    createdAt: anyInstant,
  }),
  interval: fc.record({
    serviceIntervalDays: fc.constantFrom(1, 90, 365),
    serviceIntervalSetAt: anyInstant,
  }),
  timeZone: fc.constantFrom('UTC', 'America/Los_Angeles', 'Pacific/Auckland'),
  isOnLoan: fc.constantFrom(true, true, true, false),
});

test("SQL gives every asset the domain's due date", async () => {
  const { admin, asset, location } = await companyWithOneAsset({ asset: { category: 'Filter' } });
  const depot = await admin.addLocation();
  const { db } = server;
  const companyId = admin.company.id;

  await fc.assert(
    fc.asyncProperty(anyCase, async ({ facts, interval, timeZone, isOnLoan }) => {
      const row = { ...facts, locationId: isOnLoan ? location.id : depot.id };
      await db.updateTable('assets').set(row).where('id', '=', asset.id).execute();
      await db.updateTable('categories').set(interval).where('companyId', '=', companyId).execute();
      await db.updateTable('companies').set({ timeZone }).where('id', '=', companyId).execute();

      const read = await admin.read(asset);

      expect(read.serviceDueOn).toBe(serviceDueOn(read, interval, timeZone));
    }),
    { seed: 1, numRuns: 100 },
  );
});
