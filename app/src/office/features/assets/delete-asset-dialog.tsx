import { NativeSelect, Text, TextInput } from '@mantine/core';
import { consequenceOf, DELETE_REASONS, type DeleteReason } from '@tracking/domain/delete-reasons';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { AxiosInstance } from 'axios';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSave } from '../../store/use-save.ts';
import { useToday } from '../../store/use-today.ts';
import { Dialog } from '../../ui/dialog.tsx';

interface Purpose {
  verb: string;
  done: string;
  defaultReason: DeleteReason;
}

const PURPOSES: Record<'delete' | 'writeOff', Purpose> = {
  delete: { verb: 'Delete', done: 'Deleted', defaultReason: 'other' },
  writeOff: { verb: 'Write off', done: 'Wrote off', defaultReason: 'lost' },
};

interface DeleteAssetDialogProps {
  asset: Pick<Asset, 'id' | 'name' | 'code'>;
  purpose?: keyof typeof PURPOSES;
  onClose: () => void;
}

export function DeleteAssetDialog({
  asset,
  purpose = 'delete',
  onClose,
}: DeleteAssetDialogProps): ReactNode {
  const { verb, done, defaultReason } = PURPOSES[purpose];
  const today = useToday();
  const form = useForm({ defaultValues: { deleteReason: defaultReason, disposedOn: today } });
  const deleteReason = useWatch({ control: form.control, name: 'deleteReason' });
  const isDisposal = deleteReason !== 'mistake';
  const { run, isPending, failure } = useSave(onClose);
  const dateError = failure?.fields?.disposedOn;

  async function deleteAsset(api: AxiosInstance): Promise<string> {
    const data = isDisposal ? form.getValues() : { deleteReason };
    await api.delete(`/assets/${asset.id}`, { data });
    return `${done} ${asset.name} ${asset.code}`;
  }

  return (
    <Dialog
      title={`${verb} ${asset.name} ${asset.code}?`}
      submitLabel={`${verb} asset`}
      isDestructive
      isSubmitting={isPending}
      problem={dateError ? undefined : failure?.message}
      onSubmit={() => run(deleteAsset)}
      onClose={onClose}
    >
      <NativeSelect
        label="Why is it being deleted?"
        data={DELETE_REASONS}
        data-autofocus
        {...form.register('deleteReason')}
      />
      {isDisposal && (
        <TextInput
          type="date"
          label="Disposal date"
          max={today}
          error={dateError}
          {...form.register('disposedOn')}
        />
      )}
      <Text size="sm" c="dimmed">
        {consequenceOf(deleteReason)}
      </Text>
    </Dialog>
  );
}
