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

export const memberEditSchema = grantsSchema
  .extend({ name: requiredText(200).nullable(), active: flag })
  .partial()
  .extend({ version });
export type MemberEdit = z.output<typeof memberEditSchema>;
