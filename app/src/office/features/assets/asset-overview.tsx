import { Title } from '@mantine/core';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { RecordColumns } from '../../ui/record-columns.tsx';
import { LazyAttachments } from '../attachments/lazy-attachments.tsx';
import { OpenTasks } from '../tasks/open-tasks.tsx';
import { Timeline } from '../timeline/timeline.tsx';
import { AssetDetails } from './asset-details.tsx';
import { AssetStatus } from './asset-status.tsx';

export function AssetOverview({ asset }: { asset: AssetWithStatus }): ReactNode {
  const side = (
    <>
      <AssetDetails asset={asset} />
      <LazyAttachments owner={{ assetId: asset.id }} />
    </>
  );
  const timeline = (
    <>
      <Title order={2} mb="md">
        Timeline
      </Title>
      <Timeline asset={asset} />
    </>
  );

  return (
    <RecordColumns side={side} last={timeline}>
      <AssetStatus asset={asset} />
      <OpenTasks assetId={asset.id} />
    </RecordColumns>
  );
}
