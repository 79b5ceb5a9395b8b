import type { ReactNode } from 'react';
import { useReceiptTabs } from '../receipts/receipt-tabs.tsx';
import { PlacementHistory } from './placement-history.tsx';
import { RecordTabs, type RecordTab } from './record-tabs.tsx';
import { ScanHistory } from './scan-history.tsx';

interface AccountOrLocationTabsProps {
  filter: { accountId: string } | { locationId: string };
  overview: ReactNode;
  /** Tabs that follow the overview. */
  ownTabs?: RecordTab[];
  lastTabs?: RecordTab[];
}

/** The overview, history and scans of an account or a location. */
export function AccountOrLocationTabs({
  filter,
  overview,
  ownTabs = [],
  lastTabs = [],
}: AccountOrLocationTabsProps): ReactNode {
  const receiptTabs = useReceiptTabs(filter);
  return (
    <RecordTabs
      recordId={'accountId' in filter ? filter.accountId : filter.locationId}
      tabs={[
        { name: 'assets', label: 'Overview', content: overview },
        ...ownTabs,
        { name: 'history', label: 'History', content: <PlacementHistory of={filter} /> },
        { name: 'scans', label: 'Scans', content: <ScanHistory of={filter} /> },
        ...receiptTabs,
        ...lastTabs,
      ]}
    />
  );
}
