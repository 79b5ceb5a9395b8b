import { createWorld, type Surroundings, type World } from '../../testing/stand-ins/world.ts';

const KEY = 'surroundings';

/** The panel's settings outlive a reload, so that a restart with no signal can be tried. */
export function openBrowserWorld(): World {
  const saved = JSON.parse(sessionStorage.getItem(KEY) ?? '{}') as Partial<Surroundings>;
  const world = createWorld({ position: { lat: 47.6062, lng: -122.3321 }, ...saved });
  world.subscribe((state) => sessionStorage.setItem(KEY, JSON.stringify(state)));
  return world;
}
