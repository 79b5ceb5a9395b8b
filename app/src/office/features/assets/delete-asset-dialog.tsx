import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import type { DeleteReason } from '@tracking/domain/delete-reasons';
import type { Asset, AssetDeletion } from '@tracking/domain/schemas/asset';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { createDeleter, describeConflict } from '../../../common/asset-deleter.ts';
import { disposalSchema, disposalValues } from '../../../common/disposal-form.ts';
import { showFailure } from '../../../common/form-errors.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useIdentity } from '../../store/use-identity.ts';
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
  const { currency } = useIdentity().company;
  const cache = useQueryClient();
  const announceSaved = useAnnounceSaved();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(disposalSchema(asset.purchaseDate, today)),
    defaultValues: { ...disposalValues(null, today), deleteReason: defaultReason },
  });
  const { errors, isSubmitting } = form.formState;
  const [tryToDelete] = useState(() => createDeleter(api.http, asset.id));
  const [conflict, setConflict] = useState<Asset | null>(null);

  async function deleteAsset(deletion: AssetDeletion): Promise<void> {
    try {
      const result = await tryToDelete(deletion);
      if (result.outcome === 'conflict') return showConflict(result.asset);
      await announceSaved(`${done} ${asset.name} ${asset.code}`);
      onClose();
    } catch (error) {
      showFailure(form, error);
    }
  }

  function showConflict(recorded: Asset): void {
    setConflict(recorded);
    form.setError('root', { message: `Not saved. ${describeConflict(recorded, currency)}` });
  }

  /** Refetch only on close: a deleted row leaves the list, which would unmount this dialog. */
  function cancel(): void {
    if (conflict) void cache.invalidateQueries();
    onClose();
  }

  return (
    <Dialog
      title={`${verb} ${asset.name} ${asset.code}?`}
      submitLabel={conflict?.deletedAt ? 'Replace with mine' : `${verb} asset`}
      isDestructive
      isSubmitting={isSubmitting}
      problem={errors.root?.message}
      onSubmit={() => void form.handleSubmit(deleteAsset)()}
      onClose={cancel}
    >
      <DisposalFields form={form} reasonLabel="Why is it being deleted?" today={today} />
    </Dialog>
  );
}
