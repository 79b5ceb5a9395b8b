import {
  acceptanceSchema,
  identitySchema,
  inviteRenewalSchema,
  inviteSchema,
  linkTokenSchema,
  loginSchema,
  openInviteSchema,
  sentInviteSchema,
  sessionSchema,
} from '@tracking/domain/schemas/auth';
import { idParams } from '@tracking/domain/schemas/fields';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { acceptInvite, describeInvite } from './accept-invite.ts';
import { inviteMember, renewInvite } from './invite-member.ts';
import { logIn } from './log-in.ts';
import { endSession } from './sessions.ts';

export function authRoutes(api: Api, services: Services): void {
  api.post('/auth/login', {
    config: { access: 'public' },
    schema: { summary: 'Sign in', body: loginSchema, response: { 200: sessionSchema } },
    handler: ({ body, ip }) => logIn(services, body, ip),
  });

  api.post('/auth/logout', {
    config: { access: 'member' },
    schema: { summary: 'Sign out' },
    handler: async ({ caller }, reply) => {
      await endSession(services.db, caller.sessionId);
      return reply.status(204).send();
    },
  });

  api.post('/auth/invite', {
    config: { access: 'administer', mailsInvite: true },
    schema: { summary: 'Invite a member', body: inviteSchema, response: { 200: sentInviteSchema } },
    handler: ({ caller, body }) => inviteMember(services, caller, body),
  });

  api.post('/members/:id/invite', {
    config: { access: 'administer', mailsInvite: true },
    schema: {
      summary: 'Renew a member’s invite',
      params: idParams,
      body: inviteRenewalSchema,
      response: { 200: sentInviteSchema },
    },
    handler: ({ caller, params, body }) =>
      renewInvite(services, caller, { memberId: params.id, mail: body.mail }),
  });

  // A POST, to keep the token out of the address.
  api.post('/auth/invite/describe', {
    config: { access: 'public' },
    schema: {
      summary: 'Read whom an invite is for',
      body: linkTokenSchema,
      response: { 200: openInviteSchema },
    },
    handler: ({ body }) => describeInvite(services, body.token),
  });

  api.post('/auth/accept', {
    config: { access: 'public' },
    schema: {
      summary: 'Accept an invite and sign in',
      body: acceptanceSchema,
      response: { 200: sessionSchema },
    },
    handler: ({ body, ip }) => acceptInvite(services, body, ip),
  });

  api.get('/me', {
    config: { access: 'member' },
    schema: { summary: 'Read the caller’s member and company', response: { 200: identitySchema } },
    handler: ({ caller }) => ({ member: caller.member, company: caller.company }),
  });
}
