import type { Account } from '@tracking/domain/schemas/account';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { ExtraValues } from '@tracking/domain/schemas/extra-field';
import type { Location } from '@tracking/domain/schemas/location';
import {
  accountSearchText,
  assetSearchText,
  contactSearchText,
  extraSearchTexts,
  locationSearchText,
  searchText,
} from '@tracking/domain/search';
import { codeOrder, nameOrder, textOrder } from '@tracking/domain/sort-order';

/** The columns that a record is searched and sorted by. */
export type Keys = Record<string, string>;

export function accountKeys(account: Account): Keys {
  return {
    name_order: nameOrder(account.name),
    search_text: accountSearchText(account),
    detail_search_text: contactSearchText(account) + extraText(account.extra),
  };
}

export function locationKeys(location: Location): Keys {
  return {
    name_order: nameOrder(location.name),
    search_text: locationSearchText(location),
    detail_search_text: contactSearchText(location),
  };
}

export function assetKeys(asset: Asset): Keys {
  return {
    name_order: `${textOrder(asset.name)}\t${codeOrder(asset.code)}`,
    search_text: assetSearchText(asset) + extraText(asset.extra),
    serial_key: searchText(asset.serial ?? ''),
  };
}

/** A phone holds only the fields that its member may see, so all of them are searched. */
function extraText(extra: ExtraValues): string {
  return Object.values(extraSearchTexts(extra)).join('');
}
