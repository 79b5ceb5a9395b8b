import type { ReactNode } from 'react';
import { PlacementHistory } from '../history/placement-history.tsx';
import { RecordTabs } from '../history/record-tabs.tsx';
import { ScanHistory } from '../history/scan-history.tsx';

export function AssetHistory({ assetId }: { assetId: string }): ReactNode {
  return (
    <RecordTabs
      recordId={assetId}
      tabs={[
        { name: 'scans', label: 'Scans', content: <ScanHistory of={{ assetId }} /> },
        { name: 'history', label: 'History', content: <PlacementHistory of={{ assetId }} /> },
      ]}
    />
  );
}
