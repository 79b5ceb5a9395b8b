import { radiusInShortUnit, wholeMetersOfFeet, type DistanceUnit } from '@tracking/domain/distance';
import { settingsFields, type Settings } from '@tracking/domain/schemas/company';
import { wholeNumber } from '@tracking/domain/schemas/fields';
import { percentForEditing } from '@tracking/domain/typed-percent';
import { z } from 'zod';
import { typedWholeNumber } from '../../../common/typed-numbers.ts';
import type { FormRules } from '../../../common/use-record-form.ts';
import { typedPercent } from '../../ui/typed-percent.ts';

const { shape } = settingsFields;

/** The radius's limits of 1 m and 100 km, in feet. */
const radiusInFeet = wholeNumber(3, 328_085).transform(wholeMetersOfFeet);

const TYPED_RADIUS = {
  km: typedWholeNumber.pipe(shape.radiusMeters),
  mi: typedWholeNumber.pipe(radiusInFeet),
};

const typedFields = settingsFields.extend({
  scanIntervalDays: typedWholeNumber.pipe(shape.scanIntervalDays),
  targetReturnPercent: typedPercent.pipe(shape.targetReturnPercent),
});

// The radius is typed in the unit that the form shows, and saved in metres.
const typedSettingsSchema = z.discriminatedUnion('distanceUnit', [
  typedFields.extend({ distanceUnit: z.literal('km'), radiusMeters: TYPED_RADIUS.km }),
  typedFields.extend({ distanceUnit: z.literal('mi'), radiusMeters: TYPED_RADIUS.mi }),
]);
export type SettingsValues = z.input<typeof typedSettingsSchema>;

export const settingsFormRules: FormRules<SettingsValues, Settings> = {
  endpoint: { path: '/settings', isSingle: true },
  schema: typedSettingsSchema,
  valuesOf: (settings) => ({
    name: settings?.name ?? '',
    scanIntervalDays: String(settings?.scanIntervalDays ?? ''),
    distanceUnit: settings?.distanceUnit ?? 'km',
    radiusMeters: settings
      ? String(radiusInShortUnit(settings.radiusMeters, settings.distanceUnit))
      : '',
    targetReturnPercent: settings ? percentForEditing(settings.targetReturnPercent) : '',
    timeZone: settings?.timeZone ?? '',
    currency: settings?.currency ?? '',
    loanTerms: settings?.loanTerms ?? '',
    iosInstallUrl: settings?.iosInstallUrl ?? '',
    androidInstallUrl: settings?.androidInstallUrl ?? '',
  }),
};

/** The same length in the other unit. What is not a radius stays as it was typed. */
export function convertTypedRadius(typed: string, from: DistanceUnit, to: DistanceUnit): string {
  const radiusMeters = TYPED_RADIUS[from].safeParse(typed).data;
  return radiusMeters === undefined ? typed : String(radiusInShortUnit(radiusMeters, to));
}
