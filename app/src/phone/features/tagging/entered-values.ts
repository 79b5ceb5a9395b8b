import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { searchText } from '@tracking/domain/search';
import type { AssetField, AssetValues } from '../../../common/asset-form.ts';

/**
 * What the user entered in a new asset's form, to go to an asset that exists instead. Blanks and
 * what the form suggested say nothing about that asset, and are left out.
 */
export function enteredValues(
  values: AssetValues,
  suggested: Partial<AssetValues>,
  asset: AssetWithStatus,
): Partial<AssetValues> {
  function isEntered(field: AssetField): boolean {
    const value = values[field];
    if (field === 'code') return true;
    if (value === suggested[field] || String(value ?? '').trim() === '') return false;
    // The serial that found the asset may have been typed in another case.
    if (field === 'serial') return searchText(String(value)) !== searchText(asset.serial ?? '');
    return true;
  }

  const fields = (Object.keys(values) as AssetField[]).filter(isEntered);
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}
