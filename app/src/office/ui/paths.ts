// Not `/assets`: in development the bundler answers that URL, and all below it, itself.
export const ASSET_LIST_PATH = '/equipment';

export function assetPath(id: string): string {
  return `${ASSET_LIST_PATH}/${id}`;
}

export function accountPath(id: string): string {
  return `/accounts/${id}`;
}

export function locationPath(id: string): string {
  return `/locations/${id}`;
}
