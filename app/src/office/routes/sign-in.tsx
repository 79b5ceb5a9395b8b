import { lazyPage } from '../ui/lazy-page.tsx';

export default lazyPage(() => import('../features/auth/sign-in-page.tsx'));
