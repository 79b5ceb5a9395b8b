// Conditions and figures on a row of `accounts`, read from the summary of its months.
import { MONTHS_AGAINST_MINIMUM } from '@tracking/domain/monthly-revenue';
import type { ReviewGroup } from '@tracking/domain/schemas/revenue';
import type { CalendarDate } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';

const MONTHS = sql.lit(MONTHS_AGAINST_MINIMUM);

/** Compares the sums, so that no average is rounded. A deactivated account is no longer judged. */
export const isBelowMinimum = sql<boolean>`
  (active and latest_three_cents < ${MONTHS} * monthly_minimum_cents) is true
`;

/** Rounded down, so that one that is under a minimum never reads as the minimum. */
export const monthlyAverageCents = sql<number | null>`
  floor(latest_three_cents::numeric / ${MONTHS})::bigint
`;

/** For a row that also has the account's `asset_count`. */
export const IS_IN_REVIEW_GROUP: Record<ReviewGroup, RawBuilder<boolean>> = {
  stoppedBuying: sql`(has_stopped_buying and asset_count > 0)`,
  belowMinimum: sql`(${isBelowMinimum})`,
};

export function isKeptOn(today: CalendarDate): RawBuilder<boolean> {
  return sql`((kept_until > ${today}) is true)`;
}
