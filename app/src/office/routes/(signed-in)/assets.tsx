export { RedirectToAssetList as default } from '../../features/assets/redirect-to-asset-list.tsx';
