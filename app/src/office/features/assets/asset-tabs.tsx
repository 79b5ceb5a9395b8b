import { isDepreciable } from '@tracking/domain/depreciation';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { RecordTabs } from '../history/record-tabs.tsx';
import { Timeline } from '../timeline/timeline.tsx';
import { DepreciationSchedule } from './depreciation-schedule.tsx';

export function AssetTabs({ asset }: { asset: AssetWithStatus }): ReactNode {
  const tabs = [{ name: 'timeline', label: 'Timeline', content: <Timeline asset={asset} /> }];
  // The server omits the cost for some members, so they get no depreciation schedule.
  if (isDepreciable(asset) && asset.deleteReason !== 'mistake') {
    const content = <DepreciationSchedule asset={asset} />;
    tabs.push({ name: 'depreciation', label: 'Depreciation', content });
  }
  return <RecordTabs recordId={asset.id} tabs={tabs} />;
}
