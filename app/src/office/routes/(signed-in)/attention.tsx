import { lazyPage } from '../../ui/lazy-page.tsx';

export default lazyPage(() => import('../../features/attention/attention-page.tsx'));
