import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { AxiosInstance } from 'axios';
import { describeAssetValue } from './asset-form.ts';
import { describeClashes } from './clash-words.ts';
import { differences, differsAt } from './field-paths.ts';

interface Attachment {
  /** The asset as it was shown to the user. */
  seen: AssetWithStatus;
  /** The new code, and whatever else the user entered. */
  changes: Partial<AssetWithStatus>;
  /** A scan of the tag, for when the new code is not the one that was scanned. */
  unknownScanId?: string;
}

type AttachResult =
  | { outcome: 'attached'; asset: AssetWithStatus }
  | { outcome: 'clash'; asset: AssetWithStatus; message: string };

/**
 * Gives an asset a new code, and with it the tag's scans. It replaces no value that the user has
 * not seen. It may be called again after a lost reply.
 */
export async function attachTag(
  api: AxiosInstance,
  { seen, changes, unknownScanId }: Attachment,
): Promise<AttachResult> {
  const path = `/assets/${seen.id}`;
  const { data: latest } = await api.get<AssetWithStatus>(path);

  const clashes = differences(latest, changes)
    .filter((field) => differsAt(latest, seen, field))
    .map((field) => ({ field, theirs: describeAssetValue(latest, field) }));
  if (clashes.length > 0) {
    const message = `Not attached. ${describeClashes(clashes)} Try again only if you mean to replace that.`;
    return { outcome: 'clash', asset: latest, message };
  }

  const edit = { ...changes, unknownScanId, version: latest.version };
  const { data: saved } = await api.put<AssetWithStatus>(path, edit);
  return { outcome: 'attached', asset: saved };
}
