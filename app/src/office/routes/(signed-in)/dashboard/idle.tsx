import { lazyPage } from '../../../ui/lazy-page.tsx';

export default lazyPage(() => import('../../../features/dashboard/idle-page.tsx'));
