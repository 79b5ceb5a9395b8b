import { newEmail, PASSWORD } from '../values.ts';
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
  'GET /me': { access: 'member' },

  'GET /members': { access: 'administer', query: () => page },
  'PUT /members/:id': {
    access: 'administer',
    record: ({ scanner }) => scanner.member,
    body: ({ scanner }) => ({ ...scanner.member, canEdit: true }),
  },
};
