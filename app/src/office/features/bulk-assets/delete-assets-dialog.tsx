import { zodResolver } from '@hookform/resolvers/zod';
import type { AssetDeletion } from '@tracking/domain/schemas/asset';
import { countOf } from '@tracking/domain/text';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { disposalSchema, disposalValues } from '../../../common/disposal-form.ts';
import { showFailure } from '../../../common/form-errors.ts';
import { useToday } from '../../store/use-today.ts';
import { nameOf } from '../assets/chosen-assets.tsx';
import { DisposalFields } from '../assets/disposal-fields.tsx';
import { BulkDialog } from './bulk-dialog.tsx';
import { OutcomeDialog } from './outcome-dialog.tsx';
import { RestoreAssetsDialog } from './restore-assets-dialog.tsx';
import {
  changedAmong,
  idsOf,
  useBulkChange,
  type BulkActionProps,
  type BulkOutcome,
} from './use-bulk-change.ts';

export function DeleteAssetsDialog({ assets, onClose, onDone }: BulkActionProps): ReactNode {
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(disposalSchema(null, today)),
    defaultValues: disposalValues(null, today),
  });
  const change = useBulkChange('/assets/delete', idsOf(assets));
  const [outcome, setOutcome] = useState<BulkOutcome | null>(null);
  const [isUndoing, setIsUndoing] = useState(false);

  async function deleteAssets(deletion: AssetDeletion): Promise<void> {
    try {
      setOutcome(await change.run(deletion));
    } catch (error) {
      showFailure(form, error);
    }
  }

  if (outcome && isUndoing) {
    const deleted = changedAmong(assets, outcome);
    return (
      <RestoreAssetsDialog assets={deleted} onClose={() => setIsUndoing(false)} onDone={onDone} />
    );
  }
  if (outcome) {
    return (
      <OutcomeDialog
        verb="Deleted"
        chosenCount={assets.length}
        outcome={outcome}
        undoHint="To restore them later, choose Deleted under More filters in the asset list."
        onUndo={() => setIsUndoing(true)}
        onDone={onDone}
      />
    );
  }
  return (
    <BulkDialog
      title={`Delete ${nameOf(assets)}?`}
      submitLabel={`Delete ${countOf(assets.length, 'asset')}`}
      isDestructive
      assets={assets}
      change={change}
      problem={form.formState.errors.root?.message}
      onSubmit={() => void form.handleSubmit(deleteAssets)()}
      onClose={onClose}
    >
      <DisposalFields
        form={form}
        reasonLabel="Reason"
        today={today}
        isForMany={assets.length > 1}
      />
    </BulkDialog>
  );
}
