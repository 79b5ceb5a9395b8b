import { Group } from '@mantine/core';
import type { Category } from '@tracking/domain/schemas/category';
import { countOf } from '@tracking/domain/text';
import Shapes from 'lucide-react/icons/shapes';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { DataTable, type Column } from '../../ui/data-table.tsx';
import { Muted } from '../../ui/muted.tsx';
import { RowMenu } from '../../ui/row-menu.tsx';
import { Empty, Failed } from '../../ui/states.tsx';
import { DeleteCategoryDialog, MergeCategoryDialog } from './category-dialogs.tsx';
import { CategoryFormDialog, type CategoryDialogProps } from './category-form-dialog.tsx';
import { ICONS } from './category-icons.ts';

interface Action {
  label: string;
  Dialog: ComponentType<CategoryDialogProps>;
}

const ACTIONS: Action[] = [
  { label: 'Edit', Dialog: CategoryFormDialog },
  { label: 'Merge into another', Dialog: MergeCategoryDialog },
  { label: 'Delete', Dialog: DeleteCategoryDialog },
];

export function CategoryList(): ReactNode {
  const { data, error } = useApiQuery('/categories');
  // Held here and not in the row, which may leave the list while its dialog is open.
  const [chosen, setChosen] = useState<(Action & { category: Category }) | null>(null);

  const columns: Column<Category>[] = [
    { header: 'Category', cell: nameOf },
    { header: 'Useful life of new assets', cell: lifeOf },
    { header: 'Service interval', cell: intervalOf },
    {
      header: 'Actions',
      width: 80,
      cell: (category) => (
        <RowMenu
          label={`Actions for ${category.name}`}
          actions={ACTIONS}
          onChoose={(action) => setChosen({ ...action, category })}
        />
      ),
    },
  ];

  if (error && !data) return <Failed title="The categories did not load" error={error} />;
  return (
    <>
      {data?.items.length === 0 ? (
        <Empty
          icon={Shapes}
          title="No categories yet"
          description="Give an asset a category, on its form or in an import, and it appears here."
        />
      ) : (
        <DataTable
          label="Categories"
          columns={columns}
          narrowColumns={columns}
          rows={data?.items}
        />
      )}
      {chosen && <chosen.Dialog category={chosen.category} onClose={() => setChosen(null)} />}
    </>
  );
}

function nameOf({ name, icon }: Category): ReactNode {
  const { Icon } = ICONS[icon];
  return (
    <Group gap="sm" wrap="nowrap">
      <Icon size={16} aria-hidden color="var(--text-muted)" />
      {name}
    </Group>
  );
}

function intervalOf({ serviceIntervalDays: days }: Category): ReactNode {
  return days === null ? <Muted>Not set</Muted> : countOf(days, 'day');
}

function lifeOf({ usefulLifeYears: years }: Category): ReactNode {
  return years === null ? <Muted>Not set</Muted> : countOf(years, 'year');
}
