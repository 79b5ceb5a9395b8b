import type { Invite, SentInvite, Session } from '@tracking/domain/schemas/auth';
import type { FastifyInstance } from 'fastify';
import { DEMO_PASSWORD, STAFF, type StaffRole } from './data/company.ts';

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

/** Calls the API as one person, and throws on a refusal. */
export interface Client {
  call<Body>(method: Method, path: string, body?: object): Promise<Body>;
}

export type Staff = Record<StaffRole, Client>;

export async function signUpStaff(server: FastifyInstance, adminLink: string): Promise<Staff> {
  const admin = await accept(server, adminLink, STAFF.admin.name);

  async function hire(role: StaffRole, grants: Partial<Invite>): Promise<Client> {
    const { email, name } = STAFF[role];
    const { link } = await admin.call<SentInvite>('POST', '/auth/invite', { email, ...grants });
    return accept(server, link, name);
  }

  return {
    admin,
    editor: await hire('editor', { canEdit: true, canAddLocations: true, canModifyAssets: true }),
    technician: await hire('technician', { canMove: true, canService: true }),
    driver: await hire('driver', { canMove: true }),
    scanner: await hire('scanner', {}),
    bookkeeper: await hire('bookkeeper', { canViewReports: true }),
  };
}

async function accept(server: FastifyInstance, link: string, name: string): Promise<Client> {
  const [, token] = link.split('#token=');
  const acceptance = { token, name, password: DEMO_PASSWORD };
  const session = await clientOf(server, {}).call<Session>('POST', '/auth/accept', acceptance);
  return clientOf(server, { authorization: `Bearer ${session.token}` });
}

function clientOf(server: FastifyInstance, headers: Record<string, string>): Client {
  return {
    async call<Body>(method: Method, path: string, body?: object) {
      const reply = await server.inject({ method, url: `/api${path}`, headers, body });
      if (reply.statusCode === 204) return undefined as Body;
      if (reply.statusCode !== 200) throw new Error(`${method} ${path} failed: ${reply.body}`);
      return reply.json<Body>();
    },
  };
}
