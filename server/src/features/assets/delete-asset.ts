import { checkDisposalDate } from '@tracking/domain/asset-figures';
import { fullPlaceName } from '@tracking/domain/place-name';
import type { Asset, AssetDeletion, DisposalEdit } from '@tracking/domain/schemas/asset';
import type { Company } from '@tracking/domain/schemas/company';
import { dateIn, type CalendarDate } from '@tracking/domain/time';
import type { Selectable } from 'kysely';
import { logChanges } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import { changesOf } from '../../db/edits.ts';
import { nameOf } from '../../db/names.ts';
import type { Assets, ChangeAction } from '../../db/tables.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors, refuseIfAny } from '../../errors.ts';
import { recountTasksNaming } from '../task-progress/recount-tasks.ts';
import { requireActive } from '../tracking/active.ts';
import { adoptUnknownScans } from '../tracking/adopt-unknown-scans.ts';
import { presentIdOf } from '../tracking/follow-merges.ts';
import { reassignAssets } from '../tracking/reassign-assets.ts';
import { closeFinds } from './decide-finds.ts';
import { getStoredAsset } from './read-assets.ts';

type StoredAsset = Selectable<Assets>;
type Disposal = Pick<Asset, 'deleteReason' | 'disposedOn' | 'proceedsCents' | 'deleteNote'>;
type Deletion = Disposal & Pick<Asset, 'deletedAt'>;

export const NOT_DELETED: Deletion = {
  deletedAt: null,
  deleteReason: null,
  disposedOn: null,
  proceedsCents: null,
  deleteNote: null,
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
  await saveDeletion(write, 'deleted', [asset], { deletedAt: write.now, ...disposal });
}

/** Corrects a deleted asset's reason, disposal date and proceeds. */
export async function editDisposal(
  write: Write,
  company: Company,
  id: string,
  edit: DisposalEdit,
): Promise<void> {
  const asset = await getStoredAsset(write, id);
  const { deletedAt, deleteReason, disposedOn, proceedsCents, deleteNote } = asset;
  if (deleteReason === null) throw errors.assetNotDeleted();

  const stored = { deleteReason, disposedOn: disposedOn ?? undefined, proceedsCents, deleteNote };
  const corrected = { ...stored, ...changesOf(asset, edit) };
  const disposal = disposalOf(asset, corrected, dateIn(company.timeZone, write.now));
  await saveDeletion(write, 'edited', [asset], { deletedAt, ...disposal });
}

/** It goes back to where it was, unless another location is given. */
export async function restoreAsset(write: Write, id: string, chosenId?: string): Promise<void> {
  const locationId = chosenId && (await presentIdOf(write, chosenId));
  const asset = await getStoredAsset(write, id);
  if (asset.deletedAt === null) return requireAssignedTo(write, asset, locationId);
  await requireFreeCode(write, asset.codeKey);

  if (locationId === undefined || locationId === asset.locationId) {
    await requireActive(write, 'location', asset.locationId);
  } else {
    await reassignAssets(write, [id], locationId, write.now);
  }
  await saveDeletion(write, 'restored', [asset], NOT_DELETED);
  await closeFinds(write, [id]);
  await adoptUnknownScans(write, id, asset.code);
}

/** Repeating a restore succeeds, unless someone has since restored the asset somewhere else. */
async function requireAssignedTo(
  write: Write,
  asset: StoredAsset,
  locationId?: string,
): Promise<void> {
  if (locationId === undefined || locationId === asset.locationId) return;
  const { accountName, name } = await write.db
    .selectFrom('locations')
    .select(['name', nameOf('accounts', write.companyId, 'locations.accountId').as('accountName')])
    .where('companyId', '=', write.companyId)
    .where('id', '=', asset.locationId)
    .executeTakeFirstOrThrow();
  throw errors.restoredElsewhere(fullPlaceName(accountName, name));
}

async function requireFreeCode(write: Write, key: string): Promise<void> {
  const other = await write.db
    .selectFrom('assets')
    .select('name')
    .where('companyId', '=', write.companyId)
    .where('codeKey', '=', key)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (other === undefined) return;
  throw errors.conflict(
    'code',
    `Another asset has this code. First give ${other.name} a new one or, if it is the same machine, delete it as entered by mistake.`,
  );
}

export function disposalOf(
  asset: Pick<Asset, 'purchaseDate'>,
  deletion: AssetDeletion,
  today: CalendarDate,
): Disposal {
  const {
    deleteReason = 'other',
    disposedOn = today,
    proceedsCents = null,
    deleteNote = null,
  } = deletion;
  // What was entered by mistake was never held, so it is not disposed of either.
  if (deleteReason === 'mistake') {
    return { deleteReason, disposedOn: null, proceedsCents: null, deleteNote };
  }

  refuseIfAny(checkDisposalDate(disposedOn, asset.purchaseDate, today));
  return { deleteReason, disposedOn, proceedsCents, deleteNote };
}

export async function saveDeletion(
  write: Write,
  action: ChangeAction,
  assets: StoredAsset[],
  after: Deletion,
): Promise<void> {
  await write.db
    .updateTable('assets')
    .set({ ...after, version: nextVersion, changeSeq: write.seq })
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(assets.map(({ id }) => id)))
    .execute();
  await logChanges(
    write,
    assets.map((before) => ({ recordType: 'asset', recordId: before.id, action, before, after })),
  );
  await recountTasksNaming(
    write,
    assets.map(({ id }) => id),
  );
}
