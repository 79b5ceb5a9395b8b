import { Text } from '@mantine/core';
import type { Asset } from '@tracking/domain/schemas/asset';
import { useState, type ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useSave } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { placeName } from '../../ui/place-name.ts';
import { LocationSelect } from '../../ui/record-select.tsx';

interface RestoreAssetDialogProps {
  asset: Pick<Asset, 'id' | 'name' | 'code' | 'locationId'>;
  onClose: () => void;
  /** In place of `onClose`, once the asset is restored. */
  onRestored?: () => void;
}

export function RestoreAssetDialog({
  asset,
  onClose,
  onRestored = onClose,
}: RestoreAssetDialogProps): ReactNode {
  const { data: old } = useApiQuery('/locations/:id', { id: asset.locationId });
  const oldName = old ? placeName(old) : 'its last location';
  const [locationId, setLocationId] = useState('');
  const { run, isPending, failure } = useSave(onRestored);
  const locationError = failure?.fields?.locationId;
  // The location may also have been deactivated after this dialog opened.
  const needsLocation = old?.active === false || locationError !== undefined || locationId !== '';

  async function restore(api: Api): Promise<string> {
    await api.post('/assets/:id/restore', {
      id: asset.id,
      data: {
        locationId: needsLocation ? locationId : asset.locationId,
      },
    });
    return `Restored ${asset.name} ${asset.code}`;
  }

  return (
    <Dialog
      title={`Restore ${asset.name} ${asset.code}?`}
      submitLabel="Restore asset"
      isSubmitting={isPending}
      problem={locationError ? undefined : failure?.message}
      onSubmit={() => run(restore)}
      onClose={onClose}
    >
      {needsLocation ? (
        <>
          <Text>It was at {oldName}, which is deactivated. Choose where it goes now.</Text>
          <LocationSelect
            label="New location"
            value={locationId}
            error={locationError}
            onChange={setLocationId}
          />
        </>
      ) : (
        <Text>It goes back to {oldName}, and counts in lists and totals again.</Text>
      )}
    </Dialog>
  );
}
