import { Checkbox, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { shortCode } from '@tracking/domain/code';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { NearbyPlace } from '@tracking/domain/schemas/attention';
import { useState, type ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { attachTag } from '../../../common/attach-tag.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useAnnounceSaved } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { placeName } from '../../ui/place-name.ts';
import { RecordSelect } from '../../ui/record-select.tsx';

interface AttachTagDialogProps {
  code: string;
  /** Where the tag was scanned, if that is certain. The search starts with the assets there. */
  place: NearbyPlace | undefined;
  onClose: () => void;
}

/** Gives an unknown tag's code, and its scans, to an existing asset. */
export function AttachTagDialog({ code, place, onClose }: AttachTagDialogProps): ReactNode {
  const { api } = useSignedIn();
  const announceSaved = useAnnounceSaved();
  const [assetId, setAssetId] = useState<string | null>(null);
  const [onlyAtPlace, setOnlyAtPlace] = useState(true);
  const [wasSubmitted, setSubmitted] = useState(false);
  const chosen = useApiQuery('/assets/:id', { id: assetId, enabled: assetId !== null });
  const { mutate, isPending, error, data: clash } = useMutation({ mutationFn: attach });
  const failure = error ?? chosen.error;

  /** Returns an error message if someone else changed the code first. */
  async function attach(seen: AssetWithStatus): Promise<string | undefined> {
    const result = await attachTag(api.http, { seen, changes: { code } });
    if (result.outcome === 'clash') {
      await chosen.refetch();
      return result.message;
    }
    await announceSaved(`${result.asset.name} now has the code ${shortCode(code)}`);
    onClose();
    return undefined;
  }

  function submit(): void {
    setSubmitted(true);
    if (chosen.data) mutate(chosen.data);
    else if (chosen.isError) void chosen.refetch();
  }

  return (
    <Dialog
      title={`Attach ${shortCode(code)} as a new sticker`}
      submitLabel="Replace code"
      isSubmitting={isPending || chosen.isLoading}
      problem={failure ? failureOf(failure).message : clash}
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
      <RecordSelect
        label="Asset"
        value={assetId}
        error={wasSubmitted && assetId === null ? 'Choose an asset.' : undefined}
        onChange={setAssetId}
        source={{
          label: 'Asset',
          route: '/assets',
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
