import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { PageHeader } from '../../ui/page-header.tsx';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';
import { RecordPage } from '../../ui/record-page.tsx';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { AssetPicture } from '../attachments/asset-picture.tsx';
import { FaultBanner } from '../service/fault-banner.tsx';
import { AssetActions } from './asset-actions.tsx';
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
            <RefreshButton visibleFrom="sm" />
            <AssetActions asset={asset} />
          </PageHeader>
          <FaultBanner asset={asset} />
          <AssetTabs asset={asset} />
        </>
      )}
    </RecordPage>
  );
}
