import type { LightLimits } from '@tracking/domain/light';
import type { AttentionGroup } from '@tracking/domain/schemas/attention';
import type { ReviewGroup } from '@tracking/domain/schemas/revenue';
import { sql, type RawBuilder } from 'kysely';
import {
  hasReason,
  reasonSql,
  reassignedSinceLastScan,
  seenOnVisitElsewhere,
} from '../assets/status-sql.ts';

export type AssetGroup = Exclude<
  AttentionGroup,
  'unknownTags' | 'endingAgreements' | 'failedTasks' | 'lateTasks' | ReviewGroup
>;

/** True for most assets. They are in no group, and this is cheaper than testing each group. */
export function needsNoAttention(limits: LightLimits): RawBuilder<boolean> {
  return sql`(
    ${hasReason(limits, ['inPlace', 'overdue'])} and assets.working and not ${seenOnVisitElsewhere}
  )`;
}

/** Whether an asset is in the group. The counts and the lists both ask here. */
export function isInGroup(group: AssetGroup, limits: LightLimits): RawBuilder<boolean> {
  switch (group) {
    case 'wrongPlace':
      return sql`(${hasReason(limits, ['wrongPlace'])} or ${seenOnVisitElsewhere})`;
    case 'missing':
      return hasReason(limits, ['notFound', 'longOverdue']);
    case 'unconfirmed':
      // Where there is no pin, a scan that sets none reads "Not confirmed here yet". So does a
      // reassignment, which the office already knows of.
      return sql`case ${reasonSql(limits)}
        when 'noPosition' then true
        when 'lowAccuracy' then true
        when 'notConfirmed' then not ${reassignedSinceLastScan}
        else false
      end`;
    case 'neverScanned':
      return hasReason(limits, ['neverScanned']);
    case 'nonWorking':
      return sql`(not assets.working)`;
  }
}
