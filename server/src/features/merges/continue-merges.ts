import type { Write } from '../../db/write.ts';
import { defer } from '../tracking/defer-work.ts';
import { findSurvivors } from '../tracking/follow-merges.ts';
import { takeAccountStep } from './account-step.ts';
import { takeLocationStep } from './location-step.ts';

/** Takes the next step in merging each of these records away, and queues another if any is left. */
export async function continueMerges(write: Write, mergedIds: string[]): Promise<void> {
  for (const [id, survivorId] of await findSurvivors(write, mergedIds)) {
    // Each step is logged under the member who asked for the merge, also when a job takes it.
    const { recordType, memberId } = await write.db
      .selectFrom('changes')
      .select(['recordType', 'memberId'])
      .where('companyId', '=', write.companyId)
      .where('recordId', '=', id)
      .where('action', '=', 'merged')
      .executeTakeFirstOrThrow();

    const takeStep = recordType === 'account' ? takeAccountStep : takeLocationStep;
    const isDone = await takeStep({ ...write, memberId }, id, survivorId);
    if (!isDone) await defer(write, 'continueMerges', [id]);
  }
}
