import { z } from 'zod';
import { flag, queryFlag, requiredText, text, version } from './fields.ts';
import { pageQuery } from './page.ts';

export const role = z.enum(['admin', 'member'], 'Choose admin or member.');

export const grantsSchema = z.object({
  role,
  canEdit: flag,
  canAddLocations: flag,
  canModifyAssets: flag,
  canMove: flag,
  canService: flag,
  canViewReports: flag,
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

const mailStatus = z.enum(['waiting', 'sent', 'refused']);
export type MailStatus = z.output<typeof mailStatus>;

export const listedMemberSchema = memberSchema.extend({
  standing: z.enum(['active', 'deactivated', 'invited', 'inviteExpired', 'inviteCancelled']),
  inviteExpiresAt: z.iso.datetime().nullable(),
  /** Null when the invite's link was not mailed. `sent` means that the mail server took it. */
  inviteMailStatus: mailStatus.nullable(),
  inviteMailProblem: z.string().nullable(),
  lastScannedAt: z.iso.datetime().nullable(),
});
export type ListedMember = z.output<typeof listedMemberSchema>;

export const memberQuery = pageQuery.extend({
  q: text(200).optional(),
  active: queryFlag.optional(),
});
export type MemberQuery = z.output<typeof memberQuery>;

// An invited member's record comes back with a null name. That erases nothing.
const nameIfGiven = requiredText(200)
  .nullable()
  .transform((name) => name ?? undefined);

export const memberEditSchema = grantsSchema
  .extend({ name: nameIfGiven, active: flag })
  .partial()
  .extend({ version });
export type MemberEdit = z.output<typeof memberEditSchema>;
