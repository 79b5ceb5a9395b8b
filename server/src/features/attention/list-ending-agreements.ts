import { AGREEMENT_NOTICE_DAYS } from '@tracking/domain/agreement';
import type { EndingAgreement } from '@tracking/domain/schemas/agreement';
import { calendarDate, id } from '@tracking/domain/schemas/fields';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import type { CalendarDate } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import { selectAccounts } from '../accounts/read-accounts.ts';
import type { AttentionContext } from './attention-context.ts';
import { hasUnfinishedPickup, holdingsOfAccount, holdsAnyAsset } from './holdings-sql.ts';

const positionSchema = z.object({ endsOn: calendarDate, id });

/** The agreements that have ended or soon will, while machines are still there. Earliest first. */
export async function listEndingAgreements(
  context: AttentionContext,
  today: CalendarDate,
  { cursor, limit }: PageQuery,
): Promise<Page<EndingAgreement>> {
  const { db, member } = context;
  let accounts = selectAccounts(db, member)
    .crossJoinLateral(holdingsOfAccount(member.companyId).as('holdings'))
    .selectAll('holdings')
    .select(hasUnfinishedPickup(member.companyId, 'accounts.id').as('hasUnfinishedPickup'))
    .where(needsAttention(context, today));
  if (cursor) {
    const last = decodeCursor(cursor, positionSchema);
    accounts = accounts.where(sql<boolean>`(agreement_ends_on, id) > (${last.endsOn}, ${last.id})`);
  }

  const rows = await accounts
    .orderBy('agreementEndsOn')
    .orderBy('id')
    .limit(limit + 1)
    .$narrowType<{ agreementEndsOn: string }>()
    .execute();
  return toPage(rows, limit, (row) => ({ endsOn: row.agreementEndsOn, id: row.id }));
}

export async function countEndingAgreements(
  context: AttentionContext,
  today: CalendarDate,
): Promise<number> {
  const { count } = await context.db
    .selectFrom('accounts')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('companyId', '=', context.member.companyId)
    .where(needsAttention(context, today))
    .executeTakeFirstOrThrow();
  return count;
}

/** For a row of `accounts`. */
function needsAttention({ member }: AttentionContext, today: CalendarDate): RawBuilder<boolean> {
  return sql`agreement_ends_on <= ${today}::date + ${sql.lit(AGREEMENT_NOTICE_DAYS)}
    and ${holdsAnyAsset(member.companyId)}`;
}
