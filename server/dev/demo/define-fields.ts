import type { Category } from '@tracking/domain/schemas/category';
import type { ExtraField, NewExtraField } from '@tracking/domain/schemas/extra-field';
import { CATEGORY_SETTINGS } from './data/catalogue.ts';
import type { Client } from './staff.ts';

export async function addVoltageField(admin: Client): Promise<string> {
  const field = await admin.call<ExtraField>('POST', '/fields', {
    recordType: 'asset',
    name: 'Voltage',
    type: 'choice',
    options: ['110 V', '220 V'],
    forEveryone: true,
  } satisfies NewExtraField);
  return field.id;
}

/** Last, since a default useful life would fill the gaps that the tax report is meant to show. */
export async function setUpCategories(admin: Client): Promise<void> {
  const { items } = await admin.call<{ items: Category[] }>('GET', '/categories');
  for (const { id, version, name } of items) {
    await admin.call('PUT', `/categories/${id}`, { version, ...CATEGORY_SETTINGS[name] });
  }
}
