import type { Login, Session } from '@tracking/domain/schemas/auth';
import type { Selectable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Logins } from '../../db/tables.ts';
import { errors } from '../../errors.ts';
import type { Services } from '../../services.ts';
import { MEMBER_COLUMNS } from '../members/read-members.ts';
import { isPasswordOf } from './passwords.ts';
import { startSession } from './sessions.ts';

export async function logIn(services: Services, { email, password }: Login): Promise<Session> {
  const login = await findLogin(services.db, email);
  const passwordMatches = await isPasswordOf(login, password);
  if (login === undefined || !passwordMatches) throw errors.wrongCredentials();

  const member = await services.db
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .where('authUserId', '=', login.id)
    .where('active', '=', true)
    .executeTakeFirstOrThrow(errors.noCompany);
  return startSession(services, member, login.id);
}

export async function findLogin(
  db: Database,
  email: string,
): Promise<Selectable<Logins> | undefined> {
  return db.selectFrom('logins').selectAll().where('email', '=', email).executeTakeFirst();
}
