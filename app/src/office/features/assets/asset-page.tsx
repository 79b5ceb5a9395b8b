import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { PageHeader } from '../../ui/page-header.tsx';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';
import { RecordPage } from '../../ui/record-page.tsx';
import { AssetPicture } from '../attachments/asset-picture.tsx';
import { LazyAttachments } from '../attachments/lazy-attachments.tsx';
import { FaultBanner } from '../service/fault-banner.tsx';
import { OpenTasks } from '../tasks/open-tasks.tsx';
import { AssetActions } from './asset-actions.tsx';
import { AssetDetails } from './asset-details.tsx';
import { AssetStatus } from './asset-status.tsx';
import { AssetTabs } from './asset-tabs.tsx';

const ASSETS = { label: 'Assets', href: ASSET_LIST_PATH };

export default function AssetPage(): ReactNode {
  const categories = useApiQuery('/categories').data?.items;
  return (
    <RecordPage route="/assets/:id" noun="asset" list={ASSETS}>
      {(asset) => (
        <>
          <PageHeader
            title={asset.name}
            description={asset.code}
            parent={ASSETS}
            picture={<AssetPicture asset={asset} categories={categories} size={72} />}
          >
            <AssetActions asset={asset} />
          </PageHeader>
          <FaultBanner asset={asset} />
          <SimpleGrid cols={{ base: 1, md: 2 }} spacing="lg">
            <AssetStatus asset={asset} />
            <AssetDetails asset={asset} />
          </SimpleGrid>
          <OpenTasks assetId={asset.id} />
          <LazyAttachments owner={{ assetId: asset.id }} />
          <AssetTabs asset={asset} />
        </>
      )}
    </RecordPage>
  );
}
