import { checkAssetFigures } from '@tracking/domain/asset-figures';
import { extraFieldIdIn } from '@tracking/domain/extra-values';
import { fullPlaceName } from '@tracking/domain/place-name';
import { newAssetSchema, type AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import type { CalendarDate } from '@tracking/domain/time';
import type { Control, FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { formatCalendarDate } from './calendar-date.ts';
import { quoted } from './clash-words.ts';
import { extraFormSchema, typedExtraOf, type TypedExtra } from './extra-form.ts';
import { valueAt } from './field-paths.ts';
import { moneyText, typedMoney, typedWholeNumber } from './typed-numbers.ts';
import type { FormRules } from './use-record-form.ts';

/** Named as the API names them, so that its refusals find their fields. Numbers are as typed. */
export interface AssetValues {
  code: string;
  name: string;
  locationId: string;
  category: string | null;
  make: string | null;
  model: string | null;
  serial: string | null;
  working: boolean;
  purchaseDate: CalendarDate | null;
  costCents: string;
  salvageCents: string;
  usefulLifeYears: string;
  warrantyEndsOn: CalendarDate | null;
  notes: string | null;
  extra: TypedExtra;
  /** Absent for all but administrators. */
  useTaxPaid?: boolean;
}

export type AssetControl = Control<AssetValues, unknown, FieldValues>;

/** Whoever may edit an asset may see its cost. */
export function assetFormRules(
  today: CalendarDate,
  extraFields: ExtraField[],
  locale?: string,
): FormRules<AssetValues, AssetWithStatus> {
  const { shape } = newAssetSchema;
  const fields = z.object({
    code: shape.code,
    name: shape.name,
    locationId: shape.locationId,
    category: shape.category.unwrap(),
    make: shape.make.unwrap(),
    model: shape.model.unwrap(),
    serial: shape.serial.unwrap(),
    working: shape.working.unwrap(),
    purchaseDate: shape.purchaseDate.unwrap(),
    costCents: typedMoney(locale).pipe(shape.costCents.unwrap()),
    salvageCents: typedMoney(locale)
      .transform((cents) => cents ?? 0)
      .pipe(shape.salvageCents.unwrap()),
    usefulLifeYears: typedWholeNumber.pipe(shape.usefulLifeYears.unwrap()),
    useTaxPaid: shape.useTaxPaid,
    warrantyEndsOn: shape.warrantyEndsOn.unwrap(),
    notes: shape.notes.unwrap(),
    extra: extraFormSchema(extraFields, locale),
  });

  return {
    endpoint: { path: '/assets' },
    schema: fields.superRefine((asset, context) => {
      for (const [field, message] of Object.entries(checkAssetFigures(asset, today))) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    }),
    valuesOf: (asset) => assetValues(asset, extraFields, locale),
    wordsOf: assetWords,
    givesWay: { locationId: 'The asset was moved here while you were editing.' },
  };
}

/** One of an asset's values, ready to stand in a sentence. Null when it is blank. */
export function describeAssetValue(asset: AssetWithStatus, path: string): string | null {
  if (extraFieldIdIn(path) !== null) return quoted(valueAt(asset, path));
  return assetWords(asset)[path] ?? quoted(valueAt(assetValues(asset, []), path));
}

function assetWords(asset: AssetWithStatus): Record<string, string | null> {
  return {
    locationId: fullPlaceName(asset.accountName, asset.locationName),
    purchaseDate: asset.purchaseDate && formatCalendarDate(asset.purchaseDate),
    warrantyEndsOn: asset.warrantyEndsOn && formatCalendarDate(asset.warrantyEndsOn),
    working: asset.working ? 'working' : 'non-working',
  };
}

function assetValues(
  asset: AssetWithStatus | null,
  extraFields: ExtraField[],
  locale?: string,
): AssetValues {
  const values = {
    code: asset?.code ?? '',
    name: asset?.name ?? '',
    locationId: asset?.locationId ?? '',
    category: asset?.category ?? '',
    make: asset?.make ?? '',
    model: asset?.model ?? '',
    serial: asset?.serial ?? '',
    working: asset?.working ?? true,
    purchaseDate: asset?.purchaseDate ?? null,
    costCents: moneyText(asset?.costCents, locale),
    salvageCents: asset?.salvageCents ? moneyText(asset.salvageCents, locale) : '',
    usefulLifeYears: String(asset?.usefulLifeYears ?? ''),
    warrantyEndsOn: asset?.warrantyEndsOn ?? null,
    notes: asset?.notes ?? '',
    extra: typedExtraOf(extraFields, asset, locale),
  };
  return asset?.useTaxPaid === undefined ? values : { ...values, useTaxPaid: asset.useTaxPaid };
}
