import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import { describeAssetValue } from '../../../common/asset-form.ts';
import { fieldNoun } from '../../../common/clash-words.ts';
import type { Question } from '../../device/device.ts';
import { placeName } from '../locations/site-words.ts';

/** Names all that attaching changes, given the asset before and after, and the fields to be saved. */
export function attachQuestion(
  before: AssetWithStatus,
  after: AssetWithStatus,
  fields: string[],
  extraFields: ExtraField[],
): Question {
  const site = placeName(after.accountName, after.locationName);
  const isMoved = after.locationId !== before.locationId;
  const otherFields = fields.filter((field) => field !== 'code' && field !== 'locationId');

  const sentences = [
    isMoved ? `It is reassigned to ${site}.` : `It stays assigned to ${site}.`,
    `Its old code, ${before.code}, will no longer find it.`,
    ...otherFields.map((field) =>
      describeChange(before, after, field, fieldNoun(field, extraFields)),
    ),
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
  field: string,
  noun: string,
): string {
  const oldValue = describeAssetValue(before, field);
  const newValue = describeAssetValue(after, field) ?? 'none';
  if (oldValue === null) return `Its ${noun} is set to ${newValue}.`;
  return `Its ${noun} changes from ${oldValue} to ${newValue}.`;
}
