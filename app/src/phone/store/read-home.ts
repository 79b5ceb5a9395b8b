import type { Point } from '@tracking/domain/distance';
import type { AssetWithStatus, StatusCounts } from '@tracking/domain/schemas/asset';
import type { LightFilter } from './cache/light-sql.ts';
import { countByStatus, listByUrgency } from './cache/read-assets.ts';
import {
  countOnRoute,
  listDueLocations,
  listOnRoute,
  listRoutes,
  type DueLocation,
} from './cache/read-due-list.ts';
import type { DueListView } from './cache/saved-values.ts';
import { hasFinishedDownload, type Session } from './session.ts';

interface HomeRequest {
  filter: LightFilter;
  view: DueListView;
  near: Point | null;
  limit: number;
}

export interface Home {
  isDownloadComplete: boolean;
  routes: string[];
  /** The view that is shown. A route that no location is on gives way to all routes. */
  view: DueListView;
  /** The route that was asked for, if it has gone. */
  lostRoute: string | null;
  counts: StatusCounts;
  rows: (AssetWithStatus | DueLocation)[];
}

/** One read, so that the counts, the list and the empty message never disagree. */
export async function readHome(session: Session, request: HomeRequest): Promise<Home> {
  const isDownloadComplete = hasFinishedDownload(session.state.getState());
  const wanted = request.view;
  const routes = await listRoutes(session);
  const route = routes.find((name) => name === wanted.route) ?? null;
  const view = { ...wanted, route };

  return {
    isDownloadComplete,
    routes,
    view,
    lostRoute: isDownloadComplete && route === null ? wanted.route : null,
    counts: await (route === null ? countByStatus(session) : countOnRoute(session, route)),
    rows: await listRows(session, request, view),
  };
}

async function listRows(
  session: Session,
  { filter, near, limit }: HomeRequest,
  { isByLocation, route }: DueListView,
): Promise<Home['rows']> {
  if (isByLocation) return listDueLocations(session, { filter, route, near }, limit);
  if (route !== null) return listOnRoute(session, { filter, route }, limit);
  return listByUrgency(session, filter, limit);
}
