import { codeKey } from '@tracking/domain/code';
import { anyOf } from '../../../db/conditions.ts';
import { locationIdsIn } from './current-names.ts';
import { leave, type EditDecision } from './edit-decision.ts';
import { isPlacement, placementsIn } from './grouped-values.ts';
import type { AssetValues } from './record-values.ts';
import { addedServiceIdsOf } from './restore-service.ts';
import { isNotRemoved, type UndoContext } from './undo-context.ts';

type AssetDecision = EditDecision<AssetValues>;

export async function checkAssets(context: UndoContext, decisions: AssetDecision[]): Promise<void> {
  await checkPlacements(context, decisions);
  await checkPayments(context, decisions);
  await checkCodes(context, decisions);
  await checkServiceFiles(context, decisions);
  decisions.forEach(checkFigures);
}

/** The import's changes to an asset's stays come back together or not at all. */
async function checkPlacements(
  { db, companyId }: UndoContext,
  decisions: AssetDecision[],
): Promise<void> {
  const locations = await db
    .selectFrom('locations')
    .select('id')
    .where('companyId', '=', companyId)
    .where('id', '=', anyOf(decisions.flatMap(({ restored }) => locationIdsIn(restored))))
    .execute();
  const existing = new Set(locations.map(({ id }) => id));

  for (const decision of decisions) {
    const placements = placementsIn(decision.restored);
    const fields = ['locationId', ...placements.map(({ field }) => field)];
    const needsDeletedLocation = placements.some(
      ({ placement }) => placement !== null && !existing.has(placement.locationId),
    );
    // The location follows from the placements, and cannot come back without them.
    if (decision.left.keys().some(isPlacement) || placements.length === 0) {
      leave(decision, fields, 'changed');
    } else if (needsDeletedLocation) {
      leave(decision, fields, 'deleted');
    }
  }
}

async function checkPayments(
  { db, companyId }: UndoContext,
  decisions: AssetDecision[],
): Promise<void> {
  const unpaying = decisions.filter(({ restored }) => restored.useTaxPaid === false);
  const payments = await db
    .selectFrom('useTaxPayments')
    .select('assetId')
    .where('companyId', '=', companyId)
    .where('assetId', '=', anyOf(unpaying.map(({ recordId }) => recordId)))
    .execute();
  const paidIds = new Set(payments.map(({ assetId }) => assetId));

  for (const decision of unpaying) {
    if (paidIds.has(decision.recordId)) leave(decision, ['useTaxPaid'], 'taxPaid');
  }
}

/** A disposal freed the asset's code, and another asset may have it now. */
async function checkCodes(
  { db, companyId, simulated }: UndoContext,
  decisions: AssetDecision[],
): Promise<void> {
  const returning = decisions.filter(({ restored }) => restored.disposal?.deletedAt === null);
  if (returning.length === 0) return;
  const owners = await db
    .selectFrom('assets')
    .select('codeKey')
    .where('companyId', '=', companyId)
    .where('codeKey', '=', anyOf(returning.map(({ current }) => codeKey(current.code))))
    .where('deletedAt', 'is', null)
    .where(isNotRemoved(simulated))
    .execute();
  const taken = new Set(owners.map((owner) => owner.codeKey));

  for (const decision of returning) {
    if (taken.has(codeKey(decision.current.code))) leave(decision, ['disposal'], 'taken');
  }
}

/** Imported maintenance that has been given a photo or an invoice since is someone's work. */
async function checkServiceFiles(
  { db, companyId }: UndoContext,
  decisions: AssetDecision[],
): Promise<void> {
  const recordIds = decisions.flatMap(addedServiceIdsOf);
  if (recordIds.length === 0) return;
  const attachments = await db
    .selectFrom('attachments')
    .select('serviceRecordId')
    .where('companyId', '=', companyId)
    .where('serviceRecordId', '=', anyOf(recordIds))
    .execute();
  const idsWithFiles = new Set(attachments.map(({ serviceRecordId }) => serviceRecordId));

  for (const decision of decisions) {
    const hasFiles = addedServiceIdsOf(decision).some((id) => idsWithFiles.has(id));
    if (hasFiles) leave(decision, ['lastServicedOn'], 'hasFiles');
  }
}

function checkFigures(decision: AssetDecision): void {
  const { costCents, salvageCents, purchaseDate, disposal } = {
    ...decision.current,
    ...decision.restored,
  };
  if (costCents !== null && salvageCents > costCents) {
    leave(decision, ['costCents', 'salvageCents'], 'conflict');
  }
  if (purchaseDate && disposal.disposedOn && disposal.disposedOn < purchaseDate) {
    leave(decision, ['purchaseDate', 'disposal'], 'conflict');
  }
}
