import type { Point } from '@tracking/domain/distance';
import type { StatusCounts } from '@tracking/domain/schemas/asset';
import type { LightFilter } from '../cache/light-sql.ts';
import { countByStatus, listByUrgency } from '../cache/read-assets.ts';
import {
  countOnRoutes,
  listDueLocations,
  listOnRoutes,
  listWithDueCounts,
} from '../cache/read-due-list.ts';
import { listSites } from '../cache/read-sites.ts';
import type { HomeView } from '../member-choices.ts';
import { hasFinishedDownload, type Session } from '../session.ts';
import { listOwnTasks } from '../tasks/read-tasks.ts';
import { chooseView, type ShownView } from './choose-view.ts';
import {
  arrangeByAsset,
  arrangeByLocation,
  type DueAsset,
  type DueStop,
  type HomeRow,
  type TaskAtStop,
} from './home-rows.ts';

interface HomeRequest {
  filter: LightFilter;
  /** Null is the view that Home opens on. */
  view: HomeView | null;
  near: Point | null;
  limit: number;
}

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
  const tasks = request.filter === 'due' ? await listTaskRows(session, ownRoutes) : [];
  const isToday = tasks.length > 0 || (ownRoutes.length > 0 && view.isByLocation);
  const home = { ...shown, isDownloadComplete, isToday, counts };

  const { near, limit } = request;
  if (view.isByLocation) {
    const stops = await listStopRows(session, request, routes);
    return {
      ...home,
      rows: arrangeByLocation(tasks, stops, near),
      hasMore: stops.length === limit,
    };
  }
  const assets = await listAssetRows(session, request, routes);
  return { ...home, rows: arrangeByAsset(tasks, assets, near), hasMore: assets.length === limit };
}

async function listTaskRows(session: Session, ownRoutes: string[]): Promise<TaskAtStop[]> {
  const tasks = await listOwnTasks(session, ownRoutes);
  const locationIds = tasks.map(({ locationId }) => locationId);
  const stops = await listWithDueCounts(session, locationIds);
  const stopsById = new Map(stops.map((stop) => [stop.id, stop]));
  return tasks.flatMap((task) => {
    const stop = stopsById.get(task.locationId);
    return stop ? { key: task.id, kind: 'task', task, stop } : [];
  });
}

async function listStopRows(
  session: Session,
  { filter, near, limit }: HomeRequest,
  routes: string[] | null,
): Promise<DueStop[]> {
  const stops = await listDueLocations(session, { filter, routes, near }, limit);
  return stops.map((stop) => ({ key: stop.id, kind: 'stop', stop }));
}

async function listAssetRows(
  session: Session,
  { filter, limit }: HomeRequest,
  routes: string[] | null,
): Promise<DueAsset[]> {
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
