import type { IdlePage } from '@tracking/domain/schemas/kpis';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { Money } from '../../ui/money.tsx';

/** What is idle and what it is worth, in a sentence. */
export function IdleTotal({ idle }: { idle: IdlePage }): ReactNode {
  const { total, valueCents, lackingCostCount } = idle;
  const assets = countOf(total, 'green or yellow asset');
  if (total === 0) return 'No green or yellow asset is in storage.';
  if (total === lackingCostCount) return `${assets} in storage, without a cost.`;

  return (
    <>
      {assets} in storage, worth <Money cents={valueCents} isHeadline />
      {lackingCostCount > 0 && `, not counting ${lackingCostCount.toLocaleString()} without a cost`}
      .
    </>
  );
}
