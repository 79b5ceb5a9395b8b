import type { ImportKind } from '@tracking/domain/import/fields';
import { newAssetSchema } from '@tracking/domain/schemas/asset';
import type { ImportChoices } from '@tracking/domain/schemas/import-choices';
import { newLocationSchema } from '@tracking/domain/schemas/location';
import { parsePercent, percentForEditing } from '@tracking/domain/typed-percent';
import { z } from 'zod';
import { moneyText, typedMoney, typedWholeNumber } from '../../../common/typed-numbers.ts';
import { isMoney } from './field-value.tsx';

type Defaults = ImportChoices['defaults'];

const typedText = z.string().transform((text) => text.trim() || null);
// Unreadable text becomes NaN, which the rate's schema rejects with its own message.
const typedPercent = typedText.transform((text) =>
  text === null ? null : (parsePercent(text) ?? NaN),
);
const chosenFlag = z.string().transform((choice) => (choice === '' ? null : choice === 'true'));

const typedDefaults = z.object({
  name: typedText,
  category: typedText,
  accountName: typedText,
  locationName: typedText,
  route: typedText,
  purchaseDate: typedText.pipe(newAssetSchema.shape.purchaseDate.unwrap()),
  costCents: typedMoney().pipe(newAssetSchema.shape.costCents.unwrap()),
  salvageCents: typedMoney().pipe(newAssetSchema.shape.salvageCents.unwrap().nullable()),
  usefulLifeYears: typedWholeNumber.pipe(newAssetSchema.shape.usefulLifeYears.unwrap()),
  useTaxRate: typedPercent.pipe(newLocationSchema.shape.useTaxRate.unwrap()),
  working: chosenFlag,
  isVehicle: chosenFlag,
});
export type DefaultableField = keyof typeof typedDefaults.shape;

/** The fields that can have a default. A code or an address differs in every row. */
export const DEFAULTABLE_FIELDS: Record<ImportKind, DefaultableField[]> = {
  revenue: [],
  assets: [
    'usefulLifeYears',
    'purchaseDate',
    'costCents',
    'salvageCents',
    'name',
    'category',
    'accountName',
    'locationName',
    'working',
  ],
  accounts: [],
  locations: ['accountName', 'locationName', 'route', 'useTaxRate', 'isVehicle'],
};

/** Converts typed text to the API's units. A blank field means no default. */
export const defaultsFormSchema = typedDefaults.partial().transform((values): Defaults => {
  const given = Object.entries(values).filter(([, value]) => value !== null);
  return Object.fromEntries(given);
});

export function textOfDefault(field: DefaultableField, defaults: Defaults): string {
  const value = defaults[field] ?? '';
  if (typeof value === 'number' && isMoney(field)) return moneyText(value);
  if (typeof value === 'number' && field === 'useTaxRate') return percentForEditing(value);
  return String(value);
}
