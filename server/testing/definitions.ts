import type { Category } from '@tracking/domain/schemas/category';
import type { ExtraField, NewExtraField } from '@tracking/domain/schemas/extra-field';
import type { Person } from './person.ts';
import { unique } from './values.ts';

/** A text field of assets, unless `field` says otherwise. */
export function addField(admin: Person, field: Partial<NewExtraField> = {}): Promise<ExtraField> {
  const required = { recordType: 'asset', name: unique('Voltage'), type: 'text' };
  return admin.call('POST', '/fields', { ...required, ...field });
}

export async function categoryNamed(person: Person, name: string): Promise<Category> {
  const categories = await person.list<Category>('/categories');
  const category = categories.find((candidate) => candidate.name === name);
  if (category === undefined) throw new Error(`There is no category named ${name}.`);
  return category;
}

/** Only an asset makes a category, so this one is given it for a moment. */
export async function addUnusedCategory(
  admin: Person,
  asset: { id: string },
  name: string,
): Promise<Category> {
  await admin.edit(`/assets/${asset.id}`, { category: name });
  await admin.edit(`/assets/${asset.id}`, { category: null });
  return categoryNamed(admin, name);
}
