import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';
import { Loading } from './states.tsx';

/** A page whose code is fetched when it is first opened. */
export function lazyPage(load: () => Promise<{ default: ComponentType }>): ComponentType {
  const Page = lazy(load);
  return function LazyPage(): ReactNode {
    return (
      <Suspense fallback={<Loading />}>
        <Page />
      </Suspense>
    );
  };
}
