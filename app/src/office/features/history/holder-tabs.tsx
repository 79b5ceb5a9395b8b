import { Stack } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useAddress } from '../../store/use-address.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { LinkTabs } from '../../ui/link-tabs.tsx';
import { AssetTable } from '../assets/asset-table.tsx';
import { ChangeLog } from './change-log.tsx';
import { dateViewSchema } from './history-view.ts';
import { PlacementHistory } from './placement-history.tsx';
import { ScanHistory } from './scan-history.tsx';

// The dates carry over from one tab to the next. A tab's order and page do not.
const viewSchema = dateViewSchema.extend({ tab: z.string().optional().catch(undefined) });

interface Tab {
  name: string;
  label: string;
  content: ReactNode;
}

interface HolderTabsProps {
  holder: { accountId: string } | { locationId: string };
  /** Tabs that come before those that accounts and locations share. */
  ownTabs?: Tab[];
}

/** What an account or a location holds, and has held. */
export function HolderTabs({ holder, ownTabs = [] }: HolderTabsProps): ReactNode {
  const { member } = useIdentity();
  const { view, hrefWith } = useAddress(viewSchema);

  const tabs: Tab[] = [
    ...ownTabs,
    { name: 'assets', label: 'Assets', content: <AssetTable filter={holder} /> },
    { name: 'history', label: 'History', content: <PlacementHistory of={holder} /> },
    { name: 'scans', label: 'Scans', content: <ScanHistory of={holder} /> },
  ];
  if (can(member, 'administer')) {
    const recordId = 'accountId' in holder ? holder.accountId : holder.locationId;
    tabs.push({ name: 'changes', label: 'Changes', content: <ChangeLog recordId={recordId} /> });
  }
  const current = tabs.find(({ name }) => name === view.tab) ?? tabs[0];

  return (
    <Stack gap="md" mt="xl">
      <LinkTabs
        label="Details"
        tabs={tabs.map((tab) => ({
          label: tab.label,
          href: hrefWith({ tab: tab.name }),
          isCurrent: tab === current,
        }))}
      />
      {current?.content}
    </Stack>
  );
}
