import { codeKey } from './code.ts';
import { describeWriteOff } from './delete-reasons.ts';
import type { Asset, FormerCode } from './schemas/asset.ts';
import type { Instant } from './time.ts';

export type CodeHistory = Pick<Asset, 'code' | 'formerCodes' | 'createdAt' | 'deleteReason'>;

/**
 * Whose sticker a code is: the last of these assets to be given it, by now or by the time `at`.
 * An asset that was entered by mistake never carried a sticker.
 */
export function ownerOfCode<T extends CodeHistory>(
  code: string,
  assets: T[],
  at?: Instant,
): T | null {
  const key = codeKey(code);
  let owner: T | null = null;
  let ownedSince = '';

  for (const asset of assets) {
    if (asset.deleteReason === 'mistake') continue;
    for (const given of codesGivenTo(asset)) {
      const isInTime = at === undefined || given.at <= at;
      if (given.key === key && isInTime && given.at > ownedSince) {
        owner = asset;
        ownedSince = given.at;
      }
    }
  }
  return owner;
}

/** When an asset got the code that it has now. */
export function codeGivenAt(asset: Pick<Asset, 'formerCodes' | 'createdAt'>): Instant {
  return asset.formerCodes.at(-1)?.replacedAt ?? asset.createdAt;
}

/** What an asset's former codes are once it is given this code. */
export function formerCodesAfter(asset: CodeHistory, code: string, now: Instant): FormerCode[] {
  const oldKey = codeKey(asset.code);
  if (oldKey === codeKey(code)) return asset.formerCodes;
  return [...asset.formerCodes, { codeKey: oldKey, replacedAt: now }];
}

/** What became of the asset that a code was on, as a sentence. */
export function describeFormerOwner(
  asset: Pick<Asset, 'code' | 'deleteReason' | 'disposedOn'>,
  locale?: string,
): string {
  const { code, deleteReason, disposedOn } = asset;
  return deleteReason === null
    ? `Its sticker was replaced, and its code is now ${code}.`
    : `It was ${describeWriteOff(deleteReason, disposedOn, locale)}.`;
}

/** Each code was given when the one before it was replaced. */
function codesGivenTo(asset: CodeHistory): { key: string; at: Instant }[] {
  const { code, formerCodes, createdAt } = asset;
  const keys = [...formerCodes.map((former) => former.codeKey), codeKey(code)];
  return keys.map((key, index) => ({ key, at: formerCodes[index - 1]?.replacedAt ?? createdAt }));
}
