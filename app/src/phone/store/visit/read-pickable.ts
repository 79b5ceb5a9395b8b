import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Task } from '@tracking/domain/schemas/task';
import { listCrossings } from '../receipts/list-crossings.ts';
import { isMatched, readOutcomes, type MatchedOutcome } from '../scan-outcomes.ts';
import type { Session } from '../session.ts';
import { listTasksAt } from '../tasks/read-tasks.ts';
import { readChecklist } from './read-checklist.ts';
import type { SavedVisit } from './saved-visit.ts';

interface Pickable {
  /** The assets that this phone has scanned on the visit and not yet taken away, newest first. */
  scanned: MatchedOutcome[];
  /** What the site's tasks ask for. With no such task, all but the deliveries. */
  suggestedIds: string[];
}

export async function readPickable(session: Session, visit: SavedVisit): Promise<Pickable> {
  const { scanIdByAsset, unexpected } = await readChecklist(session, visit);
  const scanIds = [...scanIdByAsset.values(), ...unexpected.map(({ scan }) => scan.id)];
  const scanned = (await readOutcomes(session, scanIds)).filter(isMatched);

  const assets = scanned.map(({ asset }) => asset);
  const candidates = await withoutDeliveries(session, visit, assets);
  const tasks = (await listTasksAt(session, visit.locationId)).filter(asksToTakeAway);
  const suggested =
    tasks.length === 0 ? candidates : tasks.flatMap((task) => askedFor(task, candidates));
  return { scanned, suggestedIds: suggested.map(({ id }) => id) };
}

/** Leaves out what was moved here on this visit, and company stock, which is probably about to be. */
async function withoutDeliveries(
  session: Session,
  { locationId, startedAt }: SavedVisit,
  assets: AssetWithStatus[],
): Promise<AssetWithStatus[]> {
  const crossings = await listCrossings(session, locationId, startedAt);
  const arrivals = crossings.filter(({ wasThere, isThere }) => isThere && !wasThere);
  const deliveredIds = new Set(arrivals.map(({ asset }) => asset.id));

  return assets.filter((asset) => {
    const isStock = asset.accountId === null && asset.locationId !== locationId;
    return !isStock && !deliveredIds.has(asset.id);
  });
}

function asksToTakeAway({ kind, closedAt }: Task): boolean {
  return closedAt === null && (kind === 'pickUp' || kind === 'swap');
}

/** Where a task gives a count and more machines fit it, only the member knows which are meant. */
function askedFor(task: Task, assets: AssetWithStatus[]): AssetWithStatus[] {
  if (task.count === null) return assets.filter(({ id }) => task.assetIds.includes(id));

  const fitting = assets.filter(({ category }) => !task.category || category === task.category);
  const takenCount = task.work.filter(({ action }) => action === 'left').length;
  return fitting.length <= task.count - takenCount ? fitting : [];
}
