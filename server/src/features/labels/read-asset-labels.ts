import { MAX_LABELS_PER_PDF, type ChosenAssets } from '@tracking/domain/schemas/label';
import { countOf } from '@tracking/domain/text';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { errors } from '../../errors.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import type { Label } from './pdf/print-job.ts';

/** One label for each chosen asset, in the order of their codes. */
export async function readAssetLabels(
  db: Database,
  companyId: string,
  { assetIds = [], accountId, locationId }: ChosenAssets,
): Promise<Label[]> {
  if (accountId) return readHeldAssets(db, companyId, 'account', accountId);
  if (locationId) return readHeldAssets(db, companyId, 'location', locationId);
  return readListedAssets(db, companyId, assetIds);
}

async function readListedAssets(db: Database, companyId: string, ids: string[]): Promise<Label[]> {
  const assets = await db
    .selectFrom('assets')
    .select(['code', 'name', 'deletedAt'])
    .where('companyId', '=', companyId)
    .where('id', '=', anyOf(ids))
    .orderBy('codeKey')
    .execute();
  if (assets.length < new Set(ids).size) throw errors.unknownReference('assetIds', 'asset');

  const deleted = assets.find((asset) => asset.deletedAt !== null);
  if (deleted) {
    throw errors.conflict('assetIds', `${deleted.code} has been deleted. Print without it.`);
  }
  return assets;
}

async function readHeldAssets(
  db: Database,
  companyId: string,
  holder: 'account' | 'location',
  id: string,
): Promise<Label[]> {
  const field = `${holder}Id`;
  const { name } = await db
    .selectFrom(holder === 'account' ? 'accounts' : 'locations')
    .select('name')
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.unknownReference(field, holder));

  const assets = await db
    .selectFrom('assets')
    .select(['code', 'name'])
    .where(matchesFilter(companyId, { [field]: id }))
    .orderBy('codeKey')
    .limit(MAX_LABELS_PER_PDF + 1)
    .execute();
  if (assets.length === 0) throw errors.invalid({ [field]: `${name} holds no assets.` });
  if (assets.length > MAX_LABELS_PER_PDF) {
    const limit = countOf(MAX_LABELS_PER_PDF, 'label');
    throw errors.invalid({
      [field]: `A PDF holds at most ${limit}, and ${name} has more assets. Select some of them in the asset list, and print those.`,
    });
  }
  return assets;
}
