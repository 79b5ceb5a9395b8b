import { fullPlaceName } from '@tracking/domain/place-name';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { describeAssetValue, type AssetField } from '../../../common/asset-form.ts';
import { fieldNoun } from '../../../common/clash-words.ts';
import type { Question } from '../../device/device.ts';

/** Names all that attaching changes, given the asset before and after, and the fields to be saved. */
export function attachQuestion(
  before: AssetWithStatus,
  after: AssetWithStatus,
  fields: AssetField[],
): Question {
  const site = fullPlaceName(after.accountName, after.locationName);
  const isMoved = after.locationId !== before.locationId;
  const otherFields = fields.filter((field) => field !== 'code' && field !== 'locationId');

  const sentences = [
    isMoved ? `It is reassigned to ${site}.` : `It stays assigned to ${site}.`,
    `Its old code, ${before.code}, will no longer find it.`,
    ...otherFields.map((field) => describeChange(before, after, field)),
  ];
  return {
    title: `Make ${after.code} the sticker of ${before.name}?`,
    message: sentences.join(' '),
    confirmLabel: 'Replace code',
  };
}

function describeChange(
  before: AssetWithStatus,
  after: AssetWithStatus,
  field: AssetField,
): string {
  const oldValue = describeAssetValue(before, field);
  const newValue = describeAssetValue(after, field) ?? 'none';
  if (oldValue === null) return `Its ${fieldNoun(field)} is set to ${newValue}.`;
  return `Its ${fieldNoun(field)} changes from ${oldValue} to ${newValue}.`;
}
