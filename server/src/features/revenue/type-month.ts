import { monthIn } from '@tracking/domain/month';
import type { TypedMonth } from '@tracking/domain/schemas/revenue';
import { logAction } from '../../db/change-log.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { getAccountRow } from './account-row.ts';
import { readFigures } from './read-figures.ts';
import { refreshRevenue } from './refresh-revenue.ts';
import { removeFigures, storeFigures } from './store-figures.ts';

/** Sets, corrects or clears one month of one account. */
export async function typeMonth(
  write: Write,
  accountId: string,
  { month, cents }: TypedMonth,
): Promise<void> {
  await getAccountRow(write, accountId);
  if (month > monthIn(write.company.timeZone, write.now)) {
    throw errors.invalid({ month: 'This month has not begun yet.' });
  }

  const figures = await readFigures(write, [accountId]);
  const centsBefore = figures.find((figure) => figure.month === month)?.cents ?? null;
  // Stored even when the amount is the same, which confirms one that was entered early.
  if (cents === null) await removeFigures(write, [{ accountId, month }]);
  else await storeFigures(write, [{ accountId, month, cents, isTyped: true }]);

  if (cents !== centsBefore) {
    const before = { id: accountId, monthRevenueCents: centsBefore };
    const after = { revenueMonth: month, monthRevenueCents: cents };
    await logAction(write, 'typedRevenue', 'account', before, after);
  }
  await refreshRevenue(write, [accountId]);
}
