import type { LitAsset } from '@tracking/domain/schemas/asset';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Badge, BadgeRow } from '../../ui/badge.tsx';
import { Light } from '../../ui/light.tsx';

export function AssetBadges({ asset }: { asset: LitAsset }): ReactNode {
  return (
    <BadgeRow>
      <Light of={asset} />
      {!asset.working && <Badge tone="neutral" icon={Wrench} label="Not working" />}
    </BadgeRow>
  );
}
