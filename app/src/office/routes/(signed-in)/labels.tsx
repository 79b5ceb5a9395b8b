import { lazyPage } from '../../ui/lazy-page.tsx';

export default lazyPage(() => import('../../features/labels/labels-page.tsx'));
