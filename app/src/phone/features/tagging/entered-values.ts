import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { searchText } from '@tracking/domain/search';
import type { AssetValues } from '../../../common/asset-form.ts';
import { pathsOf, pick, valueAt } from '../../../common/field-paths.ts';

/**
 * What the user entered in a new asset's form, to go to an asset that exists instead. Blanks and
 * what the form suggested say nothing about that asset, and are left out.
 */
export function enteredValues(
  values: AssetValues,
  suggested: object,
  asset: AssetWithStatus,
): Partial<AssetValues> {
  function isEntered(field: string): boolean {
    const value = valueAt(values, field);
    if (field === 'code') return true;
    if (value === valueAt(suggested, field) || String(value ?? '').trim() === '') return false;
    // The serial that found the asset may have been typed in another case.
    if (field === 'serial') return searchText(String(value)) !== searchText(asset.serial ?? '');
    return true;
  }

  return pick(values, pathsOf(values).filter(isEntered));
}
