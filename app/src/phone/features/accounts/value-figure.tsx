import type { ReactNode } from 'react';
import type { AssetTotals } from '../../store/cache/browse-accounts.ts';
import { Figure } from '../../ui/figure.tsx';
import { useValueWords } from './use-value-words.ts';

export function ValueFigure({ name, totals }: { name: string; totals: AssetTotals }): ReactNode {
  const value = useValueWords(totals);
  if (value === null) return null;
  return <Figure name={name} value={value.amount ?? 'Not known'} note={value.gap} isHeadline />;
}
