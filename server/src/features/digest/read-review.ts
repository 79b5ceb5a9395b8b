import type { ReviewGroup } from '@tracking/domain/schemas/revenue';
import type { CalendarDate } from '@tracking/domain/time';
import type { AttentionContext } from '../attention/attention-context.ts';
import {
  listAccountsToReview,
  tallyAccountsToReview,
} from '../attention/list-accounts-to-review.ts';
import { MOST_ROWS, type Digest } from './digest.ts';

export async function readReview(
  context: AttentionContext,
  today: CalendarDate,
): Promise<Pick<Digest, ReviewGroup>> {
  const tallies = await tallyAccountsToReview(context, today);

  async function shortListOf(group: ReviewGroup): Promise<Digest[ReviewGroup]> {
    const { items } = await listAccountsToReview(context, group, today, { limit: MOST_ROWS });
    return { ...tallies[group], rows: items };
  }

  return {
    stoppedBuying: await shortListOf('stoppedBuying'),
    belowMinimum: await shortListOf('belowMinimum'),
  };
}
