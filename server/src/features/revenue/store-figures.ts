// These writers only mark accounts as due. `refreshDueRevenue` then works out what follows.
import type { Month } from '@tracking/domain/month';
import type { RevenueFigure } from '@tracking/domain/monthly-revenue';
import { dateIn, type Instant } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';
import type { Write } from '../../db/write.ts';

export interface FigureKey {
  accountId: string;
  month: Month;
}

export interface FigureToStore extends FigureKey, RevenueFigure {
  /** Now, unless given. */
  enteredAt?: Instant;
}

/** Each replaces the account's figure for its month, whether that was typed or imported. */
export async function storeFigures(write: Write, figures: FigureToStore[]): Promise<void> {
  if (figures.length === 0) return;
  await sql`
    insert into revenue_figures (company_id, account_id, month, cents, is_typed, entered_at)
    select ${write.companyId}, * from unnest(
      ${figures.map(({ accountId }) => accountId)}::uuid[],
      ${figures.map(({ month }) => month)}::text[],
      ${figures.map(({ cents }) => cents)}::bigint[],
      ${figures.map(({ isTyped }) => isTyped)}::boolean[],
      ${figures.map(({ enteredAt }) => enteredAt ?? write.now)}::timestamptz[]
    )
    on conflict (company_id, account_id, month) do update
    set cents = excluded.cents, is_typed = excluded.is_typed, entered_at = excluded.entered_at
  `.execute(write.db);
  await markDue(write, accountsOf(figures));
}

export async function removeFigures(write: Write, keys: FigureKey[]): Promise<void> {
  if (keys.length === 0) return;
  await sql`
    delete from revenue_figures
    where company_id = ${write.companyId} and (account_id, month) in (
      select * from unnest(
        ${keys.map(({ accountId }) => accountId)}::uuid[],
        ${keys.map(({ month }) => month)}::text[]
      )
    )
  `.execute(write.db);
  await markDue(write, accountsOf(keys));
}

/** From here on the month is every account's, and imported figures in it count. */
export async function storeImportedMonth(write: Write, month: Month): Promise<void> {
  const added = await write.db
    .insertInto('importedMonths')
    .values({ companyId: write.companyId, month })
    .onConflict((conflict) => conflict.doNothing())
    .returning('month')
    .executeTakeFirst();
  if (added) await markDue(write, allAccounts(write));
}

export async function removeImportedMonth(write: Write, month: Month): Promise<void> {
  await write.db
    .deleteFrom('importedMonths')
    .where('companyId', '=', write.companyId)
    .where('month', '=', month)
    .execute();
  await markDue(write, allAccounts(write));
}

async function markDue(write: Write, accountIds: RawBuilder<unknown>): Promise<void> {
  const today = dateIn(write.company.timeZone, write.now);
  // After an import's first month nearly all are due, and a conflict would still lock each row.
  const dueAlready = sql`
    select account_id from revenue_refreshes
    where company_id = ${write.companyId} and due_on <= ${today}
  `;
  await sql`
    insert into revenue_refreshes (company_id, account_id, due_on)
    select ${write.companyId}, id, ${today} from (${accountIds} except ${dueAlready}) as due (id)
    on conflict (company_id, account_id) do update set due_on = excluded.due_on
  `.execute(write.db);
}

function accountsOf(keys: FigureKey[]): RawBuilder<unknown> {
  const ids = new Set(keys.map(({ accountId }) => accountId));
  return sql`select unnest(${[...ids]}::uuid[])`;
}

function allAccounts({ companyId }: Write): RawBuilder<unknown> {
  return sql`select id from accounts where company_id = ${companyId}`;
}
