import { checkDisposalDate } from '@tracking/domain/asset-figures';
import type { Asset, AssetDeletion, DisposalEdit } from '@tracking/domain/schemas/asset';
import type { Company } from '@tracking/domain/schemas/company';
import { dateIn, type CalendarDate } from '@tracking/domain/time';
import { logChanges } from '../../db/change-log.ts';
import { changesOf } from '../../db/edits.ts';
import type { ChangeAction } from '../../db/tables.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors, refuseIfAny } from '../../errors.ts';
import { requireActive } from '../locations/active.ts';
import { adoptUnknownScans } from '../tracking/adopt-unknown-scans.ts';
import { reassignAssets } from '../tracking/reassign-assets.ts';
import { getStoredAsset } from './read-assets.ts';

type Disposal = Pick<Asset, 'deleteReason' | 'disposedOn' | 'proceedsCents'>;
type Deletion = Disposal & Pick<Asset, 'deletedAt'>;

const NOT_DELETED: Deletion = {
  deletedAt: null,
  deleteReason: null,
  disposedOn: null,
  proceedsCents: null,
};

/** The history stays, and the code becomes free. */
export async function deleteAsset(
  write: Write,
  company: Company,
  id: string,
  deletion: AssetDeletion,
): Promise<void> {
  const asset = await getStoredAsset(write, id);
  if (asset.deletedAt !== null) throw errors.assetDeleted();

  const disposal = disposalOf(asset, deletion, dateIn(company.timeZone, write.now));
  await saveDeletion(write, 'deleted', asset, { deletedAt: write.now, ...disposal });
}

/** Corrects why and when a deleted asset went, and what it brought in. */
export async function editDisposal(
  write: Write,
  company: Company,
  id: string,
  edit: DisposalEdit,
): Promise<void> {
  const asset = await getStoredAsset(write, id);
  const { deletedAt, deleteReason, disposedOn, proceedsCents } = asset;
  if (deleteReason === null) throw errors.conflict('deleteReason', 'This asset is not deleted.');

  const stored = { deleteReason, disposedOn: disposedOn ?? undefined, proceedsCents };
  const corrected = { ...stored, ...changesOf(asset, edit) };
  const disposal = disposalOf(asset, corrected, dateIn(company.timeZone, write.now));
  await saveDeletion(write, 'edited', asset, { deletedAt, ...disposal });
}

/** It goes back to where it was, unless another location is given. */
export async function restoreAsset(write: Write, id: string, locationId?: string): Promise<void> {
  const asset = await getStoredAsset(write, id);
  if (asset.deletedAt === null) return;

  if (locationId === undefined || locationId === asset.locationId) {
    await requireActive(write, 'location', asset.locationId);
  } else {
    await reassignAssets(write, [id], locationId, write.now);
  }
  await saveDeletion(write, 'restored', asset, NOT_DELETED);
  await adoptUnknownScans(write, id, asset.code);
}

function disposalOf(asset: Asset, deletion: AssetDeletion, today: CalendarDate): Disposal {
  const { deleteReason = 'other', disposedOn = today, proceedsCents = null } = deletion;
  // What was entered by mistake was never held, so it is not disposed of either.
  if (deleteReason === 'mistake') return { deleteReason, disposedOn: null, proceedsCents: null };

  refuseIfAny(checkDisposalDate(disposedOn, asset.purchaseDate, today));
  return { deleteReason, disposedOn, proceedsCents };
}

async function saveDeletion(
  write: Write,
  action: ChangeAction,
  before: Asset,
  after: Deletion,
): Promise<void> {
  await write.db
    .updateTable('assets')
    .set({ ...after, version: nextVersion, changeSeq: write.seq })
    .where('companyId', '=', write.companyId)
    .where('id', '=', before.id)
    .execute();
  await logChanges(write, [{ recordType: 'asset', recordId: before.id, action, before, after }]);
}
