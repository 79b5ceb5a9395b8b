import { settingsFields, type Settings } from '@tracking/domain/schemas/company';
import { percentForEditing } from '@tracking/domain/typed-percent';
import { z } from 'zod';
import { typedWholeNumber } from '../../../common/typed-numbers.ts';
import type { FormRules } from '../../../common/use-record-form.ts';
import { typedPercent } from '../../ui/typed-percent.ts';

const { shape } = settingsFields;

const typedSettingsSchema = settingsFields.extend({
  scanIntervalDays: typedWholeNumber.pipe(shape.scanIntervalDays),
  radiusMeters: typedWholeNumber.pipe(shape.radiusMeters),
  targetReturnPercent: typedPercent.pipe(shape.targetReturnPercent),
});
export type SettingsValues = z.input<typeof typedSettingsSchema>;

export const settingsFormRules: FormRules<SettingsValues, Settings> = {
  endpoint: { path: '/settings', isSingle: true },
  schema: typedSettingsSchema,
  valuesOf: (settings) => ({
    name: settings?.name ?? '',
    scanIntervalDays: String(settings?.scanIntervalDays ?? ''),
    radiusMeters: String(settings?.radiusMeters ?? ''),
    targetReturnPercent: settings ? percentForEditing(settings.targetReturnPercent) : '',
    timeZone: settings?.timeZone ?? '',
    currency: settings?.currency ?? '',
    loanTerms: settings?.loanTerms ?? '',
    iosInstallUrl: settings?.iosInstallUrl ?? '',
    androidInstallUrl: settings?.androidInstallUrl ?? '',
  }),
};
