import { codeKey } from '@tracking/domain/code';
import type { AssetFields } from '@tracking/domain/schemas/asset';
import type { ExtraValues } from '@tracking/domain/schemas/extra-field';
import { assetSearchText, extraSearchTexts } from '@tracking/domain/search';
import { codeOrder, textOrder } from '@tracking/domain/sort-order';
import type { Selectable } from 'kysely';
import type { Assets } from '../../db/tables.ts';

type AssetKeys = Pick<
  Selectable<Assets>,
  'codeKey' | 'codeOrder' | 'nameOrder' | 'categoryOrder' | 'searchText' | 'extraSearch'
>;

/** The columns that an asset is found and sorted by. */
export function assetKeys(asset: AssetFields & { extra: ExtraValues }): AssetKeys {
  return {
    codeKey: codeKey(asset.code),
    codeOrder: codeOrder(asset.code),
    nameOrder: textOrder(asset.name),
    categoryOrder: asset.category ? textOrder(asset.category) : null,
    searchText: assetSearchText(asset),
    extraSearch: extraSearchTexts(asset.extra),
  };
}
