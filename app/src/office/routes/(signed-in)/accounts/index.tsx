import { lazyPage } from '../../../ui/lazy-page.tsx';

export default lazyPage(() => import('../../../features/account-list/account-list-page.tsx'));
