import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { consequenceOf, DELETE_REASONS } from '@tracking/domain/delete-reasons';
import type { Asset, AssetDeletion } from '@tracking/domain/schemas/asset';
import { dateIn } from '@tracking/domain/time';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { failureOf } from '../../../common/api-failure.ts';
import { describeConflict } from '../../../common/asset-deleter.ts';
import { disposalSchema, disposalValues, proceedsWords } from '../../../common/disposal-form.ts';
import { useSession, useSessionState } from '../../hooks/use-session.ts';
import { startDeleting } from '../../store/delete-asset.ts';
import { Button } from '../../ui/button.tsx';
import { DateField } from '../../ui/date-field.tsx';
import { Notice } from '../../ui/notice.tsx';
import { RadioGroup } from '../../ui/radio-group.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { FormField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';

interface DeleteAssetSheetProps {
  asset: Asset;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteAssetSheet({ asset, onDeleted, onCancel }: DeleteAssetSheetProps): ReactNode {
  const session = useSession();
  const { timeZone, currency } = useSessionState(({ company }) => company);
  const today = dateIn(timeZone, session.device.clock.now());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(disposalSchema(asset.purchaseDate, today)),
    defaultValues: disposalValues(null, today),
  });
  const reason = useController({ control, name: 'deleteReason' });
  const date = useController({ control, name: 'disposedOn' });
  const [tryToDelete] = useState(() => startDeleting(session, asset.id));
  const [conflict, setConflict] = useState<Asset | null>(null);
  const deletion = useMutation({
    mutationFn: tryToDelete,
    onSuccess: (result) => {
      if (result.outcome === 'deleted') onDeleted();
      else setConflict(result.asset);
    },
  });

  const deleteReason = reason.field.value;
  const isDisposal = deleteReason !== 'mistake';
  const { errors } = formState;
  const hasErrors = isDisposal ? Object.keys(errors).length > 0 : errors.deleteNote !== undefined;
  const failure = deletion.isError ? failureOf(deletion.error) : null;
  const consequence = consequenceOf(deleteReason);
  const isReplacing = Boolean(conflict?.deletedAt);

  async function confirmAndDelete(why: AssetDeletion): Promise<void> {
    const isAgreed = await session.device.confirm({
      title: isReplacing
        ? `Replace the write-off of ${asset.name} (${asset.code})?`
        : `Delete ${asset.name} (${asset.code})?`,
      message: consequence,
      confirmLabel: isReplacing ? 'Replace' : 'Delete',
    });
    if (isAgreed) deletion.mutate(why);
  }

  function cancelUnlessUnderway(): void {
    if (!deletion.isPending) onCancel();
  }

  const footer = (
    <>
      {/* On a small phone the field at fault is out of sight. */}
      {hasErrors && <Notice tone="red" title="Not deleted. Check the marked fields." />}
      {conflict && !failure && (
        <Notice tone="red" title="Not saved" message={describeConflict(conflict, currency)} />
      )}
      {failure && (
        <Notice
          tone="red"
          title="Could not delete"
          message={failure.fields?.disposedOn ?? failure.message}
        />
      )}
      <Button
        label={isReplacing ? 'Replace with mine' : 'Delete asset'}
        variant="destructive"
        large
        busy={deletion.isPending}
        onPress={() => void handleSubmit(confirmAndDelete)()}
      />
    </>
  );

  return (
    <Sheet title={`Delete ${asset.code}`} onCancel={cancelUnlessUnderway}>
      <Screen scrolls footer={footer}>
        <Text variant="title">{asset.name}</Text>
        <RadioGroup
          label="Why is it being deleted?"
          choices={DELETE_REASONS}
          value={deleteReason}
          onChange={reason.field.onChange}
        />
        {isDisposal && (
          <>
            <DateField
              label="Disposal date"
              value={date.field.value}
              min={asset.purchaseDate}
              max={today}
              error={date.fieldState.error?.message}
              onChange={date.field.onChange}
            />
            <FormField
              control={control}
              name="proceedsCents"
              label={`Proceeds (${currency})`}
              inputMode="decimal"
              {...proceedsWords(deleteReason)}
            />
          </>
        )}
        <FormField
          control={control}
          name="deleteNote"
          label="Note"
          placeholder="Optional"
          multiline
        />
        <Text variant="small" muted>
          {consequence}
        </Text>
      </Screen>
    </Sheet>
  );
}
