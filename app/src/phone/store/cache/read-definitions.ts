import type { Category } from '@tracking/domain/schemas/category';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import type { Session } from '../session.ts';
import { readValue } from './saved-values.ts';

export async function listCategories({ device }: Session): Promise<Category[]> {
  return (await readValue(device.cacheDb, 'categories')) ?? [];
}

export async function listExtraFields(
  { device }: Session,
  recordType: ExtraField['recordType'],
): Promise<ExtraField[]> {
  const fields = (await readValue(device.cacheDb, 'fields')) ?? [];
  return fields.filter((field) => field.recordType === recordType);
}
