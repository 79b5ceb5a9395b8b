import { lazyPage } from '../../../ui/lazy-page.tsx';

export default lazyPage(() => import('../../../features/import/upload-page.tsx'));
