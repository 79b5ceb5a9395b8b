import { can } from '@tracking/domain/permissions';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { NamedAsset } from '@tracking/domain/schemas/bulk-assets';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import type { PagedList } from '../../store/use-paged-list.ts';
import { useSelection } from '../../store/use-selection.ts';
import type { TableLayout } from '../../ui/data-table.tsx';
import { lazyPart } from '../../ui/lazy-part.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { withCheckboxes } from '../../ui/with-checkboxes.tsx';
import { assetTableOf } from './asset-columns.tsx';
import type { OptionalColumn } from './field-columns.tsx';
import { useColumnChoice } from './use-column-choice.ts';

// It brings the dialogs of all its actions.
const SelectionBar = lazyPart(
  async () => (await import('../shell/record-screens.ts')).SelectionBar,
);

interface SelectableAssetsProps {
  list: PagedList<AssetWithStatus>;
  total: number | undefined;
  empty: ReactNode;
  areDeleted?: boolean;
  /** In place of the member's own choice. */
  optionalColumns?: OptionalColumn[];
  groups?: TableLayout<AssetWithStatus>['groups'];
}

/** A table of assets. Members who may change assets can select rows and change them together. */
export function SelectableAssets({
  areDeleted = false,
  optionalColumns,
  groups,
  ...table
}: SelectableAssetsProps): ReactNode {
  const { member } = useIdentity();
  const selection = useSelection<NamedAsset>();
  const categories = useApiQuery('/categories').data?.items;
  const { shown } = useColumnChoice();
  const layout = assetTableOf(optionalColumns ?? shown, { areDeleted, categories, groups });
  const maySelect = can(member, areDeleted ? 'editAssets' : 'moveAssets');
  if (!maySelect) return <PagedTable {...table} {...layout} />;

  const page = table.list.query.data?.items ?? [];
  const selectable = withCheckboxes(layout, { page, selection, nameOf: (asset) => asset.code });
  return (
    <>
      {selection.rows.length > 0 && (
        <SelectionBar
          selection={selection}
          list={table.list}
          total={table.total}
          areDeleted={areDeleted}
        />
      )}
      <PagedTable {...table} {...selectable} />
    </>
  );
}
