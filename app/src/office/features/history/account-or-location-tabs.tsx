import type { ReactNode } from 'react';
import { AssetTable } from '../assets/asset-table.tsx';
import { useReceiptTabs } from '../receipts/receipt-tabs.tsx';
import { PlacementHistory } from './placement-history.tsx';
import { RecordTabs, type RecordTab } from './record-tabs.tsx';
import { ScanHistory } from './scan-history.tsx';

interface AccountOrLocationTabsProps {
  filter: { accountId: string } | { locationId: string };
  /** Tabs that come before those that accounts and locations share. */
  ownTabs?: RecordTab[];
  lastTabs?: RecordTab[];
}

/** The assets, history and scans of an account or a location. */
export function AccountOrLocationTabs({
  filter,
  ownTabs = [],
  lastTabs = [],
}: AccountOrLocationTabsProps): ReactNode {
  const receiptTabs = useReceiptTabs(filter);
  return (
    <RecordTabs
      recordId={'accountId' in filter ? filter.accountId : filter.locationId}
      tabs={[
        ...ownTabs,
        { name: 'assets', label: 'Assets', content: <AssetTable filter={filter} /> },
        { name: 'history', label: 'History', content: <PlacementHistory of={filter} /> },
        { name: 'scans', label: 'Scans', content: <ScanHistory of={filter} /> },
        ...receiptTabs,
        ...lastTabs,
      ]}
    />
  );
}
