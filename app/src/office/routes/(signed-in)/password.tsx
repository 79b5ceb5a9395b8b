import { lazyPage } from '../../ui/lazy-page.tsx';

export default lazyPage(() => import('../../features/auth/change-password-page.tsx'));
