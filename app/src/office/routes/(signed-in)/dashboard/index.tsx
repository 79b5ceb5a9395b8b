import { lazyPage } from '../../../ui/lazy-page.tsx';

export default lazyPage(() => import('../../../features/dashboard/dashboard-page.tsx'));
