import { describeFormerOwner } from '@tracking/domain/former-codes';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { findFormerOwner } from '../../store/cache/former-codes.ts';
import { findAssetByCode } from '../../store/cache/read-assets.ts';
import { hasFinishedDownload, type Session } from '../../store/session.ts';
import type { Tone } from '../../ui/theme.ts';

export interface Advice {
  tone: Tone;
  title: string;
  message: string;
}

/** The replacement, or why the sticker gives none. */
interface Result {
  asset?: AssetWithStatus;
  advice?: Advice;
}

export const LOOKUP_FAILED = refusal('That sticker could not be looked up', 'Scan it again.');

export async function findReplacement(
  session: Session,
  broken: AssetWithStatus,
  code: string,
): Promise<Result> {
  const asset = await findAssetByCode(session, code);
  // No warning, since that sticker is usually still in front of the camera.
  if (asset?.id === broken.id) {
    const message = `That is ${broken.code}, the broken one.`;
    return { advice: { tone: 'neutral', title: 'Scan the replacement', message } };
  }
  if (asset) return { asset };

  const formerOwner = await findFormerOwner(session, code);
  if (formerOwner) {
    return refusal(`That sticker was on ${formerOwner.name}`, describeFormerOwner(formerOwner));
  }
  if (!hasFinishedDownload(session.state.getState())) {
    return refusal('That sticker is not in your list yet', 'The list is still downloading.');
  }
  return refusal('No asset has that sticker', 'Scan another, or have this one added first.');
}

function refusal(title: string, message: string): Result {
  return { advice: { tone: 'yellow', title, message } };
}
