import type { Asset } from '@tracking/domain/schemas/asset';

/** What keeps an asset from being depreciated: "Needs a cost and a useful life." */
export function describeLackingFigures(asset: Asset): string {
  const lacking = [];
  if (asset.purchaseDate === null) lacking.push('a purchase date');
  if (asset.costCents === null) lacking.push('a cost');
  if (asset.usefulLifeYears === null) lacking.push('a useful life');
  return `Needs ${new Intl.ListFormat('en-GB').format(lacking)}.`;
}
