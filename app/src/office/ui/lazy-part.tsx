import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

/**
 * A component whose code is fetched when it is first shown. React's own `lazy` would keep the
 * placeholder for at least 300 ms, and hold back the component's requests for as long.
 */
export function lazyPart<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  placeholder: ReactNode = null,
): ComponentType<Props> {
  let loaded: { Component: ComponentType<Props> } | undefined;

  async function loadAndKeep(): Promise<typeof loaded> {
    loaded = { Component: await load() };
    return loaded;
  }

  return function LazyPart(props: Props): ReactNode {
    const [part, setPart] = useState(loaded);
    const [error, setError] = useState<Error>();
    useEffect(() => {
      if (!part) loadAndKeep().then(setPart, setError);
    }, [part]);

    if (error) throw error;
    return part ? <part.Component {...props} /> : placeholder;
  };
}
