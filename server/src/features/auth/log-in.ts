import type { Login, Session } from '@tracking/domain/schemas/auth';
import type { Member } from '@tracking/domain/schemas/member';
import type { Selectable, Transaction } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB, Logins } from '../../db/tables.ts';
import { errors } from '../../errors.ts';
import type { Services } from '../../services.ts';
import { findActiveMember } from '../members/read-members.ts';
import { isPasswordOf } from './passwords.ts';
import { startSession } from './sessions.ts';
import { throttleGuess } from './throttle-guesses.ts';

export async function logIn(
  services: Services,
  { email, password }: Login,
  clientAddress: string,
): Promise<Session> {
  const login = await findLogin(services.db, email);
  const passwordMatches = await throttleGuess(services, { email, clientAddress }, () =>
    isPasswordOf(login, password),
  );
  if (login === undefined || !passwordMatches) throw errors.wrongCredentials();

  const member = await findActiveMember(services.db, login.id);
  if (member === undefined) throw errors.noCompany();

  return services.db.transaction().execute(async (db) => {
    await lockPassword(db, login);
    await lockActiveMember(db, member);
    return startSession({ ...services, db }, member, login.id);
  });
}

/** A deactivation ends the member's sessions, and must not miss one that is just being started. */
async function lockActiveMember(db: Transaction<DB>, { companyId, id }: Member): Promise<void> {
  await db
    .selectFrom('members')
    .select('id')
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .where('active', '=', true)
    .forShare()
    .executeTakeFirstOrThrow(errors.noCompany);
}

/** Keeps the password as it was checked until the commit, so that nothing slips past a reset. */
export async function lockPassword(db: Transaction<DB>, login: Selectable<Logins>): Promise<void> {
  await db
    .selectFrom('logins')
    .select('id')
    .where('id', '=', login.id)
    .where('passwordHash', '=', login.passwordHash)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(errors.wrongCredentials);
}

export async function findLogin(
  db: Database,
  email: string,
): Promise<Selectable<Logins> | undefined> {
  return db.selectFrom('logins').selectAll().where('email', '=', email).executeTakeFirst();
}
