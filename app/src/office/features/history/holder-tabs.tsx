import type { ReactNode } from 'react';
import { AssetTable } from '../assets/asset-table.tsx';
import { PlacementHistory } from './placement-history.tsx';
import { RecordTabs, type RecordTab } from './record-tabs.tsx';
import { ScanHistory } from './scan-history.tsx';

interface HolderTabsProps {
  holder: { accountId: string } | { locationId: string };
  /** Tabs that come before those that accounts and locations share. */
  ownTabs?: RecordTab[];
}

/** What an account or a location holds, and has held. */
export function HolderTabs({ holder, ownTabs = [] }: HolderTabsProps): ReactNode {
  return (
    <RecordTabs
      recordId={'accountId' in holder ? holder.accountId : holder.locationId}
      tabs={[
        ...ownTabs,
        { name: 'assets', label: 'Assets', content: <AssetTable filter={holder} /> },
        { name: 'history', label: 'History', content: <PlacementHistory of={holder} /> },
        { name: 'scans', label: 'Scans', content: <ScanHistory of={holder} /> },
      ]}
    />
  );
}
