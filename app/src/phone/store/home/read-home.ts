import type { Point } from '@tracking/domain/distance';
import type { AssetWithStatus, StatusCounts } from '@tracking/domain/schemas/asset';
import type { LightFilter } from '../cache/light-sql.ts';
import { countByStatus, listByUrgency } from '../cache/read-assets.ts';
import {
  countOnRoutes,
  listDueLocations,
  listOnRoutes,
  type DueLocation,
} from '../cache/read-due-list.ts';
import { listSites, type Site } from '../cache/read-sites.ts';
import type { HomeView } from '../member-choices.ts';
import { hasFinishedDownload, type Session } from '../session.ts';
import { chooseView, type ShownView } from './choose-view.ts';

interface HomeRequest {
  filter: LightFilter;
  /** Null is the view that Home opens on. */
  view: HomeView | null;
  near: Point | null;
  limit: number;
}

export type HomeRow =
  | { key: string; kind: 'asset'; asset: AssetWithStatus; site: Site | undefined }
  | { key: string; kind: 'stop'; stop: DueLocation };

export interface Home extends ShownView {
  isDownloadComplete: boolean;
  /** The list is the member's own day, and not just what is due in the company. */
  isToday: boolean;
  counts: StatusCounts;
  rows: HomeRow[];
  hasMore: boolean;
}

/** One read, so that the counts, the list and the empty message never disagree. */
export async function readHome(session: Session, request: HomeRequest): Promise<Home> {
  const isDownloadComplete = hasFinishedDownload(session.state.getState());
  const shown = await chooseView(session, request.view);
  const { view, ownRoutes, shownRoutes: routes } = shown;
  const counts = await (routes === null ? countByStatus(session) : countOnRoutes(session, routes));
  const rows = view.isByLocation
    ? await listStopRows(session, request, routes)
    : await listAssetRows(session, request, routes);

  return {
    ...shown,
    isDownloadComplete,
    isToday: ownRoutes.length > 0 && view.isByLocation,
    counts,
    rows,
    hasMore: rows.length === request.limit,
  };
}

async function listStopRows(
  session: Session,
  { filter, near, limit }: HomeRequest,
  routes: string[] | null,
): Promise<HomeRow[]> {
  const stops = await listDueLocations(session, { filter, routes, near }, limit);
  return stops.map((stop) => ({ key: stop.id, kind: 'stop', stop }));
}

async function listAssetRows(
  session: Session,
  { filter, limit }: HomeRequest,
  routes: string[] | null,
): Promise<HomeRow[]> {
  const assets = await (routes === null
    ? listByUrgency(session, filter, limit)
    : listOnRoutes(session, { filter, routes }, limit));
  const locationIds = assets.map(({ locationId }) => locationId);
  const sites = await listSites(session, locationIds);
  return assets.map((asset) => {
    const site = sites.find(({ id }) => id === asset.locationId);
    return { key: asset.id, kind: 'asset', asset, site };
  });
}
