import { useMutation } from '@tanstack/react-query';
import type { LitAsset } from '@tracking/domain/schemas/asset';
import { useWatch } from 'react-hook-form';
import { failureOf } from '../../../common/api-failure.ts';
import type { AssetControl } from '../../../common/asset-form.ts';
import { useSession } from '../../hooks/use-session.ts';
import { keepAsset } from '../../store/keep-replies.ts';
import { placeName } from '../../ui/place-name.ts';

export interface AttachProps {
  /** Of the form that holds the tag's code. */
  control: AssetControl;
  onAttached: () => void;
}

interface AttachTag {
  /** True when the user agrees to replace the asset's code. */
  ask: (asset: LitAsset) => Promise<boolean>;
  attachTo: (asset: LitAsset) => void;
  isAttaching: boolean;
  problem: string | null;
}

/** Makes the form's code the new sticker of an asset that exists, which then takes its scans. */
export function useAttachTag({ control, onAttached }: AttachProps): AttachTag {
  const session = useSession();
  const { api, device, refresh } = session;
  const code = useWatch({ control, name: 'code' });

  function ask(asset: LitAsset): Promise<boolean> {
    const site = placeName(asset.accountName, asset.locationName);
    return device.confirm({
      title: `Make ${code} the sticker of ${asset.name}?`,
      message: `It stays assigned to ${site}. Its old code, ${asset.code}, will no longer find it.`,
      confirmLabel: 'Replace code',
    });
  }

  async function attach(asset: LitAsset): Promise<void> {
    // Only the code is sent, so taking the newest version undoes nothing, and a retry is harmless.
    const path = `/assets/${asset.id}`;
    const { data: latest } = await api.get<LitAsset>(path);
    const { data: saved } = await api.put<LitAsset>(path, { code, version: latest.version });
    await keepAsset(session, saved);
    await refresh();
    onAttached();
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: attach });
  return {
    ask,
    attachTo: mutate,
    isAttaching: isPending,
    problem: error && failureOf(error).message,
  };
}
