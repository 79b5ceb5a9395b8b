import type { LightLimits } from '@tracking/domain/light';
import type { Member } from '@tracking/domain/schemas/member';
import type { Database } from '../../db/database.ts';

/** Who is reading the Attention lists, and the limits that decide each light right now. */
export interface AttentionContext {
  db: Database;
  member: Member;
  limits: LightLimits;
}
