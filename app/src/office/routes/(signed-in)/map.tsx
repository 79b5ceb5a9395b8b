import { lazyPage } from '../../ui/lazy-page.tsx';

export default lazyPage(() => import('../../features/map/map-page.tsx'));
