import { Checkbox, Text } from '@mantine/core';
import { shortCode } from '@tracking/domain/code';
import type { LitAsset } from '@tracking/domain/schemas/asset';
import type { NearbyPlace } from '@tracking/domain/schemas/attention';
import type { AxiosInstance } from 'axios';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useSave } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { placeName } from '../../ui/place-name.ts';
import { RecordSelect } from '../../ui/record-select.tsx';

interface AttachTagDialogProps {
  code: string;
  /** Where the tag was scanned, if that is certain. The search starts with the assets there. */
  place: NearbyPlace | undefined;
  onClose: () => void;
}

/** Makes the code the new sticker of an asset that exists, which then takes its scans. */
export function AttachTagDialog({ code, place, onClose }: AttachTagDialogProps): ReactNode {
  const [assetId, setAssetId] = useState<string | null>(null);
  const [onlyAtPlace, setOnlyAtPlace] = useState(true);
  const [wasSubmitted, setSubmitted] = useState(false);
  const chosen = useApiQuery<LitAsset>(`/assets/${assetId}`, { enabled: assetId !== null });
  const { run, isPending, failure } = useSave(onClose);

  async function attach(api: AxiosInstance): Promise<string> {
    // Only the code is sent, so taking the newest version undoes nothing.
    const { data: latest } = await api.get<LitAsset>(`/assets/${assetId}`);
    await api.put(`/assets/${assetId}`, { code, version: latest.version });
    return `${latest.name} now has the code ${shortCode(code)}`;
  }

  function submit(): void {
    setSubmitted(true);
    if (assetId !== null) run(attach);
  }

  return (
    <Dialog
      title={`Attach ${shortCode(code)} as a new sticker`}
      submitLabel="Replace code"
      isSubmitting={isPending}
      problem={failure?.message}
      onSubmit={submit}
      onClose={onClose}
    >
      {place && (
        <Checkbox
          label={`Only assets assigned to ${placeName(place)}`}
          checked={onlyAtPlace}
          onChange={({ target }) => setOnlyAtPlace(target.checked)}
        />
      )}
      <RecordSelect<LitAsset>
        label="Asset"
        value={assetId}
        error={wasSubmitted && assetId === null ? 'Choose an asset.' : undefined}
        onChange={setAssetId}
        source={{
          label: 'Asset',
          path: '/assets',
          params: { locationId: onlyAtPlace ? place?.locationId : undefined },
          detailOf: (asset) => `${asset.code}, ${placeName(asset)}`,
        }}
        describe={(asset) => `${asset.name} ${asset.code}`}
      />
      {chosen.data && (
        <Text size="sm" c="dimmed">
          It stays assigned to {placeName(chosen.data)}. Its old code, {chosen.data.code}, will no
          longer find it.
        </Text>
      )}
    </Dialog>
  );
}
