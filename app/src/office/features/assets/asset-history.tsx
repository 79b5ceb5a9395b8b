import { can } from '@tracking/domain/permissions';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useAddress } from '../../store/use-address.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { LinkTabs } from '../../ui/link-tabs.tsx';
import { ChangeLog } from '../history/change-log.tsx';
import { dateViewSchema } from '../history/history-view.ts';
import { PlacementHistory } from '../history/placement-history.tsx';
import { ScanHistory } from '../history/scan-history.tsx';

const LABELS = { scans: 'Scans', placements: 'Placements', changes: 'Changes' };
type Tab = keyof typeof LABELS;

// The dates carry over from one tab to the next.
const viewSchema = dateViewSchema.extend({ tab: z.string().optional().catch(undefined) });

export function AssetHistory({ assetId }: { assetId: string }): ReactNode {
  const { member } = useIdentity();
  const { view, hrefWith } = useAddress(viewSchema);
  const tabs: Tab[] = ['scans', 'placements'];
  if (can(member, 'administer')) tabs.push('changes');
  const current = tabs.find((tab) => tab === view.tab) ?? 'scans';

  return (
    <>
      <LinkTabs
        label="History"
        tabs={tabs.map((tab) => ({
          label: LABELS[tab],
          href: hrefWith({ tab }),
          isCurrent: tab === current,
        }))}
      />
      {current === 'scans' && <ScanHistory of={{ assetId }} />}
      {current === 'placements' && <PlacementHistory of={{ assetId }} />}
      {current === 'changes' && <ChangeLog recordId={assetId} />}
    </>
  );
}
