export { AssetFormScreen as default } from '../../features/asset-form/asset-form-screen.tsx';
