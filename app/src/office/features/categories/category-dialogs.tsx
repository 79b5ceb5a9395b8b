import { NativeSelect, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useSave } from '../../store/use-save.ts';
import { ConfirmDialog } from '../../ui/confirm-dialog.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import type { CategoryDialogProps } from './category-form-dialog.tsx';

export function MergeCategoryDialog({ category, onClose }: CategoryDialogProps): ReactNode {
  const save = useSave(onClose);
  const categories = useApiQuery('/categories').data?.items ?? [];
  const others = categories.filter(({ id }) => id !== category.id);
  const [intoId, setIntoId] = useState('');
  const [isChoiceMissing, setIsChoiceMissing] = useState(false);

  function merge(): void {
    setIsChoiceMissing(intoId === '');
    if (intoId === '') return;
    save.run(async (api) => {
      const survivor = await api.post('/categories/:id/merge', {
        id: category.id,
        data: { intoId },
      });
      return `Merged ${category.name} into ${survivor.name}`;
    });
  }

  return (
    <Dialog
      title={`Merge ${category.name}`}
      submitLabel="Merge"
      isDestructive
      isSubmitting={save.isPending}
      problem={save.failure?.message}
      onSubmit={merge}
      onClose={onClose}
    >
      <NativeSelect
        label="Into"
        data-autofocus
        data={[
          { value: '', label: 'Choose a category' },
          ...others.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={intoId}
        error={isChoiceMissing && 'Choose a category.'}
        onChange={(event) => setIntoId(event.currentTarget.value)}
      />
      <Text>
        The assets of {category.name} go to the category that you choose, and keep their useful
        lives. A filed tax year does not change. This cannot be undone.
      </Text>
    </Dialog>
  );
}

export function DeleteCategoryDialog({ category, onClose }: CategoryDialogProps): ReactNode {
  async function remove(api: Api): Promise<string> {
    await api.delete('/categories/:id', { id: category.id });
    return `Deleted ${category.name}`;
  }

  return (
    <ConfirmDialog
      title={`Delete ${category.name}?`}
      submitLabel="Delete category"
      isDestructive
      onConfirm={remove}
      onClose={onClose}
    >
      <Text>A category can be deleted only when no asset has it.</Text>
    </ConfirmDialog>
  );
}
