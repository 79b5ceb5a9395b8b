import { lazyPage } from '../../../ui/lazy-page.tsx';

export default lazyPage(() => import('../../../features/locations/location-list-page.tsx'));
