import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Loading } from './states.tsx';

interface PageModule {
  default: ComponentType;
}

/**
 * A page whose code is fetched when it is first opened. React's own `lazy` would show the spinner
 * for at least 300 ms, and hold back the page's requests for as long.
 */
export function lazyPage(load: () => Promise<PageModule>): ComponentType {
  let loaded: PageModule | undefined;

  async function loadAndKeep(): Promise<PageModule> {
    loaded = await load();
    return loaded;
  }

  return function LazyPage(): ReactNode {
    const [page, setPage] = useState(loaded);
    const [error, setError] = useState<Error>();
    useEffect(() => {
      if (!page) loadAndKeep().then(setPage, setError);
    }, [page]);

    if (error) throw error;
    return page ? <page.default /> : <Loading />;
  };
}
