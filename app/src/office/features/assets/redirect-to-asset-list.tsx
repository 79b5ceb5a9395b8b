import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { hrefOf, useUrlState } from '../../store/use-url-state.ts';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';
import { assetViewSchema } from './asset-view.ts';

/** For `/assets`, the URL that one would guess from the sidebar and the API. */
export function RedirectToAssetList(): ReactNode {
  const { view } = useUrlState(assetViewSchema);
  return <Redirect href={hrefOf(ASSET_LIST_PATH, view)} />;
}
