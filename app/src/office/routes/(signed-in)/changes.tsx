import { lazyPage } from '../../ui/lazy-page.tsx';

export default lazyPage(() => import('../../features/history/change-log-page.tsx'));
