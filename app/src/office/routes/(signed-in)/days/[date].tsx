import { lazyPage } from '../../../ui/lazy-page.tsx';

export default lazyPage(async () => ({
  default: (await import('../../../features/shell/record-screens.ts')).DayPage,
}));
