import type { Asset } from '@tracking/domain/schemas/asset';
import type { Category } from '@tracking/domain/schemas/category';
import { listLocationsOf } from '../../store/cache/browse-accounts.ts';
import { findAssetById } from '../../store/cache/browse-assets.ts';
import { listCategories } from '../../store/cache/read-definitions.ts';
import type { Session } from '../../store/session.ts';
import type { TaskValues } from './task-form-rules.ts';

/** The record whose screen the form was opened from. */
export type TaskFormParams = { accountId?: string; locationId?: string; assetId?: string };

export interface InitialData {
  values: TaskValues;
  categories: Category[];
}

const BLANK: TaskValues = {
  kind: 'pickUp',
  locationId: '',
  assetIds: [],
  category: '',
  count: '1',
  assigneeId: '',
  dueOn: null,
  note: '',
};

export async function readInitialData(
  session: Session,
  params: TaskFormParams,
): Promise<InitialData | null> {
  const given = await readGivenValues(session, params);
  return given && { values: { ...BLANK, ...given }, categories: await listCategories(session) };
}

async function readGivenValues(
  session: Session,
  { accountId, locationId = '', assetId }: TaskFormParams,
): Promise<Partial<TaskValues> | null> {
  if (assetId) {
    const asset = await findAssetById(session, assetId);
    return asset && valuesForMachine(asset);
  }
  if (accountId) {
    const locations = await listLocationsOf(session, { accountId, text: '' }, 2);
    const [first, second] = locations.filter(({ active }) => active);
    return first && !second ? { locationId: first.id } : {};
  }
  return { locationId };
}

/** A broken machine is serviced, one in stock is delivered, and any other is picked up. */
function valuesForMachine(asset: Asset & { accountId: string | null }): Partial<TaskValues> {
  const { id, locationId, working, accountId } = asset;
  if (!working) return { kind: 'service', locationId, assetIds: [id] };
  if (accountId === null) return { kind: 'deliver', assetIds: [id] };
  return { kind: 'pickUp', locationId, assetIds: [id] };
}
