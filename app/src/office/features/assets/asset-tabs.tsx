import { isDepreciable } from '@tracking/domain/depreciation';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { RecordTabs, type RecordTab } from '../history/record-tabs.tsx';
import { useReceiptTabs } from '../receipts/receipt-tabs.tsx';
import { AssetOverview } from './asset-overview.tsx';
import { DepreciationSchedule } from './depreciation-schedule.tsx';

export function AssetTabs({ asset }: { asset: AssetWithStatus }): ReactNode {
  const tabs: RecordTab[] = [
    { name: 'timeline', label: 'Overview', content: <AssetOverview asset={asset} /> },
  ];
  tabs.push(...useReceiptTabs({ assetId: asset.id }));
  // The server omits the cost for some members, so they get no depreciation schedule.
  if (isDepreciable(asset) && asset.deleteReason !== 'mistake') {
    const content = <DepreciationSchedule asset={asset} />;
    tabs.push({ name: 'depreciation', label: 'Depreciation', content });
  }
  return <RecordTabs recordId={asset.id} tabs={tabs} />;
}
