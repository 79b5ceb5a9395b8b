import { addUp } from '../../revenue/hand-over-figures.ts';
import type { StoredFigure } from '../../revenue/read-figures.ts';
import type { PresentAccounts } from './present-accounts.ts';

/** One month's figures by today's accounts. Those merged since add up, and those erased go. */
export function byPresentAccount(
  figures: StoredFigure[],
  { byId }: PresentAccounts,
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
