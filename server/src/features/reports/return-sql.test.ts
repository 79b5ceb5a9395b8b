import { returnPercentOf, shortfallCentsOf } from '@tracking/domain/account-return';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { server } from '../../../testing/server-of-this-file.ts';
import { returnPercentSql, shortfallCentsSql } from './return-sql.ts';

const anyCents = fc.oneof(fc.nat(3), fc.nat(100_000), fc.nat(1e12));
const anyAccount = fc.record({
  annualRevenueCents: fc.option(fc.oneof(anyCents, fc.integer({ min: -100_000, max: -1 }))),
  loanedValueCents: anyCents,
});
const anyTarget = fc.oneof(
  fc.nat(50_000).map((hundredths) => hundredths / 100),
  fc.double({ min: 0, max: 100_000, noNaN: true }),
);

test("SQL gives every account the domain's return and shortfall", async () => {
  await fc.assert(
    fc.asyncProperty(anyAccount, anyTarget, async (account, target) => {
      const { rows } = await sql`
        select ${returnPercentSql} as percent, ${shortfallCentsSql(target)} as shortfall
        from (values (${account.annualRevenueCents}::bigint, ${account.loanedValueCents}::bigint))
          as account (revenue_cents, loaned_value_cents)
      `.execute(server.db);

      expect(rows).toEqual([
        { percent: returnPercentOf(account), shortfall: shortfallCentsOf(account, target) },
      ]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
