import { listRoutes } from '../cache/read-due-list.ts';
import { listMyRoutes } from '../cache/read-my-routes.ts';
import { readValue } from '../cache/saved-values.ts';
import { readChoice, type HomeView, type RouteChoice } from '../member-choices.ts';
import { hasFinishedDownload, type Session } from '../session.ts';

export interface ShownView {
  view: HomeView;
  /** Every route that a location in use is on. */
  routes: string[];
  /** Those of them that the member drives. */
  ownRoutes: string[];
  /** The routes that the counts and the due list cover. Null is the whole company. */
  shownRoutes: string[] | null;
  /** The route that was chosen, if no location is on it any more. */
  lostRoute: string | null;
}

/** How Home lists the work. `chosen` is null until the member changes the view on this screen. */
export async function chooseView(session: Session, chosen: HomeView | null): Promise<ShownView> {
  const routes = await listRoutes(session);
  const driven = await listMyRoutes(session);
  const ownRoutes = routes.filter((name) => driven.includes(name));
  const wanted = chosen ?? (await readOpeningView(session, ownRoutes.length > 0));

  const wantedName = typeof wanted.route === 'object' ? wanted.route.name : null;
  const isLost = wantedName !== null && !routes.includes(wantedName);
  const route = isLost ? 'own' : wanted.route;
  return {
    view: { ...wanted, route },
    routes,
    ownRoutes,
    shownRoutes: routesOf(route, ownRoutes),
    lostRoute: isLost && hasFinishedDownload(session.state.getState()) ? wantedName : null,
  };
}

/** The view that was last chosen, except that a driver always opens on their stops. */
async function readOpeningView(session: Session, isDriver: boolean): Promise<HomeView> {
  const saved = (await readChoice(session, 'homeView')) ?? (await readEarlierView(session));
  return { route: saved.route, isByLocation: isDriver || saved.isByLocation };
}

async function readEarlierView({ device }: Session): Promise<HomeView> {
  const { isByLocation = false, route = null } = (await readValue(device.cacheDb, 'dueList')) ?? {};
  return { isByLocation, route: route === null ? 'own' : { name: route } };
}

function routesOf(choice: RouteChoice, ownRoutes: string[]): string[] | null {
  if (typeof choice === 'object') return [choice.name];
  return choice === 'own' && ownRoutes.length > 0 ? ownRoutes : null;
}
