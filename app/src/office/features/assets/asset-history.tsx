import { can } from '@tracking/domain/permissions';
import type { ReactNode } from 'react';
import { anyViewSchema, hrefOf, useAddress } from '../../store/use-address.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { LinkTabs } from '../../ui/link-tabs.tsx';
import { assetPath } from '../../ui/paths.ts';
import { ChangeLog } from '../history/change-log.tsx';
import { PlacementHistory } from '../history/placement-history.tsx';
import { ScanHistory } from '../history/scan-history.tsx';

const LABELS = { scans: 'Scans', placements: 'Placements', changes: 'Changes' };
type Tab = keyof typeof LABELS;

export function AssetHistory({ assetId }: { assetId: string }): ReactNode {
  const { member } = useIdentity();
  const { view } = useAddress(anyViewSchema);
  const tabs: Tab[] = ['scans', 'placements'];
  if (can(member, 'administer')) tabs.push('changes');
  const current = tabs.find((tab) => tab === view.tab) ?? 'scans';

  return (
    <>
      <LinkTabs
        label="History"
        tabs={tabs.map((tab) => ({
          label: LABELS[tab],
          href: hrefOf(assetPath(assetId), { tab }),
          isCurrent: tab === current,
        }))}
      />
      {current === 'scans' && <ScanHistory of={{ assetId }} />}
      {current === 'placements' && <PlacementHistory of={{ assetId }} />}
      {current === 'changes' && <ChangeLog recordId={assetId} />}
    </>
  );
}
