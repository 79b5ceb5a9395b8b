import type { LightLimits } from '@tracking/domain/light';
import type { Member } from '@tracking/domain/schemas/member';
import type { Database } from '../../db/database.ts';

/** Whose inbox is being read, and the limits that its lights have at this moment. */
export interface Inbox {
  db: Database;
  member: Member;
  limits: LightLimits;
}
