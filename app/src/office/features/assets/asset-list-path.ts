// Not `/assets`: in development the bundler answers that address, and all below it, itself.
export const ASSET_LIST_PATH = '/equipment';
