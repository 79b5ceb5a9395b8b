import { INVITE_DAYS, inviteSchema } from '@tracking/domain/schemas/auth';
import { writeCompany } from '../../db/write.ts';
import type { Services } from '../../services.ts';
import { SetupError } from '../../startup/setup-error.ts';
import { getMember } from '../members/read-members.ts';
import { createInvite } from './invite-member.ts';
import { findLogin } from './log-in.ts';
import { createResetLink } from './request-reset.ts';

type OperatorServices = Pick<Services, 'db' | 'clock' | 'config'>;

interface OperatorLink {
  /** What the link does, in words for the operator. */
  purpose: string;
  link: string;
}

/**
 * Every link that can let this person in: a new one for each invite that they have not accepted,
 * and last, if they have a login, one that resets its password.
 */
export async function createOperatorLinks(
  services: OperatorServices,
  email: string,
): Promise<OperatorLink[]> {
  const links = await renewOpenInvites(services, email);
  const login = await findLogin(services.db, email);
  if (login !== undefined) {
    const link = await createResetLink(services, login.id);
    links.push({ purpose: 'to choose a new password within 1 hour', link });
  }
  if (links.length === 0)
    throw new SetupError(`${email} has no login and no invite: check the address.`);
  return links;
}

async function renewOpenInvites(
  services: OperatorServices,
  email: string,
): Promise<OperatorLink[]> {
  const invited = await services.db
    .selectFrom('members')
    .innerJoin('companies', 'companies.id', 'members.companyId')
    .select(['members.id', 'companyId', 'companies.name as companyName'])
    .where('email', '=', email)
    .where('authUserId', 'is', null)
    .where('active', '=', true)
    .orderBy('companies.createdAt')
    .execute();

  const links: OperatorLink[] = [];
  for (const { id, companyId, companyName } of invited) {
    const { link } = await writeCompany(services, { companyId, id: null }, async (write) => {
      const invite = inviteSchema.parse(await getMember(write.db, companyId, id));
      return createInvite(write, invite, services.config.publicUrl);
    });
    links.push({ purpose: `to join ${companyName} within ${INVITE_DAYS} days`, link });
  }
  return links;
}
