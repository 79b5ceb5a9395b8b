import { useMutation } from '@tanstack/react-query';
import { describeFormerOwner } from '@tracking/domain/former-codes';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useCan, useSession } from '../../hooks/use-session.ts';
import { findLocation } from '../../store/cache/read-locations.ts';
import { restoreAsset } from '../../store/delete-asset.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { LocationPicker } from '../locations/location-picker.tsx';
import { placeName } from '../locations/site-words.ts';

interface FormerOwnerButtonProps {
  asset: Asset;
  onRestored?: (asset: Asset) => Promise<void>;
}

/** Opens an asset whose sticker was replaced, or lets an editor restore one that was written off. */
export function FormerOwnerButton({ asset, onRestored }: FormerOwnerButtonProps): ReactNode {
  const router = useRouter();
  const mayRestore = useCan('editAssets');

  if (asset.deletedAt !== null) {
    return mayRestore && <RestoreButton asset={asset} onRestored={onRestored} />;
  }
  return (
    <Button
      label={`Open ${asset.code}`}
      variant="secondary"
      onPress={() => router.push(`/asset/${asset.id}`)}
    />
  );
}

function RestoreButton({ asset, onRestored }: FormerOwnerButtonProps): ReactNode {
  const session = useSession();
  const [isPicking, setIsPicking] = useState(false);
  const restoring = useMutation({ mutationFn: restoreTo });

  /** Without a choice it goes back to where it was, unless that location has been deactivated. */
  async function restoreTo(chosen: NamedLocation | null): Promise<void> {
    const location = chosen ?? (await findLocation(session, asset.locationId));
    setIsPicking(!location?.active);
    if (!location?.active) return;
    if (chosen === null && !(await askToRestore(location))) return;

    await restoreAsset(session, asset.id, location.id);
    session.device.announce(`Restored ${asset.name}`);
    await onRestored?.(asset);
  }

  function askToRestore({ accountName, name }: NamedLocation): Promise<boolean> {
    return session.device.confirm({
      title: `Restore ${asset.name} (${asset.code})?`,
      message: `${describeFormerOwner(asset)} It goes back to ${placeName(accountName, name)}.`,
      confirmLabel: 'Restore',
      declineLabel: 'Not now',
    });
  }

  return (
    <>
      {restoring.isError && (
        <Notice tone="red" title="Could not restore" message={failureOf(restoring.error).message} />
      )}
      <Button
        label="Restore"
        variant="secondary"
        busy={restoring.isPending}
        onPress={() => restoring.mutate(null)}
      />
      {isPicking && (
        <LocationPicker
          title={`Restore ${asset.code} to`}
          near={null}
          onPick={(location) => restoring.mutate(location)}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
