import { Button } from '@mantine/core';
import Package from 'lucide-react/icons/package';
import type { ReactNode } from 'react';
import { hrefOf, useUrlState } from '../../store/use-url-state.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { Link } from '../../ui/link.tsx';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';
import { Empty } from '../../ui/states.tsx';
import { assetViewSchema } from './asset-view.ts';
import { countFor } from './light-filter.tsx';
import { SelectableAssets } from './selectable-assets.tsx';

interface AssetTableProps {
  filter: { accountId: string } | { locationId: string };
}

/** The assets that one account or location holds. */
export function AssetTable({ filter }: AssetTableProps): ReactNode {
  const { sort } = useUrlState(assetViewSchema).view;
  const list = usePagedList('/assets', { ...filter, sort });
  const counts = useApiQuery('/assets/counts', { params: filter });

  const empty = (
    <Empty
      icon={Package}
      title="No assets here"
      description="An asset shows here once it is assigned here."
    >
      <Button
        component={Link}
        href={hrefOf(ASSET_LIST_PATH, { placed: 'storage' })}
        variant="default"
      >
        See what is in storage
      </Button>
    </Empty>
  );
  return <SelectableAssets list={list} total={countFor(undefined, counts.data)} empty={empty} />;
}
