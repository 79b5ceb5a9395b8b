import type { Acceptance, OpenInvite, Session } from '@tracking/domain/schemas/auth';
import type { Selectable } from 'kysely';
import { logAction } from '../../db/change-log.ts';
import type { Logins } from '../../db/tables.ts';
import { nextVersion, writeCompany, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import type { Services } from '../../services.ts';
import { findActiveMember, MEMBER_COLUMNS } from '../members/read-members.ts';
import { leaveCompany } from './leave-company.ts';
import { hashLinkToken } from './link-tokens.ts';
import { findLogin, lockPassword } from './log-in.ts';
import { hashNewPassword, isPasswordOf } from './passwords.ts';
import { startSession } from './sessions.ts';
import { throttleGuess } from './throttle-guesses.ts';

interface InvitedMember {
  id: string;
  companyId: string;
  companyName: string;
  email: string;
}

export async function describeInvite(services: Services, token: string): Promise<OpenInvite> {
  const { email, companyName } = await getInvitedMember(services, token);
  const login = await findLogin(services.db, email);
  return { email, companyName, hasLogin: login !== undefined };
}

export async function acceptInvite(
  services: Services,
  { token, name, password, leaveOtherCompany }: Acceptance,
  clientAddress: string,
): Promise<Session> {
  const invited = await getInvitedMember(services, token);

  // An administrator can copy an invite link, so it must never be a way into an existing login.
  const existingLogin = await findLogin(services.db, invited.email);
  if (existingLogin) {
    const guesser = { email: invited.email, clientAddress };
    const isRight = await throttleGuess(services, guesser, () =>
      isPasswordOf(existingLogin, password),
    );
    if (!isRight) {
      throw errors.invalid({ password: 'This address already has a login. Enter its password.' });
    }
  }
  const login = existingLogin ?? (await newLogin(invited.email, password));

  const elsewhere = await findActiveMember(services.db, login.id);
  if (elsewhere && elsewhere.companyId !== invited.companyId) {
    if (!leaveOtherCompany) throw errors.activeElsewhere();
    await leaveCompany(services, elsewhere, login);
  }

  return writeCompany(services, invited, async (write) => {
    await consumeInvite(write, token);
    if (existingLogin) await lockPassword(write.db, login);
    else await write.db.insertInto('logins').values(login).execute();
    await logAction(write, 'acceptedInvite', 'member', invited, { name });
    const member = await write.db
      .updateTable('members')
      .set({ name, authUserId: login.id, version: nextVersion })
      .where('companyId', '=', write.companyId)
      .where('id', '=', invited.id)
      .returning(MEMBER_COLUMNS)
      .executeTakeFirstOrThrow();
    return startSession({ ...services, db: write.db }, member, login.id);
  });
}

async function newLogin(email: string, password: string): Promise<Selectable<Logins>> {
  return { id: crypto.randomUUID(), email, passwordHash: await hashNewPassword(password) };
}

async function getInvitedMember({ db, clock }: Services, token: string): Promise<InvitedMember> {
  return db
    .selectFrom('invites')
    .innerJoin('members', (join) =>
      join
        .onRef('members.companyId', '=', 'invites.companyId')
        .onRef('members.id', '=', 'invites.memberId'),
    )
    .innerJoin('companies', 'companies.id', 'invites.companyId')
    .select(['members.id', 'members.companyId', 'members.email', 'companies.name as companyName'])
    .where('tokenHash', '=', hashLinkToken(token))
    .where('expiresAt', '>', clock.now())
    .where('members.active', '=', true)
    .executeTakeFirstOrThrow(errors.inviteNotValid);
}

/** Of two requests with one token, only the first finds a row to delete. */
async function consumeInvite(write: Write, token: string): Promise<void> {
  await write.db
    .deleteFrom('invites')
    .where('tokenHash', '=', hashLinkToken(token))
    .returning('memberId')
    .executeTakeFirstOrThrow(errors.inviteNotValid);
}
