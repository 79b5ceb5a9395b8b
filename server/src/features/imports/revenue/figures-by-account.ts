import { addUp } from '../../revenue/hand-over-figures.ts';
import type { StoredFigure } from '../../revenue/read-figures.ts';
import type { CurrentAccounts } from './current-accounts.ts';

/** One month's figures by today's accounts. Merged accounts add up, and erased ones are dropped. */
export function byCurrentAccount(
  figures: StoredFigure[],
  { byId }: CurrentAccounts,
): Map<string, StoredFigure> {
  const sums = new Map<string, StoredFigure>();
  for (const figure of figures) {
    const accountId = byId.get(figure.accountId)?.id;
    if (accountId === undefined) continue;
    const other = sums.get(accountId);
    sums.set(accountId, { ...(other ? addUp(figure, other) : figure), accountId });
  }
  return sums;
}
