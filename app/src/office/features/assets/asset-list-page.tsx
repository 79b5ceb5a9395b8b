import { Stack } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { PageHeader } from '../../ui/page-header.tsx';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { NoMatch } from '../../ui/states.tsx';
import { AssetFilters } from './asset-filters.tsx';
import { assetViewSchema } from './asset-view.ts';
import { ColumnMenu } from './column-menu.tsx';
import { countFor, LightFilter } from './light-filter.tsx';
import { NewAssetButton } from './new-asset-button.tsx';
import { NoAssetsYet } from './no-assets-yet.tsx';
import { SelectableAssets } from './selectable-assets.tsx';

export default function AssetListPage(): ReactNode {
  const urlState = useUrlState(assetViewSchema);
  const { status, sort, ...filter } = urlState.view;

  const list = usePagedList('/assets', urlState.view);
  const counts = useApiQuery('/assets/counts', {
    params: filter,
    placeholderData: keepPreviousData,
  });

  const isFiltered = status !== undefined || Object.values(filter).some(Boolean);
  const companyHasNoAssets = list.isEmpty && !isFiltered;
  // Deleted assets have no light, but an active filter must stay visible.
  const showsLights = !filter.deleted || status !== undefined;

  return (
    <>
      <PageHeader title="Assets">
        <RefreshButton />
        {!companyHasNoAssets && <ColumnMenu />}
        <NewAssetButton locationId={filter.locationId} />
      </PageHeader>
      {companyHasNoAssets ? (
        <NoAssetsYet />
      ) : (
        <Stack gap="md">
          {showsLights && <LightFilter urlState={urlState} counts={counts.data} />}
          <AssetFilters />
          <SelectableAssets
            // Live and deleted assets are never selected together.
            key={filter.deleted}
            areDeleted={filter.deleted !== undefined}
            list={list}
            total={counts.isPlaceholderData ? undefined : countFor(status, counts.data)}
            empty={<NoMatch things="assets" clearHref={ASSET_LIST_PATH} />}
          />
        </Stack>
      )}
    </>
  );
}
