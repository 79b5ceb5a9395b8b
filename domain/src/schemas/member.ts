import { z } from 'zod';
import { flag, requiredText, version } from './fields.ts';

export const role = z.enum(['admin', 'member'], 'Choose admin or member.');

const grantsSchema = z.object({
  role,
  canEdit: flag,
  canAddLocations: flag,
  canModifyAssets: flag,
});
export type Grants = z.output<typeof grantsSchema>;

export const memberSchema = grantsSchema.extend({
  id: z.guid(),
  version: z.int(),
  companyId: z.guid(),
  /** Null, like the name, until the invite is accepted. */
  authUserId: z.guid().nullable(),
  email: z.string(),
  name: z.string().nullable(),
  active: z.boolean(),
});
export type Member = z.output<typeof memberSchema>;

// An invited member's record comes back with a null name. That erases nothing.
const nameIfGiven = requiredText(200)
  .nullable()
  .transform((name) => name ?? undefined);

export const memberEditSchema = grantsSchema
  .extend({ name: nameIfGiven, active: flag })
  .partial()
  .extend({ version });
export type MemberEdit = z.output<typeof memberEditSchema>;
