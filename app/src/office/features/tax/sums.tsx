import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { Money } from '../../ui/money.tsx';
import { Detailed } from './cells.tsx';

export interface Coverage {
  assetCount: number;
  /** Those that are not in the sum, for lack of a figure. */
  lackingCount: number;
}

/** A sum to which no asset could add anything is unknown, not 0. */
export function Sum({ cents, of }: { cents: number | null; of: Coverage }): ReactNode {
  const lacksAll = of.assetCount > 0 && of.lackingCount === of.assetCount;
  return <Money cents={lacksAll && cents === 0 ? null : cents} />;
}

export function describeCoverage({ assetCount, lackingCount }: Coverage): string {
  const assets = countOf(assetCount, 'asset');
  return lackingCount === 0 ? assets : `Lacks ${lackingCount.toLocaleString()} of ${assets}`;
}

/** Names a sum, and says under it how many assets it holds or lacks. */
export function SumLabel({ of, children }: { of: Coverage; children: ReactNode }): ReactNode {
  return <Detailed detail={describeCoverage(of)}>{children}</Detailed>;
}
