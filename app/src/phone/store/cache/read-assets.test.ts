import { lightOf } from '@tracking/domain/light';
import type { SyncPage } from '@tracking/domain/schemas/sync';
import { statusSchema } from '@tracking/domain/schemas/tracking';
import { addDays, type Instant } from '@tracking/domain/time';
import * as fc from 'fast-check';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { handsetOf } from '../../../../testing/handset.ts';
import { countByStatus, currentLimits, listByUrgency } from './read-assets.ts';
import { savePage } from './write-cache.ts';

/** Facts that crowd around the default radius of 300 m and the ends of the 30-day intervals. */
function trackingFacts(now: Instant) {
  const nearALimit = fc
    .tuple(fc.constantFrom(0, 10, 30, 45, 60, 90), fc.constantFrom(-1, 0, 1))
    .map(([days, ms]) => new Date(Date.parse(addDays(now, -days)) + ms).toISOString());
  const notFoundAt = fc.constantFrom(null, null, null, now);
  const scanned = fc.record({
    lastScannedAt: nearALimit,
    lastLat: fc.constantFrom(null, 0, 47.6),
    distanceM: fc.constantFrom(null, 0, 299.999, 300, 300.001, 5000),
    distanceIsReliable: fc.boolean(),
    assignedAt: fc.option(nearALimit),
    notFoundAt,
  });
  return fc.oneof(
    { arbitrary: scanned, weight: 9 },
    { arbitrary: fc.record({ notFoundAt }), weight: 1 },
  );
}

test("counts and lists in SQL agree with the domain's light", async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const { session, cacheDb, clock } = await handsetOf(scanner);
  const page = await scanner.get<SyncPage>('/sync');

  await fc.assert(
    fc.asyncProperty(trackingFacts(clock.now()), async (facts) => {
      const record = { ...asset, ...facts };
      await savePage(cacheDb, { ...page, assets: [record] }, null);
      const { status, reason } = lightOf(record, currentLimits(session));
      const isDue = status === 'red' || reason === 'overdue' || reason === 'neverScanned';

      expect(await countByStatus(session)).toEqual({ green: 0, yellow: 0, red: 0, [status]: 1 });
      expect(await listByUrgency(session, 'due', 10)).toHaveLength(isDue ? 1 : 0);
      for (const filter of statusSchema.options) {
        expect(await listByUrgency(session, filter, 10)).toHaveLength(filter === status ? 1 : 0);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
