import { describeReturn } from '@tracking/domain/account-return';
import type { AccountKpis } from '@tracking/domain/schemas/kpis';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { Money } from '../../ui/money.tsx';

export interface Valuation {
  valueCents: number;
  assetCount: number;
  lackingCostCount: number;
}

interface ValueProps extends Valuation {
  isHeadline?: boolean;
}

/** The total cost of some assets. If none has a cost, it shows as unknown and not as 0. */
export function Value({
  valueCents,
  assetCount,
  lackingCostCount,
  isHeadline,
}: ValueProps): ReactNode {
  const isUnknown = assetCount > 0 && lackingCostCount === assetCount;
  return <Money cents={isUnknown ? null : valueCents} isHeadline={isHeadline} />;
}

export function Return({ account }: { account: AccountKpis }): ReactNode {
  const { company } = useIdentity();
  const { returnPercent = null, lackingCostCount = 0 } = account;
  return describeReturn({ returnPercent, lackingCostCount }, company.targetReturnPercent);
}

interface ShortfallProps {
  cents: number;
  lackingCostCount?: number;
  isHeadline?: boolean;
}

/** Each unknown cost can only add to the revenue that is needed. */
export function Shortfall({ cents, lackingCostCount = 0, isHeadline }: ShortfallProps): ReactNode {
  return (
    <>
      {lackingCostCount > 0 && 'at least '}
      <Money cents={cents} isHeadline={isHeadline} />
    </>
  );
}
