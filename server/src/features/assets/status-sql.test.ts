import { lightLimits, lightOf } from '@tracking/domain/light';
import { anyLightFacts } from '@tracking/domain/testing/tracking';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { hasReason, hasStatus, reasonSql, statusSql } from './status-sql.ts';

const NOW = '2026-06-01T12:00:00.000Z';

test("SQL gives every asset the colour of the domain's light", async () => {
  const { admin, asset } = await companyWithOneAsset();
  const limits = lightLimits(admin.company, NOW);

  await fc.assert(
    fc.asyncProperty(anyLightFacts(NOW, asset.locationId), async (facts) => {
      const inSql = await server.db
        .updateTable('assets')
        .set(facts)
        .where('id', '=', asset.id)
        .returning(statusSql(limits).as('status'))
        .returning([hasStatus(limits, 'green').as('isGreen'), hasStatus(limits, 'red').as('isRed')])
        .executeTakeFirstOrThrow();

      const { status } = lightOf({ ...asset, ...facts }, limits);
      expect(inSql).toEqual({ status, isGreen: status === 'green', isRed: status === 'red' });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("SQL gives every asset the reason of the domain's light", async () => {
  const { admin, asset } = await companyWithOneAsset();
  const limits = lightLimits(admin.company, NOW);

  await fc.assert(
    fc.asyncProperty(anyLightFacts(NOW, asset.locationId), async (facts) => {
      const { reason } = await server.db
        .updateTable('assets')
        .set(facts)
        .where('id', '=', asset.id)
        .returning(reasonSql(limits).as('reason'))
        .executeTakeFirstOrThrow();

      expect(reason).toBe(lightOf({ ...asset, ...facts }, limits).reason);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("SQL tells whether the domain's light has one of some reasons", async () => {
  const { admin, asset } = await companyWithOneAsset();
  const limits = lightLimits(admin.company, NOW);
  const anyReasons = fc.subarray(
    ['notFound', 'neverScanned', 'wrongPlace', 'longOverdue', 'overdue', 'inPlace'] as const,
    { minLength: 1 },
  );

  await fc.assert(
    fc.asyncProperty(anyLightFacts(NOW, asset.locationId), anyReasons, async (facts, reasons) => {
      const { hasOne } = await server.db
        .updateTable('assets')
        .set(facts)
        .where('id', '=', asset.id)
        .returning(hasReason(limits, reasons).as('hasOne'))
        .executeTakeFirstOrThrow();

      const { reason } = lightOf({ ...asset, ...facts }, limits);
      expect(hasOne).toBe(reasons.some((wanted) => wanted === reason));
    }),
    { seed: 1, numRuns: 500 },
  );
});
