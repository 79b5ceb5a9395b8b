import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { BadgeRow } from '../../ui/badge.tsx';
import { Light } from '../../ui/light.tsx';
import { NonWorkingBadge } from './non-working-badge.tsx';

export function AssetBadges({ asset }: { asset: AssetWithStatus }): ReactNode {
  return (
    <BadgeRow>
      {!asset.working && <NonWorkingBadge />}
      <Light of={asset} />
    </BadgeRow>
  );
}
