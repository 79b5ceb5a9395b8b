import { readHandovers } from '../receipts/read-handovers.ts';
import { isMatched, readOutcomes, type MatchedOutcome } from '../scan-outcomes.ts';
import type { Session } from '../session.ts';
import { readChecklist } from './read-checklist.ts';
import type { SavedVisit } from './saved-visit.ts';

interface Pickable {
  /** The assets that this phone has scanned on the visit and not yet taken away, newest first. */
  scanned: MatchedOutcome[];
  /** Those that the member most likely means to take. */
  suggestedIds: string[];
}

export async function readPickable(session: Session, visit: SavedVisit): Promise<Pickable> {
  const { scanIdByAsset, unexpected } = await readChecklist(session, visit);
  const scanIds = [...scanIdByAsset.values(), ...unexpected.map(({ scan }) => scan.id)];
  const scanned = (await readOutcomes(session, scanIds)).filter(isMatched);

  // What was delivered a moment ago is meant to stay.
  const { unsigned, receipts } = await readHandovers(session, visit.locationId, visit.startedAt);
  const handovers = [...unsigned, ...receipts.flatMap(({ lines }) => lines)];
  const delivered = handovers.filter(({ action }) => action === 'delivered');
  const deliveredIds = new Set(delivered.map(({ assetId }) => assetId));
  const suggestedIds = scanned.map(({ asset }) => asset.id).filter((id) => !deliveredIds.has(id));
  return { scanned, suggestedIds };
}
