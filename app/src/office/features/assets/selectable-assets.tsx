import { Checkbox } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import type { LitAsset } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import type { PagedList } from '../../store/use-paged-list.ts';
import type { Column } from '../../ui/data-table.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { assetTableFor } from './asset-columns.tsx';
import { SelectionBar } from './selection-bar.tsx';
import { useSelection, type Selection } from './use-selection.ts';

const BOX = { size: 'xs', radius: 4, mt: 2 } as const;

interface SelectableAssetsProps {
  list: PagedList<LitAsset>;
  total: number | undefined;
  empty: ReactNode;
}

/** A table of assets, in which whoever may move assets can select some and do so. */
export function SelectableAssets(table: SelectableAssetsProps): ReactNode {
  const { member } = useIdentity();
  const selection = useSelection<LitAsset>();
  const layout = assetTableFor(member);
  const page = table.list.query.data?.items ?? [];
  const areMovable = can(member, 'moveAssets') && page.every((asset) => asset.deletedAt === null);
  if (!areMovable) return <PagedTable {...table} {...layout} />;

  const boxes = boxColumn(page, selection);
  return (
    <>
      {selection.rows.length > 0 && <SelectionBar selection={selection} />}
      <PagedTable
        {...table}
        {...layout}
        columns={[boxes, ...layout.columns]}
        narrowColumns={[boxes, ...layout.narrowColumns]}
      />
    </>
  );
}

function boxColumn(page: LitAsset[], selection: Selection<LitAsset>): Column<LitAsset> {
  const hasSome = page.some(selection.has);
  const hasAll = hasSome && page.every(selection.has);
  return {
    header: 'Select',
    width: 32,
    headerContent: (
      <Checkbox
        {...BOX}
        aria-label="Select all on this page"
        checked={hasAll}
        indeterminate={hasSome && !hasAll}
        onChange={() => selection.set(page, !hasAll)}
      />
    ),
    cell: (asset) => (
      <Checkbox
        {...BOX}
        aria-label={`Select ${asset.code}`}
        checked={selection.has(asset)}
        onChange={({ target }) => selection.set([asset], target.checked)}
      />
    ),
  };
}
