import { lazyPage } from '../../ui/lazy-page.tsx';

export default lazyPage(() => import('../../features/tax/tax-page.tsx'));
