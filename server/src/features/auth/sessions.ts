import type { Session } from '@tracking/domain/schemas/auth';
import { companySchema } from '@tracking/domain/schemas/company';
import { memberSchema, type Member } from '@tracking/domain/schemas/member';
import { addDays, type Instant } from '@tracking/domain/time';
import type { Database } from '../../db/database.ts';
import { getCompany } from '../../db/read-company.ts';
import type { Caller } from '../../http/access.ts';
import type { Services } from '../../services.ts';
import { MEMBER_COLUMNS } from '../members/read-members.ts';
import { readToken, signToken } from './session-tokens.ts';

/** A session ends when it has not been used for this long. */
const IDLE_DAYS = 60;

export async function startSession(
  { db, clock, config }: Services,
  member: Member,
  authUserId: string,
): Promise<Session> {
  const session = await db
    .insertInto('sessions')
    .values({
      companyId: member.companyId,
      memberId: member.id,
      expiresAt: addDays(clock.now(), IDLE_DAYS),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  const token = await signToken(config.sessionSecret, { authUserId, sessionId: session.id });
  return { token, member, company: await getCompany(db, member.companyId) };
}

/** Runs before every request, so it reads session, member and company in one query. */
export async function findCaller(services: Services, token: string): Promise<Caller | null> {
  const claims = await readToken(services.config.sessionSecret, token);
  if (claims === null) return null;

  const row = await services.db
    .selectFrom('sessions')
    .innerJoin('members', (join) =>
      join
        .onRef('members.companyId', '=', 'sessions.companyId')
        .onRef('members.id', '=', 'sessions.memberId'),
    )
    .innerJoin('companies', 'companies.id', 'sessions.companyId')
    .select(MEMBER_COLUMNS)
    .select(['expiresAt', 'companies.version as companyVersion', 'companies.name as companyName'])
    .select(['scanIntervalDays', 'radiusMeters', 'currency', 'timeZone', 'targetReturnPercent'])
    .select(['distanceUnit', 'loanTerms', 'companies.createdAt'])
    .where('sessions.id', '=', claims.sessionId)
    .where('sessions.expiresAt', '>', services.clock.now())
    .where('members.authUserId', '=', claims.authUserId)
    .where('members.active', '=', true)
    .executeTakeFirst();
  if (row === undefined) return null;

  await extendOnceADay(services, claims.sessionId, row.expiresAt);
  const company = { ...row, id: row.companyId, version: row.companyVersion, name: row.companyName };
  return {
    sessionId: claims.sessionId,
    member: memberSchema.parse(row),
    company: companySchema.parse(company),
  };
}

export async function endSession(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function endSessionsOfLogin(
  db: Database,
  loginId: string,
  keptSessionId: string | null,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .using('members')
    .whereRef('members.companyId', '=', 'sessions.companyId')
    .whereRef('members.id', '=', 'sessions.memberId')
    .where('members.authUserId', '=', loginId)
    .where('sessions.id', 'is distinct from', keptSessionId)
    .execute();
}

async function extendOnceADay(
  { db, clock }: Services,
  sessionId: string,
  currentExpiry: Instant,
): Promise<void> {
  const expiresAt = addDays(clock.now(), IDLE_DAYS);
  if (expiresAt < addDays(currentExpiry, 1)) return;
  await db.updateTable('sessions').set({ expiresAt }).where('id', '=', sessionId).execute();
}
