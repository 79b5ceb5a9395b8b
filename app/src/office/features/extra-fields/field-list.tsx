import { Button, Group, Text } from '@mantine/core';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import ListPlus from 'lucide-react/icons/list-plus';
import { useState, type ComponentType, type ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { ConfirmDialog } from '../../ui/confirm-dialog.tsx';
import { DataTable, type Column } from '../../ui/data-table.tsx';
import { RowMenu } from '../../ui/row-menu.tsx';
import { Empty, Failed } from '../../ui/states.tsx';
import { FieldFormDialog } from './field-form-dialog.tsx';
import { OWNER_NAMES, TYPE_NAMES } from './field-words.ts';

interface FieldDialogProps {
  field: ExtraField;
  onClose: () => void;
}

interface Action {
  label: string;
  Dialog: ComponentType<FieldDialogProps>;
}

const ACTIONS: Action[] = [
  { label: 'Edit', Dialog: FieldFormDialog },
  { label: 'Delete', Dialog: DeleteFieldDialog },
];

const PURPOSE = 'Keep anything else that you know about an asset or an account.';

export function FieldList(): ReactNode {
  const { data, error } = useApiQuery('/fields');
  const [isAdding, setIsAdding] = useState(false);
  const [chosen, setChosen] = useState<(Action & { field: ExtraField }) | null>(null);

  const name: Column<ExtraField> = { header: 'Field', cell: (field) => field.name };
  const owner: Column<ExtraField> = {
    header: 'For',
    cell: (field) => OWNER_NAMES[field.recordType],
  };
  const actions: Column<ExtraField> = {
    header: 'Actions',
    width: 80,
    cell: (field) => (
      <RowMenu
        label={`Actions for ${field.name}`}
        actions={ACTIONS}
        onChoose={(action) => setChosen({ ...action, field })}
      />
    ),
  };
  const details: Column<ExtraField>[] = [
    { header: 'Type', cell: (field) => TYPE_NAMES[field.type] },
    {
      header: 'Seen by',
      cell: (field) => (field.forEveryone ? 'Everyone' : 'Those who see costs'),
    },
  ];

  if (error && !data) return <Failed title="The extra fields did not load" error={error} />;
  return (
    <>
      <Group justify="space-between">
        <Text c="dimmed">{PURPOSE}</Text>
        <Button size="xs" onClick={() => setIsAdding(true)}>
          New extra field
        </Button>
      </Group>
      {data?.items.length === 0 ? (
        <Empty
          icon={ListPlus}
          title="No extra fields yet"
          description="Add one here, or keep a column of your spreadsheet when you import it."
        />
      ) : (
        <DataTable
          label="Extra fields"
          columns={[name, owner, ...details, actions]}
          narrowColumns={[name, owner, actions]}
          rows={data?.items}
        />
      )}
      {isAdding && <FieldFormDialog field={null} onClose={() => setIsAdding(false)} />}
      {chosen && <chosen.Dialog field={chosen.field} onClose={() => setChosen(null)} />}
    </>
  );
}

function DeleteFieldDialog({ field, onClose }: FieldDialogProps): ReactNode {
  async function remove(api: Api): Promise<string> {
    await api.delete('/fields/:id', { id: field.id });
    return `Deleted ${field.name}`;
  }

  return (
    <ConfirmDialog
      title={`Delete ${field.name}?`}
      submitLabel="Delete field"
      isDestructive
      onConfirm={remove}
      onClose={onClose}
    >
      <Text>
        Its values go from every {field.recordType}. This cannot be undone, so export the list first
        if you may want them.
      </Text>
    </ConfirmDialog>
  );
}
