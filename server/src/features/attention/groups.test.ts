import { lightLimits, lightOf } from '@tracking/domain/light';
import { anyLightFacts } from '@tracking/domain/testing/tracking';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { isInGroup } from './groups.ts';

const NOW = '2026-06-01T12:00:00.000Z';

test('nothing green is ever in Wrong place', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const limits = lightLimits(admin.company, NOW);

  await fc.assert(
    fc.asyncProperty(anyLightFacts(NOW, asset.locationId), async (facts) => {
      const { isListed, ...stored } = await server.db
        .updateTable('assets')
        .set(facts)
        .where('id', '=', asset.id)
        .returningAll()
        .returning(isInGroup('wrongPlace', limits).as('isListed'))
        .executeTakeFirstOrThrow();

      fc.pre(isListed);
      expect(lightOf(stored, limits).status).not.toBe('green');
    }),
    { seed: 1, numRuns: 300 },
  );
});
