import { Button } from '@mantine/core';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import Package from 'lucide-react/icons/package';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { hrefOf, useUrlState } from '../../store/use-url-state.ts';
import { Link } from '../../ui/link.tsx';
import { ASSET_LIST_PATH, locationPath } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { Empty } from '../../ui/states.tsx';
import { optionalColumnsFor } from './asset-columns.tsx';
import { assetViewSchema } from './asset-view.ts';
import type { OptionalColumn } from './field-columns.tsx';
import { countFor } from './light-filter.tsx';
import { SelectableAssets } from './selectable-assets.tsx';

/** All that fits beside a record's facts. */
const COLUMN_IDS = ['lastSeen', 'costCents'];

const SITE: OptionalColumn = {
  id: 'site',
  header: 'Location',
  sort: 'location',
  width: '15%',
  cell: ({ locationId, locationName }) => (
    <QuietLink href={locationPath(locationId)}>{locationName}</QuietLink>
  ),
};

interface AssetTableProps {
  filter: { accountId: string } | { locationId: string };
  /** With it, the assets are listed site by site until another order is chosen. */
  siteHeadingOf?: (asset: AssetWithStatus) => ReactNode;
}

/** The assets that one account or location holds. */
export function AssetTable({ filter, siteHeadingOf }: AssetTableProps): ReactNode {
  const { member } = useIdentity();
  const { sort = siteHeadingOf ? 'location' : 'code' } = useUrlState(assetViewSchema).view;
  const list = usePagedList('/assets', { ...filter, sort });
  const counts = useApiQuery('/assets/counts', { params: filter });

  const columns = optionalColumnsFor(member, []).filter(({ id }) => COLUMN_IDS.includes(id));
  const isBySite = siteHeadingOf !== undefined && sort === 'location';

  return (
    <SelectableAssets
      list={list}
      total={countFor(undefined, counts.data)}
      optionalColumns={siteHeadingOf && !isBySite ? [SITE, ...columns] : columns}
      groups={
        isBySite ? { idOf: (asset) => asset.locationId, headingOf: siteHeadingOf } : undefined
      }
      empty={<NoAssetsHere />}
    />
  );
}

function NoAssetsHere(): ReactNode {
  return (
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
}
