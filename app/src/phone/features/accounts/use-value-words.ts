import { formatWholeMoney } from '@tracking/domain/money';
import { countOf } from '@tracking/domain/text';
import { useCan, useSessionState } from '../../hooks/use-session.ts';
import type { AssetTotals } from '../../store/cache/browse-accounts.ts';

interface ValueWords {
  /** Null when no asset has a cost. */
  amount: string | null;
  /** What the amount leaves out, if anything. */
  gap: string | null;
}

/** Null when nothing is held, and for a member who may not see cost. */
export function useValueWords(totals: AssetTotals): ValueWords | null {
  const maySeeCost = useCan('seeCost');
  const currency = useSessionState(({ company }) => company.currency);
  const { green, yellow, red, costCents, withoutCost } = totals;
  const assetCount = green + yellow + red;
  if (!maySeeCost || assetCount === 0) return null;

  return {
    amount: withoutCost === assetCount ? null : formatWholeMoney(costCents, currency),
    gap: withoutCost === 0 ? null : `No cost for ${countOf(withoutCost, 'asset')}`,
  };
}
