import { can } from '@tracking/domain/permissions';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import type { PagedList } from '../../store/use-paged-list.ts';
import { useSelection } from '../../store/use-selection.ts';
import { PagedTable } from '../../ui/paged-table.tsx';
import { withCheckboxes } from '../../ui/with-checkboxes.tsx';
import { assetTableFor } from './asset-columns.tsx';
import { SelectionBar } from './selection-bar.tsx';

interface SelectableAssetsProps {
  list: PagedList<AssetWithStatus>;
  total: number | undefined;
  empty: ReactNode;
}

/** A table of assets. Members who may move assets can select rows and move them together. */
export function SelectableAssets(table: SelectableAssetsProps): ReactNode {
  const { member } = useIdentity();
  const selection = useSelection<AssetWithStatus>();
  const page = table.list.query.data?.items ?? [];
  const areDeleted = page.some((asset) => asset.deletedAt !== null);
  const layout = assetTableFor(member, { areDeleted });
  if (areDeleted || !can(member, 'moveAssets')) return <PagedTable {...table} {...layout} />;

  const selectable = withCheckboxes(layout, { page, selection, nameOf: (asset) => asset.code });
  return (
    <>
      {selection.rows.length > 0 && <SelectionBar selection={selection} />}
      <PagedTable {...table} {...selectable} />
    </>
  );
}
