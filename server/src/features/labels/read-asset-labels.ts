import { MAX_LABELS_PER_PDF, type ChosenAssets } from '@tracking/domain/schemas/label';
import { countOf } from '@tracking/domain/text';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { errors } from '../../errors.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import type { Label } from './pdf/print-job.ts';

interface Group {
  /** The request's field that a refusal is about. */
  field: string;
  name: string;
  filter: Pick<ChosenAssets, 'accountId' | 'locationId'>;
}

const WHOLE_COMPANY: Group = { field: 'allAssets', name: 'Your company', filter: {} };

/** One label for each chosen asset, in the order of their codes. */
export async function readAssetLabels(
  db: Database,
  companyId: string,
  { assetIds = [], accountId, locationId, allAssets, part }: ChosenAssets,
): Promise<Label[]> {
  if (allAssets) return readGroup(db, companyId, WHOLE_COMPANY, part);
  if (accountId) return readHeldAssets(db, companyId, 'account', accountId, part);
  if (locationId) return readHeldAssets(db, companyId, 'location', locationId, part);
  return readListedAssets(db, companyId, assetIds);
}

async function readListedAssets(db: Database, companyId: string, ids: string[]): Promise<Label[]> {
  const assets = await db
    .selectFrom('assets')
    .select(['code', 'name', 'serial', 'deletedAt'])
    .where('companyId', '=', companyId)
    .where('id', '=', anyOf(ids))
    .orderBy('codeOrder')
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
  kind: 'account' | 'location',
  id: string,
  part: number | undefined,
): Promise<Label[]> {
  const field = `${kind}Id`;
  const { name } = await db
    .selectFrom(kind === 'account' ? 'accounts' : 'locations')
    .select('name')
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.unknownReference(field, kind));

  return readGroup(db, companyId, { field, name, filter: { [field]: id } }, part);
}

async function readGroup(
  db: Database,
  companyId: string,
  { field, name, filter }: Group,
  part: number | undefined,
): Promise<Label[]> {
  const offset = ((part ?? 1) - 1) * MAX_LABELS_PER_PDF;
  const assets = await db
    .selectFrom('assets')
    .select(['code', 'name', 'serial'])
    .where(matchesFilter(companyId, filter))
    .orderBy('codeOrder')
    .orderBy('id')
    .offset(offset)
    .limit(MAX_LABELS_PER_PDF + 1)
    .execute();
  if (assets.length === 0 && offset > 0) {
    throw errors.invalid({ part: `${name} does not hold that many assets.` });
  }
  if (assets.length === 0) throw errors.invalid({ [field]: `${name} holds no assets.` });
  // Whoever names no part expects them all, and must not get only the first.
  if (part === undefined && assets.length > MAX_LABELS_PER_PDF) {
    const limit = countOf(MAX_LABELS_PER_PDF, 'label');
    throw errors.invalid({
      [field]: `${name} has too many assets. A PDF holds at most ${limit}. Print them in parts.`,
    });
  }
  return assets.slice(0, MAX_LABELS_PER_PDF);
}
