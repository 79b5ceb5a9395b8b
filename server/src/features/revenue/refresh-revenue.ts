// Each account stores the summary of its months, so that no list or report has to read them.
import { addMonths, firstDayOf, monthIn } from '@tracking/domain/month';
import {
  summariseRevenue,
  type RevenueRecords,
  type RevenueSummary,
} from '@tracking/domain/monthly-revenue';
import { dateIn } from '@tracking/domain/time';
import { sql } from 'kysely';
import { logChanges } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { readImportedMonths } from './read-figures.ts';

const ACCOUNTS_PER_WRITE = 500;

/** Refreshes one write's worth of the accounts that are due. True when it has left none. */
export async function refreshDueRevenue(write: Write): Promise<boolean> {
  const due = await write.db
    .selectFrom('revenueRefreshes')
    .select('accountId')
    .where('companyId', '=', write.companyId)
    .where('dueOn', '<=', dateIn(write.company.timeZone, write.now))
    .limit(ACCOUNTS_PER_WRITE + 1)
    .execute();
  const ids = due.slice(0, ACCOUNTS_PER_WRITE).map(({ accountId }) => accountId);
  await refreshRevenue(write, ids);
  return ids.length === due.length;
}

export async function refreshRevenue(write: Write, accountIds: string[]): Promise<void> {
  if (accountIds.length === 0) return;
  const records = await readRecords(write, accountIds);
  const summaries = [...records].map(([id, own]) => ({ id, summary: summariseRevenue(own) }));

  const withoutMonths = summaries.filter(({ summary }) => summary === null).map(({ id }) => id);
  await noteReturnToTypedFigure(write, withoutMonths);
  await storeSummaries(write, summaries);
  await planNextRefresh(write, records);
}

async function readRecords(
  write: Write,
  accountIds: string[],
): Promise<Map<string, RevenueRecords>> {
  const importedMonths = await readImportedMonths(write);
  const currentMonth = monthIn(write.company.timeZone, write.now);
  const figures = await write.db
    .selectFrom('revenueFigures')
    .select(['accountId', 'month', 'cents', 'isTyped'])
    .where('companyId', '=', write.companyId)
    .where('accountId', '=', anyOf(accountIds))
    .execute();
  const byAccount = Map.groupBy(figures, ({ accountId }) => accountId);
  return new Map(
    accountIds.map((id) => [
      id,
      { figures: byAccount.get(id) ?? [], importedMonths, currentMonth },
    ]),
  );
}

/**
 * A form or an export from before still holds the worked-out figure. The new version and the log
 * make it stale, so that it is not saved over the typed one.
 */
async function noteReturnToTypedFigure(write: Write, accountIds: string[]): Promise<void> {
  if (accountIds.length === 0) return;
  const accounts = await write.db
    .updateTable('accounts')
    .set({ version: nextVersion })
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(accountIds))
    .where('summedRevenueCents', 'is not', null)
    .returning(['id', 'summedRevenueCents', 'annualRevenueCents'])
    .execute();
  await logChanges(
    write,
    accounts.map(({ id, summedRevenueCents, annualRevenueCents }) => ({
      recordType: 'account',
      recordId: id,
      action: 'edited',
      before: { annualRevenueCents: summedRevenueCents },
      after: { annualRevenueCents },
    })),
  );
}

/** The stamp sends a changed account to phones. Its version stays, so open forms can be saved. */
async function storeSummaries(
  write: Write,
  summaries: { id: string; summary: RevenueSummary | null }[],
): Promise<void> {
  const rows = summaries.map(({ id, summary }) => ({ id, hasStoppedBuying: false, ...summary }));
  const stored = sql`summed_revenue_cents, revenue_month_count, latest_three_cents, has_stopped_buying`;
  const fresh = sql`"annualRevenueCents", "monthCount", "latestThreeCents", "hasStoppedBuying"`;
  await sql`
    update accounts set (${stored}) = (${fresh}), change_seq = ${write.seq}
    from json_to_recordset(${JSON.stringify(rows)}) as summary (
      id uuid, "annualRevenueCents" bigint, "monthCount" integer, "latestThreeCents" bigint,
      "hasStoppedBuying" boolean
    )
    where company_id = ${write.companyId} and accounts.id = summary.id
      and accounts.id = any(${rows.map(({ id }) => id)}::uuid[])
      and (${stored}) is distinct from (${fresh})
  `.execute(write.db);
}

/** An account for which the current month was typed is due again when that ends. */
async function planNextRefresh(write: Write, records: Map<string, RevenueRecords>): Promise<void> {
  const { companyId, company, now } = write;
  await write.db
    .deleteFrom('revenueRefreshes')
    .where('companyId', '=', companyId)
    .where('accountId', '=', anyOf([...records.keys()]))
    .execute();

  const dueOn = firstDayOf(addMonths(monthIn(company.timeZone, now), 1));
  const waiting = [...records]
    .filter(([, own]) => hasUnfinishedMonth(own))
    .map(([accountId]) => ({ companyId, accountId, dueOn }));
  if (waiting.length > 0) await write.db.insertInto('revenueRefreshes').values(waiting).execute();
}

function hasUnfinishedMonth({ figures, currentMonth }: RevenueRecords): boolean {
  return figures.some(({ month, isTyped }) => isTyped && month >= currentMonth);
}
