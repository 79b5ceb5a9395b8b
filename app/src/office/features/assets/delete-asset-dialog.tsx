import { zodResolver } from '@hookform/resolvers/zod';
import type { DeleteReason } from '@tracking/domain/delete-reasons';
import type { Asset, AssetDeletion } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { disposalSchema, disposalValues } from '../../../common/disposal-form.ts';
import { showFailure } from '../../../common/form-errors.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useAnnounceSaved } from '../../store/use-save.ts';
import { useToday } from '../../store/use-today.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { DisposalFields } from './disposal-fields.tsx';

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
  asset: Asset;
  purpose?: keyof typeof PURPOSES;
  onClose: () => void;
}

export function DeleteAssetDialog({
  asset,
  purpose = 'delete',
  onClose,
}: DeleteAssetDialogProps): ReactNode {
  const { verb, done, defaultReason } = PURPOSES[purpose];
  const { api } = useSignedIn();
  const announceSaved = useAnnounceSaved();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(disposalSchema(asset.purchaseDate, today)),
    defaultValues: { ...disposalValues(null, today), deleteReason: defaultReason },
  });
  const { errors, isSubmitting } = form.formState;

  async function deleteAsset(deletion: AssetDeletion): Promise<void> {
    try {
      await api.delete(`/assets/${asset.id}`, { data: deletion });
      await announceSaved(`${done} ${asset.name} ${asset.code}`);
      onClose();
    } catch (error) {
      showFailure(form, error);
    }
  }

  return (
    <Dialog
      title={`${verb} ${asset.name} ${asset.code}?`}
      submitLabel={`${verb} asset`}
      isDestructive
      isSubmitting={isSubmitting}
      problem={errors.root?.message}
      onSubmit={() => void form.handleSubmit(deleteAsset)()}
      onClose={onClose}
    >
      <DisposalFields form={form} reasonLabel="Why is it being deleted?" today={today} />
    </Dialog>
  );
}
