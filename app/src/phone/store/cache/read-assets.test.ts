import { lightOf } from '@tracking/domain/light';
import type { SyncPage } from '@tracking/domain/schemas/sync';
import { statusSchema } from '@tracking/domain/schemas/tracking';
import { anyLightFacts } from '@tracking/domain/testing/tracking';
import * as fc from 'fast-check';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { handsetOf } from '../../../../testing/handset.ts';
import { currentLimits } from './light-sql.ts';
import { countByStatus, listByUrgency } from './read-assets.ts';
import { savePage } from './write-cache.ts';

test("counts and lists in SQL agree with the domain's light", async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const { session, cacheDb, clock } = await handsetOf(scanner);
  const page = await scanner.get<SyncPage>('/sync');

  await fc.assert(
    fc.asyncProperty(anyLightFacts(clock.now(), asset.locationId), async (facts) => {
      const record = { ...asset, ...facts };
      await savePage(
        cacheDb,
        { ...page, assets: [record] },
        { updatedAt: null, downloadedBy: 'a test' },
      );
      const { status } = lightOf(record, currentLimits(session));

      expect(await countByStatus(session)).toEqual({ green: 0, yellow: 0, red: 0, [status]: 1 });
      expect(await listByUrgency(session, 'due', 10)).toHaveLength(status === 'green' ? 0 : 1);
      for (const filter of statusSchema.options) {
        expect(await listByUrgency(session, filter, 10)).toHaveLength(filter === status ? 1 : 0);
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
