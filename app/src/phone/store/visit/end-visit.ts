import { presentLocationId } from '../follow-merges.ts';
import { completeScan } from '../record-scan.ts';
import type { Session } from '../session.ts';
import { readChecklist } from './read-checklist.ts';
import { closeVisit, type SavedVisit } from './saved-visit.ts';

/** What the member wrote about the assets that they could not find, by the asset's id. */
export type NotFoundNotes = Record<string, string | null>;

/** Ends a visit, and reports these assets as not found unless they have turned up meanwhile. */
export async function endVisit(
  session: Session,
  shownVisit: SavedVisit,
  missingIds: ReadonlySet<string> = new Set(),
  notes: NotFoundNotes = {},
): Promise<void> {
  const { device, owner } = session;
  const visitedLocationId = await presentLocationId(session, shownVisit.locationId);
  const visit = { ...shownVisit, locationId: visitedLocationId };
  const { notFound } = await readChecklist(session, visit);
  // A report has no position: it says where an asset is not.
  const reports = notFound
    .filter(({ id }) => missingIds.has(id))
    .map(({ id, code }) =>
      completeScan(
        device,
        { kind: 'missing', assetId: id, rawCode: code, visitedLocationId, note: notes[id] },
        null,
      ),
    );
  await closeVisit(device.outboxDb, owner, visit, reports);

  // The reports are stored now. A cache error must not make them look lost.
  await session.showChanges().catch(console.error);
  void session.refresh();
}
