import { Text } from '@mantine/core';
import { newAssetSchema } from '@tracking/domain/schemas/asset';
import type { NearbyPlace, UnknownTag } from '@tracking/domain/schemas/attention';
import type { ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { placeName } from '../../ui/place-name.ts';
import { AssetFormDialog } from '../assets/asset-form-dialog.tsx';
import { RestoreAssetDialog } from '../assets/restore-asset-dialog.tsx';
import { AttachTagDialog } from './attach-tag-dialog.tsx';
import { DialogFix, SuggestedFix } from './fix-buttons.tsx';
import { DismissFindDialog } from './dismiss-find-dialog.tsx';
import { DismissTagDialog } from './dismiss-tag-dialog.tsx';

export function TagFixes({ tag }: { tag: UnknownTag }): ReactNode {
  const { deletedAsset, currentAsset } = tag;
  return (
    <>
      {deletedAsset && <Restore asset={deletedAsset} />}
      {currentAsset === null && <GiveToAsset tag={tag} />}
      <Dismiss tag={tag} />
    </>
  );
}

function GiveToAsset({ tag }: { tag: UnknownTag }): ReactNode {
  const { code, sighting } = tag;
  const fitsAnAsset = newAssetSchema.shape.code.safeParse(code).success;
  const place = certainPlaceOf(tag);

  if (!fitsAnAsset) {
    return (
      <Text inherit c="dimmed" w="100%">
        No asset can take this: a code has 3 to 64 characters.
      </Text>
    );
  }
  return (
    <>
      <DialogFix
        label="Create asset"
        dialog={(close) => (
          <AssetFormDialog
            asset={null}
            prefilled={{ code, locationId: place?.locationId }}
            unknownScanId={sighting?.scanId}
            onClose={close}
          />
        )}
      />
      <DialogFix
        label="Attach as new sticker"
        dialog={(close) => <AttachTagDialog code={code} place={place} onClose={close} />}
      />
    </>
  );
}

function Dismiss({ tag }: { tag: UnknownTag }): ReactNode {
  const { code, isFind, deletedAsset, sighting } = tag;
  if (isFind && deletedAsset && sighting) {
    return (
      <DialogFix
        label="Keep written off"
        dialog={(close) => (
          <DismissFindDialog asset={deletedAsset} seenAt={sighting.scannedAt} onClose={close} />
        )}
      />
    );
  }
  return (
    <DialogFix
      label="Dismiss"
      dialog={(close) => <DismissTagDialog code={code} onClose={close} />}
    />
  );
}

/** The visited location, or the only one in range. Undefined if several are in range. */
function certainPlaceOf({ sighting }: UnknownTag): NearbyPlace | undefined {
  const candidates = sighting?.candidates ?? [];
  return candidates.length === 1 ? candidates[0] : candidates.find((place) => place.visited);
}

function Restore({ asset }: { asset: NonNullable<UnknownTag['deletedAsset']> }): ReactNode {
  async function restore(api: Api): Promise<string> {
    await api.post('/assets/:id/restore', { id: asset.id, data: { locationId: asset.locationId } });
    return `Restored ${asset.name} ${asset.code}`;
  }

  if (asset.locationIsActive)
    return <SuggestedFix fix={restore}>Restore to {placeName(asset)}</SuggestedFix>;
  return (
    <DialogFix
      label="Restore"
      dialog={(close) => <RestoreAssetDialog asset={asset} onClose={close} />}
    />
  );
}
