import type { Point } from '@tracking/domain/distance';
import { can } from '@tracking/domain/permissions';
import { parsePin } from '@tracking/domain/pin-text';
import { newLocationSchema, type NamedLocation } from '@tracking/domain/schemas/location';
import type { Grants } from '@tracking/domain/schemas/member';
import { percentForEditing } from '@tracking/domain/typed-percent';
import { z } from 'zod';
import {
  locationFormRules,
  locationValuesSchema,
  withoutHiddenValues,
} from '../../../common/location-form.ts';
import type { FormRules, RecordForm } from '../../../common/use-record-form.ts';
import { optionalTypedPercent } from '../../ui/typed-percent.ts';
import { rateChangeSchema, startOfRate, UNANSWERED } from './rate-change.ts';

const typedPin = z.string().transform((text, context): Point | null => {
  const pin = parsePin(text);
  if (pin === null && text.trim() !== '') {
    const message =
      'Enter latitude and then longitude, such as 47.6062, -122.3321. 0, 0 is not a pin.';
    context.addIssue({ code: 'custom', message });
  }
  return pin;
});

const valuesSchema = locationValuesSchema.omit({ lat: true, lng: true }).extend({
  pin: typedPin,
  useTaxRate: optionalTypedPercent.pipe(newLocationSchema.shape.useTaxRate.unwrap()),
  /** The rate in force, which a typed one is compared with. */
  savedRate: z.number().nullable(),
  ...rateChangeSchema.shape,
});
type OfficeLocationValues = z.input<typeof valuesSchema>;

export type OfficeLocationForm = RecordForm<OfficeLocationValues, NamedLocation>['form'];

/** The phone's form, with a typed pin in place of the GPS's, and the administrator's tax rate. */
export function officeLocationRules(
  member: Grants,
): FormRules<OfficeLocationValues, NamedLocation> {
  return {
    endpoint: locationFormRules.endpoint,
    schema: valuesSchema.transform((typed, context) => {
      const { pin, useTaxRate, savedRate, rateChange, rateFrom, ...values } = typed;
      const location = withoutHiddenValues({ ...values, lat: null, lng: null, ...pin });
      if (!can(member, 'administer')) return location;
      if (!replacesRate(savedRate, useTaxRate)) return { ...location, useTaxRate };
      const useTaxRateFrom = startOfRate({ rateChange, rateFrom }, context);
      return { ...location, useTaxRate, useTaxRateFrom };
    }),
    valuesOf,
    warningFor: locationFormRules.warningFor,
  };
}

/** A first rate needs no question, and neither does clearing one. */
export function replacesRate(saved: number | null, typed: number | null): boolean {
  return saved !== null && typed !== null && typed !== saved;
}

function valuesOf(location: NamedLocation | null): OfficeLocationValues {
  const { lat, lng, ...values } = locationFormRules.valuesOf(location);
  const rate = location?.useTaxRate ?? null;
  return {
    ...values,
    // With every digit, so that saving another field leaves the pin where it is.
    pin: lat === null ? '' : `${lat}, ${lng}`,
    useTaxRate: rate === null ? '' : percentForEditing(rate),
    savedRate: rate,
    ...UNANSWERED,
  };
}
