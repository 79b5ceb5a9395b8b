import { lazyPage } from '../../ui/lazy-page.tsx';

export default lazyPage(() => import('../../features/settings/settings-page.tsx'));
