import { Text } from '@mantine/core';
import type { LitAsset } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { PagedTable } from '../../ui/paged-table.tsx';
import { assetTableFor } from './asset-columns.tsx';

interface AssetTableProps {
  filter: { accountId: string } | { locationId: string };
}

/** The assets that one account or location holds. */
export function AssetTable({ filter }: AssetTableProps): ReactNode {
  const { member } = useIdentity();
  const list = usePagedList<LitAsset>('/assets', filter);
  const empty = <Text c="dimmed">No assets are assigned here.</Text>;
  return <PagedTable {...assetTableFor(member)} list={list} empty={empty} />;
}
