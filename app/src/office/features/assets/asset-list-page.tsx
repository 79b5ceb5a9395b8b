import { Stack } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import type { LitAsset, StatusCounts } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { useAddress } from '../../store/use-address.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { PageHeader } from '../../ui/page-header.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { NoMatch } from '../../ui/states.tsx';
import { assetTableFor } from './asset-columns.tsx';
import { AssetFilters } from './asset-filters.tsx';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';
import { assetViewSchema } from './asset-view.ts';
import { countFor, LightFilter } from './light-filter.tsx';
import { NoAssetsYet } from './no-assets-yet.tsx';

export default function AssetListPage(): ReactNode {
  const { member } = useIdentity();
  const address = useAddress(assetViewSchema);
  const { status, ...filter } = address.view;

  const list = usePagedList<LitAsset>('/assets', address.view);
  const counts = useApiQuery<StatusCounts>('/assets/counts', {
    params: filter,
    placeholderData: keepPreviousData,
  });

  const isFiltered = Object.values(address.view).some(Boolean);
  const companyHasNoAssets = list.isEmpty && !isFiltered;

  return (
    <>
      <PageHeader title="Assets">
        <RefreshButton />
      </PageHeader>
      {companyHasNoAssets ? (
        <NoAssetsYet />
      ) : (
        <Stack gap="md">
          <LightFilter address={address} counts={counts.data} />
          <AssetFilters address={address} />
          <PagedTable
            {...assetTableFor(member)}
            list={list}
            total={counts.isPlaceholderData ? undefined : countFor(status, counts.data)}
            empty={<NoMatch things="assets" clearHref={ASSET_LIST_PATH} />}
          />
        </Stack>
      )}
    </>
  );
}
