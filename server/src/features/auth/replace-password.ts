import type { OpenReset, PasswordChange, PasswordReset } from '@tracking/domain/schemas/auth';
import type { Transaction } from 'kysely';
import { logAction } from '../../db/change-log.ts';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { writeCompany } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import type { Caller } from '../../http/access.ts';
import type { Services } from '../../services.ts';
import { findActiveMember } from '../members/read-members.ts';
import { hashLinkToken } from './link-tokens.ts';
import { findLogin, lockPassword } from './log-in.ts';
import { hashNewPassword, isPasswordOf } from './passwords.ts';
import { endSessionsOfLogin } from './sessions.ts';
import { throttleGuess } from './throttle-guesses.ts';

export async function describeReset(services: Services, token: string): Promise<OpenReset> {
  const { email } = await getLoginToReset(services, token);
  return { email };
}

export async function resetPassword(
  services: Services,
  { token, password }: PasswordReset,
): Promise<void> {
  const login = await getLoginToReset(services, token);
  const passwordHash = await hashNewPassword(password);

  await writePassword(services, login.id, 'reset', async (db) => {
    await db.updateTable('logins').set({ passwordHash }).where('id', '=', login.id).execute();
    await consumeResetLink(db, token);
    await endSessionsOfLogin(db, login.id, null);
    // Whoever forgot a password has often used up their tries on it.
    await db.deleteFrom('wrongPasswords').where('email', '=', login.email).execute();
  });
}

export async function changePassword(
  services: Services,
  { member, sessionId }: Caller,
  { currentPassword, password }: PasswordChange,
  clientAddress: string,
): Promise<void> {
  const login = await findLogin(services.db, member.email);
  const isRight = await throttleGuess(services, { email: member.email, clientAddress }, () =>
    isPasswordOf(login, currentPassword),
  );
  if (login === undefined || !isRight) {
    throw errors.invalid({ currentPassword: 'This is not your current password.' });
  }
  const passwordHash = await hashNewPassword(password);

  await writePassword(services, login.id, 'changed', async (db) => {
    await lockPassword(db, login);
    await db.updateTable('logins').set({ passwordHash }).where('id', '=', login.id).execute();
    await db.deleteFrom('passwordResets').where('loginId', '=', login.id).execute();
    await endSessionsOfLogin(db, login.id, sessionId);
  });
}

/** Runs `work` in one transaction with a line in the log of the company where the login is active. */
async function writePassword(
  services: Services,
  loginId: string,
  how: 'changed' | 'reset',
  work: (db: Transaction<DB>) => Promise<void>,
): Promise<void> {
  const member = await findActiveMember(services.db, loginId);
  if (member === undefined) return services.db.transaction().execute(work);

  await writeCompany(services, member, async (write) => {
    await work(write.db);
    await logAction(write, 'setPassword', 'member', member, { password: how });
  });
}

async function getLoginToReset(
  { db, clock }: Services,
  token: string,
): Promise<{ id: string; email: string }> {
  return db
    .selectFrom('passwordResets')
    .innerJoin('logins', 'logins.id', 'passwordResets.loginId')
    .select(['logins.id', 'logins.email'])
    .where('tokenHash', '=', hashLinkToken(token))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirstOrThrow(errors.resetNotValid);
}

/** Of two requests with one token, only the first finds a row to delete. */
async function consumeResetLink(db: Database, token: string): Promise<void> {
  await db
    .deleteFrom('passwordResets')
    .where('tokenHash', '=', hashLinkToken(token))
    .returning('loginId')
    .executeTakeFirstOrThrow(errors.resetNotValid);
}
