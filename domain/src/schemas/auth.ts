import { z } from 'zod';
import { companySchema } from './company.ts';
import { flag, requiredText } from './fields.ts';
import { memberSchema, role } from './member.ts';

const password = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(256, 'Use at most 256 characters.');

export const email = requiredText(254)
  .toLowerCase()
  .regex(z.regexes.html5Email, 'Enter an e-mail address.');

export const loginSchema = z.object({ email, password });
export type Login = z.output<typeof loginSchema>;

export const inviteSchema = z.object({
  email,
  role: role.default('member'),
  canEdit: flag.default(false),
  canAddLocations: flag.default(false),
  canModifyAssets: flag.default(false),
});
export type Invite = z.output<typeof inviteSchema>;

export const sentInviteSchema = z.object({
  member: memberSchema,
  link: z.string(),
  /** False when the server has no mail server set, so the link must be passed on by hand. */
  mailed: z.boolean(),
  message: z.string(),
});
export type SentInvite = z.output<typeof sentInviteSchema>;

export const inviteTokenSchema = z.object({ token: requiredText(200) });

export const openInviteSchema = z.object({
  email: z.string(),
  companyName: z.string(),
  /** The address already has a login, whose password accepts the invite. */
  hasLogin: z.boolean(),
});
export type OpenInvite = z.output<typeof openInviteSchema>;

export const acceptanceSchema = inviteTokenSchema.extend({
  name: requiredText(200),
  password: password.min(8, 'Use at least 8 characters.'),
});
export type Acceptance = z.output<typeof acceptanceSchema>;

export const identitySchema = z.object({ member: memberSchema, company: companySchema });
export type Identity = z.output<typeof identitySchema>;

export const sessionSchema = identitySchema.extend({ token: z.string() });
export type Session = z.output<typeof sessionSchema>;
