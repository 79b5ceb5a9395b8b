import type { ComponentType } from 'react';
import { lazyPart } from './lazy-part.tsx';
import { Loading } from './states.tsx';

/** A page whose code is fetched when it is first opened. */
export function lazyPage(load: () => Promise<{ default: ComponentType }>): ComponentType {
  return lazyPart(async () => (await load()).default, <Loading />);
}
