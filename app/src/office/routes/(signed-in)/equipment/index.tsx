// The page opened most, and a small one, so it comes with the first download.
export { default } from '../../../features/assets/asset-list-page.tsx';
