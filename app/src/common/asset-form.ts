import { checkAssetFigures } from '@tracking/domain/asset-figures';
import { fullPlaceName } from '@tracking/domain/place-name';
import { newAssetSchema, type AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { CalendarDate } from '@tracking/domain/time';
import type { Control, FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { formatCalendarDate } from './calendar-date.ts';
import { quoted } from './clash-words.ts';
import { moneyText, typedMoney, typedWholeNumber } from './typed-numbers.ts';
import type { FormRules } from './use-record-form.ts';

/** Named as the API names them, so that its refusals find their fields. Numbers are as typed. */
export interface AssetValues {
  code: string;
  name: string;
  locationId: string;
  category: string | null;
  serial: string | null;
  working: boolean;
  purchaseDate: CalendarDate | null;
  costCents: string;
  salvageCents: string;
  usefulLifeYears: string;
  /** Absent for all but administrators. */
  useTaxPaid?: boolean;
}

export type AssetField = keyof AssetValues;

export type AssetControl = Control<AssetValues, unknown, FieldValues>;

/** Whoever may edit an asset may see its cost. */
export function assetFormRules(
  today: CalendarDate,
  locale?: string,
): FormRules<AssetValues, AssetWithStatus> {
  const { shape } = newAssetSchema;
  const fields = z.object({
    code: shape.code,
    name: shape.name,
    locationId: shape.locationId,
    category: shape.category.unwrap(),
    serial: shape.serial.unwrap(),
    working: shape.working.unwrap(),
    purchaseDate: shape.purchaseDate.unwrap(),
    costCents: typedMoney(locale).pipe(shape.costCents.unwrap()),
    salvageCents: typedMoney(locale)
      .transform((cents) => cents ?? 0)
      .pipe(shape.salvageCents.unwrap()),
    usefulLifeYears: typedWholeNumber.pipe(shape.usefulLifeYears.unwrap()),
    useTaxPaid: shape.useTaxPaid,
  });

  return {
    endpoint: { path: '/assets' },
    schema: fields.superRefine((asset, context) => {
      for (const [field, message] of Object.entries(checkAssetFigures(asset, today))) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    }),
    valuesOf: (asset) => assetValues(asset, locale),
    wordsOf: assetWords,
    givesWay: { locationId: 'The asset was moved here while you were editing.' },
  };
}

/** One of an asset's values, ready to stand in a sentence. Null when it is blank. */
export function describeAssetValue(asset: AssetWithStatus, field: AssetField): string | null {
  return assetWords(asset)[field] ?? quoted(assetValues(asset)[field]);
}

function assetWords(asset: AssetWithStatus): Partial<Record<AssetField, string | null>> {
  return {
    locationId: fullPlaceName(asset.accountName, asset.locationName),
    purchaseDate: asset.purchaseDate && formatCalendarDate(asset.purchaseDate),
    working: asset.working ? 'working' : 'non-working',
  };
}

function assetValues(asset: AssetWithStatus | null, locale?: string): AssetValues {
  const values = {
    code: asset?.code ?? '',
    name: asset?.name ?? '',
    locationId: asset?.locationId ?? '',
    category: asset?.category ?? '',
    serial: asset?.serial ?? '',
    working: asset?.working ?? true,
    purchaseDate: asset?.purchaseDate ?? null,
    costCents: moneyText(asset?.costCents, locale),
    salvageCents: asset?.salvageCents ? moneyText(asset.salvageCents, locale) : '',
    usefulLifeYears: String(asset?.usefulLifeYears ?? ''),
  };
  return asset?.useTaxPaid === undefined ? values : { ...values, useTaxPaid: asset.useTaxPaid };
}
