import { lazyPage } from '../../ui/lazy-page.tsx';

export default lazyPage(() => import('../../features/auth/phone-setup-page.tsx'));
