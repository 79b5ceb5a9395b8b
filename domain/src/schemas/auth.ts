import { z } from 'zod';
import { companySchema } from './company.ts';
import { flag, requiredText } from './fields.ts';
import { memberSchema, role } from './member.ts';

export const INVITE_DAYS = 7;

const password = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(256, 'Use at most 256 characters.');

const MIN_PASSWORD_LENGTH = 8;

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;

const newPassword = password.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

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
  canMove: flag.default(false),
  canService: flag.default(false),
  canViewReports: flag.default(false),
});
export type Invite = z.output<typeof inviteSchema>;

/** With `mail: false`, the new link is only handed back, to be passed on by hand. */
export const inviteRenewalSchema = z.object({ mail: flag.default(true) });

export const sentInviteSchema = z.object({
  member: memberSchema,
  link: z.string(),
  /** False when no mail was asked for or no mail server is set. The link is passed on by hand. */
  mailed: z.boolean(),
  message: z.string(),
});
export type SentInvite = z.output<typeof sentInviteSchema>;

export const linkTokenSchema = z.object({ token: requiredText(200) });

export const openInviteSchema = z.object({
  email: z.string(),
  companyName: z.string(),
  /** The address already has a login, whose password accepts the invite. */
  hasLogin: z.boolean(),
});
export type OpenInvite = z.output<typeof openInviteSchema>;

export const acceptanceSchema = linkTokenSchema.extend({
  name: requiredText(200),
  password: newPassword,
  /** Deactivates the login in the company where it is active now. */
  leaveOtherCompany: flag.optional(),
});
export type Acceptance = z.output<typeof acceptanceSchema>;

export const resetRequestSchema = z.object({ email });
export type ResetRequest = z.output<typeof resetRequestSchema>;

/** The same for every address, whether or not it has a login. */
export const resetRequestReplySchema = z.object({
  hasMailServer: z.boolean(),
  message: z.string(),
});
export type ResetRequestReply = z.output<typeof resetRequestReplySchema>;

export const openResetSchema = z.object({ email: z.string() });
export type OpenReset = z.output<typeof openResetSchema>;

export const passwordResetSchema = linkTokenSchema.extend({ password: newPassword });
export type PasswordReset = z.output<typeof passwordResetSchema>;

export const passwordChangeSchema = z.object({ currentPassword: password, password: newPassword });
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const identitySchema = z.object({ member: memberSchema, company: companySchema });
export type Identity = z.output<typeof identitySchema>;

export const sessionSchema = identitySchema.extend({ token: z.string() });
export type Session = z.output<typeof sessionSchema>;
