import { lazy, Suspense, type ReactNode } from 'react';
import { Loading } from './states.tsx';

const PhoneSteps = lazy(() => import('./phone-steps.tsx'));

/** Several pages can show the steps, so they would otherwise be loaded with every page. */
export function LazyPhoneSteps(): ReactNode {
  return (
    <Suspense fallback={<Loading />}>
      <PhoneSteps />
    </Suspense>
  );
}
