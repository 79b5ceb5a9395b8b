import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { Money } from '../../ui/money.tsx';
import { WithDetail } from './cells.tsx';

export interface Coverage {
  assetCount: number;
  /** How many assets are left out of the sum because a figure is missing. */
  lackingCount: number;
}

/** If every asset is missing its figure, the sum shows as unknown and not as 0. */
export function Sum({ cents, of }: { cents: number | null; of: Coverage }): ReactNode {
  const areAllMissing = of.assetCount > 0 && of.lackingCount === of.assetCount;
  return <Money cents={areAllMissing && cents === 0 ? null : cents} />;
}

export function describeCoverage({ assetCount, lackingCount }: Coverage): string {
  const assets = countOf(assetCount, 'asset');
  if (lackingCount === 0) return assets;
  return `${lackingCount.toLocaleString()} of ${assets} missing figures`;
}

/** A sum's label, with the number of assets that it includes or leaves out. */
export function SumLabel({ of, children }: { of: Coverage; children: ReactNode }): ReactNode {
  return <WithDetail detail={describeCoverage(of)}>{children}</WithDetail>;
}
