import { NEW_PASSWORD, newEmail, PASSWORD } from '../values.ts';
import { page, type RouteCase } from './fixture.ts';

export const people: Record<string, RouteCase> = {
  'POST /auth/login': {
    access: 'public',
    body: ({ admin }) => ({ email: admin.member.email, password: PASSWORD }),
  },
  'POST /auth/logout': { access: 'member' },
  'POST /auth/invite': {
    access: 'administer',
    body: ({ scanner }) => ({ ...scanner.member, email: newEmail() }),
  },
  'POST /auth/invite/describe': {
    access: 'public',
    body: ({ inviteToken }) => ({ token: inviteToken }),
  },
  'POST /auth/accept': {
    access: 'public',
    body: ({ inviteToken }) => ({ token: inviteToken, name: 'Nia', password: PASSWORD }),
    usesUpFixture: true,
  },
  'POST /auth/forgot': {
    access: 'public',
    body: ({ scanner }) => ({ email: scanner.member.email }),
  },
  'POST /auth/reset/describe': {
    access: 'public',
    body: ({ resetToken }) => ({ token: resetToken }),
  },
  'POST /auth/reset': {
    access: 'public',
    body: ({ resetToken }) => ({ token: resetToken, password: NEW_PASSWORD }),
    usesUpFixture: true,
  },
  'POST /auth/password': {
    access: 'member',
    body: () => ({ currentPassword: PASSWORD, password: NEW_PASSWORD }),
    usesUpFixture: true,
  },
  'GET /me': { access: 'member' },
  'GET /me/digest': { access: 'administer' },
  'PUT /me/digest': { access: 'administer', body: () => ({ wantsDigest: false }) },

  'GET /members': {
    access: 'administer',
    query: () => ({ ...page, q: 'example', active: 'true' }),
  },
  'POST /members/:id/invite': {
    access: 'administer',
    record: ({ invitedMember }) => invitedMember,
    body: () => ({ mail: true }),
  },
  'PUT /members/:id': {
    access: 'administer',
    record: ({ scanner }) => scanner.member,
    body: ({ scanner }) => ({ ...scanner.member, canEdit: true }),
  },
};
