import { isDepreciable } from '@tracking/domain/depreciation';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { PlacementHistory } from '../history/placement-history.tsx';
import { RecordTabs } from '../history/record-tabs.tsx';
import { ScanHistory } from '../history/scan-history.tsx';
import { DepreciationSchedule } from './depreciation-schedule.tsx';

export function AssetTabs({ asset }: { asset: Asset }): ReactNode {
  const assetId = asset.id;
  const tabs = [
    { name: 'scans', label: 'Scans', content: <ScanHistory of={{ assetId }} /> },
    { name: 'history', label: 'History', content: <PlacementHistory of={{ assetId }} /> },
  ];
  // The server omits the cost for some members, so they get no depreciation schedule.
  if (isDepreciable(asset) && asset.deleteReason !== 'mistake') {
    const content = <DepreciationSchedule asset={asset} />;
    tabs.push({ name: 'depreciation', label: 'Depreciation', content });
  }
  return <RecordTabs recordId={assetId} tabs={tabs} />;
}
