import { lazyPage } from '../../ui/lazy-page.tsx';

export default lazyPage(() => import('../../features/users/users-page.tsx'));
