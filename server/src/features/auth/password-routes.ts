import {
  linkTokenSchema,
  openResetSchema,
  passwordChangeSchema,
  passwordResetSchema,
  resetRequestReplySchema,
  resetRequestSchema,
} from '@tracking/domain/schemas/auth';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { changePassword, describeReset, resetPassword } from './replace-password.ts';
import { requestReset } from './request-reset.ts';

export function passwordRoutes(api: Api, services: Services): void {
  api.post('/auth/forgot', {
    config: { access: 'public' },
    schema: {
      summary: 'Ask for a password reset link by mail',
      body: resetRequestSchema,
      response: { 200: resetRequestReplySchema },
    },
    handler: ({ body }) => requestReset(services, body.email),
  });

  // A POST, to keep the token out of the address.
  api.post('/auth/reset/describe', {
    config: { access: 'public' },
    schema: {
      summary: 'Read whom a reset link is for',
      body: linkTokenSchema,
      response: { 200: openResetSchema },
    },
    handler: ({ body }) => describeReset(services, body.token),
  });

  api.post('/auth/reset', {
    config: { access: 'public' },
    schema: { summary: 'Set a password with a reset link', body: passwordResetSchema },
    handler: async ({ body }, reply) => {
      await resetPassword(services, body);
      return reply.status(204).send();
    },
  });

  api.post('/auth/password', {
    config: { access: 'member' },
    schema: { summary: 'Change the caller’s password', body: passwordChangeSchema },
    handler: async ({ caller, body, ip }, reply) => {
      await changePassword(services, caller, body, ip);
      return reply.status(204).send();
    },
  });
}
