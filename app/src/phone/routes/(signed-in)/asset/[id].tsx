export { AssetScreen as default } from '../../../features/assets/asset-screen.tsx';
