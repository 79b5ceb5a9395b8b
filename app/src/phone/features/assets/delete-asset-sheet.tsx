import { useMutation } from '@tanstack/react-query';
import { consequenceOf, DELETE_REASONS, type DeleteReason } from '@tracking/domain/delete-reasons';
import { checkDisposalDate } from '@tracking/domain/asset-figures';
import type { Asset, AssetDeletion } from '@tracking/domain/schemas/asset';
import { dateIn } from '@tracking/domain/time';
import { useState, type ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useSession, useSessionState } from '../../hooks/use-session.ts';
import { deleteAsset } from '../../store/delete-asset.ts';
import { Button } from '../../ui/button.tsx';
import { DateField } from '../../ui/date-field.tsx';
import { Notice } from '../../ui/notice.tsx';
import { RadioGroup } from '../../ui/radio-group.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';

interface DeleteAssetSheetProps {
  asset: Asset;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteAssetSheet({ asset, onDeleted, onCancel }: DeleteAssetSheetProps): ReactNode {
  const session = useSession();
  const timeZone = useSessionState(({ company }) => company.timeZone);
  const today = dateIn(timeZone, session.device.clock.now());
  const [deleteReason, setDeleteReason] = useState<DeleteReason>('other');
  const [disposedOn, setDisposedOn] = useState(today);
  const deletion = useMutation({
    mutationFn: (why: AssetDeletion) => deleteAsset(session, asset.id, why),
    onSuccess: onDeleted,
  });

  const isDisposal = deleteReason !== 'mistake';
  const dateError = checkDisposalDate(disposedOn, asset.purchaseDate, today).disposedOn;
  const failure = deletion.isError ? failureOf(deletion.error) : null;
  const consequence = consequenceOf(deleteReason);

  async function confirmAndDelete(): Promise<void> {
    if (isDisposal && dateError !== undefined) return;
    const isAgreed = await session.device.confirm({
      title: `Delete ${asset.name} (${asset.code})?`,
      message: consequence,
      confirmLabel: 'Delete',
    });
    if (isAgreed) deletion.mutate(isDisposal ? { deleteReason, disposedOn } : { deleteReason });
  }

  function cancelUnlessUnderway(): void {
    if (!deletion.isPending) onCancel();
  }

  const footer = (
    <>
      {failure && (
        <Notice
          tone="red"
          title="Could not delete"
          message={failure.fields?.disposedOn ?? failure.message}
        />
      )}
      <Button
        label="Delete asset"
        large
        busy={deletion.isPending}
        onPress={() => void confirmAndDelete()}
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
          onChange={setDeleteReason}
        />
        {isDisposal && (
          <DateField
            label="Disposal date"
            value={disposedOn}
            min={asset.purchaseDate}
            max={today}
            error={dateError}
            onChange={setDisposedOn}
          />
        )}
        <Text variant="small" muted>
          {consequence}
        </Text>
      </Screen>
    </Sheet>
  );
}
